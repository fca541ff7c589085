import assert from "node:assert/strict";
import { test } from "node:test";
import { readDistrict } from "../../src/domain/catalogue/district.js";
import { closesBeforeArrival, estimateWalk } from "../../src/domain/catalogue/walking.js";

test("an address gives its district, wherever its postcode stands", () => {
    for (const [address, district] of [
        ["臺北市中山區範例路1號", "中山區"],
        ["104台北市中山區範例路1號", "中山區"],
        ["臺南市700中西區範例路1號", "中西區"],
        ["台灣 (806) 高雄市 前鎮區範例路1號", "前鎮區"],
        ["臺南市新市區範例路1號", "新市區"],
        ["新竹市東區園區路1號", "東區"],
        ["彰化縣彰化市範例路1號", "彰化市"],
        ["屏東縣三地門鄉範例巷1號", "三地門鄉"],
        ["高雄市那瑪夏區範例巷1號", "那瑪夏區"],
        ["台北縣板橋市範例路1號", "板橋市"],
        ["羅東鎮範例路1號", "羅東鎮"],
        ["1, Sample Road, Da'an District, Taipei", "Da'an District"],
        ["臺北市範例路1號", null],
        ["臺北市", null],
        ["", null],
    ]) {
        assert.equal(readDistrict(address), district, address);
    }
});

test("a walk takes at least a minute, and a long one is not offered", () => {
    assert.deepEqual([0, 320, 1280, 1400].map(estimateWalk), [1, 5, 20, null]);
});

test("a shop closes before arrival only when it is open now and known to close within the walk", () => {
    const changing = (state, next) => ({ state, changes: [[300, next]] });
    assert.equal(closesBeforeArrival(changing("open", "closed"), 0, 5), true);
    assert.equal(closesBeforeArrival(changing("open", "closed"), 0, 4), false);
    assert.equal(closesBeforeArrival(changing("open", "closed"), 0, null), false);
    assert.equal(closesBeforeArrival(changing("open", "unknown"), 0, 9), false);
    assert.equal(closesBeforeArrival(changing("closed", "open"), 0, 9), false);
    assert.equal(closesBeforeArrival({ state: "open", changes: null }, 0, 9), false);
});
