/**
 * @typedef {{ kind: string }} Selector Says which days a rule is for. It is plain data, which
 * evaluation/matches.js tests against a day.
 */

export const WORKING_WEEK = 0b0011111;
export const SATURDAY = 0b0100000;
export const WEEKEND = 0b1100000;
export const WHOLE_WEEK = WORKING_WEEK | WEEKEND;

/** The most days of the week that make a short list, such as a shop's days off. */
export const FEW_DAYS = 3;

/** Days of the week. Bit 0 of the mask is Monday. */
export const weekdays = (mask) => ({ kind: "weekdays", mask });

/** The mask of a run of weekdays, which may wrap past Sunday. */
export const runOfWeekdays = (first, last) =>
    (1 << first) | (first === last ? 0 : runOfWeekdays((first + 1) % 7, last));

/** How many days of the week a selector names outright; 0 for one that needs the calendar. */
export const countWeekdays = ({ mask = 0 }) => {
    let count = 0;
    for (let rest = mask; rest > 0; rest >>= 1) count += rest & 1;
    return count;
};

/** The weekdays that a list of selectors names outright. */
export const namedWeekdays = (selectors) => selectors.reduce((mask, selector) => mask | (selector.mask ?? 0), 0);

/** How many weekdays a list of selectors names outright. */
export const countNamedDays = (selectors) => countWeekdays({ mask: namedWeekdays(selectors) });

export const EVERY_DAY = weekdays(WHOLE_WEEK);
export const HOLIDAY = { kind: "holiday" };
export const LONG_WEEKEND = { kind: "longWeekend" };

/** 平日: weekdays that may or may not include a public holiday. */
export const workdays = (mask) => ({ kind: "workdays", mask });

/** The warm or the cold half of the year, for a season that is given without its months. */
export const halfYear = (isWarm) => ({ kind: "halfYear", isWarm });

/** The nth time that a weekday comes round in its month; -1 is the last. */
export const nthInMonth = (positions) => ({ kind: "nthInMonth", positions });

/** The nth week of the month, which some count from the 1st and some by the rows of a calendar. */
export const nthWeek = (positions) => ({ kind: "nthWeek", positions });

/** Days of every month; -1 is the last. */
export const monthDays = (dates) => ({ kind: "monthDays", dates });

/** Days of every lunar month. */
export const lunarDays = (dates) => ({ kind: "lunarDays", dates });

/** A run of dates in every year, written as month * 100 + date. It may wrap past December. */
export const yearly = (from, to = from) => ({ kind: "yearly", from, to });

/** As `yearly`, in the lunar calendar. */
export const lunarYearly = (from, to = from) => ({ kind: "lunarYearly", from, to });

/** A run of days that happens once, counted as `dayOf` does. Either end may be infinite. */
export const once = (from, to = from) => ({ kind: "once", from, to });

/** Days around the Lunar New Year: 1 is 初一, and 0 is 除夕. */
export const newYearDays = (from, to = from) => ({ kind: "newYearDays", from, to });

/** Days that come `from` to `to` days after one of another selector; negative is before. */
export const after = (of, from, to = from) => ({ kind: "after", of, from, to });

/** Days that every selector names. */
export const allOf = (...of) => (of.length === 1 ? of[0] : { kind: "allOf", of });

/** Days that some selector names. */
export const anyOf = (...of) => (of.length === 1 ? of[0] : { kind: "anyOf", of });

/** Days that a selector does not name. */
export const not = (of) => ({ kind: "not", of });

/** Days of which the text means some, without saying which. */
export const someOf = (of) => ({ kind: "someOf", of });

/** For words that limit the days in a way that cannot be worked out. */
export const SOME_DAYS = someOf(EVERY_DAY);

/** 過年 with no dates: surely New Year's Day, and perhaps the days around it. */
export const NEW_YEAR = anyOf(newYearDays(1), someOf(newYearDays(-1, 6)));

const innerSelectors = ({ of = [] }) => (Array.isArray(of) ? of : [of]);

/** Whether a selector, or one inside it, passes a test. */
export const involves = (selector, test) =>
    test(selector) || innerSelectors(selector).some((inner) => involves(inner, test));

/** The weekdays that a selector, or any inside it, names. */
export const weekdaysWithin = (selector) =>
    innerSelectors(selector).reduce(
        (mask, inner) => mask | (isWeekly(inner) ? weekdaysWithin(inner) : 0),
        selector.mask ?? 0,
    );

/** Whether a selector picks out some days of the week. */
export const isWeekly = (selector) => involves(selector, ({ mask }) => mask > 0 && mask !== WHOLE_WEEK);
