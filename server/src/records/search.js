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
 */
export const holdsWord = (column, word) =>
    sql`${sql.ref(column)} like ${`%${word.replace(/[%_!]/g, "!$&")}%`} escape '!'`;
