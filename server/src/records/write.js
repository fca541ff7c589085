import { oneAtATime } from "../../../core/src/oneAtATime.js";

/**
 * @typedef {object} Writing An open write transaction.
 * @property {import("kysely").Transaction} db
 * @property {number} stamp The `updatedAt` of everything that it writes, in Unix milliseconds
 * @property {boolean} hasChanges Set by whatever writes a record. While it is false, the sync clock stays where it was
 */

const queues = new WeakMap();

const transact = async (db, clock, work) => {
    // Writing first takes the lock that puts the writers of every process in one order.
    const last = await db
        .updateTable("syncClock")
        .set((eb) => ({ stamp: eb.ref("stamp") }))
        .returning("stamp")
        .executeTakeFirstOrThrow();
    const writing = { db, stamp: Math.max(clock(), last.stamp + 1), hasChanges: false };
    const result = await work(writing);
    if (writing.hasChanges) await db.updateTable("syncClock").set({ stamp: writing.stamp }).execute();
    return result;
};

/**
 * Runs `work` in a transaction with the next stamp of the sync clock. If it throws, nothing is kept. Calls do not nest.
 * @template T
 * @param {{ db: import("kysely").Kysely, clock?: () => number }} context
 * @param {(writing: Writing) => Promise<T>} work
 * @returns {Promise<T>}
 */
export const write = ({ db, clock = Date.now }, work) => {
    // Writers wait here and not on the lock, where each would hold a connection that readers need.
    if (!queues.has(db)) queues.set(db, oneAtATime());
    return queues.get(db)(() => db.transaction().execute((transaction) => transact(transaction, clock, work)));
};
