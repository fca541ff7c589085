import assert from "node:assert/strict";
import test from "node:test";
import { migrate, MIGRATIONS } from "../../src/db/migrate.js";
import { openDatabase } from "../../src/db/open.js";
import { runCommand } from "../support/command.js";
import { freshEnvironment, testDatabase } from "../support/database.js";

const addTable = (db) => db.schema.createTable("later").addColumn("id", "text").execute();

const tableNames = async (db) => (await db.introspection.getTables()).map(({ name }) => name);

test("instances that start at once on an empty database migrate it once", async (t) => {
    const env = await freshEnvironment(t);
    const [{ db }] = await Promise.all([1, 2, 3, 4].map(() => testDatabase(t, env)));
    assert.equal((await db.selectFrom("syncClock").selectAll().execute()).length, 1);
});

test("processes that start at once on an empty database all succeed", async (t) => {
    const env = await freshEnvironment(t);
    const results = await Promise.all([1, 2, 3].map(() => runCommand(["curator", "list"], { env })));
    for (const { code, stdout, stderr } of results) {
        assert.deepEqual([code, stdout], [0, ""]);
        assert.match(stderr, /^(Making a new database in .*\n)?$/);
    }
});

test("a migration that fails leaves nothing of itself", async (t) => {
    const { db } = await testDatabase(t);
    const before = await tableNames(db);
    const up = (transaction) => addTable(transaction).then(() => Promise.reject(new Error("Half way")));
    await assert.rejects(migrate(db, { ...MIGRATIONS, "999-broken": { up } }), /Half way/);
    assert.deepEqual(await tableNames(db), before);
});

test("a database from a newer release is refused untouched", async (t) => {
    const { db, settings } = await testDatabase(t);
    await migrate(db, { ...MIGRATIONS, "999-later": { up: addTable } });
    const contents = async () => [await tableNames(db), await db.selectFrom("kysely_migration").selectAll().execute()];
    const before = await contents();
    await assert.rejects(openDatabase(settings), /from a newer release/);
    assert.deepEqual(await contents(), before);
});
