import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import test from "node:test";
import { KINDS } from "../../src/records/kinds.js";
import { findRecord } from "../../src/records/read.js";
import { recordOf } from "../support/records.js";
import { testServer } from "../support/server.js";

const EDITS = {
    channels: { name: "Renamed" },
    restaurants: { priceLevel: 4, lat: 24.123456789012 },
    recommendations: { dish: "牛肉麵", videoDate: "2026-02-28" },
    editions: { title: "Renamed" },
    awardEntries: { category: "other", categoryLabel: "夜市" },
    unplacedWinners: { county: null, priceLevel: 2 },
    products: { priceTwd: 0 },
    places: { permanentlyClosed: true },
};

test("every kind is created, read, replaced and deleted", async (t) => {
    const { curator, create, urlOf } = await testServer(t);
    for (const kind of Object.keys(KINDS)) {
        const record = await create(kind);
        const url = urlOf(kind, record);
        assert.deepEqual((await curator.get(url)).body, record);

        const { body: edited } = await curator.put(url, { ...record, ...EDITS[kind] });
        for (const [field, value] of Object.entries(EDITS[kind])) assert.equal(edited[field], value);
        assert.ok(edited.updatedAt > record.updatedAt);
        assert.equal(edited.createdAt, record.createdAt);

        assert.equal((await curator.delete(url, "", { "content-type": "application/json" })).status, 204);
        for (const gone of [await curator.get(url), await curator.put(url, edited), await curator.delete(url)]) {
            assert.deepEqual([gone.status, gone.body.code], [404, "not_found"]);
        }
    }
});

test("a POST sent again with its own id creates nothing twice", async (t) => {
    const { curator, sync } = await testServer(t);
    const restaurant = recordOf("restaurants", { id: randomUUID() });
    const replies = await Promise.all([1, 2, 3].map(() => curator.post("/curator/restaurants", restaurant)));
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 200, 201]);

    const other = await curator.post("/curator/restaurants", { ...restaurant, name: "Another" });
    assert.deepEqual([other.status, other.body.code], [409, "duplicate_id"]);
    assert.deepEqual((await sync()).restaurants, [replies[0].body]);
});

test("of two edits from one version, the second is refused as stale", async (t) => {
    const { curator, create, urlOf } = await testServer(t);
    const channel = await create("channels");
    const url = urlOf("channels", channel);
    const replies = await Promise.all(["One", "Two"].map((name) => curator.put(url, { ...channel, name })));
    const [won, lost] = replies.sort((a, b) => a.status - b.status);
    assert.deepEqual([won.status, lost.status, lost.body.code], [200, 409, "stale"]);
    assert.deepEqual((await curator.get(url)).body, won.body);
});

test("a refused record gets a message for each field at fault", async (t) => {
    const { curator, create, urlOf } = await testServer(t);
    const fieldsOf = async (reply) => {
        const { status, body } = await reply;
        assert.deepEqual([status, body.code], [422, "invalid"]);
        return body.fields;
    };
    const post = (kind, fields) => fieldsOf(curator.post(urlOf(kind), recordOf(kind, fields)));

    assert.deepEqual(await post("restaurants", { name: " ", lat: 35.6 }), {
        name: "Required",
        lat: "Must be a number from 21.8 to 26.5",
    });
    assert.deepEqual(await post("products", { channelId: randomUUID(), videoUrl: "http://video.example/1" }), {
        videoUrl: "Must be a link that starts with https://",
    });
    assert.deepEqual(await post("products", { channelId: randomUUID() }), {
        channelId: "This record no longer exists",
    });

    const place = await create("places");
    assert.deepEqual(await fieldsOf(curator.put(urlOf("places", place), { ...place, placeId: "other" })), {
        placeId: "Cannot be changed",
    });
});

test("a quote is stored exactly as it was typed", async (t) => {
    const { create, sync } = await testServer(t);
    const quote = "  「超好吃！」\r\n\u200b<b>Ｗｏｗ</b> 𩵚 \\u0041 ";
    await create("products", { quote });
    assert.equal((await sync()).products[0].quote, quote);
});

test("a place's id may hold any character", async (t) => {
    const { curator, create, urlOf } = await testServer(t);
    const place = await create("places", { placeId: `node/12?a=1#台${"𩵚".repeat(240)}` });
    assert.deepEqual((await curator.get(urlOf("places", place))).body, place);
});

test("a restaurant with an award entry cannot be deleted until the entry is", async (t) => {
    const { curator, create, urlOf, sync } = await testServer(t);
    const restaurant = await create("restaurants");
    const entry = await create("awardEntries", { restaurantId: restaurant.id });
    await create("recommendations", { restaurantId: restaurant.id });

    const { status, body } = await curator.delete(urlOf("restaurants", restaurant));
    assert.deepEqual(
        [status, body],
        [409, { code: "has_award_entries", message: "Remove its award entries first", params: {} }],
    );
    assert.equal((await sync()).recommendations.length, 1);

    await curator.delete(urlOf("awardEntries", entry));
    assert.equal((await curator.delete(urlOf("restaurants", restaurant))).status, 204);
    assert.equal((await curator.get("/curator/recommendations")).body.total, 0);
});

test("a channel, edition or place that is in use cannot be deleted", async (t) => {
    const { curator, create, urlOf } = await testServer(t);
    const refusal = async (kind, record) => {
        const { status, body } = await curator.delete(urlOf(kind, record));
        return `${status} ${body.code}`;
    };
    for (const kind of ["recommendations", "products"]) {
        assert.equal(await refusal("channels", { id: (await create(kind)).channelId }), "409 channel_in_use");
    }
    assert.equal(await refusal("editions", { id: (await create("awardEntries")).editionId }), "409 edition_in_use");

    const place = await create("places");
    await create("restaurants", { placeId: place.placeId });
    assert.equal(await refusal("places", place), "409 place_in_use");
});

test("a restaurant is in an edition at most once", async (t) => {
    const { curator, create, urlOf } = await testServer(t);
    const { editionId, restaurantId } = await create("awardEntries");
    const other = await create("awardEntries", { editionId });
    const expected = { restaurantId: "This restaurant is already in this edition" };

    const second = await curator.post(urlOf("awardEntries"), { editionId, restaurantId, category: "bowl" });
    assert.deepEqual(second.body.fields, expected);
    const moved = await curator.put(urlOf("awardEntries", other), { ...other, restaurantId });
    assert.deepEqual(moved.body.fields, expected);
    assert.equal((await create("awardEntries", { restaurantId })).restaurantId, restaurantId);
});

test("many records are published and unpublished at once", async (t) => {
    const { curator, create, sync } = await testServer(t);
    const drafts = [await create("products", { published: false }), await create("products", { published: false })];
    const ids = [...drafts.map(({ id }) => id), drafts[0].id, randomUUID()];
    const publish = async (published) => (await curator.post("/curator/products/publish", { ids, published })).body;

    assert.deepEqual(await publish(true), { updated: 2 });
    assert.deepEqual(await publish(true), { updated: 0 });
    assert.equal((await sync()).products.length, 2);
    assert.deepEqual(await publish(false), { updated: 2 });
    assert.deepEqual((await sync()).products, []);
});

test("unpublishing counts as a correction until the record is published again", async (t) => {
    const { db, curator, create } = await testServer(t);
    const { id } = await create("restaurants", { published: false });
    const isCorrectedAfter = async (published) => {
        await curator.post("/curator/restaurants/publish", { ids: [id], published });
        return (await findRecord(db, "restaurants", id)).correctedFields.includes("published");
    };
    assert.equal(await isCorrectedAfter(false), false);
    assert.equal(await isCorrectedAfter(true), false);
    assert.equal(await isCorrectedAfter(false), true);
});

test("a PUT that says nothing of publishing leaves a draft hidden and a published record shown", async (t) => {
    const { curator, create, urlOf } = await testServer(t);
    for (const kind of ["editions", "restaurants", "products"]) {
        for (const isPublished of [false, true]) {
            const { published, ...record } = await create(kind, { published: isPublished });
            assert.equal((await curator.put(urlOf(kind, record), record)).body.published, published);
        }
    }
});

test("null stands for an id, address or version that is left out", async (t) => {
    const { create, update } = await testServer(t);
    for (const [kind, key] of [
        ["restaurants", "id"],
        ["places", "placeId"],
    ]) {
        const record = await create(kind, { [key]: null, address: null, updatedAt: null });
        assert.equal(record.address, "");
        assert.equal((await update(kind, record, { [key]: null, updatedAt: null }))[key], record[key]);
    }
});

test("an error's message names its fields in the order of the form", async (t) => {
    const { body } = await (await testServer(t)).curator.post("/curator/editions", {});
    assert.equal(body.message, "year: Required; title: Required");
});
