import { randomUUID } from "node:crypto";
import { DAY_MS } from "../../../core/src/taipeiTime.js";

// A long gap between two writes is either a quiet guide or a clock that jumped ahead. Only a clock that later shows a
// time inside that gap settles it. One that falls anywhere else is itself wrong, and changes no stored date.

const LONG_GAP_MS = 45 * DAY_MS;
const DOUBTED_FOR_MS = 7 * DAY_MS;

/** @typedef {{ stamp: number, jumpedFrom: number | null, jumpedTo: number | null }} SyncClock */

/**
 * The last long gap between writes, counting a write at `now`.
 * @param {SyncClock} last
 * @param {number} now Unix milliseconds
 */
export const lastJump = ({ stamp, jumpedFrom, jumpedTo }, now) =>
    stamp > 0 && now - stamp > LONG_GAP_MS ? { jumpedFrom: stamp, jumpedTo: now } : { jumpedFrom, jumpedTo };

/**
 * The time by which to delete what has expired. For a week after a jump, it is the time before the jump.
 * @param {Omit<SyncClock, "stamp">} jump
 * @param {number} now Unix milliseconds
 */
export const sweepTime = ({ jumpedFrom, jumpedTo }, now) =>
    jumpedTo !== null && now - jumpedTo < DOUBTED_FOR_MS ? jumpedFrom : now;

/**
 * Whether the clock has come back from a jump ahead.
 * @param {SyncClock} last
 * @param {number} now Unix milliseconds
 */
export const hasJumpedBack = ({ jumpedFrom, jumpedTo }, now) =>
    jumpedTo !== null && now > jumpedFrom - DAY_MS && now < jumpedTo - DAY_MS;

/**
 * Moves every instant that was stored during the jump back to before `now`, in the same order. The new epoch makes
 * servers and phones drop their copies.
 * @param {import("kysely").Transaction} db
 * @param {SyncClock} last
 * @param {number} now Unix milliseconds
 * @returns {Promise<SyncClock>}
 */
export const undoJump = async (db, { stamp, jumpedFrom, jumpedTo }, now) => {
    // The writes follow the last one before the jump, even when that leaves them a moment ahead of `now`.
    const shift = Math.min(stamp - now, jumpedTo - jumpedFrom - 1);
    for (const table of await db.introspection.getTables()) {
        for (const { name } of table.columns.filter((column) => column.name.endsWith("At"))) {
            await db
                .updateTable(table.name)
                .set((eb) => ({ [name]: eb(name, "-", shift) }))
                .where(name, ">", jumpedTo - DAY_MS)
                .execute();
        }
    }
    const mended = { stamp: stamp - shift, jumpedFrom: null, jumpedTo: null };
    await db
        .updateTable("syncClock")
        .set({ ...mended, epoch: randomUUID() })
        .execute();
    return mended;
};
