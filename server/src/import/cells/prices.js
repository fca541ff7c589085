import { PRICE_BANDS } from "../../../../core/src/enums.js";
import { problem } from "../../../../core/src/problems.js";
import { foldText } from "../../../../core/src/text.js";
import { excerpt, RowRefusal } from "../errors.js";

const MAX_PRICE_LENGTH = 60;
// No meal costs less, so a smaller number is a level on some other scale.
const MIN_AMOUNT = 10;
const UNITS = /nt ?\$?d?|twd|新?台幣|[$元塊]|\/ ?(?:人|位|person)|每人|人均|per person|大約|約|左右|about/g;
const GROUPED = /^\d{1,3}(?:([,' ’_])\d{3})(?:\1\d{3})*(?:[.,]\d{1,2})?$|^\d{1,3}(?:\.\d{3})+,\d{1,2}$/;
const BELOW = /^(?:<|under|below|less than)|(?:以下|以內|內)$/;
const ABOVE = /^(?:>=?|over|above|from)|(?:以上|起|\+|up)$/;
const LEVEL_WORDS = [
    /^(inexpensive|cheap|銅板價?|平價|便宜)$/,
    /^(moderate|中價位?)$/,
    /^(expensive|高價位?)$/,
    /^very.expensive$/,
];

// 1.200 could be either 1,200 or 1.2, so it is no number here.
const numberIn = (text) => {
    if (/^\d(\.\d+)?e\+0?\d$/.test(text)) return Number(text);
    const plain = GROUPED.test(text) ? text.replace(/\D(?=\d{3})/g, "") : text;
    return /^\d+(?:[.,]\d{1,2})?$/.test(plain) ? Number(plain.replace(",", ".")) : undefined;
};

const withoutUnits = (text) => (text.length > MAX_PRICE_LENGTH ? "" : foldText(text).replace(UNITS, "").trim());

const amountIn = (text) => {
    const ends = text
        .replace(BELOW, "")
        .replace(ABOVE, "")
        .split(/[-–—~〜至到]|to/);
    const [from, to = from] = ends.map((end) => numberIn(end.trim()) ?? NaN);
    if (ends.length > 2 || !(to >= Math.max(from, MIN_AMOUNT))) return undefined;
    return (from + to) / 2 - (BELOW.test(text) ? 1 : 0);
};

/**
 * A price level from 1 to 4, `$$`, or what one person pays in NT$. A range counts as its middle.
 * @param {string | undefined} text
 */
export const readPriceLevel = (text) => {
    if (text === undefined) return undefined;
    const folded = foldText(text).replace(/^price_level_/, "");
    // Places services write 0 where they know no price.
    if (/^(0(\.0+)?|free|unspecified)$/.test(folded)) return undefined;
    const signs = folded.match(/^(?:nt)?(\${1,4})$/)?.[1].length;
    const level = signs ?? numberIn(folded) ?? LEVEL_WORDS.findIndex((words) => words.test(folded)) + 1;
    const amount = amountIn(withoutUnits(text));
    const band = PRICE_BANDS.find((each) => each.level === level) ?? PRICE_BANDS.findLast(({ from }) => amount >= from);
    if (band) return band.level;
    throw new RowRefusal(problem("unclearPrice", { value: excerpt(text) }));
};

/**
 * A product's price in whole NT$.
 * @param {string | undefined} text
 */
export const readAmount = (text) => {
    if (text === undefined) return undefined;
    const amount = numberIn(withoutUnits(text));
    if (Number.isInteger(amount)) return amount;
    throw new RowRefusal(problem("unclearAmount", { value: excerpt(text) }));
};
