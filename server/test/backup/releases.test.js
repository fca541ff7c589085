import assert from "node:assert/strict";
import { readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { gunzipSync } from "node:zlib";
import { restore } from "../../src/backup/restore.js";
import { SQLITE_FILE } from "../../src/db/open.js";
import { VERSION } from "../../src/release.js";
import { freshEnvironment, testDatabase } from "../support/database.js";
import { clientOf, testServer } from "../support/server.js";

const RELEASES = fileURLToPath(new URL("../fixtures/releases", import.meta.url));
const releases = await readdir(RELEASES);

const assertHolds = async ({ app, diner, sync, create }, expected) => {
    const catalogue = await sync();
    for (const [kind, records] of Object.entries(expected.catalogue)) {
        const byId = new Map(catalogue[kind].map((record) => [record.id, record]));
        assert.equal(byId.size, records.length);
        // A later release may add fields.
        for (const record of records) assert.deepEqual(byId.get(record.id), { ...byId.get(record.id), ...record });
    }
    assert.equal((await diner.get(expected.imageUrl)).headers["content-type"], "image/webp");
    assert.equal((await diner.post("/status", { placeIds: [expected.alwaysOpenPlaceId] })).body[0].state, "open");

    const curator = clientOf(app, (await diner.post("/auth/login", expected.login)).body.token);
    assert.equal((await curator.get(`/curator/products/${expected.draftProductId}`)).body.published, false);
    // Fixtures from 1.1.0 on hold an import, a deleted record and a report.
    if (expected.importId) {
        const totalOf = async (list) => (await curator.get(`/curator/${list}`)).body.total;
        assert.deepEqual(await Promise.all(["imports", "bin", "reports"].map(totalOf)), [1, 1, 1]);
    }
    const added = await create("restaurants");
    assert.deepEqual((await sync(catalogue)).restaurants, [added]);
};

const schemaOf = (db) => db.selectFrom("sqlite_master").select("sql").orderBy("name").execute();

test("this release has fixtures", () => assert.ok(releases.includes(VERSION), "Run node scripts/makeFixtures.js"));

for (const release of releases) {
    const fileOf = (name) => path.join(RELEASES, release, name);
    const expected = JSON.parse(await readFile(fileOf("expected.json")));

    test(`a SQLite database of ${release} opens with everything in it`, async (t) => {
        const env = await freshEnvironment(t, { postgres: false });
        await writeFile(path.join(env.DATA_DIR, SQLITE_FILE), gunzipSync(await readFile(fileOf("database.gz"))));
        const server = await testServer(t, { env });
        await assertHolds(server, expected);

        const fresh = await testDatabase(t, await freshEnvironment(t, { postgres: false }));
        assert.deepEqual(await schemaOf(server.db), await schemaOf(fresh.db), "A released migration was edited");
    });

    test(`a backup of ${release} restores with everything in it`, async (t) => {
        const server = await testServer(t);
        await restore(server, fileOf("guide.backup"));
        await assertHolds(await testServer(t, { env: server.env }), expected);
    });
}
