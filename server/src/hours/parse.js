import { MAX_HOURS_LENGTH } from "../../../core/src/limits.js";
import { characterCount, tidyText } from "../../../core/src/text.js";
import { foldHours } from "./fold.js";
import { readBlocks } from "./grammar/blocks.js";
import { readDates } from "./grammar/dates.js";
import { readPhrases } from "./grammar/phrases.js";
import { readStatements } from "./grammar/statements.js";
import { readTimes } from "./grammar/times.js";
import { readWeekdays } from "./grammar/weekdays.js";
import { withoutMarkup } from "./markup.js";
import { noteOf } from "./note.js";
import { readOpenStreetMap } from "./openStreetMap.js";
import { UNREAD_RULES } from "./rules/rule.js";
import { rulesOf } from "./rules/rulesOf.js";
import { HOLIDAY, involves, maskOf } from "./selectors.js";
import { isSettled } from "./spans.js";
import { tokenize } from "./tokenize.js";

/**
 * @typedef {object} Schedule What an hours text says. It is plain data, and holds for any date.
 * @property {import("./rules/rule.js").Rule[]} rules
 * @property {boolean} understood False when the text leaves some ordinary days or hours unknown
 * @property {"permanent" | "temporary" | null} closure Temporary includes a shop that has moved
 * @property {string | null} note
 * @property {"exact" | "caveat"} hoursKind
 */

const unread = (note, closure = null) => ({
    rules: UNREAD_RULES,
    understood: closure !== null,
    closure,
    note,
    hoursKind: "exact",
});

const FEAST_KINDS = new Set(["holiday", "longWeekend", "newYearDays", "after"]);

const isFeast = (selector) => involves(selector, ({ kind, from, to }) => FEAST_KINDS.has(kind) || to - from <= 1);

/** Whether a rule leaves part of an ordinary week unknown. An `orElse` may never be needed, so it is judged apart. */
const isDoubtful = ({ when, effect, hours }) => {
    const isUnknown = effect === "unknown" || (hours !== undefined && !isSettled(hours));
    return (isUnknown || involves(when, ({ kind }) => kind === "someOf")) && !isFeast(when);
};

const isUnderstood = (rules) => {
    if (!rules.some(isDoubtful)) return true;
    const settled = maskOf(
        rules.flatMap(({ effect, when }) => (effect === "hours" || effect === "closed" ? when : [])),
    );
    const isNeeded = ({ effect, when }) => effect !== "orElse" || (when.mask & ~settled) !== 0;
    return !rules.some((rule) => isDoubtful(rule) && isNeeded(rule));
};

const isBeyondTheWeek = ({ when }) => involves(when, ({ mask, of }) => !mask && !of);

/** Hours for a season or a date, which this week's table may not show. */
const isDated = ({ season, days = [] }) =>
    season !== undefined || days.some((selector) => !selector.mask && selector !== HOLIDAY);

const scheduleOfOpenStreetMap = ({ rules, comments }, text) => {
    const understood = isUnderstood(rules);
    const note = understood && !rules.some(isBeyondTheWeek) ? comments.join("; ") || null : text;
    return { rules, understood, closure: null, note, hoursKind: "exact" };
};

const scheduleOfFreeText = (text) => {
    const { folded, sourceIndex } = foldHours(text);
    const tokens = readStatements(readPhrases(readWeekdays(readTimes(readDates(tokenize(folded))))));
    const statements = tokens.map(({ meaning }) => meaning);
    const closures = statements.filter(({ kind }) => kind === "gone").map(({ closure }) => closure);
    if (closures.length > 0) return unread(text, closures.includes("temporary") ? "temporary" : "permanent");

    const { blocks, others } = readBlocks(statements);
    const rules = rulesOf({ blocks, others });
    const needsWholeText = blocks.length === 0 || blocks.some((block) => isDated(block) || !isSettled(block.hours));
    const understood = isUnderstood(rules);
    return {
        rules,
        understood,
        closure: null,
        note: (!needsWholeText && noteOf(text, tokens, sourceIndex)) || (needsWholeText || !understood ? text : null),
        hoursKind: statements.some(({ isCaveat }) => isCaveat) ? "caveat" : "exact",
    };
};

/**
 * Reads opening hours, as free text or in OpenStreetMap's syntax. It never throws: what it cannot
 * settle is unknown, and so is a text that is empty or over the length limit.
 * @param {string | null} [hoursText]
 * @returns {Schedule}
 */
export const parseHours = (hoursText) => {
    const written = tidyText(hoursText ?? "");
    if (written.length > MAX_HOURS_LENGTH && characterCount(written) > MAX_HOURS_LENGTH) return unread(null);
    const text = withoutMarkup(written).trim();
    if (text === "") return unread(null);
    const mapped = readOpenStreetMap(text);
    return mapped ? scheduleOfOpenStreetMap(mapped, text) : scheduleOfFreeText(text);
};

/**
 * Whether a text, such as the name 阿明小吃(已歇業), says that the shop is closed for good, or closed for now or moved.
 * @param {string | null} [text]
 * @returns {"permanent" | "temporary" | null}
 */
export const closureOf = (text) => parseHours(text).closure;

/**
 * Whether a text gives a whole ordinary week, or states a closure.
 * @param {string | null} [text]
 */
export const isReadable = (text) => parseHours(text).understood;

/**
 * The closure that a text states, if any.
 * @param {string | null} [text]
 */
export const findClosure = (text) => {
    const { closure } = parseHours(text);
    return closure && { closure, closedUntil: null };
};
