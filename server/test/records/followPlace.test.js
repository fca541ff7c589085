import assert from "node:assert/strict";
import test from "node:test";
import { testServer } from "../support/server.js";

const TAINAN = { address: "臺南市中西區測試路2號", lat: 22.99, lng: 120.2 };

const shopOnPlace = async (t, ownFields) => {
    const server = await testServer(t);
    const place = await server.create("places");
    const restaurant = await server.create("restaurants", { placeId: place.placeId, ...ownFields });
    const correct = async (fields) => {
        await server.update("places", place, fields);
        return (await server.sync()).restaurants[0];
    };
    return { restaurant, correct };
};

test("a place that moves takes its restaurant's pin, address and county with it", async (t) => {
    const { correct } = await shopOnPlace(t);
    const { address, lat, lng, county } = await correct(TAINAN);
    assert.deepEqual({ address, lat, lng, county }, { ...TAINAN, county: "tainan" });
});

test("a place's new name and phone reach a restaurant that had none of its own", async (t) => {
    const changes = { name: "Renamed", phone: "02-1234-5678" };
    for (const own of [{}, { name: "Own name", phone: "0912345678" }]) {
        const { name, phone } = await (await shopOnPlace(t, own)).correct(changes);
        assert.deepEqual({ name, phone }, { ...changes, ...own });
    }
});

test("new hours change only a restaurant's statusChangedAt, on a spot of its own", async (t) => {
    const { restaurant, correct } = await shopOnPlace(t, { lat: 25.0401, county: "new_taipei" });
    const { statusChangedAt, ...rest } = await correct({ hours: "24小時" });
    assert.deepEqual({ ...rest, statusChangedAt: null }, restaurant);
    assert.ok(statusChangedAt > restaurant.updatedAt);
});

test("a place that is first added under a restaurant moves it, and blanks nothing", async (t) => {
    const { create, sync } = await testServer(t);
    const restaurant = await create("restaurants", { name: "Own name" });
    await create("places", { placeId: restaurant.placeId, address: "", lat: 25.05 });
    const [{ name, address, lat }] = (await sync()).restaurants;
    assert.deepEqual([name, address, lat], ["Own name", restaurant.address, 25.05]);
});
