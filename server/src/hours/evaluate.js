import { STATUS_HORIZON_DAYS } from "../../../core/src/limits.js";
import { clockText, DAY_MINUTES, DAY_MS, dayOf, startOfDay, weekdayOf } from "../../../core/src/taipeiTime.js";
import { hoursOn } from "./evaluation/hoursOn.js";

const spanText = ([from, to]) =>
    `${clockText(from % DAY_MINUTES)}–${clockText(to > DAY_MINUTES ? to - DAY_MINUTES : to)}`;

const hoursText = ({ open, possible }) => {
    if (open.length > 0) return open.map(spanText).join(", ");
    return possible.length > 0 ? "unknown" : "closed";
};

/** The instants, in Unix seconds, at which one list of each day's spans begins and ends, with days run together. */
const edgesOf = (days, list, firstDay) => {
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

/** Every change of state, in order. After an odd number of a list's edges, its spans are running. */
const changesOf = (days, firstDay) => {
    const [open, possible] = [edgesOf(days, "open", firstDay), edgesOf(days, "possible", firstDay)];
    const changes = [];
    for (let opens = 0, possibles = 0; possibles < possible.length;) {
        const at = Math.min(open[opens] ?? Infinity, possible[possibles]);
        if (open[opens] === at) opens += 1;
        if (possible[possibles] === at) possibles += 1;
        const unlessOpen = possibles % 2 === 1 ? "unknown" : "closed";
        changes.push([at, opens % 2 === 1 ? "open" : unlessOpen]);
    }
    return changes;
};

const timelineOf = (rules, ms, calendar) => {
    // Yesterday's last shift may still be running.
    const yesterday = dayOf(ms) - 1;
    const days = [];
    for (let day = yesterday; day <= yesterday + 1 + STATUS_HORIZON_DAYS; day += 1)
        days.push(hoursOn(rules, day, calendar));

    const weeklyHours = Array(7);
    for (let index = 1; index <= 7; index += 1) {
        const repeats = index > 1 && days[index] === days[index - 1];
        weeklyHours[weekdayOf(yesterday + index)] = repeats
            ? weeklyHours[weekdayOf(yesterday + index - 1)]
            : hoursText(days[index]);
    }
    const changes = changesOf(days, yesterday);
    return {
        state: changes.findLast(([at]) => at * 1000 <= ms)?.[1] ?? "closed",
        weeklyHours,
        changes: changes.filter(([at]) => at * 1000 > ms && at * 1000 <= ms + STATUS_HORIZON_DAYS * DAY_MS),
    };
};

/**
 * The status that a schedule gives at an instant, in Taipei time.
 * @param {import("./parse.js").Schedule} schedule
 * @param {number} ms Unix milliseconds
 * @param {import("./calendar.js").Calendar} calendar
 * @returns {Omit<import("../../../core/src/status.js").OpenStatus, "placeId" | "hoursUpdatedAt" | "fetchedAt">}
 */
export const statusOf = ({ rules, closure, note, hoursKind }, ms, calendar) => {
    const today = dayOf(ms);
    const { state, weeklyHours, changes } =
        closure === "permanent"
            ? { state: "permanently_closed", weeklyHours: Array(7).fill("closed"), changes: [] }
            : timelineOf(rules, ms, calendar);
    const holiday = calendar.isHoliday(today) === true;
    return { state, todayHours: weeklyHours[weekdayOf(today)], weeklyHours, changes, note, hoursKind, holiday };
};
