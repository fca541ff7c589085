import { RECORD_SCHEMAS } from "@foodmap/core/records";
import { KINDS } from "../../src/console/kinds";
import { draftOfRecord, rebaseDraft, withAttempt } from "../../src/console/saveDraft";
import { blankValues, checkValues, mergeEdits } from "../../src/console/values";
import texts from "../../src/i18n/en/console";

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

test.each([
    ["4:12", 252],
    ["１：０２：０３", 3723],
    ["90", 90],
    ["", null],
    ["4:99", undefined],
])("a start time of %j is %j", (startSeconds, expected) => {
    const id = "00000000-0000-4000-8000-000000000000";
    const video = { restaurantId: id, channelId: id, videoTitle: "Video", videoUrl: "https://video.example/1" };
    expect(check("recommendations", { ...video, startSeconds }).value?.startSeconds).toBe(expected);
});

test("what the curator's own unanswered save stored is no clash, and another's change still is", () => {
    const stored = { name: "Old", videoPlatformUrl: null, updatedAt: "2027-01-01T00:00:00.000Z" };
    const opened = draftOfRecord("channels", "id", stored);
    const draft = withAttempt({ ...opened, values: { ...opened.values, name: " First try " } });
    const rebase = (mine, name) => rebaseDraft(draft, { ...opened.values, name: mine }, { ...stored, name });
    expect(rebase("Second try", "First try").clashes).toEqual({});
    expect(rebase("Old", "First try").values.name).toBe("Old");
    expect(rebase("Second try", "Theirs").clashes).toEqual({ name: "Theirs" });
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
