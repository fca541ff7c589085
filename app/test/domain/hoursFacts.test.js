import assert from "node:assert/strict";
import { test } from "node:test";
import { ageOfHours, hasAnyHours, hoursToday, isHolidayNow } from "../../src/domain/status/hoursFacts.js";

const NOW = Date.parse("2027-01-11T00:05+08:00");
const WEEK = ["closed", "11:00–21:00", ...Array(5).fill("unknown")];

test("today's hours come from the week once the status's own day has ended", () => {
    const status = { state: "closed", todayHours: "09:00–12:00", weeklyHours: WEEK };
    assert.equal(hoursToday({ ...status, fetchedAt: "2027-01-10T16:01:00Z" }, NOW), "09:00–12:00");
    assert.equal(hoursToday({ ...status, fetchedAt: "2027-01-10T15:58:00Z" }, NOW), "closed");
    assert.equal(hoursToday({ ...status, fetchedAt: "2027-01-10T15:58:00Z" }, Date.parse("2027-01-13")), undefined);
    assert.equal(hasAnyHours(status), true);
});

test("there are no hours without a status, without a known day, or once the place has gone", () => {
    assert.equal(hasAnyHours(undefined), false);
    assert.equal(hasAnyHours({ state: "unknown", weeklyHours: Array(7).fill("unknown") }), false);
    assert.equal(hasAnyHours({ state: "permanently_closed", weeklyHours: WEEK }), false);
});

test("yesterday's holiday ends at Taipei's midnight", () => {
    assert.equal(isHolidayNow({ holiday: true, fetchedAt: "2027-01-10T15:58:00Z" }, NOW), false);
    assert.equal(isHolidayNow({ holiday: true, fetchedAt: "2027-01-10T16:01:00Z" }, NOW), true);
});

test("the age of hours is in Taipei days, then months, then years", () => {
    const ages = {
        "2027-02-01T00:00:00Z": { unit: "today" },
        "2027-01-10T16:00:00Z": { unit: "today" },
        "2027-01-10T15:59:00Z": { unit: "days", count: 1 },
        "2026-10-10T00:00:00Z": { unit: "months", count: 3 },
        "2023-06-01T00:00:00Z": { unit: "years", count: 3 },
    };
    for (const [updatedAt, age] of Object.entries(ages)) assert.deepEqual(ageOfHours(updatedAt, NOW), age, updatedAt);
});
