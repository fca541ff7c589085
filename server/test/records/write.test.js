import assert from "node:assert/strict";
import test from "node:test";
import { BATCH_SIZE } from "../../src/db/batches.js";
import { allRecords } from "../../src/records/read.js";
import { saveRecords } from "../../src/records/save.js";
import { write } from "../../src/records/write.js";
import { recordOf } from "../support/records.js";
import { testServer } from "../support/server.js";

const restaurants = (length) => Array.from({ length }, (_, index) => recordOf("restaurants", { name: `No. ${index}` }));

test("several batches are saved in order under one stamp", async (t) => {
    const server = await testServer(t);
    const records = restaurants(BATCH_SIZE * 2 + 1);
    const saved = await write(server, (writing) => saveRecords(writing, "restaurants", records));
    assert.deepEqual(
        saved.map(({ name }) => name),
        records.map(({ name }) => name),
    );

    const catalogue = await server.sync();
    assert.deepEqual(new Set(catalogue.restaurants.map(({ id }) => id)), new Set(saved.map(({ id }) => id)));
    assert.deepEqual(new Set(catalogue.restaurants.map(({ updatedAt }) => updatedAt)), new Set([catalogue.cursor]));
});

test("readers are answered during a write and see none of it, and one that fails leaves nothing", async (t) => {
    const server = await testServer(t);
    const before = await server.sync();
    const interrupted = write(server, async (writing) => {
        await saveRecords(writing, "restaurants", restaurants(3));
        assert.deepEqual(await server.sync(), before);
        assert.equal((await server.curator.get("/curator/restaurants")).body.total, 0);
        throw new Error("Interrupted");
    });
    await assert.rejects(interrupted, /Interrupted/);
    assert.deepEqual(await allRecords(server.db, "restaurants"), []);
    assert.deepEqual(await server.sync(), before);
});

test("a write waits for another instance's without holding up reads", async (t) => {
    const first = await testServer(t);
    const second = await testServer(t, { env: first.env });
    let waiting;
    const stamp = await write(first, async (writing) => {
        await saveRecords(writing, "restaurants", restaurants(1));
        waiting = second.create("channels");
        for (let turn = 0; turn < 5; turn++) assert.deepEqual((await second.sync()).channels, []);
        return writing.stamp;
    });
    assert.equal(Date.parse((await waiting).updatedAt), stamp + 1);
});

test("stamps keep rising when the clock is set back", async (t) => {
    const { clock, create } = await testServer(t);
    const earlier = await create("channels");
    clock.advance(-60_000);
    assert.ok((await create("channels")).updatedAt > earlier.updatedAt);
});

test("a save that cannot have its turn in time is refused, and never lands", async (t) => {
    const importer = await testServer(t);
    const { curator, create, sync } = await testServer(t, { env: importer.env, writeWaitMs: 500 });
    await write(importer, async () => {
        const replies = await Promise.all(
            ["First", "Second"].map((name) => curator.post("/curator/channels", { name })),
        );
        for (const { status, body } of replies) assert.deepEqual([status, body.params.cause], [503, "databaseBusy"]);
    });
    const channel = await create("channels");
    assert.deepEqual((await sync()).channels, [channel]);
});
