import assert from "node:assert/strict";
import test from "node:test";
import { DAY_MS } from "../../../core/src/taipeiTime.js";
import { runCommand } from "../support/command.js";
import { testServer } from "../support/server.js";

const isoOf = (ms) => new Date(ms).toISOString();
const storedEvents = (db) => db.selectFrom("events").selectAll().orderBy("at").execute();

test("an event is kept with its known properties and nothing about its sender", async (t) => {
    const { diner, db, clock } = await testServer(t);
    const event = { name: "locate", at: isoOf(clock()), county: "tainan", lat: 22.99, query: "牛肉", installId: "a1" };
    assert.equal((await diner.post("/events", { events: [event] })).status, 204);
    assert.deepEqual(await storedEvents(db), [{ name: "locate", at: clock(), properties: '{"county":"tainan"}' }]);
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
