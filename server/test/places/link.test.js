import assert from "node:assert/strict";
import test from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { importFile } from "../../src/import/importFile.js";
import { IMPORT_OPTIONS } from "../../src/import/options.js";
import { linkPlaces } from "../../src/places/linking/linkPlaces.js";
import { createStandIn } from "../../src/places/standIn.js";
import { runCommand } from "../support/command.js";
import { testServer } from "../support/server.js";
import { startPlacesService } from "./placesService.js";

const QUICKLY = { rate: 1000, firstPauseMs: 1 };

const spotOf = (index) => ({ lat: 25 + index / 50, lng: 121.5 });
const listing = (placeId, name, index, answer = { openNow: true }) => ({
    placeId,
    name,
    address: "",
    ...spotOf(index),
    ...answer,
});

// Imported, since what a curator types is a correction.
const withShops = async (t, shops, options) => {
    const server = await testServer(t, options);
    const rows = shops.map((shop, index) => ({ price: 1, county: "台北市", ...spotOf(index), ...shop }));
    const file = { bytes: Buffer.from(JSON.stringify(rows)), fileName: "shops.json" };
    await importFile(server, { kind: "restaurants", options: IMPORT_OPTIONS.parse({ publish: true }), ...file });
    const { restaurants } = await server.sync();
    const placeIds = shops.map(({ name }) => restaurants.find((each) => each.name === name).placeId);
    const states = async (ids = placeIds) =>
        (await server.diner.post("/status", { placeIds: ids })).body.map(({ state }) => state);
    const listed = async (state) => (await server.curator.get(`/curator/provider-links?state=${state}`)).body.items;
    return { ...server, placeIds, states, listed };
};

test("the command links through a service that is slow, paged, limited and sometimes broken", async (t) => {
    const names = ["春水", "夏荷", "秋楓", "冬梅", "東籬", "西窗"].map((word) => `${word}小籠包`);
    const namesakes = Array.from({ length: 12 }, (_, index) => listing(`far${index}`, names[0], index + 20));
    const shops = [
        ...namesakes,
        { ...listing("a", names[0], 0), address: "台北市" },
        listing("b", `${names[1]}(本店)`, 1, { openNow: false }),
        listing("c", names[2], 2, {
            hours: { periods: [{ open: { day: 3, time: "1100" }, close: { day: 3, time: "1400" } }] },
        }),
        listing("d", names[3], 3.2),
        listing("e", names[4], 30),
        listing("f", names[5], 5),
    ];
    const { adapter, requests } = await startPlacesService(t, shops, { delayMs: 30, perSecond: 6, brokenEvery: 11 });
    const server = await withShops(
        t,
        names.map((name, index) => ({ name, hours: index === 5 ? "17:00-21:00" : "" })),
        { env: { PLACES_PROVIDER: adapter } },
    );

    const { stdout, code } = await runCommand(["places", "link", "--json"], server);
    assert.deepEqual([JSON.parse(stdout), code], [{ linked: 3, unsure: 1, notFound: 1 }, 0]);
    assert.ok(!requests.some(({ q }) => q?.includes(names[5])));

    let states;
    while (!(states = await server.states().catch(() => undefined))) await sleep(200);
    assert.deepEqual(states, ["open", "closed", "open", "unknown", "unknown", "closed"]);
    const stored = JSON.stringify(await server.db.selectFrom("providerLinks").selectAll().execute());
    assert.doesNotMatch(stored, /openNow|1100|11:00/);
});

test("a run paces its calls, and one that is stopped carries on where it was", async (t) => {
    const names = ["春水", "夏荷", "秋楓", "冬梅", "東籬"].map((word) => `${word}食堂`);
    const provider = createStandIn({ records: names.map((name, index) => listing(`p${index}`, name, index)) });
    const server = await withShops(
        t,
        names.map((name) => ({ name })),
        { provider },
    );
    const { mock } = t.mock.method(provider, "search");
    const before = await server.sync();

    const stopper = new AbortController();
    const onProgress = ({ linked }) => linked === 2 && stopper.abort();
    const startedAt = performance.now();
    const first = await linkPlaces(server, provider, { rate: 4, signal: stopper.signal, onProgress });
    assert.ok(performance.now() - startedAt >= (mock.callCount() - 1) * 250);
    assert.ok(first.linked >= 2 && first.failed === 0);

    mock.resetCalls();
    const second = await linkPlaces(server, provider, QUICKLY);
    assert.deepEqual([second.linked, mock.callCount()], [5 - first.linked, 5 - first.linked]);
    assert.deepEqual(await server.states(), Array(5).fill("open"));
    assert.equal((await server.sync(before)).restaurants.filter(({ statusChangedAt }) => statusChangedAt).length, 5);
    assert.equal((await linkPlaces(server, provider, QUICKLY)).total, 0);
});

test("a provider that stays down ends the run, and no place is recorded as not found", async (t) => {
    const provider = createStandIn({ fails: true });
    const shops = Array.from({ length: 20 }, (_, index) => ({ name: `第${index}食堂` }));
    const server = await withShops(t, shops, { provider });
    const { mock } = t.mock.method(provider, "search");
    const { failed, notFound, failure } = await linkPlaces(server, provider, QUICKLY);
    assert.deepEqual([failed, notFound, await server.listed("notFound")], [20, 0, []]);
    assert.match(failure, /set to fail/);
    assert.ok(mock.callCount() < 60);
});

test("the console starts a run, and a curator settles what is unsure", async (t) => {
    const provider = createStandIn({ records: [listing("a", "春水食堂", 0.2), listing("b", "夏荷食堂", 1.2)] });
    const server = await withShops(t, [{ name: "春水食堂" }, { name: "夏荷食堂" }], { provider });
    const { curator, placeIds, states, listed } = server;
    const urlOf = (placeId) => `/curator/provider-links/${placeId}`;

    let run = (await curator.post("/curator/link-run")).body;
    assert.equal(run.isRunning, true);
    while (run.isRunning) run = (await sleep(20).then(() => curator.get("/curator/link-run"))).body;
    assert.deepEqual(run.progress, { total: 2, linked: 0, unsure: 2, notFound: 0, failed: 0 });
    const waiting = (await listed("unsure")).find(({ name }) => name === "春水食堂");
    assert.deepEqual(
        waiting.candidates.map(({ placeId, metres }) => [placeId, metres]),
        [["a", 445]],
    );
    assert.deepEqual(await states(), ["unknown", "unknown"]);

    await curator.put(urlOf(placeIds[0]), { providerPlaceId: "a" });
    await curator.put(urlOf(placeIds[1]), { providerPlaceId: null });
    assert.deepEqual(await states(), ["open", "unknown"]);
    assert.equal((await linkPlaces(server, provider, QUICKLY)).total, 0);
    const found = (await curator.get("/places/search?q=春水")).body;
    assert.deepEqual(
        found.map(({ placeId }) => placeId),
        [placeIds[0]],
    );

    await curator.delete(urlOf(placeIds[1]));
    assert.equal((await linkPlaces(server, provider, QUICKLY)).unsure, 1);
    assert.equal((await curator.put(urlOf("nothing"), { providerPlaceId: "a" })).status, 404);
});

test("a curator's correction beats the provider, which beats a linked place's own hours", async (t) => {
    const records = [
        listing("a", "甲", 0),
        listing("b", "乙", 1, { permanentlyClosed: true }),
        listing("c", "丙", 2, {}),
    ];
    const provider = createStandIn({ records });
    const shops = ["甲食堂", "乙食堂", "丙食堂", "丁食堂"].map((name) => ({ name, hours: "17:00-21:00" }));
    const { curator, placeIds, states, update, create, clock } = await withShops(t, shops, { provider });
    const correct = (index, fields) => update("places", { placeId: placeIds[index] }, fields);
    for (const [index, { placeId }] of records.entries()) {
        await curator.put(`/curator/provider-links/${placeIds[index]}`, { providerPlaceId: placeId });
    }
    assert.deepEqual(await states(), ["open", "permanently_closed", "closed", "closed"]);

    await correct(0, { closure: "temporary", closedUntil: "2026-03-04" });
    await correct(1, { hours: "24小時" });
    assert.deepEqual(await states(), ["closed", "open", "closed", "closed"]);

    provider.fails = true;
    assert.deepEqual(await states([placeIds[1], placeIds[3]]), ["open", "closed"]);
    provider.fails = false;

    // As in 1.0.0, a restaurant may hold the provider's id itself, and the directory may have a place of that id.
    records.push(listing("own-id", "戊", 4));
    await create("restaurants", { placeId: "own-id" });
    await create("places", { placeId: "own-id", hours: null });
    assert.deepEqual(await states(["own-id"]), ["open"]);

    // The curator's closure has ended.
    clock.set("2026-03-05T00:00:00+08:00");
    assert.equal((await states())[0], "open");
});

test("a merge keeps the status of the restaurant that was at the provider, and undoing it gives that back", async (t) => {
    const provider = createStandIn({ records: [listing("a", "春水", 0), listing("b", "夏荷食堂", 1)] });
    const shops = ["春水食堂", "夏荷食堂", "Summer Lotus"].map((name) => ({ name }));
    const { curator, create, sync, states, placeIds } = await withShops(t, shops, { provider });
    await create("restaurants", { placeId: "a" });
    await curator.put(`/curator/provider-links/${placeIds[1]}`, { providerPlaceId: "b" });
    const { restaurants } = await sync();
    const idAt = (placeId) => restaurants.find((restaurant) => restaurant.placeId === placeId).id;
    await curator.post(`/curator/restaurants/${idAt("a")}/merge`, { into: idAt(placeIds[0]) });
    await curator.post(`/curator/restaurants/${idAt(placeIds[1])}/merge`, { into: idAt(placeIds[2]) });
    assert.deepEqual(await states([placeIds[0], placeIds[2]]), ["open", "open"]);

    const { items } = (await curator.get("/curator/bin")).body;
    for (const { id } of items) await curator.post(`/curator/bin/${id}/restore`);
    assert.deepEqual(await states([...placeIds, "a"]), ["unknown", "open", "unknown", "open"]);
});

test("without a provider, linking says what is missing", async (t) => {
    const server = await testServer(t);
    assert.equal((await server.curator.get("/curator/link-run")).body.hasProvider, false);
    assert.equal((await server.curator.post("/curator/link-run")).body.code, "no_provider");
    assert.match((await runCommand(["places", "link"], server)).stderr, /PLACES_PROVIDER/);
    assert.match((await runCommand(["places", "link", "--rate", "0"], server)).stderr, /above 0/);
});
