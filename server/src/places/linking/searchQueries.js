import { COUNTY_LABELS } from "../../../../core/src/labels.js";
import { readAddress } from "../../addresses/readAddress.js";
import { splitName } from "../names.js";

const MAX_QUERIES = 5;
const BRACKETED = /[(（[【].*?[)）\]】]/g;
const LATIN_WORDS = /\p{Script=Latin}[\p{Script=Latin}\d '’&.-]{2,}/u;

/**
 * What to ask a provider's `search` for a shop, likeliest first. The provider may spell the name otherwise, or give a
 * first page of namesakes, so shorter forms and the name with its area follow the name itself.
 * @param {{ names: string[], address: string, county: string }} shop
 * @returns {string[]}
 */
export const searchQueries = ({ names, address, county }) => {
    const [name, ...otherNames] = names;
    const { whole, parts } = splitName(name);
    const chinese = [...whole, ...parts].filter((form) => /^\p{Script=Han}+$/u.test(form));
    const latin = name.replace(BRACKETED, " ").match(LATIN_WORDS)?.[0].trim();
    const area = COUNTY_LABELS[county].zh + (readAddress(address, [county]).districts[0]?.name ?? "");
    const queries = [name, chinese[0], latin, `${name} ${area}`, ...otherNames, ...chinese.slice(1, 2)];
    return [...new Set([...[...new Set(queries.filter(Boolean))].slice(0, MAX_QUERIES), address])].filter(Boolean);
};
