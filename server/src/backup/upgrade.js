import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { Kysely } from "kysely";
import { migrate, MIGRATIONS } from "../db/migrate.js";
import { sqliteDialect } from "../db/sqlite.js";
import { selectVersion } from "../db/version.js";
import { damaged, isCurrent, readPages } from "./file.js";
import { keptPages } from "./tables.js";

const loadAsWritten = async (db, file, { migrations, stamp }) => {
    await migrate(db, Object.fromEntries(migrations.map((name) => [name, MIGRATIONS[name]])));
    const tables = new Set((await db.introspection.getTables()).map(({ name }) => name));
    await db.transaction().execute(async (transaction) => {
        await transaction.updateTable("syncClock").set({ stamp }).execute();
        for await (const { table, rows } of readPages(file)) {
            if (!tables.has(table)) throw damaged(file);
            await transaction.insertInto(table).values(rows).execute();
        }
    });
};

/**
 * Gives `use` a backup's rows in today's format. An older backup is loaded into a temporary database of its own
 * format, which is then migrated like any other.
 * @template T
 * @param {string} file
 * @param {{ migrations: string[], stamp: number }} header
 * @param {(backup: { stamp: number, pages: AsyncIterable<{ table: string, rows: object[] }> }) => Promise<T>} use
 */
export const withUpgradedBackup = async (file, header, use) => {
    if (isCurrent(header)) return use({ stamp: header.stamp, pages: readPages(file) });
    const folder = await mkdtemp(path.join(tmpdir(), "foodmap-restore-"));
    const db = new Kysely({ dialect: sqliteDialect(path.join(folder, "backup.db")) });
    try {
        await loadAsWritten(db, file, header);
        await migrate(db);
        const { stamp } = await selectVersion(db).executeTakeFirstOrThrow();
        return await use({ stamp, pages: keptPages(db) });
    } finally {
        await db.destroy();
        await rm(folder, { recursive: true, force: true });
    }
};
