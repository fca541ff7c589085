import assert from "node:assert/strict";
import { test } from "node:test";
import { clockText, dayOf, dayOfIsoDate, isoDateOf, minuteOf, startOfDay, weekdayOf } from "../src/taipeiTime.js";

test("the day turns at midnight in Taipei, which is 16:00 UTC", () => {
    const midnight = Date.parse("2027-01-10T16:00:00Z");
    assert.equal(isoDateOf(dayOf(midnight - 1)), "2027-01-10");
    assert.equal(isoDateOf(dayOf(midnight)), "2027-01-11");
    assert.equal(startOfDay(dayOfIsoDate("2027-01-11")), midnight);
});

test("the week starts on Monday", () => {
    assert.equal(weekdayOf(dayOfIsoDate("2027-01-11")), 0);
    assert.equal(weekdayOf(dayOfIsoDate("2027-01-17")), 6);
});

test("04:05 UTC is 12:05 on a Taipei clock", () => {
    assert.equal(clockText(minuteOf(Date.parse("2027-01-11T04:05:59Z"))), "12:05");
});
