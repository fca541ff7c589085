import { STATUS_TTL_MS } from "./limits.js";

/**
 * @typedef {object} OpenStatus A reply of `POST /status`.
 * @property {string} placeId
 * @property {"open" | "closed" | "unknown" | "permanently_closed"} state
 * @property {string} todayHours
 * @property {string[]} weeklyHours Monday first
 * @property {[number, string][] | null} changes Unix seconds and the state from then on; null when not known
 * @property {string | null} note
 * @property {"exact" | "caveat"} hoursKind
 * @property {string | null} hoursUpdatedAt
 * @property {boolean} holiday Whether today is a public holiday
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
 * Whether a status may still be reused.
 * @param {OpenStatus} status
 * @param {number} ms Unix milliseconds, by the server's clock
 */
export const isFresh = (status, ms) => ms - Date.parse(status.fetchedAt) < STATUS_TTL_MS;
