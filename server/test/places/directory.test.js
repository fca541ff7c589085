import assert from "node:assert/strict";
import { test } from "node:test";
import { testServer } from "../support/server.js";

const withPlaces = async (t, places) => {
    const server = await testServer(t);
    for (const place of places) await server.create("places", place);
    const search = async (q) => (await server.curator.get(`/places/search?q=${encodeURIComponent(q)}`)).body;
    return { search, names: async (q) => (await search(q)).map(({ name }) => name) };
};

test("a search gives each place's id, name, coordinates and address", async (t) => {
    const place = { placeId: "a", name: "臺南擔仔麵", lat: 22.99, lng: 120.2, address: "中正路16號" };
    const { search } = await withPlaces(t, [place, { name: "Other" }]);
    assert.deepEqual(await search("台南"), [place]);
});

test("the exact name comes first, then names that start with it, names that hold it, and addresses", async (t) => {
    const { names } = await withPlaces(t, [
        { name: "阿", address: "永樂街1號" },
        { name: "老永樂" },
        { name: "永樂米糕本舖" },
        { name: "永樂米糕", permanentlyClosed: true },
        { name: "永樂" },
    ]);
    assert.deepEqual(await names("永樂"), ["永樂", "永樂米糕本舖", "永樂米糕", "老永樂", "阿"]);
});

test("every word must match, in any case or width, and wildcards are plain text", async (t) => {
    const { names } = await withPlaces(t, [
        { name: "Café 100%", address: "花蓮市" },
        { name: "Cafe 1000", address: "宜蘭市" },
    ]);
    assert.deepEqual(await names("ＣＡＦＥ 宜蘭"), ["Cafe 1000"]);
    assert.deepEqual(await names("100%"), ["Café 100%"]);
    assert.deepEqual(await names("_"), []);
    assert.deepEqual(await names("  "), []);
});

test("a search gives at most 20 places", async (t) => {
    const { search } = await withPlaces(t, Array(21).fill({ name: "Noodles" }));
    assert.equal((await search("noodles")).length, 20);
});
