import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { DAY_MS } from "../../../core/src/taipeiTime.js";
import { statusOf } from "../../src/hours/evaluate.js";
import { parseHours } from "../../src/hours/parse.js";
import DAY_WORDS from "../../src/hours/vocabulary/days.js";
import REMARK_WORDS from "../../src/hours/vocabulary/remarks.js";
import TIME_WORDS from "../../src/hours/vocabulary/times.js";
import { datedRules } from "./generatedRules.js";
import { calendar, taipei } from "./support.js";

const RUNS = Number(process.env.FUZZ_RUNS ?? 5000);
const CLOCK = String.raw`(?:[01]\d|2[0-3]):[0-5]\d`;
const SPAN = `${CLOCK}–(?:${CLOCK}|24:00)`;
const DAY_TEXT = new RegExp(`^(?:closed|unknown|${SPAN}(?:, ${SPAN})*)$`);

// Each kind of word is as likely as any other, however many spellings it has.
const VOCABULARY = [...TIME_WORDS, ...DAY_WORDS, ...REMARK_WORDS];
const wordsOfKind = (kind) => VOCABULARY.filter((entry) => entry.kind === kind).map(({ word }) => word);
const word = fc.oneof(
    ...[...new Set(VOCABULARY.map(({ kind }) => kind))].map((kind) => fc.constantFrom(...wordsOfKind(kind))),
);
const number = fc.oneof(fc.nat(32).map(String), fc.nat(9999).map(String), fc.constantFrom(..."一二三四五六七十廿零"));
const clock = fc.tuple(fc.nat(31), fc.constantFrom("00", "30", "59", "7")).map((parts) => parts.join(":"));
const range = fc.tuple(clock, clock).map((times) => times.join("-"));
const glue = fc.constantFrom(..." -、，()\n:/", "休", "週一", "假日", "月", "初", "點", "1/12");
const piece = fc.oneof(word, word, number, clock, range, glue, glue);

const spliced = fc
    .tuple(datedRules, fc.nat(60), fc.nat(3), fc.string({ maxLength: 2 }))
    .map(([text, at, cut, insert]) => text.slice(0, at) + insert + text.slice(at + cut));

const TEXTS = {
    "jumbled hours words": fc.array(piece, { maxLength: 30, size: "max" }).map((pieces) => pieces.join("")),
    "damaged OpenStreetMap values": spliced,
    "arbitrary characters": fc.string({ unit: "binary", maxLength: 60 }),
};

const instants = fc.nat(4 * 365 * 24).map((hours) => taipei("2025-01-01") + (hours * DAY_MS) / 24);

const assertWellFormed = (text, ms) => {
    const schedule = parseHours(text, ms);
    const { state, weeklyHours, exceptions, changes, note, closure } = statusOf(schedule, ms, calendar);
    assert.ok(closure === null || state === "closed");
    for (const { hours } of exceptions) assert.match(hours, DAY_TEXT);
    assert.equal(weeklyHours.length, 7);
    for (const hours of weeklyHours) assert.match(hours, DAY_TEXT);
    assert.ok(note === null || (note !== "" && note.isWellFormed()));
    let previous = [ms / 1000, state];
    for (const change of changes) {
        assert.ok(change[0] > previous[0] && change[0] * 1000 <= ms + 7 * DAY_MS);
        assert.notEqual(change[1], previous[1]);
        previous = change;
    }
    const later = changes.at(-1);
    if (later) assert.equal(statusOf(schedule, later[0] * 1000, calendar).state.replace("permanently_", ""), later[1]);
};

for (const [name, texts] of Object.entries(TEXTS)) {
    test(`${name} never throw, and give a well-formed status`, () => {
        fc.assert(fc.property(texts, instants, assertWellFormed), { seed: 20270111, numRuns: RUNS });
    });
}
