import {
    allOf,
    anyOf,
    countWeekdays,
    EVERY_DAY,
    involves,
    isWeekly,
    namedWeekdays,
    weekdaysWithin,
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

const rankHours = (selector, season) => {
    if (selector === SOME_DAYS) return RANK.hours - 1;
    return selector.mask ? (season ? RANK.seasonalHours : RANK.hours) + 7 - countWeekdays(selector) : RANK.datedHours;
};

/** What becomes of the usual shifts that a block's own do not overlap. */
const judgeOtherShifts = ({ shifts, parent, position, hours }, usual) => {
    if (parent && (position < parent.shifts.length || parent.shifts[position - 1].meal)) return "kept";
    const [{ meal, isLabelled, isExplained, hasUnknownWordsAfter }] = shifts;
    // 週五20:00-22:00有現場演唱 tells of something within the usual hours.
    const isEvent = hasUnknownWordsAfter && covers(usual, hours.possible);
    return shifts.length === 1 && (meal || isLabelled || isEvent || (parent && isExplained)) ? "possible" : "dropped";
};

/** 週六另有午餐 adds to Saturday's hours. Where it has none, the usual shifts may be meant. */
const buildAdditionRules = (when, hours, usual) => [
    ...orElse([when], possibly(usual.filter((span) => !overlaps([span], hours.possible)))),
    { when, effect: "add", hours, rank: RANK.fallback },
];

/**
 * The rules of the hours and breaks under one heading.
 * @param {import("../grammar/blocks.js").Block} block With its hours worked out
 * @param {import("../spans.js").Span[][]} breaks
 * @param {import("../spans.js").Span[]} usual The shifts of the block before
 */
export const buildBlockRules = (block, breaks, usual) =>
    (block.days ?? [EVERY_DAY]).flatMap((selector) => {
        const { season, hours, shifts } = block;
        const when = season ? allOf(selector, season) : selector;
        const pauses = breaks.map((spans) => ({ when, effect: "pause", spans, rank: RANK.adjustment }));
        if (hours.possible.length === 0) return pauses;
        const rank = rankHours(selector, season);
        const isMeal = shifts.every(({ meal }) => meal);
        if (block.isAddition) return buildAdditionRules(when, hours, usual);
        if (shifts.every(({ meal }) => meal?.isExtra)) return buildAdditionRules(when, hours, []);
        return [{ when, effect: "hours", hours, otherShifts: judgeOtherShifts(block, usual), isMeal, rank }, ...pauses];
    });

/** Days that no heading names are closed, unless the text gives a reason to doubt it. */
export const buildUnnamedDayRules = (blocks, others) => {
    if (blocks.some(({ days, season, hours }) => !days && !season && hours.possible.length > 0)) return [];
    const allYear = blocks.filter(({ season }) => !season);
    const headed = (allYear.length > 0 ? allYear : blocks).flatMap(({ days }) => days ?? [EVERY_DAY]);
    const off = others.flatMap(({ kind, days }) => (kind === "daysOff" ? days : []));
    // 平日 beside a day off on Monday, or hours for Friday, may not mean Monday to Friday.
    const workdaysAreLoose =
        headed.some(isWorkdays) &&
        [...headed, ...off].some((days) => !isWorkdays(days) && isWeekly(days) && weekdaysWithin(days) & WORKING_WEEK);
    const isInDoubt =
        blocks.every(({ hours }) => hours.possible.length === 0) ||
        blocks.some(({ hasRivals }) => hasRivals) ||
        !headed.some((selector) => involves(selector, ({ kind, mask }) => mask || kind.endsWith("Days"))) ||
        others.some(({ kind }) => kind === "noDaysOff");
    const seasons = [...new Set(blocks.map(({ season }) => season))];
    const isOnlySeason = seasons.length === 1 && !seasons[0]?.isNamed;
    const unnamed = [];
    if (isInDoubt) unnamed.push(weekdays(WHOLE_WEEK & ~namedWeekdays(headed)));
    else if (workdaysAreLoose) unnamed.push(weekdays(WEEKEND & ~namedWeekdays(headed)));
    if (!isOnlySeason && seasons.length > 0 && seasons.every(Boolean)) unnamed.push(not(anyOf(...seasons)));
    return orElse(unnamed, UNKNOWN_DAY);
};
