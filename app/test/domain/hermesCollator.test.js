import assert from "node:assert/strict";
import { test } from "node:test";

// Hermes on iOS copies each character into one byte when it takes punctuation out.
const toLowBytes = (text) => text.replace(/./gs, (unit) => String.fromCharCode(unit.charCodeAt(0) & 0xff));

const { Collator } = Intl;
Intl.Collator = class {
    constructor(locale, options) {
        const { compare } = new Collator(locale, options);
        this.compare = options?.ignorePunctuation ? (a, b) => compare(toLowBytes(a), toLowBytes(b)) : compare;
    }
};
const { compareNames } = await import("../../src/domain/catalogue/sorting.js");

test("Chinese names go by stroke count and without their punctuation under an iPhone's collator", () => {
    const sorted = ["一品", "「三元」", "大同", "好味．食堂", "好味館", "（麵）屋", "鱻"];
    assert.deepEqual([...sorted].reverse().sort(compareNames), sorted);
});
