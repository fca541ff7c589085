import { mkdir } from "node:fs/promises";
import path from "node:path";
import { Kysely } from "kysely";
import { migrate } from "./migrate.js";
import { sqliteDialect } from "./sqlite.js";

/** The SQLite file's name in `DATA_DIR`. */
export const SQLITE_FILE = "foodmap.db";

// Loading a library takes a good part of a small command's time, so pg waits until it is needed.
const dialectOf = async ({ databaseUrl, dataDir }) => {
    if (databaseUrl) return (await import("./postgres.js")).postgresDialect(databaseUrl);
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    return sqliteDialect(path.join(dataDir, SQLITE_FILE));
};

/**
 * Opens the database and brings its tables up to date. Close it with `destroy()`.
 * @param {{ databaseUrl?: string, dataDir: string }} settings
 * @returns {Promise<Kysely>}
 */
export const openDatabase = async (settings) => {
    const db = new Kysely({ dialect: await dialectOf(settings) });
    try {
        await migrate(db);
        return db;
    } catch (error) {
        await db.destroy();
        throw error;
    }
};
