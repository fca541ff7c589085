import assert from "node:assert/strict";
import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";
import { runCommand } from "../support/command.js";
import { temporaryFolder } from "../support/database.js";

test("an export from a folder with no database is refused, and the last export is kept", async (t) => {
    const folder = await temporaryFolder(t);
    const file = path.join(folder, "places.csv");
    await writeFile(file, "yesterday's rows");
    const { code, stderr } = await runCommand(["export", "places", file], { env: { DATA_DIR: folder } });
    assert.equal(code, 1);
    assert.match(stderr, /There is no database in/);
    assert.equal(await readFile(file, "utf8"), "yesterday's rows");
});
