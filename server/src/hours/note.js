import { tidyText } from "../../../core/src/text.js";

const MARKS = new Set(["and", "comma", "stop", "left", "right"]);
const IN_THE_TABLE = new Set(["hours", "heading", "mealHeading", "noDaysOff"]);
const WEEKLY_KINDS = new Set(["daysOff", "opensAt", "closesAt", "noBreak"]);
const OPENING_BRACKETS = /[(（【[《〈「]/g;
const CLOSING_BRACKETS = /[)）】\]》〉」]/g;
const LOOSE_ENDS = /^[\s\p{Pd}~～,，、;；:：/|。)）】\]》〉」]+|[\s\p{Pd}~～,，、;；:：/|。(（【[《〈「]{1,20}$/gu;

const isInTheTable = ({ kind, meaning }) =>
    IN_THE_TABLE.has(kind) || (WEEKLY_KINDS.has(kind) && meaning.days.every(({ mask }) => mask > 0));

const tidyClause = (clause) => {
    const text = tidyText(clause).replace(LOOSE_ENDS, "");
    const isBalanced = text.match(OPENING_BRACKETS)?.length === text.match(CLOSING_BRACKETS)?.length;
    return isBalanced ? text : text.replace(OPENING_BRACKETS, " ").replace(CLOSING_BRACKETS, " ").trim();
};

/**
 * The parts of a text that a weekly table cannot say, in the shop's own words; null when there are none.
 * @param {string} text
 * @param {import("./tokenize.js").Token[]} statements
 * @param {(index: number) => number} sourceIndex From a place in the folded text to the same place in `text`
 */
export const extractNote = (text, statements, sourceIndex) => {
    const clauses = [];
    let clause;
    let tableEnd = 0;
    let markEnd = 0;
    for (const statement of statements) {
        if (MARKS.has(statement.kind)) {
            if (clause && clause.end === Infinity) clause.end = statement.start;
            markEnd = statement.end;
        } else if (isInTheTable(statement)) {
            // A label, such as a branch's name, says nothing without the hours after it.
            if (clause?.end === Infinity) clause.end = clause.isLabel ? statement.end : statement.start;
            clause = undefined;
            tableEnd = statement.end;
        } else {
            if (!clause) clauses.push((clause = { start: Math.min(statement.start, Math.max(tableEnd, markEnd)) }));
            Object.assign(clause, { end: Infinity, isLabel: statement.meaning.isLabel });
        }
    }
    const words = clauses.map(({ start, end }) => tidyClause(text.slice(sourceIndex(start), sourceIndex(end))));
    return [...new Set(words.filter(Boolean))].join("；") || null;
};
