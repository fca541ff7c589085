import { startOfDay } from "../../../../core/src/taipeiTime.js";
import { END_OF_NIGHT, UNKNOWN_DAY } from "../spans.js";

/** A start with no end, such as 06:00~售完為止, is too little to call the rest of its day closed. */
const hasOnlyStart = ({ open, possible }) => open.length === 0 && possible.at(-1)?.[1] === END_OF_NIGHT;

/** The instants, in Unix seconds, at which one list of each day's spans begins and ends, with days run together. */
const listEdges = (days, list, firstDay) => {
    const edges = [];
    days.forEach((hours, index) => {
        const midnight = startOfDay(firstDay + index) / 1000;
        for (const span of hours[list]) {
            let [from, to] = [midnight + span[0] * 60, midnight + span[1] * 60];
            const later = edges.at(-2) > to ? edges.splice(-2) : [];
            while (edges.at(-1) >= from) [to, from] = [Math.max(to, edges.pop()), Math.min(from, edges.pop())];
            edges.push(from, to, ...later);
        }
    });
    return edges;
};

/**
 * Every change of state in some days running, in order.
 * @param {import("../spans.js").DayHours[]} daysAsRead
 * @param {number} firstDay As `dayOf` counts
 * @returns {[number, "open" | "closed" | "unknown"][]} Unix seconds, and the state from then on
 */
export const listChanges = (daysAsRead, firstDay) => {
    const days = daysAsRead.map((hours) => (hasOnlyStart(hours) ? UNKNOWN_DAY : hours));
    const [open, possible] = [listEdges(days, "open", firstDay), listEdges(days, "possible", firstDay)];
    const changes = [];
    // After an odd number of a list's edges, its spans are running.
    for (let opens = 0, possibles = 0; possibles < possible.length;) {
        const at = Math.min(open[opens] ?? Infinity, possible[possibles]);
        if (open[opens] === at) opens += 1;
        if (possible[possibles] === at) possibles += 1;
        const unlessOpen = possibles % 2 === 1 ? "unknown" : "closed";
        changes.push([at, opens % 2 === 1 ? "open" : unlessOpen]);
    }
    return changes;
};
