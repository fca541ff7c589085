import { dayOfDate } from "../evaluation/dates.js";
import {
    after,
    allOf,
    anyOf,
    EVERY_DAY,
    HOLIDAY,
    runOfWeekdays,
    not,
    nthInMonth,
    once,
    weekdays,
    yearly,
} from "../selectors.js";

export const WEEKDAYS = ["Mo", "Tu", "We", "Th", "Fr", "Sa", "Su"];
export const MONTHS = ["Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"];

const splitList = (list) => list.split(/,(?![^[]*\])/);

/** One end of a run of dates. What it leaves out comes from the end before it. */
const readEnd = (text, before) => {
    const words = text.split(" ");
    const month = MONTHS.findIndex((name) => words.includes(name)) + 1;
    const year = Number(words.find((word) => /^\d{4}$/.test(word)) ?? 0);
    const date = Number(words.find((word) => /^\d\d?$/.test(word)) ?? 0);
    const nth = words.find((word) => word.endsWith("]"));
    return { year: year || (month ? 0 : before?.year), month: month || (year ? 0 : before?.month), date, nth };
};

const selectRun = (from, to) => {
    const earliest = ({ date, nth }) => date || (nth && !nth.includes("-") ? 7 * parseInt(nth.slice(3)) - 6 : 1);
    const latest = ({ date, nth }) => date || (nth && !nth.includes("-") ? 7 * parseInt(nth.slice(3)) : 31);
    const lastYear = to.year || from.year + (to.month < from.month ? 1 : 0);
    const run = from.year
        ? once(dayOfDate(from.year, from.month || 1, earliest(from)), dayOfDate(lastYear, to.month || 12, latest(to)))
        : yearly(from.month * 100 + earliest(from), to.month * 100 + latest(to));
    const nthDate = ({ month, nth }) => allOf(yearly(month * 100 + 1, month * 100 + 31), selectDays(nth));
    const beforeStart = from.nth ? [not(after(nthDate(from), -30, -1))] : [];
    const afterEnd = to.nth ? [not(after(nthDate(to), 1, 30))] : [];
    return allOf(run, ...beforeStart, ...afterEnd);
};

const selectDates = (list) => {
    let before;
    const runs = splitList(list).map((item) => {
        if (item.endsWith("+")) return once(dayOfDate(parseInt(item), 1, 1), Infinity);
        const [first, last] = item.split(/-(?![^[]*\])/);
        const from = readEnd(first, before);
        from.year ||= before?.year;
        before = last ? readEnd(last, from) : from;
        const run = selectRun(from, before);
        before = { ...before, year: before.year || from.year };
        return run;
    });
    return anyOf(...runs);
};

const readPositions = (list) =>
    list.split(",").flatMap((item) => {
        const [from, to = from] = item.split(/(?<=\d)-/).map(Number);
        return Array.from({ length: to - from + 1 }, (_, index) => from + index);
    });

const selectDays = (item) => {
    if (item.startsWith("PH")) return item === "PH" ? HOLIDAY : after(HOLIDAY, parseInt(item.slice(2)));
    const first = WEEKDAYS.indexOf(item.slice(0, 2));
    if (item.endsWith("]")) return allOf(weekdays(1 << first), nthInMonth(readPositions(item.slice(3, -1))));
    return weekdays(runOfWeekdays(first, WEEKDAYS.indexOf(item.slice(-2))));
};

/**
 * The selector for the days of one rule.
 * @param {{ dates?: string, holidays?: string, days?: string }} parts As the pattern in rules.js cuts them
 */
export const selectAll = ({ dates, holidays, days }) => {
    const selectors = [];
    if (dates) selectors.push(selectDates(dates));
    if (holidays) selectors.push(selectDays(holidays));
    if (days) selectors.push(anyOf(...splitList(days).map(selectDays)));
    return selectors.length > 0 ? allOf(...selectors) : EVERY_DAY;
};
