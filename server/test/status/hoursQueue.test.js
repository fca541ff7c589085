import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS } from "../../../core/src/taipeiTime.js";
import { testClock, testServer, upload } from "../support/server.js";

test("needs-hours lists published restaurants of unknown status, winners first, until they get hours", async (t) => {
    const { create, update, curator } = await testServer(t);
    const add = async (name, placeFields, published = true) => {
        const place = await create("places", placeFields);
        return { place, restaurant: await create("restaurants", { name, placeId: place.placeId, published }) };
    };
    await add("Known", { hours: "11:00-21:00" });
    await add("Gone", { hours: null, permanentlyClosed: true });
    await add("Draft", { hours: null }, false);
    await add("Blank", { hours: null });
    await create("restaurants", { name: "Absent from the directory" });
    const winner = await add("臺南 winner", { hours: "請電洽" });
    await create("awardEntries", { restaurantId: winner.restaurant.id });

    const list = async (query = "") => {
        const { items, total } = (await curator.get(`/curator/needs-hours?${query}`)).body;
        return [total, ...items.map(({ name, isWinner }) => (isWinner ? `${name}!` : name))];
    };
    assert.deepEqual(await list(), [3, "臺南 winner!", "Absent from the directory", "Blank"]);
    assert.deepEqual(await list("limit=1&offset=2"), [3, "Blank"]);
    assert.deepEqual(await list(`q=${encodeURIComponent("台南")}`), [1, "臺南 winner!"]);
    await update("places", winner.place, { hours: "11:00-21:00" });
    assert.deepEqual(await list(), [2, "Absent from the directory", "Blank"]);
});

test("needs-hours follows the clock, for hours that are known on some days only", async (t) => {
    const { create, curator, clock } = await testServer(t, { clock: testClock("2026-03-04T23:59:00+08:00") });
    const { placeId } = await create("places", { hours: "週三 11:00-21:00\n週四 未知" });
    await create("restaurants", { placeId });
    const total = async () => (await curator.get("/curator/needs-hours")).body.total;
    assert.equal(await total(), 0);
    clock.advance(MINUTE_MS);
    assert.equal(await total(), 1);
});

const shopRow = (name, index, hours, date = "") => `${name},${25 + index / 100},121.52,${hours},${date}`;

test("the queue goes reported, in conflict, unknown, then old or undated, and a curator's word empties it", async (t) => {
    const { curator, diner, create, sync, clock } = await testServer(t);
    const importShops = async (conflictHours) => {
        const rows = [
            ["Fresh", "11:00-21:00", "2026-01-01"],
            ["Old", "11:00-21:00", "2025-01-01"],
            ["Undated", "11:00-21:00"],
            ["Undated winner", "11:00-21:00"],
            ["Unknown", ""],
            ["Conflict", conflictHours],
            ["Reported", "11:00-21:00", "2026-01-01"],
        ].map(([name, ...hours], index) => shopRow(name, index, ...hours));
        const file = upload(["name,lat,lng,hours,hoursUpdatedAt", ...rows].join("\n"), "shops.csv");
        clock.advance(MINUTE_MS);
        assert.equal((await curator.post("/curator/import/restaurants?publish=true&price=1", file)).status, 200);
    };
    await importShops("11:00-21:00");
    const shops = Object.fromEntries((await sync()).restaurants.map((shop) => [shop.name, shop]));
    const placePath = (name) => `/curator/places/${shops[name].placeId}`;
    await create("awardEntries", { restaurantId: shops["Undated winner"].id });
    await curator.put(`${placePath("Conflict")}/hours`, { hours: "10:00-20:00" });
    await importShops("17:00-23:00");
    await diner.post("/reports", { placeId: shops.Reported.placeId, kind: "was_closed" });

    const queue = async (query = "") => (await curator.get(`/curator/needs-hours${query}`)).body;
    const { items, coverage } = await queue();
    assert.deepEqual(
        items.map(({ name, reason }) => `${name}: ${reason}`),
        [
            "Reported: reported",
            "Conflict: conflict",
            "Unknown: unknown",
            "Undated winner: old",
            "Old: old",
            "Undated: old",
        ],
    );
    assert.equal(items[0].reports[0].kind, "was_closed");
    assert.deepEqual([items[1].reviews[0].value, items[1].reviews[0].curatorValue], ["17:00-23:00", "10:00-20:00"]);
    assert.deepEqual(coverage, { pins: { total: 7, withStatus: 6 }, winners: { total: 1, withStatus: 1 } });
    assert.equal((await queue("?reason=unknown")).total, 1);

    clock.advance(MINUTE_MS);
    for (const { name, reason } of items) {
        if (reason === "unknown") await curator.put(`${placePath(name)}/hours`, { hours: "24小時" });
        else await curator.post(`${placePath(name)}/confirm-hours`);
    }
    const after = await queue();
    assert.deepEqual([after.items, after.coverage.pins.withStatus], [[], 7]);
    assert.equal((await curator.get("/curator/reports")).body.total, 0);
});
