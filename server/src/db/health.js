import { randomBytes } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

// About what an edit writes, so that a disk with room only for a page or two fails too.
const PROBE_BYTES = 64 * 1024;
const PROBE_EVERY_MS = 10_000;
const LOCK_WAIT_MS = 500;

/**
 * Finds out whether the database takes writes, by making one: at most every `PROBE_EVERY_MS` while all is well, and at
 * each check once something has failed.
 * @param {import("kysely").Kysely} db
 */
export const writeProbe = (db) => {
    let writtenAt = -Infinity;
    let probe = null;

    const write = async () => {
        try {
            const healthProbe = randomBytes(PROBE_BYTES / 2).toString("hex");
            await db.updateTable("installation").set({ healthProbe }).execute();
            writtenAt = performance.now();
        } catch (error) {
            // An import that holds the lock is writing.
            if (!error.code?.startsWith("SQLITE_BUSY")) throw error;
        } finally {
            probe = null;
        }
    };

    return {
        /** Rejects when writes fail. */
        check: async () => {
            if (performance.now() - writtenAt < PROBE_EVERY_MS) return;
            await Promise.race([(probe ??= write()), sleep(LOCK_WAIT_MS, null, { ref: false })]);
        },
        noteFailure: () => void (writtenAt = -Infinity),
    };
};
