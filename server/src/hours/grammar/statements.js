import {
    about,
    breakOrDaysOff,
    closedWithoutDays,
    commented,
    daysIn,
    daysOff,
    daysOffAfterHours,
    DOUBTS,
    heading,
    hours,
    hoursAroundBreak,
    hoursOnDays,
    looseTime,
    mealOff,
    movedTime,
    postponed,
    remark,
} from "./meanings.js";
import { firstIn, rewriter } from "./productions.js";

const NAMES = {
    days: "few | many | bracketed",
    when: "season? days | season (?! days)",
    list: "when ((and | comma)? when){0,12}",
    // A bare comma or space joins only short lists: 週一至週六，週日公休 is two statements.
    offList: "(few comma? (?= few) | when (?<! bracketed) (and | or)){0,12} when",
    off: "closed | dayOff",
    gap: "and | comma | stop",
    end: "gap | left | right | $",
    at: "time | until",
    doubt: DOUBTS.join("|"),
    word: `doubt | meal | open | opens | closes | extended | advice | lastOrder | forNow | noBreak | nextDay
        | onlyMeal | excepted | asUsual | otherService | notServing | postponed`,
    hoursAhead:
        "(meal gap? | onlyMeal | open | opens | extended | other | lastOrder | noBreak | asUsual | left | booking){0,4} range",
    // Days that start no statement of their own.
    spareDays: "days (?! gap? hoursAhead | off | staysOpen)",
    staysOpen: "asUsual | noDaysOff | noBreak (?! off)",
};

const CLOSURES = [
    ["gone | ceased", ([{ meaning }]) => ({ kind: "gone", closure: meaning.closure })],
    ["forNow other? closed other? (?= end)", () => ({ kind: "gone", closure: "temporary" })],
];

const OTHER_TIMES = [
    [
        "otherService (other | open | days | meal){0,3} (range (gap? range){0,3} | at | season) | at otherService",
        remark,
    ],
    ["list? meal? (range notServing | notServing range)", remark],
    ["list? meal? at other? (lastOrder | notServing) (?! at)", remark],
    ["list? meal? lastOrder (other | when | meal | stop){0,2} at (gap? (when | meal)? time (?! opens)){0,4}", remark],
];

const EXCEPTIONS = [
    [
        "list (asUsual | open | noDaysOff)? gap? other? (postponed | nextDay (?= closed | postponed)) (word | few | off){0,6}",
        postponed,
    ],
    ["(postponed | nextDay) (word | few){0,3} (off | (?<= nextDay) postponed) (dayCount | spareDays)?", postponed],
    ["except list (excepted | (?! hoursAhead)) off? | list excepted", about("excepted")],
    ["many asUsual (?= gap hoursAhead)", heading],
    ["list forNow? (asUsual | noDaysOff) (?! hoursAhead) open?", about("asUsual")],
    ["list open? noBreak (open | asUsual | noBreak){0,2} (?! gap? hoursAhead | off)", about("noBreak")],
];

const MOVED_TIMES = [
    ["list meal? (at (opens | open) | opens at) open?", movedTime("opensAt")],
    ["list meal? (open | extended){0,2} until (closes | closed (?! days))?", movedTime("closesAt")],
    ["list meal? (open | extended){0,2} time (closes | closed | (?= end))", movedTime("closesAt")],
    ["list meal? (closes | closed | caveat) at (closes | closed)?", movedTime("closesAt")],
];

const DAYS_OFF = [
    ["offList meal? off range", breakOrDaysOff],
    ["offList meal (closed | (?= and? offList noBreak? closed)) | off stop? when meal (?! range)", mealOff],
    ["offList onlyMeal open? (?! gap? hoursAhead)", mealOff],
    ["(?<= range) few comma few closed (?= end)", daysOffAfterHours],
    // 週一及颱風天公休: the first part is sure, whatever the rest is.
    ["offList (?= and doubt (and (when | doubt)){0,6} off)", daysOff],
    [
        `(hedge | irregular)? offList (noBreak | doubt){0,3} (closed | dayOff (?! stop? (spareDays | days closed (?= end))) | cross)
            (closed (?! days) | dayCount | hedge (?! off) | left (hedge | irregular) right)?`,
        daysOff,
    ],
    [
        "(?<= stop | ^) days gap closed (?= stop | $) | (few comma){0,6} few gap closed (?= end) (?! gap? spareDays)",
        daysOff,
    ],
    ["irregular closed spareDays dayCount?", daysOff],
    ["(doubt | forNow) off (?! spareDays | range)", closedWithoutDays],
    [
        `(dayOff (stop | comma (?= spareDays))? closed? | closed | cross) (hedge | irregular | dayCount (?= spareDays))? (?! days staysOpen) (few | season (?! hoursAhead) | (many | bracketed) (?! gap? hoursAhead))
            ((and | or) when (?! hoursAhead) | comma? few (?! gap? hoursAhead | word | at)){0,12} (closed (?! days))?`,
        daysOff,
    ],
];

// Whether a range beside 休息 is a break is settled once all ranges are known.
const HOURS = [
    ["meal? range gap? off stop? meal? range (?! off)", hoursAroundBreak],
    ["meal range bracketed (?= gap? meal range (?! bracketed))", hoursOnDays],
    ["meal? (range meal? closed (?= end | days staysOpen | many hoursAhead) | off range)", hours],
    ["meal (gap | open | lastOrder){0,2} range | range (meal (?= end) (?! gap? (range | days)))?", hours],
];

const HEADINGS = [
    ["meal (?= gap? days)", (tokens) => ({ kind: "mealHeading", meal: firstIn(tokens, "meal") })],
    ["season open? (?= days | hoursAhead | (?<! other season) end)", about("seasonHeading")],
    [
        `days ((and | comma)? days ((?= hoursAhead | open end) | (?! off | word{1,3} (end | off)))){0,12}
            ((?<= bracketed) | (?! and when)) (open? (?= end | days | dayOff | noDaysOff | season) | (?= hoursAhead))`,
        heading,
    ],
];

const THE_REST = [
    ["list (word | at | off){1,12}", commented],
    ["hedge? list", about("unsettled")],
    ["(word | at){0,6} off ((word | at){1,8} (?! range))?", closedWithoutDays],
    ["open (?! word) | (lastOrder | noBreak | onlyMeal) (?= range) | cross", () => []],
    ["at", looseTime],
    ["word | except", remark],
];

const readBrackets = rewriter({}, [
    [
        "left (few | many) (and? (few | many)){0,6} right",
        (tokens) => ({ kind: "bracketed", selectors: daysIn(tokens) }),
    ],
    ["left (season | meal | closed | dayOff) right", (tokens) => tokens[1].meaning],
    ["meal left (?= range)", ([meal, left]) => [left.meaning, meal.meaning]],
]);

const readClauses = rewriter(NAMES, [
    ...CLOSURES,
    ...OTHER_TIMES,
    ...EXCEPTIONS,
    ...MOVED_TIMES,
    ...DAYS_OFF,
    ...HOURS,
    ...HEADINGS,
    ...THE_REST,
]);

/**
 * The pass that reads statements: hours, headings, days off, exceptions and remarks.
 * @param {import("../tokenize.js").Token[]} phrases
 */
export const readStatements = (phrases) => readClauses(readBrackets(phrases));
