import { FileError } from "../errors.js";
import { checkLimit } from "../limits.js";
import { featuresTable, isFeature } from "./geojson.js";
import { valuesTable } from "./grid.js";
import { isOverpass, overpassTable } from "./overpass.js";
import { isObject, recordsTable } from "./records.js";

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
        throw new FileError(`The file is not valid JSON: ${error.message.replace(/\p{Control}+/gu, " ")}.`);
    }
};

const listsIn = (value, name) => {
    if (Array.isArray(value)) return value.some((item) => item && typeof item === "object") ? [{ name, value }] : [];
    if (!isObject(value)) return [];
    return Object.entries(value).flatMap(([key, item]) => listsIn(item, name ? `${name}.${key}` : key));
};

const plainValue = (value) => (value && typeof value === "object" ? JSON.stringify(value) : value);

const tableOf = (list, scoreHeaders) => {
    if (!list.every(Array.isArray)) return list.some(isFeature) ? featuresTable(list) : recordsTable(list);
    const rows = list.map((row) => row.map(plainValue));
    return valuesTable(rows, scoreHeaders);
};

/**
 * The tables in JSON, GeoJSON or an Overpass answer, the longest first.
 * @param {string} text
 * @param {import("./readTable.js").ScoreHeaders} scoreHeaders
 * @returns {import("./readTable.js").Table[]}
 */
export const readJson = (text, scoreHeaders) => {
    const json = parseJson(text);
    if (isOverpass(json)) return [overpassTable(json)];
    const lists = isFeature(json) && !json.features ? [] : listsIn(json, "");
    if (lists.length > 0) {
        return lists
            .sort((a, b) => b.value.length - a.value.length)
            .slice(0, MAX_LISTS)
            .map(({ name, value }) => ({ name, ...tableOf(value, scoreHeaders) }));
    }
    // What is left is one record, or records under their ids.
    const values = Object.values(json);
    const isEmpty = Array.isArray(json) || Array.isArray(json.features);
    return [tableOf(isEmpty ? [] : values.every(isObject) ? values : [json], scoreHeaders)];
};
