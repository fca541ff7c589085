import { DAY_MINUTES } from "../../../core/src/taipeiTime.js";
import { hoursOfRange } from "./rules/clockReading.js";
import { UNREAD_RULES } from "./rules/rule.js";
import { after, allOf, anyOf, EVERY_DAY, HOLIDAY, maskOfRun, nthInMonth, weekdays, yearly } from "./selectors.js";
import { both, possibly, surely, UNKNOWN_DAY } from "./spans.js";

const WEEKDAYS = ["Mo", "Tu", "We", "Th", "Fr", "Sa", "Su"];
const MONTHS = ["Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"];

const listOf = (item) => `${item}(?: ?, ?${item})*`;
const WEEKDAY = `(?:${WEEKDAYS.join("|")})`;
const MONTH = `(?:${MONTHS.join("|")})`;
const DATE = String.raw`\d\d?(?![\d:])`;
const DATES = `${MONTH}(?: ${DATE})?(?: ?- ?(?:${MONTH}(?: ${DATE})?|${DATE}))?`;
const DAYS = String.raw`(?:PH(?: [-+]1 day)?|${WEEKDAY}(?: ?- ?${WEEKDAY}|\[${listOf("(?:-[1-5]|[1-5](?:-[1-5])?)")}\])?)`;
const TIMES = String.raw`\d\d?:\d\d(?: ?- ?\d\d?:\d\d\+?|\+)`;
const RULE = new RegExp(
    ` ?(?:(${listOf(DATES)}):? ?)?(?:(${listOf(DAYS)}):? ?)?(24/7|${listOf(TIMES)})? ?(open|off|closed|unknown)? ?(?:"([^"]*)")? ?([;,]|$)`,
    "y",
);
const KEYWORD = new RegExp(String.raw`^(?:24/7|off$|closed$)|\b(?:${WEEKDAY}|${MONTH}|PH)\b`);
const UNSUPPORTED = /\b(?:week \d|SH\b|easter|sun(?:rise|set)|dawn|dusk)|\|\|/;
const ALL_DAY = surely([[0, DAY_MINUTES]]);

const itemsOf = (list) => list.split(/,(?![^[]*\])/).map((item) => item.trim());

const selectorOfDates = (item) => {
    const [from, to = from] = item.split("-").map((end) => end.trim().split(" "));
    const [lastMonth, lastDate = 31] = MONTHS.includes(to[0]) ? to : [from[0], to[0]];
    const written = (month, date) => (MONTHS.indexOf(month) + 1) * 100 + Number(date);
    return yearly(written(from[0], from[1] ?? 1), written(lastMonth, lastDate));
};

const positionsOf = (list) =>
    list.split(",").flatMap((item) => {
        const [from, to = from] = item.split(/(?<=\d)-/).map(Number);
        return Array.from({ length: to - from + 1 }, (_, index) => from + index);
    });

const selectorOfDays = (item) => {
    if (item.startsWith("PH")) return item === "PH" ? HOLIDAY : after(HOLIDAY, parseInt(item.slice(2)));
    const first = WEEKDAYS.indexOf(item.slice(0, 2));
    if (item.endsWith("]")) return allOf(weekdays(1 << first), nthInMonth(positionsOf(item.slice(3, -1))));
    return weekdays(maskOfRun(first, WEEKDAYS.indexOf(item.slice(-2))));
};

const timeOf = (text) => ({ hour: parseInt(text), minute: Number(text.trim().slice(-2)), isPadded: true });

const hoursOfTimes = (item) => {
    const [from, to] = item.replace("+", "").split("-").map(timeOf);
    const hours = hoursOfRange({ from, to });
    return item.endsWith("+") ? both(hours, hoursOfRange({ from })) : hours;
};

const hoursOf = (times) => {
    if (!times || times === "24/7") return ALL_DAY;
    const hours = times.split(",").map(hoursOfTimes).reduce(both);
    return hours.open.length > 0 ? hours : UNKNOWN_DAY;
};

const ruleOf = ([, dates, days, times, state, comment], isAdditional) => {
    const selectors = [];
    if (dates) selectors.push(anyOf(...itemsOf(dates).map(selectorOfDates)));
    if (days) selectors.push(anyOf(...itemsOf(days).map(selectorOfDays)));
    const when = selectors.length > 0 ? allOf(...selectors) : EVERY_DAY;
    const hours = hoursOf(times);
    if (state === "off" || state === "closed") {
        return times ? { when, effect: "pause", spans: hours.possible } : { when, effect: "closed" };
    }
    // A comment means unknown by the standard. Bare days mean all day, but mappers write them when they lack the hours.
    const isUnknown = state === "unknown" || ((!times || comment !== undefined) && state !== "open");
    return { when, effect: isAdditional ? "add" : "replace", hours: isUnknown ? possibly(hours.possible) : hours };
};

/**
 * Reads OpenStreetMap's `opening_hours` syntax, where a later rule replaces an earlier one.
 * @param {string} value
 * @returns {{ rules: import("./rules/rule.js").Rule[], comments: string[] } | null} Null for any other text
 */
export const readOpenStreetMap = (value) => {
    if (!KEYWORD.test(value)) return null;
    // With single spaces, RULE has no run of them to backtrack over.
    const text = value.replace(/ {2,}/g, " ");
    if (UNSUPPORTED.test(text)) return { rules: UNREAD_RULES, comments: [] };
    const rules = [];
    const comments = [];
    let isAdditional = false;
    for (RULE.lastIndex = 0; RULE.lastIndex < text.length;) {
        const match = RULE.exec(text);
        if (!match) return null;
        const [, dates, days, times, state, comment, separator] = match;
        // In `Mo-Fr 11:00-14:00; 17:00-21:00` the second range is a second shift, as in free text.
        if (!dates && !days && (rules.length > 0 ? state !== "off" || !times : !times && !state)) return null;
        rules.push(ruleOf(match, isAdditional));
        if (comment) comments.push(comment);
        isAdditional = separator === ",";
    }
    return { rules, comments };
};
