import { STATUS_TTL_MS } from "./limits.js";

/**
 * @typedef {object} OpenStatus A reply of `POST /status`.
 * @property {string} placeId
 * @property {"open" | "closed" | "unknown" | "permanently_closed"} state
 * @property {string} todayHours
 * @property {string[]} weeklyHours The ordinary week, Monday first
 * @property {{ from: string, to: string | null, untilSoldOut: boolean }[][] | null} doubtfulShifts For each day of
 *     `weeklyHours`, the shifts that may or may not be kept, or that have no known end
 * @property {{ date: string, hours: string, reason: "holiday" | "closure" | "date" }[]} exceptions The days of the
 *     next seven that differ from the ordinary week
 * @property {"temporary" | "moved" | null} closure
 * @property {string | null} closedUntil The closure's last day
 * @property {[number, string][] | null} changes Unix seconds and the state from then on; null when not known
 * @property {string | null} note
 * @property {"exact" | "caveat"} hoursKind
 * @property {string | null} hoursUpdatedAt
 * @property {boolean} holiday Whether today is a public holiday
 * @property {{ date: string, name: string }[]} holidays The public holidays of today and the seven days after it
 * @property {string} fetchedAt
 */

/**
 * The state at an instant: the last change at or before it, else the state that the status was made with.
 * @param {OpenStatus} status
 * @param {number} ms Unix milliseconds
 */
export const stateAt = (status, ms) => {
    let { state } = status;
    for (const [seconds, next] of status.changes ?? []) {
        if (seconds * 1000 > ms) break;
        state = next;
    }
    return state;
};

/**
 * The first change after an instant, as `{ at, state }` in Unix milliseconds, or null when none is known.
 * @param {OpenStatus} status
 * @param {number} ms Unix milliseconds
 */
export const nextChange = (status, ms) => {
    const change = status.changes?.find(([seconds]) => seconds * 1000 > ms);
    return change ? { at: change[0] * 1000, state: change[1] } : null;
};

/**
 * Whether a status may still be reused. One from far in the future was made by a clock that has since been put back.
 * @param {OpenStatus} status
 * @param {number} ms Unix milliseconds, by the server's clock
 */
export const isFresh = (status, ms) => Math.abs(ms - Date.parse(status.fetchedAt)) < STATUS_TTL_MS;
