import { foldText } from "@foodmap/core/text";
import { SAME_CHARACTERS } from "./vocabulary.js";

/**
 * Texts in the form that search compares: one string with no spaces or punctuation, and one spelling of each character.
 * @typedef {object} Folded
 * @property {string} text Each text, followed by `SEPARATOR`
 * @property {Uint8Array} joins For each character, how it joins the one before: `IN_WORD`, `AFTER_GAP` or 0
 */

/** No stored text has this character. */
export const SEPARATOR = "\0";
export const IN_WORD = 1;
export const AFTER_GAP = 2;

const [OTHER, LETTER, DIGIT, GAP] = [0, 1, 2, 3];

/** First and last code, and kind. A later range overrides an earlier one. */
const KIND_RANGES = [
    [0x01, 0xbf, GAP],
    [0x30, 0x39, DIGIT],
    [0x61, 0x7a, LETTER],
    [0xc0, 0x52f, LETTER],
    [0xd7, 0xd7, GAP],
    [0x2b0, 0x36f, GAP],
    [0x2000, 0x2e7f, GAP],
    [0x3000, 0x3004, GAP],
    [0x3008, 0x303f, GAP],
    [0x30fb, 0x30fb, GAP],
    [0xfe00, 0xfe6f, GAP],
];

const NUMERALS = "一二三四五六七八九";
const readNumeral = (numeral, absent) => (numeral ? NUMERALS.indexOf(numeral) + 1 : absent);

/** Spellings of more than one character. Each pattern runs only on a text that has its mark. */
const REWRITES = [
    ["&", /&/g, " and "],
    ["new", /\bnew[ -]taipei/g, "newtaipei"],
    ["\ud83c", /\ud83c[^]/g, " "],
    ["\ud83d", /\ud83d[^]/g, " "],
    ["\ud83e", /\ud83e[^]/g, " "],
    [
        "十",
        /([二三四五六七八九]?)十([一二三四五六七八九]?)(?=([段巷弄號号樓楼路街])?)/g,
        (all, tens, ones, unit) => (tens || ones || unit ? `${readNumeral(tens, 1)}${readNumeral(ones, 0)}` : all),
    ],
    ["之", /[號号]之(\d+)/g, "之$1號"],
    ["-", /(\d)-(?=\d)/g, "$1之"],
];

const NUMBER_JOINER = "之".charCodeAt(0);
const CODES_PER_CALL = 8192;

const toText = (codes) => {
    const parts = [];
    for (let at = 0; at < codes.length; at += CODES_PER_CALL) {
        parts.push(String.fromCharCode.apply(null, codes.subarray(at, at + CODES_PER_CALL)));
    }
    return parts.join("");
};

/** By character code, the code that it is compared as; 0 for itself. */
const listSpellings = (characterPairs) => {
    const spellings = new Uint16Array(0x10000);
    const spell = (code) => spellings[code] || code;
    for (let at = 0; at < characterPairs.length; at += 2) {
        spellings[characterPairs.charCodeAt(at)] = characterPairs.charCodeAt(at + 1);
    }
    for (const group of SAME_CHARACTERS) {
        const codes = Array.from(group, (character) => character.charCodeAt(0));
        const chosen = spell(codes[0]);
        for (const code of [...codes, ...codes.map(spell)]) spellings[code] = chosen;
    }
    // A simplified character may itself have joined a group.
    for (let at = 0; at < characterPairs.length; at += 2) {
        const code = characterPairs.charCodeAt(at);
        spellings[code] = spell(spellings[code]);
    }
    return spellings;
};

/**
 * Makes the function that folds texts. It takes many at once, since each call into the engine has a cost.
 * @param {string} characterPairs From the generated table
 * @returns {(texts: string[]) => Folded}
 */
export const createFolder = (characterPairs) => {
    const spellings = listSpellings(characterPairs);
    const kinds = new Uint8Array(0x10000);
    for (const [first, last, kind] of KIND_RANGES) kinds.fill(kind, first, last + 1);

    return (texts) => {
        const plain = REWRITES.reduce(
            (text, [mark, pattern, replacement]) => (text.includes(mark) ? text.replace(pattern, replacement) : text),
            foldText(texts.length > 0 ? texts.join(SEPARATOR) + SEPARATOR : ""),
        );
        const codes = new Uint16Array(plain.length);
        const joins = new Uint8Array(plain.length);
        let length = 0;
        let previous = OTHER;
        for (let at = 0, end = plain.length; at < end; at++) {
            const code = plain.charCodeAt(at);
            const kind = kinds[code];
            if (kind === GAP) joins[length] = AFTER_GAP;
            else if (kind !== OTHER && kind === previous) joins[length] = IN_WORD;
            if (kind !== GAP) codes[length++] = spellings[code] || code;
            // 8之1 is one number.
            if (code !== NUMBER_JOINER || previous !== DIGIT) previous = kind;
        }
        return { text: toText(codes.subarray(0, length)), joins };
    };
};

/**
 * Each of some texts, folded.
 * @param {(texts: string[]) => Folded} fold
 * @param {string[]} texts
 */
export const foldEach = (fold, texts) => fold(texts).text.split(SEPARATOR, texts.length);
