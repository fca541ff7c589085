import assert from "node:assert/strict";
import { stat } from "node:fs/promises";
import path from "node:path";
import test from "node:test";
import pg from "pg";
import { openDatabase, SQLITE_FILE } from "../../src/db/open.js";
import { withPsqlSslModes } from "../../src/db/postgres.js";
import { freshEnvironment, testDatabase } from "../support/database.js";

const MEGABYTE = 1024 * 1024;

test("sslmode=require encrypts without checking the certificate, as in psql, and verify-full checks it", () => {
    const sslFor = (query) => new pg.Client(withPsqlSslModes(`postgres://db.example/food${query}`)).ssl;
    assert.deepEqual(sslFor("?sslmode=require"), { rejectUnauthorized: false });
    assert.deepEqual(sslFor("?sslmode=no-verify"), { rejectUnauthorized: false });
    assert.deepEqual(sslFor("?sslmode=verify-full"), {});
    assert.equal(sslFor(""), false);
});

test("a command's large write leaves no large log beside a running server", async (t) => {
    const { settings } = await testDatabase(t, await freshEnvironment(t, { postgres: false }));
    const command = await openDatabase(settings);
    const image = { id: "large", bytes: Buffer.alloc(20 * MEGABYTE), createdAt: 0 };
    await command.insertInto("images").values(image).execute();
    await command.destroy();
    assert.ok((await stat(path.join(settings.dataDir, `${SQLITE_FILE}-wal`))).size < MEGABYTE);
});
