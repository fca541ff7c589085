import OpeningHours from "opening_hours";
import { STATUS_HORIZON_DAYS } from "../../../core/src/limits.js";
import { DAY_MS } from "../../../core/src/taipeiTime.js";

// opening_hours evaluates only in the process's time zone.
process.env.TZ = "Asia/Taipei";

const stateOf = (iterator) => {
    if (iterator.getUnknown()) return "unknown";
    return iterator.getState() ? "open" : "closed";
};

/**
 * The state and the coming week's changes by the opening_hours package. Throws on a text that it cannot read.
 * @param {string} text
 * @param {number} ms Unix milliseconds
 */
export const peerStatusOf = (text, ms) => {
    const iterator = new OpeningHours(text).getIterator(new Date(ms));
    const horizon = new Date(ms + STATUS_HORIZON_DAYS * DAY_MS);
    const state = stateOf(iterator);
    const changes = [];
    while (iterator.advance(horizon) && iterator.getDate() <= horizon) {
        if (stateOf(iterator) !== (changes.at(-1)?.[1] ?? state))
            changes.push([iterator.getDate() / 1000, stateOf(iterator)]);
    }
    return { state, changes };
};
