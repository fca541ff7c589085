import { nextChange, stateAt } from "@foodmap/core/status";
import { MINUTE_MS } from "@foodmap/core/taipeiTime";

const METRES_PER_MINUTE = 80;
// Streets make a walk about this much longer than the straight line.
const DETOUR = 1.25;
const LONGEST_WALK_MINUTES = 20;

/**
 * Roughly how many minutes a place takes on foot, or null when it is too far to walk.
 * @param {number} metres In a straight line
 */
export const estimateWalk = (metres) => {
    const minutes = Math.max(1, Math.round((metres * DETOUR) / METRES_PER_MINUTE));
    return minutes <= LONGEST_WALK_MINUTES ? minutes : null;
};

/**
 * Whether a place that is open now will have closed by the end of a walk.
 * @param {import("@foodmap/core/status").OpenStatus | undefined} status
 * @param {number} now Unix milliseconds
 * @param {number | null} walkMinutes
 */
export const closesBeforeArrival = (status, now, walkMinutes) => {
    if (!status || walkMinutes === null || stateAt(status, now) !== "open") return false;
    const change = nextChange(status, now);
    return change?.state === "closed" && change.at <= now + walkMinutes * MINUTE_MS;
};
