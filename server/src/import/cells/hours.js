import { foldText } from "../../../../core/src/text.js";
import { closureOf } from "../../hours/parse.js";
import { quoted, RowRefusal } from "../errors.js";
import { DAY_FIELDS } from "../headerNames.js";
import { readFlag, wordKey } from "./plain.js";

const DAY_NAMES = ["週一", "週二", "週三", "週四", "週五", "週六", "週日"];
const PARTS_OF_WEEK = { weekdays: "平日", weekends: "週六、週日", holidays: "假日" };
const TIME = /^\d{1,2}(:?\d\d){0,2}( ?[ap]m)?$/i;
const NO_DAY_OFF = /^(無休|全年無休|無公休日?|不休|no|never|否)$/i;
const DAY_OFF_MARK = /^([x×✕✗休]|off)$/i;

const STATUSES = [
    ["temporary", /temp|paus|suspend|moved|relocat|renovat|暫|停業中|^停業$|休業|整修|裝修|搬|遷/],
    ["permanent", /perm|closeddown|outofbusiness|defunct|歇業|永久|結束|倒閉|收攤|廢止|撤銷|解散/],
    [
        "open",
        /^(open|opened|operational|operating|active|normal|inbusiness|yes|true|是|營業中?|正常(營業|營運)?中?|營運中|開業中?|核准設立)$/,
    ],
];

// The hours reader decides, but it is too slow to ask about every name.
const MAY_NOTE_CLOSURE = /[歇停休搬遷]|結束|收攤|[整裝]修|clos|mov/i;
const NOTE_BREAK = /[()（）[\]【】|｜/－–-]|(?<=\p{Script=Han})\s/u;
// Notes that say the shop is not here, but not for how long.
const NOT_HERE = /^\s*(closed\s*$|已?(搬|遷[至移]|收攤))/i;

/**
 * The closure that a note in a name tells of, as in 老店(已歇業): `permanent`, `temporary` or undefined.
 * @param {string} name
 */
export const closureInName = (name) => {
    if (!MAY_NOTE_CLOSURE.test(name)) return undefined;
    const [first, ...notes] = name.split(NOTE_BREAK);
    const closures = [first.match(/(已歇業|暫停營業|結束營業)$/)?.[0] ?? "", ...notes].map(
        (note) => closureOf(note) ?? (NOT_HERE.test(note) && "temporary"),
    );
    return closures.find(Boolean);
};

const statusIn = (text) => STATUSES.find(([, words]) => words.test(wordKey(text)))?.[0];

/**
 * Whether a row's place is in business: `open`, `temporary`, `permanent`, or undefined when the row does not say.
 * @param {import("../rows.js").Row} row
 */
export const readClosure = ({ text, isExport, warn }) => {
    const [isGone, isPaused] = [
        readFlag(text("isGone"), "closed for good"),
        readFlag(text("isPaused"), "closed for now"),
    ];
    if (isGone || isPaused) return isGone ? "permanent" : "temporary";
    const noted = !isExport && closureInName(text("name"));
    if (noted) return noted;
    const written = text("businessStatus") ?? text("status");
    const status = written && statusIn(written);
    if (status) return status;
    // "Closed" alone could mean today, for a while, or for good.
    const isUnsure = /^(closed|關閉|休息中?|已關)$/i.test(written) || /^(true|yes|y|1)$/i.test(text("closed"));
    if (text("businessStatus") || isUnsure) {
        const fix = 'Write "open", "temporarily closed" or "permanently closed"';
        throw new RowRefusal(`The business status ${quoted(written ?? "closed")} is not clear. ${fix}.`);
    }
    if (written) warn(`The status ${quoted(written)} was left out, since it is not a business status.`);
    return isGone === false ? "open" : undefined;
};

const dayLines = ({ text, raw, has }) => {
    const fields = Object.keys(DAY_FIELDS);
    if (!fields.some((field) => text(field))) return [];
    return fields.map((field, day) => {
        // A blank day is closed. A day with no column, or with a question mark, is not known.
        const isUnknown = !has(field) || /[?？]|未知|不詳|未提供|資料/.test(text(field) ? "" : (raw(field) ?? ""));
        const hours = text(field) ?? (isUnknown ? "未知" : "公休");
        return `${DAY_NAMES[day]} ${DAY_OFF_MARK.test(hours) ? "公休" : hours.replace(/[\r\n]+/g, ", ")}`;
    });
};

const rangeLine = ({ text, texts }) => {
    // Lunch and dinner may each have a column.
    const hours = texts("hours").join("\n") || undefined;
    const opens = text("opens") ?? hours;
    return text("closes") && TIME.test(opens) ? `${opens}-${text("closes")}` : (hours ?? opens);
};

const daysOffLine = (days) => {
    if (days === undefined || NO_DAY_OFF.test(days)) return undefined;
    // A 休息時間 column may hold a break in the day. Marked so, the reader takes it as one or as unknown.
    if (/\d:\d\d/.test(foldText(days))) return `休息時間 ${days}`;
    return /休|closed|off/i.test(days) ? days : `${days.replace(/[\r\n]+/g, "、")} 公休`;
};

/**
 * A row's hours as one text, from one column, one a day, or times and days off apart.
 * @param {import("../rows.js").Row} row
 */
export const readHours = (row) => {
    const parts = Object.entries(PARTS_OF_WEEK).filter(([field]) => row.text(field));
    const days = dayLines(row);
    const lines =
        days.length > 0 ? days : [rangeLine(row), ...parts.map(([field, name]) => `${name} ${row.text(field)}`)];
    return [...lines, daysOffLine(row.text("daysOff"))].filter(Boolean).join("\n") || undefined;
};
