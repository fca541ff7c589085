import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { findRestaurant, followMerges } from "../../src/domain/catalogue/merges.js";
import { addItems, MAX_SHARED_PLACES, readListIds, writeListPath } from "../../src/domain/catalogue/savedLists.js";
import { readSavesFile, writeSavesFile } from "../../src/domain/catalogue/savesFile.js";
import { restaurant } from "./support/catalogues.js";

const item = (refId, day = 1, kind = "restaurant") => ({
    kind,
    refId,
    name: refId,
    savedAt: `2027-01-0${day}T00:00:00.000Z`,
});

test("added items go by date, and one that is there already keeps its own", () => {
    const added = [item("old", 1), item("kept", 9), item("kept", 3, "product"), item("old", 4)];
    assert.deepEqual(addItems([item("kept", 2)], added), [item("kept", 3, "product"), item("kept", 2), item("old", 1)]);
});

test("saves follow merges to the end, and two of one restaurant become one", () => {
    const merges = Object.entries({ a: "b", b: "c", restored: "c", x: "y", y: "x" }).map(([id, intoId]) => ({
        id,
        intoId,
    }));
    const catalogue = { restaurants: [restaurant("c"), restaurant("restored")], merges };
    const untouched = [item("restored"), item("x"), item("a", 1, "product")];
    assert.deepEqual(followMerges(catalogue, [item("a", 2), item("c"), ...untouched]), [item("c", 2), ...untouched]);
    assert.equal(followMerges(catalogue, untouched), untouched);
    assert.equal(findRestaurant(catalogue, "x"), undefined);
});

test("a list's link reads back as its ids, up to a limit", () => {
    const ids = Array.from({ length: 200 }, (_, at) => `id&${at}`);
    const link = new URL(writeListPath(ids), "https://guide.example");
    assert.deepEqual(readListIds(link.searchParams.get("ids")), ids.slice(0, MAX_SHARED_PLACES));
    assert.deepEqual([readListIds("a,,b, a,"), readListIds(undefined)], [["a", "b"], []]);
});

const lists = {
    saved: [item("r1"), item("d1", 2, "product")],
    visits: [item("r1")],
    follows: [item("c1", 1, "channel")],
};

test("a file of saves reads back whole, as does release 1.1's", () => {
    assert.deepEqual(readSavesFile(`\ufeff${writeSavesFile(lists)}`), { lists });
    assert.deepEqual(
        readSavesFile(readFileSync(new URL("../phone/fixtures/saves-1.1.json", import.meta.url), "utf8")),
        { lists },
    );
});

test("any other file is refused with its reason", () => {
    for (const [text, problem] of [
        ["name,address", "notOurs"],
        ["null", "notOurs"],
        [writeSavesFile(lists).slice(0, 90), "damaged"],
        [writeSavesFile({ ...lists, visits: [null] }), "damaged"],
        [writeSavesFile({ ...lists, saved: [{ ...item("r1"), name: {} }] }), "damaged"],
        [writeSavesFile({ ...lists, format: 2 }), "newer"],
    ]) {
        assert.deepEqual(readSavesFile(text), { problem });
    }
});
