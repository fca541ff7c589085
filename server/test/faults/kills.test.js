import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { seededRandom } from "../../src/sample/random.js";
import { spawnServer } from "../support/command.js";
import { httpClient } from "../support/http.js";
import { recordOf } from "../support/records.js";
import { testServer } from "../support/server.js";

const KILLS = 50;
const WRITERS = 4;
const DELETED = undefined;

/** Creates, renames and deletes restaurants until the server is gone, noting which names each may now have. */
const keepWriting = async (curator, possible, onAcknowledged) => {
    const attempt = async (id, name, request) => {
        possible.set(id, [...(possible.get(id) ?? [DELETED]), name]);
        const reply = await request.catch(() => undefined);
        if (!reply) return false;
        assert.ok(reply.status < 300, JSON.stringify(reply.body));
        possible.set(id, [name]);
        onAcknowledged();
        return true;
    };
    for (let round = 0; ; round++) {
        const record = recordOf("restaurants", { id: randomUUID(), name: "Created" });
        const [{ id }, url] = [record, `/curator/restaurants/${record.id}`];
        if (!(await attempt(id, "Created", curator.post("/curator/restaurants", record)))) return;
        if (!(await attempt(id, "Renamed", curator.put(url, { ...record, name: "Renamed" })))) return;
        if (round % 2 === 1 && !(await attempt(id, DELETED, curator.delete(url)))) return;
    }
};

test(`no acknowledged write is lost when the server is killed ${KILLS} times`, { timeout: 900_000 }, async (t) => {
    const { env, token, app, db } = await testServer(t, { clock: Date.now });
    // No other connection stays open, so each start has to recover what the kill left.
    await app.close();
    await db.destroy();
    const random = seededRandom(7);
    const possible = new Map();
    const phone = { cursor: "", epoch: "", names: new Map() };

    const syncPhone = async (url) => {
        const { body } = await httpClient(url).get(`/catalogue?since=${phone.cursor}&epoch=${phone.epoch}`);
        for (const { id, name } of body.restaurants) phone.names.set(id, name);
        for (const id of body.deleted.restaurants) phone.names.delete(id);
        Object.assign(phone, { cursor: body.cursor, epoch: body.epoch });
    };

    for (let kill = 0; kill < KILLS; kill++) {
        const { url, child, ended } = await spawnServer(t, env);
        await syncPhone(url);
        let left = 1 + random.below(30);
        const onAcknowledged = () => --left === 0 && child.kill("SIGKILL");
        const curator = httpClient(url, token);
        await Promise.all(Array.from({ length: WRITERS }, () => keepWriting(curator, possible, onAcknowledged)));
        assert.ok(left <= 0, "The server ended before it was killed");
        await ended;
    }

    const { url } = await spawnServer(t, env);
    const { restaurants } = (await httpClient(url).get("/catalogue")).body;
    const stored = new Map(restaurants.map(({ id, name }) => [id, name]));
    assert.deepEqual(
        [...possible].filter(([id, names]) => !names.includes(stored.get(id))),
        [],
    );
    await syncPhone(url);
    assert.deepEqual(phone.names, stored);
    t.diagnostic(`${possible.size} restaurants written`);
});
