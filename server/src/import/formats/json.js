import { problem } from "../../../../core/src/problems.js";
import { FileError } from "../errors.js";
import { checkLimit } from "../limits.js";
import { valuesTable } from "./grid.js";
import { findLists } from "./jsonLists.js";
import { readOpenStreetMap } from "./openStreetMap.js";
import { recordsTable } from "./records.js";

// An object or a list takes the memory of several plain values.
const CELLS_PER_CONTAINER = 3;
const MAX_LISTS = 100;
const STRING_OR_NAN = /"[^"\\]*(?:\\.[^"\\]*)*"?|NaN/g;

// JSON.parse cannot be stopped half way, so the limits are checked on the text.
const checkSize = (text) => {
    const lengths = [];
    let cells = 0;
    for (let index = 0; index < text.length; index++) {
        const character = text[index];
        if (character === '"') {
            for (index++; index < text.length && text[index] !== '"'; index++) if (text[index] === "\\") index++;
        } else if (character === "[" || character === "{") {
            checkLimit("depth", lengths.push(1));
            checkLimit("cells", (cells += CELLS_PER_CONTAINER));
        } else if (character === "]" || character === "}") {
            lengths.pop();
        } else if (character === "," && lengths.length > 0) {
            checkLimit("rows", ++lengths[lengths.length - 1]);
            checkLimit("cells", ++cells);
        }
    }
};

// Python writes an empty cell of a data frame as NaN, which is not JSON.
const withoutNaN = (text) =>
    text.includes("NaN") ? text.replace(STRING_OR_NAN, (match) => (match === "NaN" ? "null" : match)) : text;

const parseJson = (text) => {
    // JSON Lines has one object a line. In a single document, no line ends an object and the next starts one.
    const asList = /}[ \t]*[\r\n]+{/.test(text) && /^\s*{/.test(text);
    const document = asList ? `[${text.replace(/}[ \t]*[\r\n]+{/g, "},{")}]` : text;
    checkSize(document);
    try {
        return JSON.parse(withoutNaN(document));
    } catch (error) {
        throw new FileError(problem("notJson", { detail: error.message.replace(/\p{Control}+/gu, " ") }));
    }
};

const plainValue = (value) => (value && typeof value === "object" ? JSON.stringify(value) : value);

const toTable = ({ names, items, isGrid }, rules) => {
    const grid = isGrid && items.map((row) => row.map(plainValue));
    const table = grid ? valuesTable(grid, rules.scoreHeaders) : recordsTable(items, rules);
    return { ...table, name: names[0], joined: names.length > 1 ? names : undefined };
};

/**
 * The tables in JSON, GeoJSON or an Overpass answer, the likeliest first.
 * @param {string} text
 * @param {import("../columns.js").HeaderRules & { sheet?: string }} rules
 * @returns {import("./readTable.js").Table[]}
 */
export const readJson = (text, rules) => {
    const json = parseJson(text);
    const mapped = readOpenStreetMap(json, rules);
    if (mapped) return [mapped];
    return findLists(json, rules)
        .slice(0, MAX_LISTS)
        .map((list) => toTable(list, rules));
};
