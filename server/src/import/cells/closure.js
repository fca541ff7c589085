import { problem } from "../../../../core/src/problems.js";
import { dayOf, isoDateOf } from "../../../../core/src/taipeiTime.js";
import { findClosure } from "../../hours/parse.js";
import { excerpt, RowRefusal } from "../errors.js";
import { readDate, readLastDay } from "./dates.js";
import { noteClauses, readFlag, wordKey } from "./plain.js";

const STATUSES = [
    ["temporary", /temp|paus|suspend|renovat|暫|停業中|^停業$|休業|整修|裝修/],
    ["moved", /moved|relocat|搬|遷/],
    ["permanent", /perm|closeddown|outofbusiness|defunct|歇業|永久|結束|倒閉|收攤|廢止|撤銷|解散/],
    [
        "open",
        /^(open|opened|operational|operating|active|normal|inbusiness|yes|true|是|營業中?|正常(營業|營運)?中?|營運中|開業中?|核准設立)$/,
    ],
];
const NOT_YET = /^(尚?未|非|無|沒|即將|將|預計|not\b)/i;
// A note may be about anything, such as the shop next door, so it must say nothing else.
const CLOSURE_NOTE =
    /^(本店|店家|目前|已?於?\d[\d年月日]*)?已?(永久|暫時)?(歇業|停業|結束營業|暫停營業|休業|搬遷|收攤|倒閉)(中|了|店家|名單)?$|^((permanently|temporarily)closed|closed(permanently|temporarily))$/;

// The hours reader decides, but it is too slow to ask about every name.
const MAY_NOTE_CLOSURE = /[歇停休搬遷]|結束|收攤|[整裝]修|clos|mov/i;
const NOTE_BREAK = /[()（）[\]【】|｜/－–-]|(?<=\p{Script=Han})\s/u;
// Notes that say the shop is not here, but not for how long.
const NOT_HERE = /^\s*(closed\s*$|已?(搬|遷[至移]|收攤))/i;

/**
 * The closure that a note in a name tells of, as in 老店(已歇業).
 * @param {string} name
 * @param {number} [now] Unix milliseconds
 */
export const closureInName = (name, now) => {
    if (!MAY_NOTE_CLOSURE.test(name)) return undefined;
    const [first, ...notes] = name.split(NOTE_BREAK);
    const readNote = (note) =>
        findClosure(note, now) ?? (NOT_HERE.test(note) && { closure: /[搬遷]/.test(note) ? "moved" : "temporary" });
    return [first.match(/(已歇業|暫停營業|結束營業)$/)?.[0] ?? "", ...notes].map(readNote).find(Boolean);
};

const statusIn = (text) =>
    NOT_YET.test(text) ? undefined : STATUSES.find(([, words]) => words.test(wordKey(text)))?.[0];

const closureInNotes = (row) => {
    const clause = noteClauses(row).find((each) => CLOSURE_NOTE.test(wordKey(each)));
    return clause && statusIn(clause);
};

// A closing date that is only a year or a month has passed once all of it has.
const hasEnded = ({ text, dateOrder, now }) => {
    const written = text("goneSince") ?? "";
    if (!/\d{3}/.test(written)) return false;
    const lastDay = /^~?\d{4}$/.test(written)
        ? `${written.slice(-4)}-12-31`
        : readLastDay(written, dateOrder("goneSince"));
    return lastDay === undefined || lastDay < isoDateOf(dayOf(now));
};

const readState = (row) => {
    const { text, warn } = row;
    const written = text("closure") ?? text("businessStatus") ?? text("status");
    const status = written && statusIn(written);
    if (status) return status;
    // "Closed" alone could mean today, for a while, or for good.
    const isUnsure =
        /^(closed|inactive|false|關閉|休息中?|已關)$/i.test(written) || /^(true|yes|y|1)$/i.test(text("closed"));
    if (text("businessStatus") || isUnsure) {
        throw new RowRefusal(problem("unclearStatus", { value: excerpt(written ?? "closed") }));
    }
    if (written) warn(problem("statusLeftOut", { value: excerpt(written) }));
    if (hasEnded(row)) return "permanent";
    return closureInNotes(row) ?? (readFlag(row, "isGone") === false ? "open" : undefined);
};

/**
 * Whether a row's place is in business. `closure` is `open`, `temporary`, `moved` or `permanent`, and undefined when
 * the row does not say. `closedUntil` is the last closed day, where it is known.
 * @param {import("../rows.js").Row} row
 * @returns {{ closure?: string, closedUntil?: string }}
 */
export const readClosure = (row) => {
    const [isGone, isPaused] = [readFlag(row, "isGone"), readFlag(row, "isPaused")];
    if (isGone) return { closure: "permanent" };
    const noted = row.isExport ? undefined : closureInName(row.text("name"), row.now);
    const closure = isPaused ? "temporary" : (noted?.closure ?? readState(row));
    const mayEnd = closure === "temporary" || closure === "moved";
    const closedUntil = mayEnd
        ? (readDate(row.text("closedUntil"), row.dateOrder("closedUntil")) ?? noted?.closedUntil ?? undefined)
        : undefined;
    return { closure, closedUntil };
};
