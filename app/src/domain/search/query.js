import { AFTER_GAP, foldEach, IN_WORD, SEPARATOR } from "./folding.js";
import { FILLER_WORDS, SAME_WORDS } from "./vocabulary.js";

/**
 * A folded query. `cuts[at]` says how surely one word ends and another begins before the character at `at`.
 * @typedef {{ text: string, cuts: number[] }} Query
 */

/** Never; anywhere in Chinese; beside a filler word or a street; beside a county or district; where it was typed so. */
export const CUT = { never: 0, possible: 1, likely: 2, besideArea: 3, typed: 4 };

const MAX_LENGTH = 60;
const APOSTROPHES = /['’‘ʼ`´＇]/g;
const POSTCODE = /(?:^|\s)\d{3,6}\s*(?=..[市縣县])|(..[市縣县])\s*\d{3,6}\s*(?=.{1,3}[區鄉鎮市区乡镇])/g;
const LETTER = /[a-z\u00c0-\u052f]/;
const STREET_ENDING = /^(?:[东東西南北中]?\d?[路街巷]|大道)/;
const ENGLISH_STREET_ENDING = /^(?:[nsew]|north|south|east|west)?(?:road|rd|street|st)$/;
const HOUSE_NUMBER = /^\d+(?:之\d+)?[段巷弄號号]/;
const SECOND_HALF = /[\udc00-\udfff]/;

/**
 * @param {ReturnType<import("./folding.js").createFolder>} fold
 * @param {string} typed
 * @returns {Query}
 */
export const parseQuery = (fold, typed) => {
    const folded = fold([typed.replaceAll(SEPARATOR, " ").replace(APOSTROPHES, "").replace(POSTCODE, "$1")]);
    const text = folded.text.slice(0, -1).slice(0, MAX_LENGTH);
    const cuts = Array.from({ length: text.length + 1 }, (_, at) => {
        if (at === 0 || at === text.length || folded.joins[at] === AFTER_GAP) return CUT.typed;
        if (folded.joins[at] === IN_WORD || SECOND_HALF.test(text[at])) return CUT.never;
        return LETTER.test(text[at - 1]) || LETTER.test(text[at]) ? CUT.typed : CUT.possible;
    });
    return { text, cuts };
};

/**
 * Every stretch of a query that is a key of a dictionary.
 * @template Meaning
 * @param {Query} query
 * @param {Map<string, Meaning>} dictionary
 * @returns {{ start: number, end: number, meaning: Meaning }[]}
 */
export const findWords = ({ text, cuts }, dictionary) => {
    const words = [];
    for (let start = 0; start < text.length; start++) {
        if (cuts[start] === CUT.never) continue;
        for (let end = start + 1; end <= text.length; end++) {
            const meaning = cuts[end] === CUT.never ? undefined : dictionary.get(text.slice(start, end));
            if (meaning) words.push({ start, end, meaning });
        }
    }
    return words;
};

/**
 * Whether all that follows a position is a word such as Road.
 * @param {Query} query
 * @param {number} at
 */
export const endsEnglishStreet = ({ text }, at) => ENGLISH_STREET_ENDING.test(text.slice(at));

/**
 * Whether what follows a position makes a street of the name before it, as 北路 does of 中山.
 * @param {Query} query
 * @param {number} at
 */
export const startsStreet = (query, at) =>
    (query.cuts[at] !== CUT.typed && STREET_ENDING.test(query.text.slice(at))) || endsEnglishStreet(query, at);

/**
 * Whether a section, lane or house number follows a position.
 * @param {Query} query
 * @param {number} at
 */
export const startsHouseNumber = ({ text }, at) => HOUSE_NUMBER.test(text.slice(at));

/**
 * A query in which any two characters may be a word, as if it had been typed with spaces. A street stays whole.
 * @param {Query} query
 * @returns {Query}
 */
export const loosenCuts = (query) => ({
    text: query.text,
    cuts: query.cuts.map((cut, at) => (cut === CUT.possible && !startsStreet(query, at) ? CUT.likely : cut)),
});

/**
 * A query less one stretch.
 * @param {Query} query
 * @param {{ start: number, end: number }} stretch
 * @returns {Query}
 */
export const removeStretch = ({ text, cuts }, { start, end }) => ({
    text: text.slice(0, start) + text.slice(end),
    cuts: [...cuts.slice(0, start), CUT.typed, ...cuts.slice(end + 1)],
});

/**
 * The vocabulary, folded.
 * @param {ReturnType<import("./folding.js").createFolder>} fold
 */
export const createWording = (fold) => {
    const fillers = new Map(foldEach(fold, FILLER_WORDS).map((word) => [word, true]));
    const sameWords = SAME_WORDS.map((group) => foldEach(fold, group));
    const longestFirst = sameWords.flat().sort((a, b) => b.length - a.length);
    const variantPattern = new RegExp(longestFirst.join("|"), "g");
    const [addressUnits] = foldEach(fold, ["路街道段巷弄號里村"]);
    const findFillers = (query) => findWords(query, fillers);

    return {
        findFillers,
        endsStreet: (character) => addressUnits.includes(character),

        /** How many of a query's characters are not in filler words. */
        countTelling: (query) => {
            const isTelling = new Array(query.text.length).fill(true);
            for (const { start, end } of findFillers(query)) isTelling.fill(false, start, end);
            return isTelling.filter(Boolean).length;
        },

        /**
         * The words of a text that have other spellings.
         * @returns {{ start: number, end: number, word: string, spellings: string[] }[]}
         */
        findVariants: (text) =>
            Array.from(text.matchAll(variantPattern), ({ 0: word, index: start }) => {
                return {
                    start,
                    end: start + word.length,
                    word,
                    spellings: sameWords.find((group) => group.includes(word)),
                };
            }),
    };
};
