import assert from "node:assert/strict";
import { test } from "node:test";
import { isSameName, nameLikeness } from "../../src/places/names.js";

test("one shop's names are the same in either order, and two shops' are not", () => {
    const same = [
        ["月宮", "月宮中餐廳 Le Lune"],
        ["Q", "Restaurant Q"],
        ["順發牛肉湯", "順發土產牛肉湯"],
        ["臺南阿明麵", "台南 阿明麵"],
    ];
    const different = [
        ["阿明鹹粥 西門店", "阿明鹹粥 東門店"],
        ["阿明鹹粥", "阿明豆花"],
        ["Q", "QQ"],
        ["Cafe", "Restaurant"],
        ["山中", "山中民宿"],
    ];
    for (const [a, b] of same) assert.ok(isSameName(a, b) && isSameName(b, a), `${a} is ${b}`);
    for (const [a, b] of different) assert.ok(!isSameName(a, b) && !isSameName(b, a), `${a} is not ${b}`);
});

test("closer names rank higher", () => {
    const others = ["順發牛肉湯", "順發牛肉湯 總店", "順發土產牛肉湯", "阿明牛肉湯", "豆花"];
    const ranked = others.toReversed().sort((a, b) => nameLikeness(others[0], b) - nameLikeness(others[0], a));
    assert.deepEqual(ranked, others);
});
