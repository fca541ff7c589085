import { DAY_MINUTES } from "../../../core/src/taipeiTime.js";

/**
 * @typedef {[number, number]} Span Minutes from a day's midnight; past 1440 is the next morning
 * @typedef {object} DayHours Both lists are sorted, and their spans neither touch nor overlap
 * @property {Span[]} open When the shop is surely open
 * @property {Span[]} possible When it may be open; includes `open`
 */

export const HOUR = 60;
export const NOON = 12 * HOUR;
export const LONGEST_MEAL = 7 * HOUR;

/** A night of unknown length is taken to be over by 06:00. */
export const END_OF_NIGHT = DAY_MINUTES + 6 * HOUR;

export const CLOSED_DAY = { open: [], possible: [] };
export const UNKNOWN_DAY = { open: [], possible: [[0, END_OF_NIGHT]] };

/** The minutes that are in either list. */
export const unite = (first, second) => {
    if (first.length === 0) return second;
    if (second.length === 0) return first;
    if (first.at(-1)[1] < second[0][0]) return [...first, ...second];
    const united = [];
    for (const span of [...first, ...second].sort((a, b) => a[0] - b[0])) {
        const last = united.at(-1);
        if (last && span[0] <= last[1]) last[1] = Math.max(last[1], span[1]);
        else united.push([...span]);
    }
    return united;
};

/** The minutes that are in both lists. */
export const intersect = (first, second) => {
    const shared = [];
    for (const a of first) {
        for (const b of second) {
            const [from, to] = [Math.max(a[0], b[0]), Math.min(a[1], b[1])];
            if (from < to) shared.push([from, to]);
        }
    }
    return shared;
};

/** The minutes of the first list that are not in the second. */
export const subtract = (first, second) => {
    const gaps = second.map(([, to], index) => [to, second[index + 1]?.[0] ?? Infinity]);
    return intersect(first, [[0, second[0]?.[0] ?? Infinity], ...gaps]);
};

/** Whether two lists share a minute. */
export const overlaps = (first, second) =>
    first.some(([from, to]) => second.some((span) => from < span[1] && span[0] < to));

/** Whether the first list holds every minute of the second. */
export const covers = (first, second) =>
    second.every((span) => first.some(([from, to]) => from <= span[0] && span[1] <= to));

/** One span from the first opening to the last closing. */
export const withoutGaps = (spans) => (spans.length > 1 ? [[spans[0][0], spans.at(-1)[1]]] : spans);

/** Hours that are surely kept. */
export const surely = (spans) => ({ open: spans, possible: spans });

/** Hours that may or may not be kept. */
export const possibly = (spans) => ({ open: [], possible: spans });

/** Whether nothing about these hours is in doubt. */
export const isSettled = ({ open, possible }) => open === possible || covers(open, possible);

/** The hours of a day on which both sets are kept. */
export const both = (first, second) => ({
    open: unite(first.open, second.open),
    possible: unite(first.possible, second.possible),
});

/** The hours of a day on which one of two sets is kept, and nobody knows which. */
export const either = (first, second) => ({
    open: intersect(first.open, second.open),
    possible: unite(first.possible, second.possible),
});
