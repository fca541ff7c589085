import { runOfWeekdays, SOME_DAYS, weekdays } from "../selectors.js";
import { areJoined, firstIn, rewriter } from "./productions.js";

const SUNDAY = 6;

const readWeekday = ({ kind, meaning }) => {
    if (kind === "weekday") return meaning.value;
    if (kind === "dayMark") return SUNDAY;
    return kind === "digit" || kind === "number" ? meaning.value - 1 : undefined;
};

const isBareList = (tokens) => tokens.length > 1 && (tokens[1].kind !== "dayMark" || tokens[0].meaning.value === 6);

/** A bare 三 or 日 in the middle of a sentence is part of that sentence. */
const isProse = (tokens, previous, next) =>
    (areJoined(previous, tokens[0]) && ["other", "number", "numeral", "before"].includes(previous.kind)) ||
    (areJoined(tokens.at(-1), next) &&
        ["other", "before", "month", "numeral"].includes(next.kind) &&
        !isBareList(tokens));

const listOfWeekdays = (tokens, previous, next) => {
    if (!firstIn(tokens, "weekday", "dash") && isProse(tokens, previous, next)) return null;
    let mask = 0;
    let last;
    let isRun = false;
    for (const token of tokens) {
        const weekday = readWeekday(token);
        if (weekday > SUNDAY || weekday < 0) return null;
        if (token.kind === "dash") isRun = true;
        if (weekday === undefined) continue;
        mask |= runOfWeekdays(isRun ? last : weekday, weekday);
        [last, isRun] = [weekday, false];
    }
    return { kind: "days", selectors: [weekdays(mask)] };
};

const dayCount = (tokens) => ({ kind: "dayCount", count: tokens[0].meaning.value * (firstIn(tokens, "week") ? 7 : 1) });

/** 休三日 counts days, but 休六日 is the weekend. */
const countOrWeekend = (tokens) => (tokens[0].meaning.value === 6 ? listOfWeekdays(tokens) : dayCount(tokens));

/** 公休 週一 週二 is two days off, but 公休 週一 週六 may go on with Saturday's hours. */
const daysRunning = (tokens) =>
    readWeekday(tokens.at(-1)) === (readWeekday(tokens[0]) + 1) % 7
        ? listOfWeekdays(tokens)
        : tokens.map((token) => (token.kind === "weekday" ? listOfWeekdays([token]) : token.meaning));

/** The pass that reads days of the week: 週一至週五, 二~日, 六日, Mon, Wed. */
export const readWeekdays = rewriter(
    {
        n: "number | digit | numeral",
        bare: "digit (?! dayCount | counter | week | minutes) | dayMark",
        run: "(and? dash{1,2} every? (weekday | bare | number))?",
    },
    [
        ["(?<= closed | postponed | before | later) digit dayMark (?! bare | closed)", countOrWeekend],
        ["n (dayCount | counter? week) | (number | numeral) dayMark", dayCount],
        ["(?<= (closed | dayOff) colon?) weekday comma? weekday (?! dash | and | bare)", daysRunning],
        // A range that has lost one of its ends.
        ["week dash weekday | weekday dash week", () => ({ kind: "days", selectors: [SOME_DAYS] })],
        [
            "(weekday | bare) run (and? bare run | and{1,2} weekday (?! dash) | and number (?! dash)){0,13}",
            listOfWeekdays,
        ],
    ],
);
