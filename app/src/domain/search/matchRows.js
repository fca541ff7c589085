// Chinese has no spaces, so a query is not split once. A row matches if any split gives words that it has, and its score
// is that of its best split: 台南牛肉湯 is one word for a shop of that name, and a county and a dish for the others.
import { CUT } from "./query.js";

/**
 * @typedef {object} Field
 * @property {import("./textColumn.js").Column} column
 * @property {number[][]} [rowsByText] Without it, each text is the row at its position
 * @property {number} points What each matched character earns
 * @property {number} [wholePoints] The same, when the word is the whole text
 * @property {boolean} [isLong] Long texts hold almost any two characters, so only likely words are looked up in them
 *
 * @typedef {object} Table
 * @property {object[]} records A row is a position in this list
 * @property {import("./textColumn.js").Column} names
 * @property {Field[]} fields
 * @property {(area: import("./areas.js").Area) => number[]} [findRowsIn]
 *
 * @typedef {{ rows: number[], scores: Int16Array }} Matches `scores` is by row, and 0 for a row that does not match
 */

// A row that has the words together beats one that has them apart.
const COST_OF_A_WORD = 1;

// Spellings multiply.
const MAX_VARIANTS = 3;

const NO_MATCHES = { rows: [], scores: new Int16Array(0) };

const raiseCuts = (cuts, words, level) => {
    for (const { start, end } of words) for (const at of [start, end]) cuts[at] = Math.max(cuts[at], level);
};

/** A stretch of a text, and the same with each other spelling of its words. */
const listSpellings = (text, start, end, variants) =>
    variants
        .filter((variant) => variant.start >= start && variant.end <= end)
        .reduce(
            (texts, { word, spellings }) => texts.flatMap((one) => spellings.map((other) => one.replace(word, other))),
            [text.slice(start, end)],
        );

/**
 * Finds the rows of a table that have all of a query.
 * @param {Table} table
 * @param {import("./query.js").Query} query
 * @param {ReturnType<import("./query.js").createWording>} wording
 * @param {import("./areas.js").AreaWord[]} [areaWords]
 * @returns {Matches}
 */
export const matchRows = ({ records, fields, findRowsIn }, query, wording, areaWords = []) => {
    if (records.length === 0) return NO_MATCHES;
    const { text } = query;
    const fillers = wording.findFillers(query);
    const variants = wording.findVariants(text).slice(0, MAX_VARIANTS);
    const cuts = query.cuts.map((cut, at) =>
        cut === CUT.possible && wording.endsStreet(text[at - 1]) ? CUT.likely : cut,
    );
    raiseCuts(cuts, fillers, CUT.likely);
    raiseCuts(
        cuts,
        areaWords.filter(({ mayBeStreet }) => !mayBeStreet),
        CUT.besideArea,
    );

    const isWord = (start, end) =>
        Math.min(cuts[start], cuts[end]) >= (end - start > 1 ? CUT.possible : CUT.besideArea);
    const isFiller = (start, end) => fillers.some((word) => word.start === start && word.end === end);
    const canFinishFrom = (at) => at !== text.length - 1 || isWord(at, at + 1) || isFiller(at, at + 1);

    /** By position in the query, the rows that have everything before it. */
    const reached = [];
    /** The positions with only filler words before them, where every row is still in the running. */
    const openings = new Set([0]);

    const advance = (start, end, rows, earned) => {
        const before = reached[start]?.scores;
        const isOpen = openings.has(start);
        const { rows: after, scores } = (reached[end] ??= { rows: [], scores: new Int16Array(records.length) });
        for (let at = 0, { length } = rows; at < length; at++) {
            const row = rows[at];
            const soFar = before ? before[row] : 0;
            if (soFar === 0 && !isOpen) continue;
            if (scores[row] === 0) after.push(row);
            if (soFar + earned > scores[row]) scores[row] = soFar + earned;
        }
    };

    const advanceTexts = (start, end, texts, rowsByText, earned) => {
        if (rowsByText) texts.forEach((at) => advance(start, end, rowsByText[at], earned));
        else advance(start, end, texts, earned);
    };

    /** Gives whether the field has the word at all. */
    const advanceByField = (start, end, { column, rowsByText, points, wholePoints }, word) => {
        const found = column.find(word);
        if (found.length === 0) return false;
        advanceTexts(start, end, found, rowsByText, points * (end - start) - COST_OF_A_WORD);
        if (wholePoints) {
            const whole = found.filter((at) => column.lengthAt(at) === word.length);
            advanceTexts(start, end, whole, rowsByText, wholePoints * (end - start) - COST_OF_A_WORD);
        }
        return true;
    };

    for (let start = 0; start < text.length; start++) {
        if (!openings.has(start) && !(reached[start]?.rows.length > 0)) continue;
        // A field that lacks a word lacks every longer one too.
        let hopeful = fields;
        for (let end = start + 1; end <= text.length; end++) {
            if (!canFinishFrom(end)) continue;
            if (isFiller(start, end)) {
                if (reached[start]) advance(start, end, reached[start].rows, 0);
                if (openings.has(start)) openings.add(end);
            }
            if (!isWord(start, end)) continue;

            const area = areaWords.find((word) => word.start === start && word.end === end)?.meaning;
            if (area) advance(start, end, findRowsIn(area), area.points * (end - start) - COST_OF_A_WORD);

            // Beside other words a county says where to look. Alone, it also finds the shops named after it.
            if (area?.isCounty && end - start < text.length) continue;
            const fitsLongText =
                !area?.isCounty && Math.min(cuts[start], cuts[end]) >= (end - start > 1 ? CUT.likely : CUT.typed);
            const isInsideVariant = variants.some((variant) => variant.start < end && variant.end > end);
            const spellings = hopeful.length > 0 ? listSpellings(text, start, end, variants) : [];
            hopeful = hopeful.filter((field) => {
                if (field.isLong && !fitsLongText) return true;
                let isFound = false;
                for (let at = 0; at < spellings.length; at++)
                    isFound = advanceByField(start, end, field, spellings[at]) || isFound;
                return isFound || isInsideVariant;
            });
        }
    }
    return reached[text.length] ?? NO_MATCHES;
};
