import { RECORD_SCHEMAS } from "@foodmap/core/records";
import { KINDS } from "../../../src/console/kinds";
import { blankValues, checkValues, mergeEdits } from "../../../src/console/values";
import texts from "../../../src/i18n/en/console";

const check = (kind, values) => checkValues(kind, { ...blankValues(kind), ...values });

test.each(Object.keys(KINDS))("the form for %s has a labelled field for all that its schema takes", (kind) => {
    const names = KINDS[kind].fields.map(({ name }) => name);
    const automatic = [kind === "places" ? "placeId" : "id", "updatedAt"];
    const sent = names.flatMap((name) => (name === "coordinates" ? ["lat", "lng"] : name));
    expect([...sent, ...automatic].sort()).toEqual(Object.keys(RECORD_SCHEMAS[kind].shape).sort());
    expect(Object.keys(texts.fields)).toEqual(expect.arrayContaining(names));
});

test.each(["", "north of the station", "35.68, 139.77"])("coordinates of %j are refused in their one field", (text) => {
    expect(check("places", { name: "Stall", coordinates: text }).problems).toEqual({
        coordinates: expect.objectContaining({ code: "notCoordinates" }),
    });
});

test("a short map link is refused with the way to its coordinates", () => {
    const { problems } = check("places", { name: "Stall", coordinates: "https://maps.app.goo.gl/abcdef" });
    expect(problems.coordinates.message).toMatch(/holds no coordinates/);
});

test.each(["1.5", "12,34", "-3", "free"])("a price of %j is refused, not read as some other number", (priceTwd) => {
    expect(check("products", { priceTwd }).problems.priceTwd.message).toMatch(/whole number/);
});

test("a field that is hidden is not sent", () => {
    const { value } = check("editions", { title: "Awards", published: false, isLatest: true });
    expect(value.isLatest).toBeUndefined();
});

test("a merge takes each side's own changes, and lists only a field that both changed differently", () => {
    const merged = mergeEdits({
        base: { mine: "a", theirs: "a", same: "a", both: "a" },
        mine: { mine: "b", theirs: "a", same: "b", both: "b" },
        theirs: { mine: "a", theirs: "", same: "b", both: "c" },
    });
    expect(merged).toEqual({ values: { mine: "b", theirs: "", same: "b", both: "b" }, clashes: { both: "c" } });
});
