import assert from "node:assert/strict";
import test from "node:test";
import { sql } from "kysely";
import { DAY_MS } from "../../../core/src/taipeiTime.js";
import { KEPT_RECEIPTS } from "../../src/db/inbox.js";
import { sumEvents } from "../../src/events/store.js";
import { saveRecords } from "../../src/records/save.js";
import { write } from "../../src/records/write.js";
import { freshEnvironment } from "../support/database.js";
import { testServer } from "../support/server.js";

const YEAR_MS = 365 * DAY_MS;

const batchOf = (id, clock) => ({ id, events: [{ name: "call", at: new Date(clock()).toISOString() }] });

test("while an import holds the lock, diners are answered, and what they sent is stored once afterwards", async (t) => {
    const importer = await testServer(t);
    const { placeId } = await importer.create("restaurants");
    const { app, diner, clock } = await testServer(t, { env: importer.env });

    await write(importer, async () => {
        const replies = await Promise.all([
            ...["a", "b", "a"].map((id) => diner.post("/events", batchOf(id, clock))),
            ...["c", "c"].map((id) => diner.post("/reports", { id, placeId, kind: "gone" })),
            diner.post("/status", { placeIds: [placeId] }),
            diner.get("/health"),
        ]);
        assert.deepEqual(
            replies.map(({ status }) => status),
            [204, 204, 204, 204, 204, 200, 200],
        );
    });
    await app.close();
    assert.equal((await sumEvents(importer))[0].count, 2);
    assert.equal((await importer.curator.get("/curator/reports")).body.total, 1);
});

test("only the latest ids are remembered", async (t) => {
    const { db, diner, clock } = await testServer(t);
    const receipts = [1, 2, KEPT_RECEIPTS].map((number) => ({ id: `old ${number}`, number }));
    await db.insertInto("receipts").values(receipts).execute();
    await diner.post("/events", batchOf("new", clock));
    const kept = await db.selectFrom("receipts").select("number").orderBy("number").execute();
    assert.deepEqual(
        kept.map(({ number }) => number),
        [2, KEPT_RECEIPTS, KEPT_RECEIPTS + 1],
    );
});

test("the health check fails while the disk is full, and passes again once there is room", async (t) => {
    const { db, diner } = await testServer(t, { env: await freshEnvironment(t, { postgres: false }) });
    await sql`vacuum`.execute(db);
    await sql`pragma max_page_count = 1`.execute(db);
    assert.equal((await diner.get("/health")).status, 503);
    assert.equal((await diner.get("/catalogue")).status, 200);
    await sql`pragma max_page_count = 1000000`.execute(db);
    assert.equal((await diner.get("/health")).status, 200);
});

// Not through the API, since a token does not outlive the jump.
const withChannels = async (t) => {
    const server = await testServer(t);
    const addChannel = async (name) => {
        await write(server, (writing) => saveRecords(writing, "channels", [{ name }]));
        return (await server.sync()).channels.find((channel) => channel.name === name);
    };
    return { ...server, addChannel };
};

test("after the clock jumps a year ahead and back, diners see no date in the future, and miss no write", async (t) => {
    const { clock, addChannel, sync } = await withChannels(t);
    const before = await addChannel("Before");
    clock.advance(YEAR_MS);
    await addChannel("During");
    const synced = await sync();
    clock.advance(60_000 - YEAR_MS);

    const mended = await sync(synced);
    assert.equal(mended.full, true);
    assert.doesNotMatch(JSON.stringify(mended), /"2027-/);
    assert.deepEqual(
        mended.channels.find(({ id }) => id === before.id),
        before,
    );
    const after = await addChannel("After");
    assert.deepEqual((await sync(mended)).channels, [after]);
    assert.match(after.updatedAt, /^2026-03-04/);
});

test("a clock that falls a year behind changes no stored date", async (t) => {
    const { clock, addChannel, sync } = await withChannels(t);
    await addChannel("First");
    clock.advance(100 * DAY_MS);
    await addChannel("Second");
    const before = await sync();
    clock.advance(-YEAR_MS);
    const channel = await addChannel("Third");
    const delta = await sync(before);
    assert.deepEqual([delta.full, delta.channels], [false, [channel]]);
});
