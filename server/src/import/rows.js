import { isDeepStrictEqual } from "node:util";
import { problem } from "../../../core/src/problems.js";
import { tidyText } from "../../../core/src/text.js";
import { detectDateOrder } from "./cells/dates.js";
import { joinHours } from "./cells/hours.js";
import { filledText, oneLine } from "./cells/plain.js";
import { excerpt, RowRefusal } from "./errors.js";

const MAX_CELL_LENGTH = 10_000;
// Three shifts on each day of the week.
const MAX_ROWS_OF_HOURS = 21;
// Pairs of headers that only our own exports have.
const EXPORT_MARKS = [
    ["hoursUpdatedAt", "placeId"],
    ["channelUrl", "productId"],
];

/** @typedef {import("../../../core/src/problems.js").Problem} Problem */

/**
 * @typedef {object} Row A table's row, read by field.
 * @property {(field: string) => string | undefined} text Tidied; undefined when blank
 * @property {(field: string) => string | undefined} line As `text`, on one line
 * @property {(field: string) => string[]} texts What each of the field's columns holds, without repeats
 * @property {(field: string) => string | undefined} raw Exactly as written
 * @property {(field: string) => string} header The header of its column, for a message
 * @property {(field: string) => boolean} has Whether the file has a column for the field
 * @property {(field: string) => "dayFirst" | "monthFirst" | undefined} dateOrder
 * @property {boolean} isExport Whether we wrote the file, so that each cell means just what it says
 * @property {number} now Unix milliseconds
 * @property {(reason: Problem) => void} warn
 */

/**
 * @typedef {object} Item A row on its way in.
 * @property {number} number
 * @property {(string | undefined)[]} cells
 * @property {string} name
 * @property {object} [values] What its cells say
 * @property {Problem[]} warnings
 * @property {Problem} [refusal] Why it was refused
 * @property {"created" | "updated" | "unchanged"} [outcome]
 * @property {string} [detail] A line that tells it apart, for the preview
 * @property {string} [restaurantId]
 * @property {boolean} [isLinked] Whether its name found a place that we had from elsewhere
 */

/**
 * Runs one step of an item's import, and marks the item when the step refuses it.
 * @param {Item} item
 * @param {() => void} step
 */
export const attempt = (item, step) => {
    try {
        step();
    } catch (error) {
        if (!(error instanceof RowRefusal)) throw error;
        item.refusal = error.reason;
    }
};

const checkCells = ({ headers, isDelimited }, cells, row) => {
    if (isDelimited && cells.slice(headers.length).some(filledText)) {
        throw new RowRefusal(problem("extraCells", { cells: cells.length, headers: headers.length }));
    }
    if (row.line("name") === undefined) throw new RowRefusal(problem("noName"));
};

const differOnlyInHours = (a, b) =>
    a?.values &&
    b.values &&
    a.name === b.name &&
    isDeepStrictEqual({ ...a.values, hours: 0 }, { ...b.values, hours: 0 });

// A shop may take a row for each day or shift, often under one merged name. Alone, each row would close it for the rest.
const joinSplitHours = (items) => {
    const runs = [];
    items.forEach((item, index) => {
        if (differOnlyInHours(items[index - 1], item)) runs.at(-1).push(item);
        else runs.push([item]);
    });
    for (const run of runs.filter(({ length }) => length > 1 && length <= MAX_ROWS_OF_HOURS)) {
        const texts = [...new Set(run.map(({ values }) => values.hours))].filter(Boolean);
        if (texts.length < 2) continue;
        const hours = joinHours(texts);
        for (const { values } of run) values.hours = hours;
        for (const { warnings } of run.slice(1)) warnings.push(problem("hoursJoined", { row: run[0].number }));
    }
    return items;
};

/**
 * Whether a table is one of our own exports.
 * @param {{ headers: string[] }} table
 */
export const isOwnExport = ({ headers }) =>
    EXPORT_MARKS.some((marks) => marks.every((header) => headers.includes(header)));

/**
 * Reads each row of a table into values, or refuses it.
 * @param {import("./formats/readTable.js").Table} table
 * @param {Record<string, number[]>} columns From `mapColumns`
 * @param {(row: Row) => object} readValues
 * @param {number} now Unix milliseconds
 * @returns {Item[]}
 */
export const readItems = (table, columns, readValues, now) => {
    const isExport = isOwnExport(table);
    const clean = isExport ? (cell) => tidyText(cell ?? "") || undefined : filledText;
    const findColumn = (cells, field) => {
        const own = columns[field] ?? [];
        return (own.length > 1 ? own.find((column) => clean(cells[column])) : undefined) ?? own[0];
    };
    const readCell = (cells, field) => cells[findColumn(cells, field)];
    const orders = new Map();
    const dateOrder = (field) => {
        if (!orders.has(field))
            orders.set(field, detectDateOrder(table.rows.map(({ cells }) => readCell(cells, field))));
        return orders.get(field);
    };
    const has = (field) => field in columns;
    const header = (field) => excerpt(table.headers[columns[field][0]]);

    const items = table.rows.map(({ number, cells }) => {
        const warnings = [];
        const warn = (reason) => warnings.push(reason);
        const raw = (field) => readCell(cells, field);
        const textAt = (column) => {
            const refusal = (code) => new RowRefusal(problem(code, { header: excerpt(table.headers[column]) }));
            const value = clean(cells[column]);
            if (value?.length > MAX_CELL_LENGTH) throw refusal("cellTooLong");
            // The decoder puts this character where the bytes made no sense.
            if (isExport || !value?.includes("\ufffd")) return value;
            throw refusal("damagedCharacters");
        };
        const text = (field) => (has(field) ? textAt(findColumn(cells, field)) : undefined);
        const texts = (field) => (has(field) ? [...new Set(columns[field].map(textAt))].filter(Boolean) : []);
        const line = isExport ? text : (field) => oneLine(text(field));
        const row = { text, line, texts, raw, has, header, dateOrder, isExport, now, warn };
        const item = { number, cells, warnings, name: clean(raw("name")) ?? "" };
        attempt(item, () => {
            checkCells(table, cells, row);
            item.values = readValues(row);
        });
        return item;
    });
    return joinSplitHours(items);
};
