import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { MINUTE_MS } from "../../../core/src/taipeiTime.js";
import { statusOf } from "../../src/hours/evaluate.js";
import { parseHours } from "../../src/hours/parse.js";
import { datedRules, weeklyRules } from "./generatedRules.js";
import { peerStatusOf } from "./peer.js";
import { assertStates, calendar, statusAt, taipei, testWeek, testWeeks } from "./support.js";

// A minute past the half hour, so that no change falls on the very end of the seven days.
const instants = fc.nat(365 * 48).map((halfHours) => taipei("2027-01-01") + (halfHours * 30 + 1) * MINUTE_MS);

for (const [name, rules] of Object.entries({ weekly: weeklyRules, dated: datedRules })) {
    test(`generated ${name} rules mean what the opening_hours package says`, () => {
        const agrees = (text, ms) => {
            const { state, changes } = statusOf(parseHours(text), ms, calendar);
            assert.deepEqual({ state, changes }, peerStatusOf(text, ms));
        };
        fc.assert(fc.property(rules, instants, agrees), { seed: 20270111, numRuns: 500 });
    });
}

testWeeks("what mappers write loosely is still read", {
    "Mo-Fr 11:00-14:00, 16:30-19:30": "Mo-Fr 11:00–14:00, 16:30–19:30; Sa-Su closed",
    "Mo-Fr 11:00-14:00; 16:30-19:30": "Mo-Fr 11:00–14:00, 16:30–19:30; Sa-Su closed",
    "We-Su 9:30-22:00,Mo-Tu off": "Mo-Tu closed; We-Su 09:30–22:00",
    "Mo-Fr 07:30-19:00,PH,Sa-Su  08:00-19:00": "Mo-Fr 07:30–19:00; Sa-Su 08:00–19:00",
    "Mo-Fr 11:00-14:00 16:30-19:30 Sa 11:00-14:00": "Mo-Fr 11:00–14:00, 16:30–19:30; Sa 11:00–14:00; Su closed",
    "mo-fr 9:00-18:00": "Mo-Fr 09:00–18:00; Sa-Su closed",
    "Mo-Su 10:00-18:00; Jan 11-12 off": "Mo-Tu closed; We-Su 10:00–18:00",
});

testWeek("slips, open ends, comments and unsupported selectors are unknown", "unknown", [
    "Mo-Su 11:00-09:30",
    "Mo-Su 17:00+",
    'Mo-Su 10:00-18:00 "by appointment"',
    "Mo-Su sunrise-sunset",
    "week 1-53/2 Sa 10:00-12:00",
]);

testWeeks("years, lists of dates and runs that end on a weekday are read", {
    "Mo-Su 10:00-18:00; 2026 Jan 11-2026 Jan 13 off": "10:00–18:00",
    "Mo-Su 10:00-18:00; 2027 Jan 11-13 off": "Mo-We closed; Th-Su 10:00–18:00",
    "Mo-Su 10:00-18:00; 2026 Dec 28-Jan 12 off": "Mo-Tu closed; We-Su 10:00–18:00",
    "Mo-Su 10:00-18:00; 2026 off": "10:00–18:00",
    "Mo-Su 10:00-18:00; 2027+ Mo off": "Mo closed; Tu-Su 10:00–18:00",
    "Mo-Su 10:00-18:00; Jan 11,13-14,Feb 02 off": "Mo closed; Tu 10:00–18:00; We-Th closed; Fr-Su 10:00–18:00",
    "Jan 01-Jan We[2] 10:00-18:00": "Mo-We 10:00–18:00; Th-Su closed",
    "Jan Th[2]-Feb 10 10:00-18:00": "Mo-We closed; Th-Su 10:00–18:00",
    "Mo-Su 07:00-07:00": "07:00–07:00",
});

testWeeks("a rule that cannot be read is unknown, and is never read as free text", {
    "Mo-Fr 10:00-18:00; Sa 10:00-sunset": "Mo-Fr 10:00–18:00; Sa unknown; Su closed",
    "Mo-Su 10:00-18:00; Dec 25 +2 days off": "unknown",
    "Mo-Su 10:00-18:00; easter off": "unknown",
    "Mo-Su 10:00-18:00; Su by appointment": "unknown",
    "Mo-Su 10:00-18:00 (Tu off)": "unknown",
});

test("PH before weekdays is the holidays that fall on them", () => {
    assertStates("Mo-Su 11:00-20:00; PH Mo-Fr off", {
        "2027-03-01 12:00": "closed",
        "2027-02-28 12:00": "open",
        "2027-03-02 12:00": "open",
    });
});

test("PH is Taiwan's public holidays", () => {
    assertStates("Mo-Su 11:00-20:00; PH off", { "2027-06-09 12:00": "closed", "2027-06-10 12:00": "open" });
    assertStates("Mo-Su 11:00-20:00; PH -1 day off", { "2027-06-08 12:00": "closed", "2027-06-09 12:00": "open" });
});

test("a day off leaves the night before it whole", () => {
    assertStates("Mo-Su 18:00-02:00; Tu off", { "2027-01-12 01:00": "open", "2027-01-13 01:00": "closed" });
});

test("a comment becomes the note", () => {
    assert.equal(statusAt('Mo-Su 10:00-18:00 open "ring the bell"').note, "ring the bell");
});
