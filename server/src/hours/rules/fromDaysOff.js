import {
    countWeekdays,
    HOLIDAY,
    involves,
    isWeekly,
    weekdaysWithin,
    SATURDAY,
    weekdays,
    WEEKEND,
} from "../selectors.js";
import { UNKNOWN_DAY } from "../spans.js";
import { readRange } from "./clockReading.js";
import { each, orElse, RANK } from "./rule.js";

const isMonthly = (selector) => involves(selector, ({ kind }) => kind === "monthDays" || kind === "lunarDays");

const rankDayOff = (selector) => {
    if (isWeekly(selector)) return RANK.weeklyOff;
    return isMonthly(selector) ? RANK.monthlyOff : RANK.datedOff;
};

/** At each index, the weekdays that get hours from headings of fewer days than that. */
export const listNamedDays = (blocks) => {
    const named = Array(9).fill(0);
    for (const selector of blocks.flatMap(({ days = [], hours }) => (hours.possible.length > 0 ? days : []))) {
        for (let breadth = countWeekdays(selector) + 1; breadth < named.length; breadth += 1)
            named[breadth] |= selector.mask;
    }
    return named;
};

const spansBefore = ({ block, position }) => {
    const { range, meal } = block.shifts[position - 1];
    return readRange(range, { meal: meal?.value }).possible;
};

/**
 * The days off that are for one shift, as in 午餐11:30-14:00(週一休) 晚餐17:30-21:00. Each has whether the
 * day's other shifts surely stand: they do when the shift has a name, or when another has its own days off.
 * @returns {Map<object, boolean>}
 */
export const findShiftsOff = (statements) => {
    const shiftsOff = new Map();
    let earlier;
    for (const statement of statements) {
        const { kind, days, block, position, isWholeDay } = statement;
        if (kind !== "daysOff" || !block || !days.every(({ mask }) => mask)) continue;
        const isPaired = earlier?.block === block && earlier.position < position;
        const hasLaterShift =
            position < block.shifts.length && block.hours.open.at(-1)?.[0] >= spansBefore(statement).at(-1)[1];
        if (!isPaired && !hasLaterShift) continue;
        if (isPaired) shiftsOff.set(earlier, true);
        shiftsOff.set(statement, isPaired || (block.shifts[position - 1].meal !== undefined && !isWholeDay));
        earlier = statement;
    }
    return shiftsOff;
};

const shiftOff = (statement, othersStand) => [
    ...(othersStand ? [] : each(statement.days, "unknown", RANK.adjustment)),
    ...each(statement.days, "pause", RANK.adjustment, { spans: spansBefore(statement) }),
];

/** The weekdays that keep their own hours, although a list of days off takes them in. */
const exceptionsTo = (selector, days, namedDays) => {
    // In 週一至週六9:00-18:00，例假日休 the shop's 假日 starts on Sunday.
    const worksSaturday = days.includes(HOLIDAY) && (namedDays.at(-1) & WEEKEND) === SATURDAY;
    // In 平日公休，週五18:00-22:00 the narrower heading wins.
    return namedDays[countWeekdays(selector)] | (worksSaturday ? SATURDAY : 0);
};

/** The rules of a list of days off. */
export const daysOff = (statement, { namedDays, shiftsOff }) => {
    if (shiftsOff.has(statement)) return shiftOff(statement, shiftsOff.get(statement));
    return statement.days.flatMap((selector) => {
        const exceptions = selector.mask & exceptionsTo(selector, statement.days, namedDays);
        const when = exceptions ? { ...selector, mask: selector.mask & ~exceptions } : selector;
        // A shop that shuts on some Mondays opens on the others, whether or not it gives their hours.
        const opensOnOthers = !selector.mask && isWeekly(selector) ? [weekdays(weekdaysWithin(selector))] : [];
        return [{ when, effect: "closed", rank: rankDayOff(selector) }, ...orElse(opensOnOthers, UNKNOWN_DAY)];
    });
};
