import { setImmediate as nextTurn } from "node:timers/promises";
import { promptly } from "./outage.js";

/**
 * @typedef {object} Version What the database holds: it differs after every write to a record, by any process.
 * @property {number} stamp The sync clock, in Unix milliseconds
 * @property {string} epoch Changed by a restore
 */

/** The query for the one `Version` row. */
export const selectVersion = (db) => db.selectFrom("syncClock").selectAll();

/**
 * Makes `currentVersion()`, which is cheap enough for every request. Callers in one turn of the event loop share a
 * query that starts after all of them asked, so none misses a write that was already acknowledged.
 * @param {import("kysely").Kysely} db
 * @returns {() => Promise<Version>}
 */
export const versionReader = (db) => {
    const query = selectVersion(db).compile();
    let waiting = null;

    const read = async () => {
        await nextTurn();
        waiting = null;
        const { rows } = await promptly(db.executeQuery(query));
        return rows[0];
    };
    return () => (waiting ??= read());
};
