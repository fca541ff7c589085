import assert from "node:assert/strict";
import { test } from "node:test";
import { dayOfIsoDate } from "../../../core/src/taipeiTime.js";
import { ageOfHours, findHoliday, hasAnyHours, hoursToday } from "../../src/domain/status/hoursFacts.js";
import { buildHoursTable } from "../../src/domain/status/hoursTable.js";
import { statusPhrase } from "../../src/domain/status/statusPhrase.js";
import { findStatusVersions } from "../../src/domain/status/statusVersions.js";

const taipei = (at) => Date.parse(`2027-01-${at}+08:00`);
const NOW = taipei("11T00:05");
const OPEN = "11:00–21:00";
const WEEK = ["closed", OPEN, ...Array(5).fill("unknown")];
const SOLD_OUT = [{ from: "06:00", to: null, untilSoldOut: true }];

test("today's hours come from the week, or its exception, once the status's own day has ended", () => {
    const status = { state: "closed", todayHours: "09:00–12:00", weeklyHours: WEEK, fetchedAt: "2027-01-10T15:58:00Z" };
    assert.equal(hoursToday({ ...status, fetchedAt: "2027-01-10T16:01:00Z" }, NOW).hours, "09:00–12:00");
    assert.equal(hoursToday(status, NOW).hours, "closed");
    assert.equal(hoursToday({ ...status, exceptions: [{ date: "2027-01-11", hours: OPEN }] }, NOW).hours, OPEN);
    assert.equal(hoursToday(status, Date.parse("2027-01-13")), undefined);
    assert.equal(hasAnyHours(status), true);
});

test("today's hours say when last night's shift ends, only while it runs", () => {
    const openUntil = (hours, closes, now) => {
        const changes = [[taipei(closes) / 1000, "closed"]];
        return hoursToday({ state: "open", weeklyHours: Array(7).fill(hours), changes }, taipei(now)).openUntil;
    };
    assert.equal(openUntil("closed", "11T02:00", "11T00:15"), "02:00");
    assert.equal(openUntil("17:00–02:00", "11T02:00", "11T00:15"), "02:00");
    assert.equal(openUntil("closed", "11T02:00", "11T02:00"), null);
    assert.equal(openUntil("00:00–02:00", "11T02:00", "11T00:15"), null);
    assert.equal(openUntil("11:00–14:30, 17:00–02:00", "11T14:30", "11T12:00"), null);
    assert.equal(openUntil("17:00–02:00", "12T02:00", "11T23:00"), null);
});

test("there are no hours without a status, without a known day, or once the place has gone", () => {
    const unknown = { state: "unknown", weeklyHours: Array(7).fill("unknown") };
    assert.equal(hasAnyHours(undefined), false);
    assert.equal(hasAnyHours(unknown), false);
    assert.equal(hasAnyHours({ state: "permanently_closed", weeklyHours: WEEK }), false);

    const sellsOut = { ...unknown, doubtfulShifts: Array(7).fill(SOLD_OUT) };
    assert.equal(hasAnyHours(sellsOut), true);
    assert.deepEqual(statusPhrase(sellsOut, NOW).detail, { key: "untilSoldOut", time: "06:00" });
});

test("a closure is named through its last day, and not after it", () => {
    const changes = [
        [taipei("13T11:00") / 1000, "open"],
        [taipei("13T21:00") / 1000, "closed"],
    ];
    const paused = {
        state: "closed",
        closure: "temporary",
        closedUntil: "2027-01-12",
        changes,
        fetchedAt: "2027-01-10T16:00:00Z",
    };
    const { headline, detail } = statusPhrase(paused, NOW);
    assert.deepEqual([headline, detail], ["temporary", { key: "closedUntil", date: "2027-01-12" }]);
    const headlines = ["12T23:00", "13T09:00", "13T12:00"].map((at) => statusPhrase(paused, NOW, taipei(at)).headline);
    assert.deepEqual(headlines, ["temporary", "closedThen", "openThen"]);
    assert.equal(statusPhrase({ ...paused, closure: "moved", closedUntil: null }, NOW).headline, "moved");
});

test("a holiday is found by its date, whenever the status was made", () => {
    const status = { holidays: [{ date: "2027-03-01", name: "補假" }] };
    assert.equal(findHoliday(status, dayOfIsoDate("2027-02-28")), undefined);
    assert.equal(findHoliday(status, dayOfIsoDate("2027-03-01")).name, "補假");
});

test("days with equal hours share a line, and days off come last", () => {
    const linesOf = (weeklyHours) =>
        buildHoursTable({ weeklyHours }, NOW).week.map(({ weekdays, hours, isToday }) => [
            weekdays.join(" "),
            hours,
            isToday,
        ]);
    assert.deepEqual(linesOf(Array(7).fill(OPEN)), [["0,6", OPEN, true]]);
    assert.deepEqual(linesOf(["closed", ...Array(6).fill(OPEN)]), [
        ["1,6", OPEN, false],
        ["0,0", "closed", true],
    ]);
    assert.deepEqual(linesOf([OPEN, "closed", OPEN, OPEN, OPEN, OPEN, OPEN]), [
        ["0,0 2,6", OPEN, true],
        ["1,1", "closed", false],
    ]);
    assert.deepEqual(linesOf([OPEN, "closed", OPEN, OPEN, OPEN, "09:00–22:00", "09:00–22:00"])[0], [
        "0,0 2,4",
        OPEN,
        true,
    ]);
});

test("exceptions that run on share a line, and today's takes the mark from the week", () => {
    const exceptions = ["10", "11", "12", "13"].map((date) => ({
        date: `2027-01-${date}`,
        hours: "closed",
        reason: "date",
    }));
    const holidays = [{ date: "2027-01-13", name: "節日" }];
    const { week, dated } = buildHoursTable({ weeklyHours: Array(7).fill(OPEN), exceptions, holidays }, NOW);
    const monday = dayOfIsoDate("2027-01-11");
    assert.equal(week[0].isToday, false);
    assert.deepEqual(
        dated.map(({ from, to, holiday, isToday }) => [from - monday, to - monday, holiday, isToday]),
        [
            [0, 1, undefined, true],
            [2, 2, "節日", false],
        ],
    );
});

test("the age of hours is in Taipei days, then months, then years, and a date in the future is no age", () => {
    const ages = {
        "2027-02-01T00:00:00Z": null,
        "2027-01-10T16:00:00Z": { unit: "today" },
        "2027-01-10T15:59:00Z": { unit: "days", count: 1 },
        "2026-01-11T00:00:00Z": { unit: "months", count: 12 },
        "2026-01-10T00:00:00Z": { unit: "years", count: 1 },
        "2023-06-01T00:00:00Z": { unit: "years", count: 3 },
    };
    for (const [updatedAt, age] of Object.entries(ages)) assert.deepEqual(ageOfHours(updatedAt, NOW), age, updatedAt);
    assert.equal(ageOfHours(null, NOW), null);
});

test("a place's status version is its restaurants' latest change", () => {
    const restaurants = [
        { placeId: "a", statusChangedAt: "2027-01-02T00:00:00.000Z" },
        { placeId: "a", statusChangedAt: null },
        { placeId: "b", statusChangedAt: null },
        { placeId: "not asked", statusChangedAt: null },
    ];
    assert.deepEqual(
        [...findStatusVersions(restaurants, ["a", "b", "c"])],
        [
            ["a", "2027-01-02T00:00:00.000Z"],
            ["b", ""],
            ["c", null],
        ],
    );
});
