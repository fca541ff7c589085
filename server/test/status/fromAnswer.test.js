import assert from "node:assert/strict";
import { test } from "node:test";
import { stateAt } from "../../../core/src/status.js";
import { statusFromAnswer } from "../../src/status/fromAnswer.js";
import { calendar, taipei } from "../hours/support.js";

const statusAt = (answer, fetched, now = fetched) =>
    statusFromAnswer({ placeId: "p1", ...answer, fetchedAt: taipei(fetched) }, taipei(now), calendar);

const statesAt = (status, times) => times.map((time) => stateAt(status, taipei(`2027-01-11 ${time}`)));

test("a provider that gives both a state and hours is closed once closing time has passed", () => {
    const answer = { openNow: true, hours: "11:00-21:00" };
    assert.deepEqual(statesAt(statusAt(answer, "2027-01-11 20:55"), ["20:59", "21:00"]), ["open", "closed"]);
    assert.equal(statusAt(answer, "2027-01-11 20:55", "2027-01-11 21:01").state, "closed");
});

test("a provider's state that the hours do not give holds while it is fresh, and no longer", () => {
    const late = statusAt({ openNow: true, hours: "11:00-14:00 17:00-21:00" }, "2027-01-11 14:30");
    assert.deepEqual(statesAt(late, ["14:44", "14:45", "17:00", "21:00"]), ["open", "unknown", "open", "closed"]);

    const early = statusAt({ openNow: false, hours: "11:00-21:00" }, "2027-01-11 20:50");
    assert.deepEqual([early.state, early.changes[0]], ["closed", [taipei("2027-01-12 11:00") / 1000, "open"]]);

    const { state, changes } = statusAt({ openNow: true, hours: "請電洽" }, "2027-01-11 12:00");
    assert.deepEqual({ state, changes }, { state: "open", changes: null });
});

test("a place's closure closes it through its last day, with or without hours", () => {
    const paused = { hours: "11:00-21:00", closure: "temporary", closedUntil: "2027-01-12" };
    const { state, closure, closedUntil, weeklyHours, exceptions, changes } = statusAt(paused, "2027-01-11 12:00");
    assert.deepEqual(
        [state, closure, closedUntil, weeklyHours[0]],
        ["closed", "temporary", "2027-01-12", "11:00–21:00"],
    );
    assert.deepEqual(exceptions, [
        { date: "2027-01-11", hours: "closed", reason: "closure" },
        { date: "2027-01-12", hours: "closed", reason: "closure" },
    ]);
    assert.deepEqual(changes[0], [taipei("2027-01-13 11:00") / 1000, "open"]);

    const over = statusAt(paused, "2027-01-13 12:00");
    assert.deepEqual([over.state, over.closure, over.closedUntil], ["open", null, null]);
    const moved = statusAt({ hours: null, closure: "moved" }, "2027-01-11 12:00");
    assert.deepEqual([moved.state, moved.closure, moved.todayHours], ["closed", "moved", "closed"]);
});

test("a one-off date takes its year from when the hours were observed, or else first stored", () => {
    const stateWith = (dates) => statusAt({ hours: "11:00-21:00 休到1/20", ...dates }, "2027-01-11 12:00").state;
    const [lastYear, thisYear] = ["2026-01-05T00:00:00Z", "2027-01-05T00:00:00Z"];
    assert.equal(stateWith({ hoursUpdatedAt: lastYear, hoursStoredAt: thisYear }), "open");
    assert.equal(stateWith({ hoursUpdatedAt: null, hoursStoredAt: lastYear }), "open");
    assert.equal(stateWith({ hoursUpdatedAt: null, hoursStoredAt: thisYear }), "closed");
});
