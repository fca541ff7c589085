import { CLOSED_DAY, covers, either, possibly } from "../spans.js";
import { toDate } from "./dates.js";
import { EFFECTS } from "./effects.js";
import { matches, MAYBE, NO } from "./matches.js";

const SUMMER_MONTHS = [6, 7, 8];
const WINTER_MONTHS = [12, 1, 2];

const applyRules = (rules, day, context) => {
    const earlier = { usual: CLOSED_DAY, heading: undefined };
    let hours = CLOSED_DAY;
    for (const rule of rules) {
        const match = matches(rule.when, day, context);
        if (match === NO) continue;
        const changed = EFFECTS[rule.effect](hours, rule, earlier);
        hours = match === MAYBE ? either(hours, changed) : changed;
        if (rule.effect === "hours") earlier.heading = rule;
        if (rule.effect !== "closed" && rule.effect !== "reopen") earlier.usual = hours;
    }
    return hours;
};

/** In spring and autumn nobody knows which of 夏季 and 冬季 applies, so both are tried. */
const inEitherSeason = (rules, day, { isHoliday, ordinaryAsOf }) => {
    let isInDoubt = false;
    const assuming = (guess) => (onDay) => {
        const { month } = toDate(onDay);
        if (SUMMER_MONTHS.includes(month) || WINTER_MONTHS.includes(month)) return SUMMER_MONTHS.includes(month);
        isInDoubt = true;
        return guess;
    };
    const applyAssuming = (guess) => applyRules(rules, day, { isHoliday, ordinaryAsOf, isWarm: assuming(guess) });
    const hours = applyAssuming(true);
    return isInDoubt ? either(hours, applyAssuming(false)) : hours;
};

const areSame = (first, second) => covers(first, second) && covers(second, first);

const inAnyReading = (readings, day, context) =>
    readings.map((rules) => inEitherSeason(rules, day, context)).reduce(either);

/**
 * The hours that begin on one day. Past the holiday table, they are unknown if a holiday would change them.
 * @param {import("../rules/rule.js").Rule[][]} readings
 * @param {number} day As `dayOf` counts
 * @param {import("../calendar.js").Calendar} calendar
 * @returns {import("../spans.js").DayHours}
 */
export const hoursOn = (readings, day, { isHoliday }) => {
    if (isHoliday(day) !== null) return inAnyReading(readings, day, { isHoliday });
    const [ordinary, festive] = [false, true].map((guess) =>
        inAnyReading(readings, day, { isHoliday: (onDay) => (onDay === day ? guess : isHoliday(onDay)) }),
    );
    const hours = either(ordinary, festive);
    return areSame(ordinary.open, festive.open) ? hours : possibly(hours.possible);
};

/**
 * The hours that a day of the week has when it is no holiday and no date that the text names, in today's season.
 * @param {import("../rules/rule.js").Rule[][]} readings
 * @param {number} day Any day that falls on that day of the week
 * @param {number} today
 * @returns {import("../spans.js").DayHours}
 */
export const ordinaryHoursOn = (readings, day, today) =>
    inAnyReading(readings, day, { isHoliday: () => false, ordinaryAsOf: today });
