import { decodeHTMLStrict } from "entities";

// Only tags by name, since people also write <closed on Monday>.
const LINE_BREAKS = /(?:<\/?(?:br|p|div|li|ul|tr)(?:[ /][^<>]*)?>\s*)+/gi;
const OTHER_TAGS = /<\/?(?:span|strong|b|em|font|a|table|tbody|td)(?: [^<>]*)?>/gi;
const SPACED_LETTERS = /(?<!\p{sc=Han})\p{sc=Han}(?:[ \u3000]+\p{sc=Han})+(?!\p{sc=Han})/gu;
const SPACED_DIGITS = /(?<![\p{Nd}:：])\p{Nd}(?:[ \u3000](?:[:：] ?)?\p{Nd}){2,3}(?![\p{Nd}:：])/gu;

const removeSpaces = (text) => text.replace(/\s/g, "");

/**
 * A text without the spaces between single letters or digits, as in 公 休 日 and 0 6 : 0 0.
 * @param {string} text
 */
export const withoutLetterSpacing = (text) =>
    text.replace(SPACED_LETTERS, removeSpaces).replace(SPACED_DIGITS, removeSpaces);

/**
 * A text without the HTML that some open data files carry over from a web page's editor.
 * @param {string} text
 */
export const withoutMarkup = (text) =>
    /[<&]/.test(text) ? decodeHTMLStrict(text.replace(LINE_BREAKS, "\n").replace(OTHER_TAGS, "")) : text;
