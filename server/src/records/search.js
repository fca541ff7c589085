import { sql } from "kysely";
import { foldText } from "../../../core/src/text.js";

const MAX_WORDS = 10;

/**
 * The folded words of a search.
 * @param {string} query
 */
export const wordsOf = (query) => foldText(query).split(/\s+/).filter(Boolean).slice(0, MAX_WORDS);

/**
 * The condition that a `searchText` column holds a folded word, with `%` and `_` as plain text.
 * @param {string} column
 * @param {string} word
 * @param {{ before?: string, after?: string }} [around] The `like` patterns for the rest of the text
 */
export const holdsWord = (column, word, { before = "%", after = "%" } = {}) =>
    sql`${sql.ref(column)} like ${before + word.replace(/[%_!]/g, "!$&") + after} escape '!'`;
