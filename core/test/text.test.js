import assert from "node:assert/strict";
import { test } from "node:test";
import { characterCount, foldText, tidyText } from "../src/text.js";

test("folding ignores 臺 and 台, width, case, accents and invisible characters", () => {
    assert.equal(foldText("臺南\u200b ＣＡＦÉ　１號"), "台南 cafe 1號");
});

test("tidying keeps what is visible as it was typed", () => {
    assert.equal(tidyText("\ufeff　臺南 Café\u200b "), "臺南 Café");
});

test("tidying keeps the joiner within an emoji, and no other", () => {
    assert.equal(tidyText("👩‍🔧 小\u200d店 ❤️‍🔥\u200d"), "👩‍🔧 小店 ❤️‍🔥");
});

test("a character outside the basic plane counts once", () => {
    assert.equal(characterCount("𩵚魠魚"), 3);
});
