// Raw or percent-encoded: a space, a curly quote, an ellipsis, or Chinese punctuation. None is in a link of ours.
const END_OF_LINK = /(?:[\s\u2000-\u206f\u3000-\u303f\uff00-\uffef]|%20|%E2%8[01]|%E3%80|%EF%B[C-F]).*$/is;
const TRAILING_PUNCTUATION = /(?:[.,;:!?)\]}>'"]|%22|%3E|%5D|%7D)+$/i;

/**
 * A link's path without the punctuation, and the words after it, that a chat app took to be part of it.
 * @param {string} path
 */
export const trimLink = (path) => path.replace(END_OF_LINK, "").replace(TRAILING_PUNCTUATION, "");
