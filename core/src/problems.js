import fields from "./problems/fields.js";
import files from "./problems/files.js";
import imports from "./problems/imports.js";
import places from "./problems/places.js";
import records from "./problems/records.js";
import requests from "./problems/requests.js";

/**
 * @typedef {object} Problem Something that is wrong. The app words it from `code` and `params`.
 * @property {string} code A key of `PROBLEM_MESSAGES`
 * @property {Record<string, Param>} params
 * @property {string} message In English
 *
 * @typedef {string | number | { en: string, zh: string } | Problem | Param[]} Param
 */

/** Every problem's English sentence, by code. The app has the Chinese ones under the same codes. */
export const PROBLEM_MESSAGES = { ...fields, ...records, ...requests, ...files, ...imports, ...places };

const inEnglish = (param) =>
    Array.isArray(param) ? param.map(inEnglish).join(", ") : (param?.en ?? param?.message ?? param);

/**
 * @param {string} code A key of `PROBLEM_MESSAGES`
 * @param {Record<string, Param>} [params] What fills the sentence's `{{placeholders}}`
 * @returns {Problem}
 */
export const problem = (code, params = {}) => ({
    code,
    params,
    message: PROBLEM_MESSAGES[code].replace(/{{(\w+)}}/g, (_, name) => inEnglish(params[name])),
});

/**
 * The English message of each field's problem.
 * @param {Record<string, Problem>} problems
 */
export const toMessages = (problems) =>
    Object.fromEntries(Object.entries(problems).map(([name, { message }]) => [name, message]));
