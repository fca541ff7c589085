import assert from "node:assert/strict";
import { test } from "node:test";
import { batchCache } from "../../src/status/batchCache.js";

const cacheOf = (maxSize, clock = () => 0) => {
    const loads = [];
    const load = async (keys) => {
        loads.push(keys);
        return keys.map((key) => ({ key, madeAt: clock(), expiresAt: clock() + 10 }));
    };
    return { loads, get: batchCache({ load, clock, maxSize }) };
};

test("overlapping callers load each key once", async () => {
    const { loads, get } = cacheOf(10);
    const [, second] = await Promise.all([get(["a", "b", "a"]), get(["c", "b"])]);
    assert.deepEqual(loads, [["a", "b"], ["c"]]);
    assert.deepEqual(
        second.map(({ key }) => key),
        ["c", "b"],
    );
});

test("past its size, the cache drops what was least recently used", async () => {
    const { loads, get } = cacheOf(2);
    for (const key of ["a", "b", "a", "c", "a", "b"]) await get([key]);
    assert.deepEqual(loads.flat(), ["a", "b", "c", "b"]);
});

test("forgetting drops those keys, and whatever was still loading", async () => {
    const { loads, get } = cacheOf(10);
    await get(["a", "b"]);
    const underWay = get(["c"]);
    get.forget(["a"]);
    assert.equal((await underWay)[0].key, "c");
    await get(["a", "b", "c"]);
    assert.deepEqual(loads.at(-1), ["a", "c"]);
});

test("an entry is loaded again once it expires, or when the clock is set back", async () => {
    let now;
    const { loads, get } = cacheOf(10, () => now);
    const counts = [];
    for (now of [100, 109, 110, 50]) {
        await get(["a"]);
        counts.push(loads.length);
    }
    assert.deepEqual(counts, [1, 1, 2, 3]);
});
