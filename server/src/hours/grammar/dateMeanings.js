// What the productions of dates.js build from the tokens that they match.
import { toDate, dayOfDate, nearestYear } from "../evaluation/dates.js";
import {
    anyOf,
    lunarDays,
    lunarYearly,
    monthDays,
    newYearDays,
    nthInMonth,
    nthWeek,
    once,
    someOf,
    yearly,
} from "../selectors.js";
import { allIn, firstIn } from "./productions.js";

const NUMBERS = ["number", "digit", "numeral"];
const MID_MONTH = [11, 20];
const WHOLE_MONTH = [1, 31];
const LONGEST_ONE_OFF = 31;

const numbersIn = (tokens) => allIn(tokens, ...NUMBERS).map(({ value }) => value);

/** In 除夕休到初四 the verb sits inside the dates; it is handed on after them. */
const withVerb = (tokens, kind, selectors, details) => [
    { kind, selectors, ...details },
    ...allIn(tokens, "closed", "ceased"),
];

/** The numbers of a list such as 1、3~5, as [from, to] pairs. */
const runsIn = (tokens) => {
    const runs = [];
    let isRun = false;
    tokens.forEach(({ kind, meaning }, index) => {
        const isDayCount = tokens[index - 1]?.kind === "before";
        if (kind === "dash") isRun = true;
        else if (isDayCount && NUMBERS.includes(kind)) runs.at(-1)[isRun ? 1 : 0] -= meaning.value;
        else if (kind === "eve" || NUMBERS.includes(kind)) {
            runs.push([isRun ? runs.pop()[0] : meaning.value, meaning.value]);
            isRun = false;
        }
    });
    return runs;
};

const datesIn = (tokens) =>
    runsIn(tokens).flatMap(([from, to]) => Array.from({ length: Math.min(to, 31) - from + 1 }, (_, i) => from + i));

/** 初一、十五 comes round every month, and 除夕至初五 or 休到初五 once a year. A bare 初一 could be either. */
export const lunarDates = (tokens, previous) => {
    const dates = datesIn(tokens);
    const atNewYear = anyOf(...runsIn(tokens).map(([from, to]) => newYearDays(from, to)));
    const isRun = dates.length > 1 && dates.at(-1) - dates[0] === dates.length - 1;
    const isFestival = firstIn(tokens, "eve", "newYear", "firstMonth") || previous?.meaning.word === "到";
    if (firstIn(tokens, "monthly") || (!isFestival && (firstIn(tokens, "every") || dates[0] > 5)))
        return withVerb(tokens, "days", [lunarDays(dates)]);
    if (isRun || isFestival) return withVerb(tokens, "newYearDays", [atNewYear]);
    if (dates.length > 1 || firstIn(tokens, "lunar")) return withVerb(tokens, "days", [lunarDays(dates)]);
    return withVerb(tokens, "newYearDays", [atNewYear, someOf(lunarDays(dates))]);
};

export const daysOfMonth = (tokens) => {
    const dates = datesIn(tokens);
    if (dates.length === 0 || numbersIn(tokens).some((date) => date > 31)) return null;
    return { kind: "days", selectors: [(firstIn(tokens, "lunar") ? lunarDays : monthDays)(dates)] };
};

/** 逢5 is the 5th, and to many also the 15th and the 25th. */
export const datesEndingAlike = (tokens) => {
    const dates = numbersIn(tokens).flatMap((date) => [date, date + 10, date + 20, date + 30]);
    return { kind: "days", selectors: [someOf(monthDays(dates.filter((date) => date <= 31)))] };
};

/** One end of a run of dates: its month, and the earliest and latest date that it can mean. */
const readEnd = (tokens, monthBefore) => {
    const written = firstIn(tokens, "date");
    if (written) return { ...written, dates: [written.date, written.date], isDate: true };
    const numbers = allIn(tokens, "monthName", ...NUMBERS).map(({ value }) => value);
    const isDateOnly = monthBefore && !firstIn(tokens, "month", "monthName");
    const [month, date] = isDateOnly ? [monthBefore, ...numbers] : numbers;
    const year = firstIn(tokens, "year")?.value;
    if (date) return { year, month, dates: [date, date], isDate: true };
    return {
        year,
        month,
        dates: firstIn(tokens, "monthPart", "first")?.value ?? (firstIn(tokens, "period") && MID_MONTH),
    };
};

/** The days of a run of dates in the year that it names, or else in the year nearest to the day of writing. */
const resolveRun = (from, to, writtenDay) => {
    const [firstDates, lastDates] = [from.dates ?? WHOLE_MONTH, to.dates ?? WHOLE_MONTH];
    const wraps = to.month < from.month ? 1 : 0;
    const year = from.year || (to.year ? to.year - wraps : nearestYear(from.month, firstDates[0], writtenDay));
    const lastYear = to.year || year + wraps;
    return {
        from: dayOfDate(year, from.month, firstDates[0]),
        earliestTo: dayOfDate(lastYear, to.month, lastDates[0]),
        to: dayOfDate(lastYear, to.month, lastDates[1]),
    };
};

const yearlyRun = (from, to, run) => {
    const between = (first, last) => run(from.month * 100 + first, to.month * 100 + last);
    const widest = between((from.dates ?? WHOLE_MONTH)[0], (to.dates ?? WHOLE_MONTH)[1]);
    const narrowest = between(from.dates?.[1] ?? 1, !to.dates || to.dates[1] === 31 ? 31 : to.dates[0]);
    if (widest.from === narrowest.from && widest.to === narrowest.to) return widest;
    return from === to ? someOf(widest) : anyOf(narrowest, someOf(widest));
};

/** A date or a short run happens once, unless the text says 每年. Months, long runs and lunar dates come every year. */
export const runOfDates = (tokens, _previous, _next, { writtenDay, isYearly }) => {
    const dash = tokens.findIndex(({ kind }) => kind === "dash");
    const from = readEnd(dash < 0 ? tokens : tokens.slice(0, dash));
    const to = dash < 0 ? from : readEnd(tokens.slice(dash), from.month);
    if (!(from.month <= 12 && to.month <= 12)) return null;
    const isExact = Boolean(from.isDate && to.isDate);
    const plainKind = isExact && (to.month - from.month + 12) % 12 <= 1 ? "days" : "season";
    if (firstIn(tokens, "lunar")) return withVerb(tokens, plainKind, [yearlyRun(from, to, lunarYearly)]);
    if (isYearly && !from.year) return withVerb(tokens, plainKind, [yearlyRun(from, to, yearly)]);

    const days = resolveRun(from, to, writtenDay);
    const isOneOff = from.year || (isExact && days.to - days.from < LONGEST_ONE_OFF);
    const selector = isOneOff ? once(days.from, days.to) : yearlyRun(from, to, yearly);
    return withVerb(tokens, "dates", [selector], { ...days, isExact, plainKind });
};

export const relativeDays = ([{ meaning }], _previous, _next, { writtenDay }) => {
    const selector = once(writtenDay + meaning.from, writtenDay + meaning.to);
    return meaning.isWeek
        ? { kind: "qualifier", selectors: [someOf(selector)] }
        : { kind: "days", selectors: [selector] };
};

export const listOfMonths = (tokens) => {
    const run = firstIn(tokens, "lunar") ? lunarYearly : yearly;
    const months = numbersIn(tokens).map((month) => run(month * 100 + 1, month * 100 + 31));
    return { kind: "season", selectors: [anyOf(...months)] };
};

export const listOfDates = (tokens, _previous, _next, { writtenDay, isYearly }) => {
    const { year, month: writtenMonth, date } = firstIn(tokens, "date") ?? {};
    const thisMonth = firstIn(tokens, "thisMonth") && toDate(writtenDay).month;
    const [month, ...dates] = [writtenMonth ?? thisMonth, date, ...numbersIn(tokens)].filter(Boolean);
    if (!(month <= 12) || dates.length === 0 || dates.some((listed) => listed > 31)) return null;
    const selectDate = (listed) => {
        if (firstIn(tokens, "lunar")) return lunarYearly(month * 100 + listed);
        if (isYearly) return yearly(month * 100 + listed);
        return once(dayOfDate(year || nearestYear(month, listed, writtenDay), month, listed));
    };
    return withVerb(tokens, "days", [anyOf(...dates.map(selectDate))]);
};

/** 1月公休：12、13 names the month first and its dates last. */
export const datesOffInMonth = (tokens, ...rest) => {
    const dates = listOfDates(tokens, ...rest);
    return dates && [dates[0], { kind: "closed", isWholeDay: true }];
};

export const positionsInMonth = (tokens) => {
    const counted = tokens.filter((_, index) => tokens[index - 1]?.kind !== "last" || tokens[index].kind === "nth");
    const direction = firstIn(tokens, "fromEnd") ? -1 : 1;
    const positions = allIn(counted, "last", "nth", ...NUMBERS).map(({ value }) => value * direction);
    return { kind: "qualifier", selectors: [(firstIn(tokens, "week") ? nthWeek : nthInMonth)(positions)] };
};

export const partOfMonth = (tokens) => {
    const [from, to] = firstIn(tokens, "monthPart", "first")?.value ?? MID_MONTH;
    const dates = Array.from({ length: to - from + 1 }, (_, index) => from + index);
    return { kind: "qualifier", selectors: [someOf(monthDays(dates))], isVague: true };
};
