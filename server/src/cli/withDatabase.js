import { openDatabase } from "../db/open.js";
import { readSettings } from "../settings.js";

/**
 * Runs a command's work on the database that the environment names, and closes it.
 * @template T
 * @param {(context: { db: import("kysely").Kysely, settings: object, clock: () => number }) => Promise<T>} work
 */
export const withDatabase = async (work) => {
    const settings = readSettings(process.env);
    const db = await openDatabase(settings);
    try {
        return await work({ db, settings, clock: Date.now });
    } finally {
        await db.destroy();
    }
};
