import DAY_WORDS from "./vocabulary/days.js";
import REMARK_WORDS from "./vocabulary/remarks.js";
import TIME_WORDS from "./vocabulary/times.js";

/**
 * @typedef {object} Token
 * @property {string} kind One of tokenKinds.js
 * @property {number} start Where it lies in the folded text
 * @property {number} end
 * @property {object} meaning Its vocabulary entry, or the value of its digits
 */

const HAN_DIGITS = "一二三四五六七八九";
const REPUBLIC_YEAR_OFFSET = 1911;
const LATIN = /[a-z]/;
const OTHER = { kind: "other" };
const CONTACT = { kind: "other", isHarmless: true };

const hanValue = (digit) => (digit ? HAN_DIGITS.indexOf(digit) + 1 : 0);

// 一 to 六 have a kind of their own, since alone they may be days of the week.
const numeral = (value) => ({ kind: value <= 6 ? "digit" : "numeral", value });

const clock = ([, hour, minute]) => ({ kind: "clock", hour: +hour, minute: +minute, isPadded: hour.length === 2 });

const fullYear = (year) => +year + (year.length === 3 ? REPUBLIC_YEAR_OFFSET : 0);

const date = ([, year, month, day]) => ({
    kind: "date",
    year: year && fullYear(year),
    month: +month,
    date: +day,
});

/** What a run of digits can be, in the order tried. */
const DIGIT_SHAPES = [
    [/([0-2]?\d):([0-5]\d)(?::00)?(?!\d)/y, clock],
    [/24 ?(?:個?小時|h(?:ou)?rs?|h(?![a-z]))(?! ?[前內網客])|24[/x]7(?!\d)/y, () => ({ kind: "allDay" })],
    [/(20\d\d|1[01]\d) ?[-/.年] ?(1[0-2]|0?[1-9]) ?[-/.月] ?([0-3]?\d)(?![\d:]) ?[日號]?/y, date],
    [
        /(20\d\d|1[01]\d)(?: ?年|[/.](?=\d\d? ?[月起]))|(20\d\d) (?=jan|feb|ma[ry]|apr|ju[nl]|aug|sep|oct|nov|dec)/y,
        ([, han, latin]) => ({ kind: "year", value: fullYear(han ?? latin) }),
    ],
    // Telephone numbers: nine digits or more, so that 0900-2100 is not one.
    [/(?:0|886[- ]?0?)(?:[-) ]{0,2}\d){5,6}[- ]?\d{3}(?![\d:]|-\d)/y, () => CONTACT],
    [/(?<=(?:電話|專線|傳真|tel|phone|fax)[.: ]{0,3})[2-9]\d{2,3}[- ]?\d{4}(?![\d:])/y, () => CONTACT],
    // 11:0014:30 is two times whose dash was lost, but 14:300 is a slip.
    [/(\d\d?) ?:[ :.~]?([0-5]\d|0)(?=\d\d? ?:|\d{4}|[^\d:]|:(?!\d)|$)/y, clock],
    [/\d+:\d{1,3}(?![\d:])/y, () => ({ kind: "clock", hour: NaN, minute: NaN })],
    // The keys beside the colon are typed for it, but 5.15.25 is a list.
    [
        /(?<!(?:^|[^\d:.])\d\d?\.(?:\d\d?\.){0,9})(\d\d?)(?:\.([0-5][05])(?!\.\d)|[;l]([03]0))(?![\d:])/y,
        ([all, hour, dotted, other]) => clock([all, hour, dotted ?? other]),
    ],
    [/(?<!(?:^|[^/\d])\d\d?[-~])()(1[0-2]|0?[1-9])\/(3[01]|[12]\d|0?[1-9])(?![\d:])/y, date],
    [/([0-2]\d|[5-9])([0-5]\d)(?=(?:\d{4})?(?!\d))/y, (match) => ({ ...clock(match), kind: "compact" })],
    [/\d{1,3} ?(?:[人元歲樓份位]|年(?! ?[\d初]))/y, () => OTHER],
    [/\d+/y, ([digits]) => ({ kind: "number", value: +digits, isPadded: digits.length === 2 && digits[0] === "0" })],
];

/** What is tried where the vocabulary has no word. */
const OTHER_SHAPES = [
    // 初二十六 is the 2nd and the 16th.
    [/(?<=初)[二三]/y, ([digit]) => numeral(hanValue(digit))],
    // In 11:00一14:00 the 一 stands for a dash; before a whole range it is Monday.
    [/(?<=\d ?)一(?= ?\d\d?:\d\d(?! ?[-~–—至到一]))/y, () => ({ kind: "dash" })],
    [
        /([二三]|[四五](?=十五?分))?十([一二三四五六七八九])?/y,
        ([, tens, ones]) => numeral((hanValue(tens) || 1) * 10 + hanValue(ones)),
    ],
    [/廿([一二三四五六七八九])?/y, ([, ones]) => numeral(20 + hanValue(ones))],
    [/[一二三四五六七八九]/y, ([digit]) => numeral(hanValue(digit))],
    [/[零〇○]/y, () => ({ kind: "numeral", value: 0 })],
    [/(?:https?:|www\.)[\w./:?=&%#@+~-]+/y, () => CONTACT],
    [/[a-z]+|\p{L}/uy, () => OTHER],
];

const newNode = () => ({ next: new Map(), entries: [] });

/** The vocabulary as a tree with a character at each step. */
const VOCABULARY = newNode();
for (const entry of [...TIME_WORDS, ...DAY_WORDS, ...REMARK_WORDS]) {
    let node = VOCABULARY;
    for (const character of entry.word.split("")) {
        if (!node.next.has(character)) node.next.set(character, newNode());
        node = node.next.get(character);
    }
    node.entries.push(entry);
}

const mayEndAt = ({ notBefore }, text, end) => {
    if (LATIN.test(text[end - 1]) && LATIN.test(text[end] ?? "")) return false;
    if (!notBefore) return true;
    notBefore.lastIndex = end;
    return !notBefore.test(text);
};

const longestWordAt = (text, start) => {
    let token;
    let node = VOCABULARY;
    for (let end = start + 1; (node = node.next.get(text[end - 1])); end += 1) {
        const meaning = node.entries.find((entry) => mayEndAt(entry, text, end));
        if (meaning) token = { kind: meaning.kind, start, end, meaning };
    }
    return token;
};

const shapeAt = (shapes, text, start) => {
    for (const [pattern, meaningOf] of shapes) {
        pattern.lastIndex = start;
        const match = pattern.exec(text);
        if (!match) continue;
        const meaning = meaningOf(match);
        return { kind: meaning.kind, start, end: pattern.lastIndex, meaning };
    }
    return undefined;
};

const tokenAt = (text, start) => {
    if (text[start] === " ") return undefined;
    const isDigit = text[start] >= "0" && text[start] <= "9";
    return longestWordAt(text, start) ?? shapeAt(isDigit ? DIGIT_SHAPES : OTHER_SHAPES, text, start);
};

/**
 * Cuts a folded text into words, numbers and marks. Spaces and emoji yield nothing.
 * @param {string} text
 * @returns {Token[]}
 */
export const tokenize = (text) => {
    const tokens = [];
    for (let index = 0; index < text.length;) {
        const token = tokenAt(text, index);
        if (token) tokens.push(token);
        index = token?.end ?? index + 1;
    }
    return tokens;
};
