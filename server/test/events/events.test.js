import assert from "node:assert/strict";
import test from "node:test";
import { DAY_MS } from "../../../core/src/taipeiTime.js";
import { MAX_COMBINATIONS, recordEvents, sumEvents } from "../../src/events/store.js";
import { runCommand } from "../support/command.js";
import { testServer } from "../support/server.js";

const isoOf = (ms) => new Date(ms).toISOString();
const storedEvents = (db) => db.selectFrom("events").selectAll().orderBy("at").execute();

test("an event is kept with its known properties and nothing about its sender", async (t) => {
    const { diner, db, clock } = await testServer(t);
    const event = { name: "located", at: isoOf(clock()), county: "tainan", lat: 22.99, query: "牛肉", installId: "a1" };
    assert.equal((await diner.post("/events", { events: [event] })).status, 204);
    assert.deepEqual(await storedEvents(db), [{ name: "located", at: clock(), properties: '{"county":"tainan"}' }]);
});

test("a property is kept only on the event that declares it, and free text is refused", async (t) => {
    const { diner, db, clock } = await testServer(t);
    const send = (event) => diner.post("/events", { events: [{ at: isoOf(clock.advance(1)), ...event }] });
    await send({ name: "search", mode: "awards", screen: "ramen", county: "tainan" });
    await send({ name: "map.zoom-in", screen: "ramen" });
    await send({ name: "constructor", mode: "awards" });
    for (const mode of ["牛肉麵", "beef noodles", "25.0330", 25.033]) {
        assert.equal((await send({ name: "search", mode })).status, 422);
    }
    assert.deepEqual(
        (await storedEvents(db)).map(({ name, properties }) => `${name} ${properties}`),
        ['search {"mode":"awards"}', "map.zoom-in {}", "constructor {}"],
    );
});

test("a flood of invented names is summed in a bounded number of lines, and still adds up", async (t) => {
    const server = await testServer(t);
    const invented = Array.from({ length: MAX_COMBINATIONS + 9 }, (_, index) => `name${index}`);
    await recordEvents(
        server,
        ["call", "call", ...invented].map((name) => ({ name, at: isoOf(server.clock()) })),
    );

    const sums = await sumEvents(server);
    assert.equal(sums.length, MAX_COMBINATIONS + 1);
    assert.deepEqual(sums.slice(0, 2), [
        { name: "(other)", count: 10, by: {} },
        { name: "call", count: 2, by: {} },
    ]);
});

test("a batch holds at most 50 events", async (t) => {
    const { diner, clock } = await testServer(t);
    const send = async (length) => {
        const events = Array.from({ length }, () => ({ name: "launch", at: isoOf(clock()) }));
        return (await diner.post("/events", { events })).status;
    };
    assert.deepEqual([await send(0), await send(50), await send(51)], [204, 204, 422]);
});

test("events are dropped after 90 days, whatever the phone's clock said", async (t) => {
    const { diner, db, clock } = await testServer(t);
    const namesAfter = async (events) => {
        await diner.post("/events", { events });
        return (await storedEvents(db)).map(({ name }) => name);
    };
    const event = (name, days) => ({ name, at: isoOf(clock() + days * DAY_MS) });

    assert.deepEqual(await namesAfter([event("tooOld", -91), event("old", -89), event("ahead", 400)]), [
        "old",
        "ahead",
    ]);
    clock.advance(2 * DAY_MS);
    assert.deepEqual(await namesAfter([]), ["ahead"]);
    clock.advance(89 * DAY_MS);
    assert.deepEqual(await namesAfter([]), []);
});

test("foodmap stats sums events by name and by property", async (t) => {
    const { diner, env } = await testServer(t, { clock: Date.now });
    const view = (screen, days) => ({ name: "screen_view", screen, at: isoOf(Date.now() - days * DAY_MS) });
    await diner.post("/events", {
        events: [view("Awards", 0), view("Awards", 1), view("constructor", 2), view("Saved", 9)],
    });

    const { stdout } = await runCommand(["stats", "--days", "7"], { env });
    assert.equal(stdout, "Events in the last 7 days: 3\nscreen_view 3\n    screen: Awards 2, constructor 1\n");
});
