import { weekdayOf } from "../../../../core/src/taipeiTime.js";
import { toDate, toLunarDate } from "./dates.js";

// With these three values, "and" is the minimum, "or" the maximum, and "not" the distance from 1.
export const NO = 0;
export const MAYBE = 0.5;
export const YES = 1;

const SATURDAY = 5;
const LONG_WEEKEND_DAYS = 3;

const answer = (isTrue) => (isTrue ? YES : NO);
const isOnWeekday = ({ mask }, day) => ((mask >> weekdayOf(day)) & 1) === 1;
const isWithin = ({ from, to }, value) => (from <= to ? from <= value && value <= to : value >= from || value <= to);

const holiday = (day, { isHoliday }) => {
    const known = isHoliday(day);
    return known === null ? MAYBE : answer(known);
};

const dayOff = (day, context) => (weekdayOf(day) >= SATURDAY ? YES : holiday(day, context));

/** Whether a day is at one of the positions in its month, when the month's first week is `shift` days short. */
const isAtPosition = (positions, day, shift = 0) => {
    const { date, monthLength } = toDate(day);
    const fromEnd = -Math.ceil((monthLength - date + 1) / 7);
    return positions.includes(Math.ceil((date + shift) / 7)) || positions.includes(fromEnd);
};

const MATCHERS = {
    weekdays: (selector, day) => answer(isOnWeekday(selector, day)),
    workdays: (selector, day, context) => {
        if (!isOnWeekday(selector, day)) return NO;
        return context.isHoliday(day) && weekdayOf(day) < SATURDAY ? MAYBE : YES;
    },
    holiday: (_, day, context) => holiday(day, context),
    longWeekend: (_, day, context) => {
        const offsets = Array.from({ length: LONG_WEEKEND_DAYS }, (__, offset) => offset);
        const isOffFrom = (first) => Math.min(...offsets.map((offset) => dayOff(first + offset, context)));
        return Math.max(...offsets.map((offset) => isOffFrom(day - offset)));
    },
    halfYear: ({ isWarm }, day, context) => answer(context.isWarm(day) === isWarm),
    nthInMonth: ({ positions }, day) => answer(isAtPosition(positions, day)),
    nthWeek: ({ positions }, day) => {
        const firstOfMonth = day - toDate(day).date + 1;
        const byRows = isAtPosition(positions, day, weekdayOf(firstOfMonth));
        return isAtPosition(positions, day) === byRows ? answer(byRows) : MAYBE;
    },
    monthDays: ({ dates }, day) => {
        const { date, monthLength } = toDate(day);
        return answer(dates.includes(date) || dates.includes(date - monthLength - 1));
    },
    lunarDays: ({ dates }, day) => answer(dates.includes(toLunarDate(day).date)),
    yearly: (selector, day) => answer(isWithin(selector, toDate(day).month * 100 + toDate(day).date)),
    lunarYearly: (selector, day) => {
        const { month, date } = toLunarDate(day);
        // A feast is not kept again in a leap month, but a season runs through it.
        if (month < 0 && selector.from === selector.to) return NO;
        return answer(isWithin(selector, Math.abs(month) * 100 + date));
    },
    once: ({ from, to }, day) => answer(from <= day && day <= to),
    newYearDays: ({ from, to }, day) => answer(from <= toLunarDate(day).ofNewYear && toLunarDate(day).ofNewYear <= to),
    after: ({ of, from, to }, day, context) => {
        let best = NO;
        for (let distance = from; distance <= to; distance += 1)
            best = Math.max(best, matches(of, day - distance, context));
        return best;
    },
    allOf: ({ of }, day, context) =>
        of.reduce((least, one) => least && Math.min(least, matches(one, day, context)), YES),
    anyOf: ({ of }, day, context) => of.reduce((best, one) => Math.max(best, matches(one, day, context)), NO),
    not: ({ of }, day, context) => YES - matches(of, day, context),
    someOf: ({ of }, day, context) => Math.min(MAYBE, matches(of, day, context)),
};

const SHORTEST_SEASON = 28;
const DATED_KINDS = new Set(["longWeekend", "nthInMonth", "nthWeek", "monthDays", "lunarDays", "newYearDays", "after"]);
const RUN_KINDS = new Set(["yearly", "lunarYearly", "once", "halfYear"]);

const isSeason = ({ kind, from, to }) => {
    if (kind === "halfYear" || kind === "once") return !(to - from + 1 < SHORTEST_SEASON);
    const position = (written) => Math.floor(written / 100) * 31 + (written % 100);
    return ((position(to) - position(from) + 12 * 31) % (12 * 31)) + 1 >= SHORTEST_SEASON;
};

/** In an ordinary week no dated day comes round, and the season is that of the day asked about. */
const matchesOrdinarily = (selector, day, context) => {
    if (DATED_KINDS.has(selector.kind)) return NO;
    if (!RUN_KINDS.has(selector.kind)) return MATCHERS[selector.kind](selector, day, context);
    return isSeason(selector) ? MATCHERS[selector.kind](selector, context.ordinaryAsOf, context) : NO;
};

/**
 * Whether a selector names a day: YES, NO or MAYBE.
 * @param {import("../selectors.js").Selector} selector
 * @param {number} day As `dayOf` counts
 * @param {object} context
 * @param {(day: number) => boolean | null} context.isHoliday
 * @param {(day: number) => boolean} context.isWarm
 * @param {number} [context.ordinaryAsOf] Given to ask about an ordinary week in this day's season
 */
export const matches = (selector, day, context) =>
    context.ordinaryAsOf === undefined
        ? MATCHERS[selector.kind](selector, day, context)
        : matchesOrdinarily(selector, day, context);
