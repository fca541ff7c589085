import { allOf, EVERY_DAY, maskOf, someOf } from "../selectors.js";
import { allIn, firstIn, rewriter } from "./productions.js";

const DAYS = ["few", "many", "bracketed"];
const DOUBTS = ["hedge", "irregular", "other", "caveat", "booking", "dayCount", "or"];
const CAVEATS = ["hedge", "irregular", "caveat"];

/** The days of a list. A season right before some days narrows them: 7~8月週一. */
const daysIn = (tokens) => {
    const selectors = tokens.flatMap(({ kind, meaning }, index) => {
        const [previous, next] = [tokens[index - 1], tokens[index + 1]];
        if (kind === "season") return DAYS.includes(next?.kind) ? [] : meaning.selectors;
        if (!DAYS.includes(kind)) return [];
        if (previous?.kind !== "season") return meaning.selectors;
        return meaning.selectors.map((selector) => allOf(selector, ...previous.meaning.selectors));
    });
    // In 每天 週一至週五 the second part says which days are meant.
    return selectors.length > 1 ? selectors.filter((selector) => selector !== EVERY_DAY) : selectors;
};

const isCaveatIn = (tokens) => firstIn(tokens, ...CAVEATS) !== undefined;

/** Builds a statement of one kind about the days in its tokens. */
const about =
    (kind, detailsOf = () => ({})) =>
    (tokens) => ({ kind, days: daysIn(tokens), isCaveat: isCaveatIn(tokens), ...detailsOf(tokens) });

const remark = (tokens) => ({ kind: "remark", isCaveat: isCaveatIn(tokens) });
const caveat = () => ({ kind: "remark", isCaveat: true });
const mealIn = (tokens) => firstIn(tokens, "meal");

const daysOff = (tokens) => {
    const days = daysIn(tokens);
    // 平日不定期休 warns of the odd day; it does not put every weekday in doubt.
    const isOddDay = firstIn(tokens, "irregular", "dayCount") && allIn(tokens, "many").length > 0;
    if (isOddDay) return { kind: "trades", days, isCaveat: true };
    const isSure = !firstIn(tokens, ...DOUBTS);
    return { kind: "daysOff", days: isSure ? days : days.map(someOf), isCaveat: isCaveatIn(tokens) };
};

const hours = (tokens, previous) => ({
    kind: "hours",
    range: firstIn(tokens, "range"),
    meal: mealIn(tokens),
    isLabelled: previous?.kind === "other",
    isBesideClosed: firstIn(tokens, "closed", "dayOff") !== undefined,
});

const hoursAroundBreak = (tokens) => {
    const second = tokens.findLastIndex(({ kind }) => kind === "closed" || kind === "dayOff");
    return [tokens.slice(0, second + 1), tokens.slice(second)].map((half) => ({ ...hours(half), isAroundBreak: true }));
};

const movedTime = (kind) =>
    about(kind, (tokens) => ({
        time: firstIn(tokens, "time", "until").time,
        isOneShift: firstIn(tokens, "meal", "extended") !== undefined,
        isBare: tokens.at(-1).kind === "time" && !firstIn(tokens, "closes", "closed", "extended", "open"),
    }));

const postponed = (tokens) => {
    const verb = tokens.findIndex(({ kind }) => kind === "postponed" || kind === "nextDay");
    const isNextDay = firstIn(tokens, "nextDay") !== undefined || firstIn(tokens, "dayCount")?.count === 1;
    return { kind: "postponed", days: daysIn(tokens.slice(0, verb)), to: daysIn(tokens.slice(verb)), isNextDay };
};

/** 暫停營業 with no days is about the whole shop, unless the clause is about weather or selling out. */
const closedWithoutDays = (tokens) => {
    if (firstIn(tokens, "meal", "time", "until")) return remark(tokens);
    const closure = firstIn(tokens, "closed")?.closure ?? (firstIn(tokens, "forNow") && "temporary");
    return closure && !firstIn(tokens, ...CAVEATS, "dayCount") ? { kind: "gone", closure } : caveat();
};

/** Days with words that the grammar cannot place. */
const commented = (tokens) => {
    const isAdvice = firstIn(tokens, "advice") && !firstIn(tokens, "closed", "dayOff", "closes", "time", "until");
    const mustBook = firstIn(tokens, "booking")?.word.match(/^[需須接]/) && maskOf(daysIn(tokens)) !== 0;
    const isChatter = tokens.every(({ kind }) => [...DAYS, "and", "other", "meal", "open"].includes(kind));
    return about(isAdvice || mustBook ? "trades" : "unsettled", () => ({ isChatter }))(tokens);
};

const readBrackets = rewriter({}, [
    ["left (few | many) (and? (few | many)){0,6} right", (tokens) => ({ kind: "bracketed", selectors: daysIn(tokens) })],
    ["left (season | meal | closed | dayOff) right", (tokens) => tokens[1].meaning],
    ["meal left (?= range)", ([meal, left]) => [left.meaning, meal.meaning]],
]);

const readClauses = rewriter(
    {
        days: "few | many | bracketed",
        when: "season? days | season",
        list: "when ((and | comma)? when){0,12}",
        // A bare comma or space joins only short lists: 週一至週六，週日公休 is two statements.
        offList: "(few comma? (?= few) | when (and | or)){0,12} when",
        off: "closed | dayOff",
        gap: "and | comma | stop",
        end: "gap | left | right | $",
        doubt: DOUBTS.join("|"),
        at: "time | until",
        word: `doubt | meal | open | opens | closes | extended | advice | lastOrder | forNow | noBreak | nextDay
            | excepted | asUsual | otherService | postponed`,
        hoursAhead: "(meal | open | other | lastOrder | noBreak | asUsual | left | booking){0,4} range",
    },
    [
        ["gone", ([{ meaning }]) => meaning],

        // Times that are not opening hours.
        ["otherService (other | open | days | meal){0,3} (range (gap? range){0,3} | at) | at otherService", remark],
        ["list? meal? (at other? lastOrder (?! at) | lastOrder other? at (gap? (when | meal)? time (?! opens)){0,4})", remark],

        // Exceptions to the days off.
        ["list (asUsual | open | noDaysOff)? gap? other? (postponed | nextDay (?= closed)) (word | few | off){0,6}", postponed],
        ["(postponed | nextDay) (word | few){0,3} off (dayCount | few (?! hoursAhead | off))?", postponed],
        ["except list (excepted | (?! hoursAhead)) off? | list excepted", about("excepted")],
        ["list (asUsual | noDaysOff) (?! hoursAhead) open?", about("asUsual")],
        ["list open? noBreak (open | asUsual | noBreak){0,2} (?! gap? hoursAhead)", about("noBreak")],

        // A time that moves on some days.
        ["list meal? (at (opens | open) | opens at) open?", movedTime("opensAt")],
        ["list meal? (open | extended){0,2} (until (closes | closed (?! days))? | time (closes | closed | (?= end)))", movedTime("closesAt")],
        ["list meal? (closes | closed | caveat) at (closes | closed)?", movedTime("closesAt")],

        // Days off.
        ["offList meal (?= and? offList noBreak? closed) | offList meal closed", about("mealOff", (tokens) => ({ meal: mealIn(tokens) }))],
        ["offList (?= and irregular off)", daysOff],
        [
            `(hedge | irregular)? offList (noBreak | doubt){0,3} (closed | dayOff (?! stop? few (?! gap? hoursAhead | off)) | cross)
                (?! range end) (dayCount | hedge (?! off) | left (hedge | irregular) right)?`,
            (tokens) => daysOff(tokens.filter(({ kind, meaning }) => kind !== "dayCount" || meaning.count > 1)),
        ],
        ["(?<= stop | ^) few stop closed (?= stop | $)", daysOff],
        ["irregular closed days (?! gap? hoursAhead | off) dayCount?", daysOff],
        ["(doubt | forNow) off (?! days (?! gap? hoursAhead | off) | range)", closedWithoutDays],
        ["off stop? off? when meal (?! range)", about("mealOff", (tokens) => ({ meal: mealIn(tokens) }))],
        [
            `(dayOff stop? closed? | closed) (hedge | irregular)? (few | season (?! hoursAhead) | many (?! gap? hoursAhead))
                ((and | or) when (?! hoursAhead) | comma? few (?! gap? hoursAhead | word | at)){0,12} (closed (?! days))?`,
            daysOff,
        ],

        // Opening hours. Whether a range beside 休息 is a break is settled once all ranges are known.
        ["meal? range gap? off stop? meal? range (?! off)", hoursAroundBreak],
        ["meal? (range meal? closed (?= end) | off range)", hours],
        ["meal (gap | open | lastOrder){0,2} range | range (meal (?= end) (?! gap? (range | days)))?", hours],
        ["meal (?= gap? days)", (tokens) => ({ kind: "mealHeading", meal: mealIn(tokens) })],

        // Days that head the hours after them, or trail the hours before them.
        ["season open? (?= days | hoursAhead | end)", (tokens) => ({ kind: "seasonHeading", days: daysIn(tokens) })],
        ["days ((and | comma)? days (?! off | word{1,3} (end | off))){0,12} (open? (?= end | days | dayOff | noDaysOff | season) | (?= hoursAhead))", about("heading")],
        ["list (word | at | off){1,12}", commented],
        ["list", about("unsettled")],

        ["(word | at){0,6} off ((word | at){1,8} (?! range))?", closedWithoutDays],
        ["noDaysOff", ([{ meaning }]) => meaning],
        ["open (?! word) | lastOrder (?= range) | noBreak (?= range) | cross", () => []],
        ["word | at | except", remark],
    ],
);

/**
 * The pass that reads statements: hours, headings, days off, exceptions and remarks.
 * @param {import("../tokenize.js").Token[]} phrases
 */
export const readStatements = (phrases) => readClauses(readBrackets(phrases));
