import { DAY_MINUTES } from "../../../../core/src/taipeiTime.js";
import { readRange } from "../rules/clockReading.js";
import { UNREAD_RULES } from "../rules/rule.js";
import { EVERY_DAY } from "../selectors.js";
import { both, possibly, surely, UNKNOWN_DAY } from "../spans.js";
import { MONTHS, selectAll, WEEKDAYS } from "./days.js";

const OTHER_WORDS = "PH SH off closed open unknown day days week easter sunrise sunset dawn dusk".split(" ");
const SPELLINGS = new Map([...WEEKDAYS, ...MONTHS, ...OTHER_WORDS].map((word) => [word.toLowerCase(), word]));

const listOf = (item) => `${item}(?:,${item})*`;
const WEEKDAY = `(?:${WEEKDAYS.join("|")})`;
const MONTH = `(?:${MONTHS.join("|")})`;
const YEAR = String.raw`20\d\d(?![\d:])`;
const DATE = String.raw`\d\d?(?![\d:])`;
const NTH_DATE = String.raw`${WEEKDAY}\[-?[1-5]\]`;
const END = `(?:${YEAR} )?${MONTH}(?: ${DATE})?`;
// `Jan Tu[2]` is a date only as the end of a run. Alone it is a month and a weekday, which mean the same.
const RUN = `(?:${END}(?: ${NTH_DATE})?-(?:${END}(?: ${NTH_DATE})?|${DATE})|${END}|${YEAR}(?:-${YEAR}|\\+)?)`;
const DATES = `${RUN}(?:,(?:${RUN}|${DATE}(?:-${DATE})?))*`;
const HOLIDAYS = "PH(?: ?[-+]1 day)?";
const WEEKDAY_RUN = String.raw`${WEEKDAY}(?:-${WEEKDAY}|\[${listOf("(?:-[1-5]|[1-5](?:-[1-5])?)")}\])?`;
const TIMES = String.raw`\d\d?:\d\d(?:-\d\d?:\d\d\+?|\+)`;
const DAYS = `(?:(?<dates>${DATES}):? ?)?(?:(?<holidays>${HOLIDAYS}) (?=${WEEKDAY}))?(?:(?<days>${listOf(`(?:${HOLIDAYS}|${WEEKDAY_RUN})`)}):? ?)?`;
const RULE = new RegExp(
    `${DAYS}(?<times>24/7|${listOf(TIMES)})? ?(?<state>open|off|closed|unknown)? ?(?:"(?<comment>[^"]*)")?(?<separator>[;,]|$)`,
    "y",
);
/** A rule whose days can be read, although its times cannot. */
const DAYS_ALONE = new RegExp(
    String.raw`${DAYS}(?<= )\(?(?:\d\d?:|sun(?:rise|set)|dawn|dusk)[^;,A-Z|]*(?<separator>;|$)`,
    "y",
);
const KEYWORD = new RegExp(
    String.raw`^(?:24/7|off$|closed$)|\b(?:${WEEKDAY}|${MONTH}|[PS]H|easter|week|sunrise|sunset)\b|;.* off\b`,
);
const ALL_DAY = surely([[0, DAY_MINUTES]]);

const readTime = (text) => ({ hour: parseInt(text), minute: Number(text.slice(-2)), isPadded: true });

const readShift = (item) => {
    const [from, to] = item.replace("+", "").split("-").map(readTime);
    // By the standard, an end that equals its start is a day later.
    const isWholeDay = from.hour === to?.hour && from.minute === to.minute;
    const hours = readRange({ from, to: isWholeDay ? { ...to, isNextDay: true } : to });
    return item.endsWith("+") ? both(hours, readRange({ from })) : hours;
};

const readRule = ({ times, state, comment }, when, isAdditional) => {
    const hours = !times || times === "24/7" ? ALL_DAY : times.split(",").map(readShift).reduce(both);
    if (state === "off" || state === "closed") {
        return times ? { when, effect: "pause", spans: hours.possible } : { when, effect: "closed" };
    }
    // A comment means unknown by the standard. Bare days mean all day, but mappers write them when they lack the hours.
    const isUnknown = state === "unknown" || ((!times || comment !== undefined) && state !== "open");
    return { when, effect: isAdditional ? "add" : "replace", hours: isUnknown ? possibly(hours.possible) : hours };
};

const BETWEEN_RULES = new RegExp(`(?<=:\\d\\d) (?=${WEEKDAY}\\b)`, "g");

/** The value in the one spelling that the patterns know, and whether all its words are OpenStreetMap's. */
const normalize = (value) => {
    let hasOtherWords = false;
    const respell = (word) => {
        hasOtherWords ||= !SPELLINGS.has(word.toLowerCase());
        return SPELLINGS.get(word.toLowerCase()) ?? word;
    };
    const tidy = (part) =>
        part
            .normalize("NFKC")
            .replace(/\p{L}+/gu, respell)
            .replace(/[~–—]/g, "-")
            .replace(/\s+/g, (space) => (space.includes("\n") ? ";" : " "))
            .replace(/ ?([-,;]) ?/g, "$1")
            // Mappers leave out the mark between two shifts, and between two rules.
            .replace(/(?<=:\d\d) (?=\d\d?:)/g, ",")
            .replace(BETWEEN_RULES, ";");
    const text = value.replace(/("[^"]*")|[^"]+/g, (part, comment) => comment ?? tidy(part));
    return { text, hasOtherWords };
};

const matchAt = (pattern, text, index) => {
    pattern.lastIndex = index;
    const match = pattern.exec(text);
    return match && { ...match.groups, end: pattern.lastIndex };
};

/**
 * Reads OpenStreetMap's `opening_hours` syntax, where a later rule replaces an earlier one.
 * A rule that cannot be read makes its days unknown, or all days when they cannot be read either.
 * @param {string} value
 * @returns {{ rules: import("./rules/rule.js").Rule[], comments: string[] } | null} Null for free text
 */
export const readOpenStreetMap = (value) => {
    if (!/[a-z]{2}|24\/7/i.test(value)) return null;
    const { text, hasOtherWords } = normalize(value);
    const first = matchAt(RULE, text, 0);
    const startsWithRule = first?.separator === ";" && first.days && first.times;
    if (!KEYWORD.test(text) || (hasOtherWords && !startsWithRule)) return null;

    const rules = [];
    const comments = [];
    for (let index = 0, previous; index < text.length; index = previous.end) {
        const rule = matchAt(RULE, text, index) ?? matchAt(DAYS_ALONE, text, index);
        if (!rule) return { rules: UNREAD_RULES, comments };
        // In `Mo-Fr 11:00-14:00; 17:00-21:00` mappers mean a second shift on the same days.
        const isSecondShift = previous && !rule.dates && !rule.days && rule.times && !rule.state;
        const when = isSecondShift ? (rules.at(-1)?.when ?? EVERY_DAY) : selectAll(rule);
        const isEmpty = rule.end - index === rule.separator.length;
        if (!("times" in rule)) rules.push({ when, effect: "replace", hours: UNKNOWN_DAY });
        else if (!isEmpty) rules.push(readRule(rule, when, isSecondShift || previous?.separator === ","));
        if (rule.comment) comments.push(rule.comment);
        previous = rule;
    }
    return { rules, comments };
};
