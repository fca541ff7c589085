import assert from "node:assert/strict";
import { test } from "node:test";
import { dayOf } from "@foodmap/core/taipeiTime";
import { readOpenFilter, readOpenAt, countStates, withOpen } from "../../src/map/domain/openFilter.js";

const taipei = (date, time) => Date.parse(`2027-01-${date}T${time}+08:00`);
const NOW = taipei(11, "12:00:30");
const TODAY = dayOf(NOW);

test("the Open filter is off, on for now, or on for a time", () => {
    const at = taipei(12, "18:30");
    assert.deepEqual(readOpenFilter({}, NOW), { isOn: false, at: null });
    assert.deepEqual(readOpenFilter(withOpen({}, "now"), NOW), { isOn: true, at: null });
    assert.deepEqual(readOpenFilter(withOpen({}, at), NOW), { isOn: true, at });
    assert.deepEqual(readOpenFilter(withOpen({ open: ["now"] }, null), NOW), { isOn: false, at: null });
});

test("a chosen time stops filtering once it has passed", () => {
    assert.deepEqual(readOpenFilter(withOpen({}, taipei(11, "11:59")), NOW), { isOn: false, at: null });
});

test("places that have closed for good count as closed", () => {
    const tally = countStates(["open", "closed", "permanently_closed", "unknown", "open"]);
    assert.deepEqual(tally, { open: 2, unknown: 1, closed: 2 });
});

test("a time is read however it is typed", () => {
    const times = {
        "18:30": "18:30",
        1830: "18:30",
        905: "09:05",
        9.05: "09:05",
        9: "09:00",
        " １８：３０ ": "18:30",
        0: "00:00",
    };
    for (const [text, time] of Object.entries(times)) {
        assert.deepEqual(readOpenAt(TODAY + 1, text, NOW), { at: taipei(12, time) }, text);
    }
    assert.deepEqual(readOpenAt(TODAY, "24:00", NOW), { at: taipei(12, "00:00") });
});

test("what is no time is refused", () => {
    for (const text of ["", "25", "24:01", "18:60", "18:3", "noon", "-1", "18300"]) {
        assert.deepEqual(readOpenAt(TODAY + 1, text, NOW), { problem: "notTime" }, text);
    }
});

test("a time must be from this minute to a week ahead", () => {
    assert.deepEqual(readOpenAt(TODAY, "11:59", NOW), { problem: "past" });
    assert.deepEqual(readOpenAt(TODAY, "12:00", NOW), { at: taipei(11, "12:00") });
    assert.deepEqual(readOpenAt(TODAY + 7, "12:00", NOW), { at: taipei(18, "12:00") });
    assert.deepEqual(readOpenAt(TODAY + 7, "12:01", NOW), { problem: "tooFar" });
});
