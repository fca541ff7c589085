import { existsSync } from "node:fs";
import path from "node:path";
import { openDatabase, SQLITE_FILE } from "../db/open.js";
import { notFound } from "../errors.js";
import { readSettings } from "../settings.js";

const lacksDatabase = ({ databaseUrl, dataDir }) => !databaseUrl && !existsSync(path.join(dataDir, SQLITE_FILE));

/**
 * Runs a command's work on the database that the environment names, and closes it.
 * @template T
 * @param {(context: { db: import("kysely").Kysely, settings: object, clock: () => number }) => Promise<T>} work
 */
export const withDatabase = async (work) => {
    const settings = readSettings(process.env);
    if (lacksDatabase(settings)) {
        console.error(`Making a new database in ${settings.dataDir}. If you meant another, set DATA_DIR`);
    }
    const db = await openDatabase(settings);
    try {
        return await work({ db, settings, clock: Date.now });
    } finally {
        await db.destroy();
    }
};

/**
 * As `withDatabase`, for a command that copies data out. From the wrong folder, it would otherwise replace a good
 * file with an empty one.
 * @type {typeof withDatabase}
 */
export const withExistingDatabase = async (work) => {
    const settings = readSettings(process.env);
    if (lacksDatabase(settings)) {
        throw notFound(`There is no database in ${settings.dataDir}. Set DATA_DIR or DATABASE_URL`);
    }
    return withDatabase(work);
};
