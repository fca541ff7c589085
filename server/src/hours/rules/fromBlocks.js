import {
    allOf,
    anyOf,
    countNamedDays,
    countWeekdays,
    EVERY_DAY,
    FEW_DAYS,
    involves,
    isWeekly,
    namedWeekdays,
    weekdaysWithin,
    not,
    SOME_DAYS,
    someOf,
    weekdays,
    WEEKEND,
    WHOLE_WEEK,
    WORKING_WEEK,
} from "../selectors.js";
import { covers, HOUR, overlaps, possibly, UNKNOWN_DAY } from "../spans.js";
import { orElse, RANK } from "./rule.js";

const isWorkdays = ({ kind }) => kind === "workdays";

/** Afternoon tea and the like, which say nothing of the main hours. */
const isExtra = ({ shifts }) => shifts.every(({ meal }) => meal?.isExtra);

const rankHours = (selector, season) => {
    if (selector === SOME_DAYS) return RANK.hours - 1;
    return selector.mask ? (season ? RANK.seasonalHours : RANK.hours) + 7 - countWeekdays(selector) : RANK.datedHours;
};

/** What becomes of the usual shifts that a block's own do not overlap. */
const judgeOtherShifts = ({ shifts, parent, position }) => {
    if (parent && (position < parent.shifts.length || parent.shifts[position - 1].meal)) return "kept";
    const [{ meal, isLabelled, isExplained }] = shifts;
    return shifts.length === 1 && (meal || isLabelled || (parent && isExplained)) ? "possible" : "dropped";
};

/**
 * Whether one range, on days that already have hours, tells of an event and not of opening: `yes` for
 * 週五20:00-22:00有現場演唱, `maybe` when the words beside it are unknown, and otherwise `no`.
 */
const judgeEvent = ({ days = [], heading, shifts, hours }, usual) => {
    const [{ meal, isEvent, isCommented, hasUnknownWordsAfter }] = shifts;
    if (shifts.length > 1 || meal || hours.open.length !== 1 || !(namedWeekdays(days) & usual.mask)) return "no";
    const [[from, to]] = hours.open;
    const isWithin = covers(usual.spans, hours.open);
    const sharesAnEnd = usual.spans.some((span) => span[0] === from || span[1] === to);
    const isBrief = to - from <= (sharesAnEnd ? 1 : 3) * HOUR;
    if (isEvent && (isBrief || (isWithin && !sharesAnEnd))) return "yes";
    const hasWords = isCommented || heading?.isLabelled;
    return (isWithin && (isEvent || hasUnknownWordsAfter)) || (hasWords && isBrief) ? "maybe" : "no";
};

/** 週六另有午餐 adds to Saturday's hours. Where it has none, the usual shifts may be meant. */
const buildAdditionRules = (when, hours, usual) => [
    ...orElse([when], possibly(usual.filter((span) => !overlaps([span], hours.possible)))),
    { when, effect: "add", hours, rank: RANK.addition },
];

/**
 * The rules of the hours and breaks under one heading.
 * @param {import("../grammar/blocks.js").Block} block With its hours worked out
 * @param {import("../spans.js").Span[][]} breaks
 * @param {{ spans: import("../spans.js").Span[], mask: number }} usual The shifts of the block before, and the weekdays that have hours so far
 */
export const buildBlockRules = (block, breaks, usual) =>
    (block.days ?? [EVERY_DAY]).flatMap((selector) => {
        const { season, hours, shifts, heading } = block;
        const when = season ? allOf(selector, season) : selector;
        const pauses = breaks.map((spans) => ({ when, effect: "pause", spans, rank: RANK.adjustment }));
        if (hours.possible.length === 0) return pauses;
        const rank = rankHours(selector, season);
        const isMeal = shifts.every(({ meal }) => meal);
        if (heading?.isAddition) return buildAdditionRules(when, hours, usual.spans);
        if (isExtra(block)) return buildAdditionRules(when, hours, []);
        const event = judgeEvent(block, usual);
        if (event === "yes") return [];
        const rule = { when, effect: "hours", hours, otherShifts: judgeOtherShifts(block), isMeal, rank };
        return [event === "maybe" ? { ...rule, when: someOf(when) } : rule, ...pauses];
    });

/** Days that no heading names are closed, unless the text gives a reason to doubt it. */
export const buildUnnamedDayRules = (blocks, others) => {
    if (blocks.some(({ days, season, hours }) => !days && !season && hours.possible.length > 0)) return [];
    if (blocks.every((block) => isExtra(block) || block.heading?.isAddition)) return orElse([EVERY_DAY], UNKNOWN_DAY);
    const allYear = blocks.filter(({ season }) => !season);
    const headed = (allYear.length > 0 ? allYear : blocks).flatMap(({ days }) => days ?? [EVERY_DAY]);
    const off = others.flatMap(({ kind, days }) => (kind === "daysOff" ? days : []));
    // 平日 beside a day off on Monday, or hours for Friday or 假日前一天, may not mean Monday to Friday.
    const takesWorkday = (days) => days.kind === "after" || (isWeekly(days) && weekdaysWithin(days) & WORKING_WEEK);
    const workdaysAreLoose =
        headed.some(isWorkdays) && [...headed, ...off].some((days) => !isWorkdays(days) && takesWorkday(days));
    const isInDoubt =
        blocks.every(({ hours }) => hours.possible.length === 0) ||
        blocks.some(({ hasRivals }) => hasRivals) ||
        // In 肉圓只有週末才有 the days are not the shop's.
        (blocks.length === 1 && blocks[0].heading?.isInSentence && countNamedDays(headed) <= FEW_DAYS) ||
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
