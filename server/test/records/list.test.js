import assert from "node:assert/strict";
import test from "node:test";
import { testServer } from "../support/server.js";

const namesIn = async (client, url, query, field = "name") => {
    const { body } = await client.get(`${url}?${new URLSearchParams(query)}`);
    return body.items.map((item) => item[field]);
};

test("a search folds 臺, case, width and accents, and needs every word", async (t) => {
    const { curator, create } = await testServer(t);
    await create("restaurants", { name: "臺南牛肉湯", address: "中西區" });
    await create("restaurants", { name: "Ｃafé 100%", address: "台南市東區" });
    const search = (q) => namesIn(curator, "/curator/restaurants", { q });

    assert.deepEqual(await search("台南"), ["Ｃafé 100%", "臺南牛肉湯"]);
    assert.deepEqual(await search("CAFE 臺南"), ["Ｃafé 100%"]);
    assert.deepEqual(await search("%"), ["Ｃafé 100%"]);
    for (const q of ["_", "!", "\\", "' or 1=1 --"]) assert.deepEqual(await search(q), []);
});

test("a list is paged, last changed first, with the total of all matches", async (t) => {
    const { curator, create, update } = await testServer(t);
    const first = await create("channels", { name: "A" });
    for (const name of ["B", "C"]) await create("channels", { name });
    await update("channels", first, { name: "A2" });

    assert.deepEqual(await namesIn(curator, "/curator/channels", { limit: 2, offset: "" }), ["A2", "C"]);
    const { body } = await curator.get("/curator/channels?limit=2&offset=2");
    assert.deepEqual([body.items.map(({ name }) => name), body.total], [["B"], 3]);
    assert.deepEqual(Object.keys((await curator.get("/curator/channels?limit=1001&offset=-1")).body.fields).sort(), [
        "limit",
        "offset",
    ]);
});

test("a list is narrowed by reference or by being published, and names what its records refer to", async (t) => {
    const { curator, create } = await testServer(t);
    const winner = await create("restaurants", { name: "阿霞飯店" });
    await create("restaurants", { name: "Draft", published: false });
    await create("awardEntries", { restaurantId: winner.id });
    await create("awardEntries");
    await create("recommendations", { restaurantId: winner.id });

    const entries = (query) => namesIn(curator, "/curator/award-entries", query, "restaurantName");
    assert.deepEqual(await entries({ restaurantId: winner.id }), ["阿霞飯店"]);
    assert.deepEqual(await entries({ q: "阿霞 2026" }), ["阿霞飯店"]);
    assert.deepEqual(await namesIn(curator, "/curator/restaurants", { published: false }), ["Draft"]);

    const [listed] = (await curator.get(`/curator/restaurants?placeId=${winner.placeId}`)).body.items;
    assert.deepEqual(listed, { ...winner, recommendationCount: 1, awardCount: 1 });
});

test("a duplicate is a restaurant on the same place, or one close by with the same name", async (t) => {
    const { curator, create } = await testServer(t);
    await create("restaurants", { name: "Old name", placeId: "same", lat: 23, lng: 120.2 });
    await create("restaurants", { name: "臺南 牛肉湯（本店）", lat: 25.0405, lng: 121.51 });
    await create("restaurants", { name: "台南牛肉湯", lat: 25.05, lng: 121.51 });
    await create("restaurants", { name: "The neighbour", lat: 25.04, lng: 121.51 });
    const duplicates = (query) => namesIn(curator, "/curator/restaurant-duplicates", query);

    const draft = { name: "台南牛肉湯", lat: 25.04, lng: 121.51, placeId: "same" };
    assert.deepEqual(await duplicates(draft), ["Old name", "臺南 牛肉湯（本店）"]);
    assert.deepEqual(await duplicates({ ...draft, name: "", placeId: "" }), []);
});
