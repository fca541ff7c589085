import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import test from "node:test";
import chinese from "../../app/src/i18n/zh/problems.js";
import { problem, PROBLEM_MESSAGES } from "../src/problems.js";

const TABLES = new URL("../src/problems/", import.meta.url);

const listPlaceholders = (messages) =>
    Object.fromEntries(Object.entries(messages).map(([code, text]) => [code, new Set(text.match(/{{\w+}}/g))]));

test("every problem is worded in Chinese too, with the same placeholders", () => {
    assert.deepEqual(listPlaceholders(chinese), listPlaceholders(PROBLEM_MESSAGES));
});

test("no two tables use one code", async () => {
    const tables = await Promise.all(readdirSync(TABLES).map((file) => import(new URL(file, TABLES))));
    const codes = tables.flatMap((table) => Object.keys(table.default));
    assert.deepEqual(codes.sort(), Object.keys(PROBLEM_MESSAGES).sort());
});

test("a param may be a label, a problem or a list, and is never read as a placeholder", () => {
    const max = [{ en: "Taipei", zh: "臺北市" }, problem("required"), "{{max}} $&"];
    assert.equal(problem("tooLong", { max }).message, "Use at most Taipei, Required, {{max}} $& characters");
});
