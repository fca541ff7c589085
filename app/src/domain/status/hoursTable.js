import { dayOf, dayOfIsoDate, weekdayOf } from "@foodmap/core/taipeiTime";
import { closureAt, findHoliday, ordinaryHours } from "./hoursFacts.js";

/**
 * @typedef {import("./hoursFacts.js").DayHours & { isToday: boolean }} Line
 * @typedef {Line & { weekdays: [number, number][] }} WeekLine Runs of weekdays, each as its first and last
 * @typedef {Line & { from: number, to: number, holiday?: string }} DatedLine Days as `dayOf` counts
 */

const WEEK = [0, 1, 2, 3, 4, 5, 6];
const SHORTEST_RUN = 3;

/** Two days running are listed, since a run of them is no shorter. */
const toRuns = (weekdays) =>
    weekdays
        .filter((weekday) => !weekdays.includes(weekday - 1))
        .flatMap((first) => {
            const last = weekdays.find((weekday) => weekday >= first && !weekdays.includes(weekday + 1));
            const run = WEEK.slice(first, last + 1);
            return run.length >= SHORTEST_RUN ? [[first, last]] : run.map((weekday) => [weekday, weekday]);
        });

const listWeekLines = (status, markedWeekday) => {
    const groups = new Map();
    for (const weekday of WEEK) {
        const key = JSON.stringify(ordinaryHours(status, weekday));
        groups.set(key, [...(groups.get(key) ?? []), weekday]);
    }
    const lines = Array.from(groups.values(), (weekdays) => ({
        ...ordinaryHours(status, weekdays[0]),
        weekdays: toRuns(weekdays),
        isToday: weekdays.includes(markedWeekday),
    }));
    return [...lines.filter(({ hours }) => hours !== "closed"), ...lines.filter(({ hours }) => hours === "closed")];
};

const listDatedLines = (status, today) => {
    const lines = [];
    for (const { date, hours, reason } of status.exceptions ?? []) {
        const [day, last, isClosure] = [dayOfIsoDate(date), lines.at(-1), reason === "closure"];
        // A closure that is in force has one line of its own, for all its days.
        if (day < today || (isClosure && status.closure)) continue;
        const holiday = isClosure ? undefined : findHoliday(status, day)?.name;
        const runsOn = last?.to === day - 1 && last.hours === hours && last.holiday === holiday;
        if (runsOn) last.to = day;
        else lines.push({ from: day, to: day, hours, doubtfulShifts: [], holiday, isToday: day === today });
    }
    return lines;
};

/**
 * The lines of a place's hours: days with equal hours together and days off last, then the dated exceptions.
 * @param {import("@foodmap/core/status").OpenStatus} status
 * @param {number} now Unix milliseconds
 * @returns {{ week: WeekLine[], dated: DatedLine[] }}
 */
export const buildHoursTable = (status, now) => {
    const today = dayOf(now);
    const dated = listDatedLines(status, today);
    const isOrdinaryDay = !dated.some(({ isToday }) => isToday) && !closureAt(status, now);
    return { week: listWeekLines(status, isOrdinaryDay ? weekdayOf(today) : null), dated };
};
