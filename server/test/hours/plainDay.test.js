import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { clockText } from "../../../core/src/taipeiTime.js";
import { readPlainDay } from "../../src/hours/plainDay.js";
import { statusAt } from "./support.js";

const time = fc.integer({ min: 0, max: 26 * 4 }).map((quarters) => clockText(quarters * 15));
const texts = fc
    .tuple(fc.constantFrom(2, 4), fc.array(time, { minLength: 4, maxLength: 4 }))
    .map(([count, times]) => times.slice(0, count).sort())
    .map(([first, second, ...later]) => [`${first}-${second}`, later.join("~")].filter(Boolean).join("、"));

test("the short cut for plain times answers as the grammar does", () => {
    const plain = fc.sample(texts, { seed: 1, numRuns: 500 }).filter(readPlainDay);
    assert.ok(plain.length > 200);
    for (const text of plain) assert.deepEqual(statusAt(text), statusAt(`營業時間 ${text}`), text);
});

test("times that need judging are left to the grammar", () => {
    for (const text of ["17:00-12:00", "10:00-10:30", "00:00-23:59", "11:00-21:00,14:00-17:00", "18:00-26:00"]) {
        assert.equal(readPlainDay(text), null, text);
    }
});
