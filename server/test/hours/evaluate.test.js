import assert from "node:assert/strict";
import { test } from "node:test";
import { assertStates, statusAt, taipei } from "./support.js";

const change = (at, state) => [taipei(at) / 1000, state];

test("Monday's night shift is open on Tuesday until it ends", () => {
    const status = statusAt("週一 18:00–02:00", "2027-01-12 01:00");
    assert.equal(status.state, "open");
    assert.deepEqual(status.changes[0], change("2027-01-12 02:00", "closed"));
    assert.equal(status.todayHours, "closed");
});

test("a day off cancels its own shift, not the night before's", () => {
    assertStates("18:00-02:00 週二公休", {
        "2027-01-12 01:00": "open",
        "2027-01-12 19:00": "closed",
        "2027-01-13 01:00": "closed",
    });
});

test("a shop that is always open never closes soon", () => {
    for (const text of ["24小時", "每日00:00-24:00", "Mo-Su 00:00-23:59", "24/7", "06:00-18:00, 18:00-06:00"]) {
        const { state, changes } = statusAt(text, "2027-01-11 23:50");
        assert.deepEqual({ state, changes }, { state: "open", changes: [] }, text);
    }
});

test("09:00–00:30 closes 40 minutes after 23:50", () => {
    assert.deepEqual(statusAt("09:00–00:30", "2027-01-11 23:50").changes[0], change("2027-01-12 00:30", "closed"));
});

test("after two days off in a row, the next change is the reopening", () => {
    const { changes } = statusAt("11:00-20:00 週一、二公休", "2027-01-10 21:00");
    assert.deepEqual(changes[0], change("2027-01-13 11:00", "open"));
});

test("the process's time zone changes nothing", (context) => {
    const { TZ } = process.env;
    context.after(() => (TZ === undefined ? delete process.env.TZ : (process.env.TZ = TZ)));
    // Each zone has a year of its own, so that no date is answered from a cache.
    for (const [zone, newYear] of Object.entries({
        "Europe/London": "2031-01-23",
        "America/Los_Angeles": "2032-02-11",
        "Pacific/Kiritimati": "2033-01-31",
    })) {
        process.env.TZ = zone;
        assertStates("11:00–14:00", { "2027-01-11 12:00": "open", "2027-01-11 04:00": "closed" });
        const { exceptions, todayHours } = statusAt("11:00–14:00 大年初一公休", newYear);
        assert.equal(todayHours, "closed");
        assert.deepEqual(
            exceptions.map(({ date }) => date),
            [newYear],
        );
    }
});

test("a shift includes its first minute and not its last", () => {
    assertStates("11:00-14:00", {
        "2027-01-11 10:59": "closed",
        "2027-01-11 11:00": "open",
        "2027-01-11 13:59": "open",
        "2027-01-11 14:00": "closed",
    });
});

test("changes cover the next seven days", () => {
    assert.deepEqual(statusAt("週一 11:00-14:00", "2027-01-11 12:00").changes, [
        change("2027-01-11 14:00", "closed"),
        change("2027-01-18 11:00", "open"),
    ]);
});

test("shifts that meet at midnight are one opening", () => {
    assert.deepEqual(statusAt("週一 20:00-24:00 週二 00:00-03:00").changes, [
        change("2027-01-11 20:00", "open"),
        change("2027-01-12 03:00", "closed"),
    ]);
});

test("the week is the ordinary one, and the days that differ from it are dated exceptions", () => {
    const withHoliday = statusAt("平日09:00~18:00、假日09:00~20:00", "2027-02-25");
    assert.deepEqual(withHoliday.weeklyHours, [...Array(5).fill("09:00–18:00"), "09:00–20:00", "09:00–20:00"]);
    assert.deepEqual(withHoliday.exceptions, [{ date: "2027-03-01", hours: "09:00–20:00", reason: "holiday" }]);

    const text = "11:00-20:00 每月第二個週一公休";
    for (const date of ["2027-01-05", "2027-01-11"]) {
        assert.deepEqual(statusAt(text, date).weeklyHours, Array(7).fill("11:00–20:00"));
        assert.deepEqual(statusAt(text, date).exceptions, [{ date: "2027-01-11", hours: "closed", reason: "date" }]);
    }
    assert.equal(statusAt(text, "2027-01-11").todayHours, "closed");
    for (const date of ["2027-01-04", "2027-01-12"]) assert.deepEqual(statusAt(text, date).exceptions, []);
});

test("the ordinary week is that of today's season", () => {
    const { weeklyHours, exceptions } = statusAt("4-9月 10:00-20:00，10-3月 10:00-18:00", "2027-03-26");
    assert.deepEqual(weeklyHours, Array(7).fill("10:00–18:00"));
    assert.deepEqual(exceptions, [{ date: "2027-04-01", hours: "10:00–20:00", reason: "date" }]);
});

test("a shift in doubt is listed beside the sure ones", () => {
    const onMonday = (text) => [statusAt(text).weeklyHours[0], statusAt(text).doubtfulShifts?.[0]];
    const soldOut = (from) => [{ from, to: null, untilSoldOut: true }];
    assert.deepEqual(onMonday("11:30-14:00，17:00~售完為止"), ["11:30–14:00", soldOut("17:00")]);
    assert.deepEqual(onMonday("6:00~售完為止"), ["unknown", soldOut("06:00")]);
    assert.deepEqual(onMonday("下午兩點開賣，賣完就收"), ["unknown", soldOut("14:00")]);
    assert.deepEqual(onMonday("17:00起"), ["unknown", [{ from: "17:00", to: null, untilSoldOut: false }]]);
    assert.deepEqual(onMonday("11:00-20:00 隔週一休"), [
        "unknown",
        [{ from: "11:00", to: "20:00", untilSoldOut: false }],
    ]);
    assert.deepEqual(onMonday("6:00~售完為止 週一休"), ["closed", []]);
    for (const text of ["11:00-20:00", "請電洽", "11:00-20:00 週一看心情"])
        assert.equal(statusAt(text).doubtfulShifts, null);
});

test("a status says whether today is a public holiday", () => {
    assert.equal(statusAt("11:00-20:00", "2027-06-09 23:59").holiday, true);
    assert.equal(statusAt("11:00-20:00", "2027-06-10").holiday, false);
    assert.deepEqual(statusAt("11:00-20:00", "2027-06-08 23:59").holidays, [{ date: "2027-06-09", name: "端午節" }]);
});
