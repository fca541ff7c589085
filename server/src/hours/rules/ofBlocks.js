import {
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
    weekdays,
    WEEKEND,
    WHOLE_WEEK,
    WORKING_WEEK,
} from "../selectors.js";
import { covers, overlaps, possibly, UNKNOWN_DAY } from "../spans.js";
import { orElse, RANK } from "./rule.js";

const isWorkdays = ({ kind }) => kind === "workdays";

const rankOfHours = (selector, season) => {
    if (selector === SOME_DAYS) return RANK.hours - 1;
    return selector.mask ? (season ? RANK.seasonalHours : RANK.hours) + 7 - breadthOf(selector) : RANK.datedHours;
};

/** What becomes of the usual shifts that a block's own do not overlap. */
const otherShiftsOf = ({ shifts, parent, position, hours }, usual) => {
    if (parent && (position < parent.shifts.length || parent.shifts[position - 1].meal)) return "kept";
    const [{ meal, isLabelled, isExplained, hasUnknownSequel }] = shifts;
    // 週五20:00-22:00有現場演唱 tells of something within the usual hours.
    const isEvent = hasUnknownSequel && covers(usual, hours.possible);
    return shifts.length === 1 && (meal || isLabelled || isEvent || (parent && isExplained)) ? "possible" : "dropped";
};

/** 週六另有午餐 adds to Saturday's hours. Where it has none, the usual shifts may be meant. */
const rulesOfAddition = (when, hours, usual) => [
    ...orElse([when], possibly(usual.filter((span) => !overlaps([span], hours.possible)))),
    { when, effect: "add", hours, rank: RANK.fallback },
];

/**
 * The rules of the hours and breaks under one heading.
 * @param {import("../grammar/blocks.js").Block} block With its hours worked out
 * @param {import("../spans.js").Span[][]} breaks
 * @param {import("../spans.js").Span[]} usual The shifts of the block before
 */
export const rulesOfBlock = (block, breaks, usual) =>
    (block.days ?? [EVERY_DAY]).flatMap((selector) => {
        const { season, hours, shifts } = block;
        const when = season ? allOf(selector, season) : selector;
        const pauses = breaks.map((spans) => ({ when, effect: "pause", spans, rank: RANK.adjustment }));
        if (hours.possible.length === 0) return pauses;
        const rank = rankOfHours(selector, season);
        const isMeal = shifts.every(({ meal }) => meal);
        if (block.isAddition) return rulesOfAddition(when, hours, usual);
        if (shifts.every(({ meal }) => meal?.isExtra)) return rulesOfAddition(when, hours, []);
        return [{ when, effect: "hours", hours, otherShifts: otherShiftsOf(block, usual), isMeal, rank }, ...pauses];
    });

/** Days that no heading names are closed, unless the text gives a reason to doubt it. */
export const rulesForUnnamedDays = (blocks, others) => {
    if (blocks.some(({ days, season, hours }) => !days && !season && hours.possible.length > 0)) return [];
    const allYear = blocks.filter(({ season }) => !season);
    const headed = (allYear.length > 0 ? allYear : blocks).flatMap(({ days }) => days ?? [EVERY_DAY]);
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
