import { DAY_MINUTES } from "../../../core/src/taipeiTime.js";
import { minutesNear } from "./clockReading.js";
import {
    after,
    allOf,
    anyOf,
    breadthOf,
    EVERY_DAY,
    involves,
    isWeekly,
    maskOf,
    maskWithin,
    not,
    SOME_DAYS,
    someOf,
    weekdays,
    WEEKEND,
    WHOLE_WEEK,
    WORKING_WEEK,
} from "./selectors.js";
import { hoursOfShifts } from "./shifts.js";
import { END_OF_NIGHT, HOUR, possibly, UNKNOWN_DAY, withoutGaps } from "./spans.js";

/**
 * @typedef {object} Rule What happens on some days; evaluation/effects.js has each effect and its fields
 * @property {import("./selectors.js").Selector} when
 * @property {string} effect
 * @property {number} [rank] Rules apply from the lowest rank up, so the highest has the last word
 */

/** Hours rank from `hours` up: the fewer days that a heading names, the higher. */
const RANK = {
    hours: 0,
    seasonalHours: 10,
    datedHours: 20,
    fallback: 30,
    adjustment: 40,
    monthlyOff: 50,
    weeklyException: 51,
    weeklyOff: 52,
    datedException: 53,
    datedOff: 54,
};

const isMonthly = (selector) => involves(selector, ({ kind }) => kind === "monthDays" || kind === "lunarDays");
const isWorkdays = ({ kind }) => kind === "workdays";

const rankOfHours = (selector, season) => {
    if (selector === SOME_DAYS) return RANK.hours - 1;
    return selector.mask ? (season ? RANK.seasonalHours : RANK.hours) + 7 - breadthOf(selector) : RANK.datedHours;
};

const rankOfDayOff = (selector) => {
    if (isWeekly(selector)) return RANK.weeklyOff;
    return isMonthly(selector) ? RANK.monthlyOff : RANK.datedOff;
};

/** What becomes of the usual shifts that a block's own do not overlap. */
const otherShiftsOf = ({ shifts, parent, position }) => {
    if (parent && (position < parent.shifts.length || parent.shifts[position - 1].meal)) return "kept";
    return shifts.length === 1 && (shifts[0].meal || shifts[0].isLabelled) ? "possible" : "dropped";
};

const rulesOfBlock = (block) =>
    (block.days ?? [EVERY_DAY]).flatMap((selector) => {
        const { season, hours, breaks, shifts } = block;
        const when = season ? allOf(selector, season) : selector;
        const pauses = breaks.map((spans) => ({ when, effect: "pause", spans, rank: RANK.adjustment }));
        if (hours.possible.length === 0) return pauses;
        const rank = rankOfHours(selector, season);
        const isMeal = shifts.every(({ meal }) => meal);
        if (shifts.every(({ meal }) => meal?.isExtra)) return [{ when, effect: "add", hours, rank: RANK.fallback }];
        return [{ when, effect: "hours", hours, otherShifts: otherShiftsOf(block), isMeal, rank }, ...pauses];
    });

const each = (days, effect, rank, details) => days.map((when) => ({ when, effect, rank, ...details }));
const orElse = (days, hours) => each(days, "orElse", RANK.fallback, { hours });
const unsettled = ({ days }) => each(days, "unknown", RANK.adjustment);

/** In 平日公休，週五18:00-22:00 the narrower heading is an exception to the days off. */
const daysOff = ({ days }, { namedByBreadth }) =>
    days.flatMap((selector) => {
        const ownHours = namedByBreadth.slice(0, breadthOf(selector)).reduce((mask, named) => mask | named, 0);
        const when = selector.mask & ownHours ? { ...selector, mask: selector.mask & ~ownHours } : selector;
        // A shop that shuts on some Mondays opens on the others, whether or not it gives their hours.
        const opensOnOthers = !selector.mask && isWeekly(selector) ? [weekdays(maskWithin(selector))] : [];
        return [{ when, effect: "closed", rank: rankOfDayOff(selector) }, ...orElse(opensOnOthers, UNKNOWN_DAY)];
    });

const asUsual = ({ days }, { onlyHours }) => [
    ...orElse(days, onlyHours),
    ...days.map((when) => ({ when, effect: "reopen", rank: when.mask ? RANK.weeklyException : RANK.datedException })),
];

/** A day off that falls on a holiday is taken later. */
const postponed = ({ days, to, isNextDay }, context) => {
    const { lastDaysOff, lastException } = context;
    const holidays = days.length > 0 ? days : lastException;
    if (!lastDaysOff || !holidays) return unsettled({ days: [...days, ...to] });
    const isWeeklyOff = lastDaysOff.some(isWeekly);
    const holiday = anyOf(...holidays.filter(({ mask }) => !mask || !isWeeklyOff));
    const skipped = allOf(holiday, anyOf(...lastDaysOff));
    const soonAfter = (selector) => someOf(allOf(selector, after(skipped, 1, 6)));
    const taken = to.length > 0 ? to.map(soonAfter) : [soonAfter(after(holiday, 1))];
    if (isNextDay) taken.push(allOf(after(skipped, 1), not(holiday)));
    return [...asUsual({ days: holidays }, context), ...each(taken, "closed", RANK.datedOff)];
};

const movedTime = (statement) => {
    const { kind, days, time, block, position, isAside, isBare, isOneShift } = statement;
    const spans = block?.hours.open ?? [];
    if (spans.length === 0 || (isBare && !isAside) || Number.isNaN(time.hour)) return unsettled(statement);
    const isMidway = position < block.shifts.length;
    const usual = kind === "opensAt" ? spans[0][0] : (isMidway ? (spans[position - 1] ?? spans[0]) : spans.at(-1))[1];
    // (冬季18:00) is about the days of the block that it follows.
    const when = days.map((selector) =>
        isWeekly(selector) || !block.days ? selector : allOf(selector, anyOf(...block.days)),
    );
    const details = { minutes: minutesNear(time, usual), keepsLaterShifts: isMidway || isOneShift };
    return [...orElse(when, block.hours), ...each(when, kind, RANK.adjustment, details)];
};

/** In `11:00-14:00，17:00起` the lone time lies outside the hours, so they are not the whole story. */
const looseTime = ({ time, isUntil, block }) => {
    const spans = block?.hours.possible ?? [];
    if (spans.length === 0) return [];
    const [[opens, closes]] = withoutGaps(spans);
    const minutes = minutesNear(time, opens);
    if (!(minutes > closes + HOUR) || minutes >= opens + DAY_MINUTES) return [];
    const hours = possibly([isUntil ? [closes, minutes] : [minutes, Math.max(END_OF_NIGHT, minutes + HOUR)]]);
    return each(block.days ?? [EVERY_DAY], "add", RANK.adjustment, { hours });
};

/** The rules that each kind of statement gives. */
const RULES_OF = {
    daysOff,
    asUsual,
    postponed,
    // 假日9:00-21:00(假日有早茶): the hours just given for those very days stand.
    unsettled: ({ days, isChatter, block }) =>
        isChatter && block?.days && maskOf(days) !== 0 && maskOf(days) === maskOf(block.days)
            ? []
            : unsettled({ days }),
    opensAt: movedTime,
    closesAt: movedTime,
    trades: ({ days }) => orElse(days, UNKNOWN_DAY),
    mentioned: ({ days, isOpen }) =>
        isOpen || breadthOf({ mask: maskOf(days) }) > 1 ? orElse(days, UNKNOWN_DAY) : unsettled({ days }),
    looseTime,
    mealOff: ({ days, period }) => each(days, "mealOff", RANK.adjustment, { period }),
    noBreak: ({ days, block }) => [
        ...orElse(days, block?.hours.open.length > 1 ? block.hours : UNKNOWN_DAY),
        ...each(days, "noBreak", RANK.adjustment),
    ],
    excepted: (statement, context) => {
        if (context.previousKind === "daysOff") return asUsual(statement, context);
        return statement.days.every(isWeekly) && context.previousKind !== "unsettled"
            ? daysOff(statement, context)
            : unsettled(statement);
    },
};

/** Days that no heading names are closed, unless the text gives a reason to doubt it. */
const rulesForUnnamedDays = (blocks, others) => {
    const headed = blocks.flatMap(({ days }) => days ?? [EVERY_DAY]);
    const off = others.flatMap(({ kind, days }) => (kind === "daysOff" ? days : []));
    // 平日 beside a day off on Monday, or hours for Friday, may not mean Monday to Friday.
    const workdaysAreLoose =
        headed.some(isWorkdays) &&
        [...headed, ...off].some((days) => !isWorkdays(days) && isWeekly(days) && maskWithin(days) & WORKING_WEEK);
    const isInDoubt =
        blocks.every(({ hours }) => hours.possible.length === 0) ||
        blocks.some(({ hasRivals }) => hasRivals) ||
        !headed.some((selector) => involves(selector, ({ kind, mask }) => mask || kind.endsWith("Days"))) ||
        others.some(({ kind }) => kind === "noDaysOff");
    const seasons = [...new Set(blocks.map(({ season }) => season))];
    const isOnlySeason = seasons.length === 1 && !seasons[0]?.isNamed;
    const unnamed = [];
    if (isInDoubt) unnamed.push(weekdays(WHOLE_WEEK & ~maskOf(headed)));
    else if (workdaysAreLoose) unnamed.push(weekdays(WEEKEND & ~maskOf(headed)));
    if (!isOnlySeason && seasons.length > 0 && seasons.every(Boolean)) unnamed.push(not(anyOf(...seasons)));
    return orElse(unnamed, UNKNOWN_DAY);
};

/**
 * Turns the statements of a free text into rules, in the order in which they apply.
 * @param {{ blocks: import("./grammar/blocks.js").Block[], others: object[] }} text
 * @returns {Rule[]}
 */
export const rulesOf = ({ blocks, others }) => {
    const context = { namedByBreadth: [], onlyHours: UNKNOWN_DAY };
    let usualSpan = [];
    for (const block of blocks) {
        Object.assign(block, hoursOfShifts(block.shifts, usualSpan));
        if (block.hours.possible.length === 0) continue;
        usualSpan = withoutGaps(block.hours.possible);
        for (const selector of block.days ?? []) context.namedByBreadth[breadthOf(selector)] |= selector.mask;
    }
    if (blocks.length === 1) context.onlyHours = blocks[0].hours;

    const rules = blocks.flatMap(rulesOfBlock);
    for (const statement of others) {
        if (!(statement.kind in RULES_OF)) continue;
        rules.push(...RULES_OF[statement.kind](statement, context));
        if (statement.kind === "daysOff") context.lastDaysOff = statement.days;
        if (statement.kind === "asUsual") context.lastException = statement.days;
        context.previousKind = statement.kind;
    }
    // Hours with no day left to keep them on mean that the text was misread.
    const neverOpens = maskOf(rules.filter(({ effect }) => effect === "closed").map(({ when }) => when)) === WHOLE_WEEK;
    if (neverOpens && blocks.length > 0) return orElse([EVERY_DAY], UNKNOWN_DAY);
    return [...rules, ...rulesForUnnamedDays(blocks, others)].sort((a, b) => a.rank - b.rank);
};
