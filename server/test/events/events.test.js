import assert from "node:assert/strict";
import test from "node:test";
import { DAY_MS, dayOf } from "../../../core/src/taipeiTime.js";
import { countEvents, MAX_COMBINATIONS, RETENTION_DAYS, sumEvents, toEventRows } from "../../src/events/store.js";
import { runCommand } from "../support/command.js";
import { testServer } from "../support/server.js";

const isoOf = (ms) => new Date(ms).toISOString();
const storedEvents = (db) => db.selectFrom("eventCounts").selectAll().orderBy("day").orderBy("name").execute();

test("an event is counted with its known properties and nothing about its sender", async (t) => {
    const { diner, db, clock } = await testServer(t);
    const event = { name: "located", at: isoOf(clock()), county: "tainan", lat: 22.99, query: "牛肉", installId: "a1" };
    assert.equal((await diner.post("/events", { events: [event] })).status, 204);
    assert.deepEqual(await storedEvents(db), [
        { name: "located", day: dayOf(clock()), properties: '{"county":"tainan"}', count: 1 },
    ]);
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
        ["constructor {}", "map.zoom-in {}", 'search {"mode":"awards"}'],
    );
});

test("a flood of invented names takes a bounded number of rows, and still adds up", async (t) => {
    const { db, clock } = await testServer(t);
    const count = (names) =>
        countEvents(
            db,
            toEventRows(
                names.map((name) => ({ name, at: isoOf(clock()) })),
                dayOf(clock()),
            ),
        );
    await count(["call", ...Array.from({ length: MAX_COMBINATIONS + 9 }, (_, index) => `name${index}`)]);
    await count(["call", "another"]);

    assert.equal((await storedEvents(db)).length, MAX_COMBINATIONS + 1);
    const sums = await sumEvents({ db, clock });
    assert.equal(
        sums.reduce((total, { count }) => total + count, 0),
        MAX_COMBINATIONS + 12,
    );
    assert.deepEqual(
        sums.slice(0, 2).map(({ name }) => name),
        ["(other)", "call"],
    );
});

test("a batch that is sent again under its id is counted once, on any instance", async (t) => {
    const first = await testServer(t);
    const second = await testServer(t, { env: first.env });
    const send = ({ diner }, id) => diner.post("/events", { id, events: [{ name: "call", at: isoOf(first.clock()) }] });
    await Promise.all([send(first, "a"), send(first, "a"), send(first, "a"), send(first, "b")]);
    assert.equal((await send(second, "a")).status, 204);
    await send(second, undefined);
    assert.deepEqual(await sumEvents(first), [{ name: "call", count: 3, by: {} }]);
});

test("a batch holds at most 50 events", async (t) => {
    const { diner, clock } = await testServer(t);
    const send = async (length) => {
        const events = Array.from({ length }, () => ({ name: "launch", at: isoOf(clock()) }));
        return (await diner.post("/events", { events })).status;
    };
    assert.deepEqual([await send(0), await send(50), await send(51)], [204, 204, 422]);
});

test("an event counts today when its phone's clock is ahead, and not at all when it is 90 days old", async (t) => {
    const { diner, db, clock } = await testServer(t);
    const event = (name, days) => ({ name, at: isoOf(clock() + days * DAY_MS) });
    await diner.post("/events", { events: [event("tooOld", -90), event("old", -89), event("ahead", 400)] });
    assert.deepEqual(
        (await storedEvents(db)).map(({ name, day }) => [name, day - dayOf(clock())]),
        [
            ["old", -89],
            ["ahead", 0],
        ],
    );
});

test("the counts of 90 days are kept, also through a clock that jumps a year ahead and back", async (t) => {
    const { db, clock } = await testServer(t);
    const countOn = (offset) => countEvents(db, [{ day: dayOf(clock()) + offset, name: "call", properties: "{}" }]);
    for (const offset of [-2, -1, 365, 0]) await countOn(offset);
    assert.equal((await sumEvents({ db, clock }))[0].count, 3);

    await countEvents(
        db,
        Array.from({ length: RETENTION_DAYS }, (_, index) => ({
            day: dayOf(clock()) + index,
            name: "call",
            properties: "{}",
        })),
    );
    const [oldest] = await storedEvents(db);
    assert.equal(oldest.day, dayOf(clock()));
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
