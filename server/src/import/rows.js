import { dateOrderOf } from "./cells/dates.js";
import { filledText } from "./cells/plain.js";
import { RowRefusal } from "./errors.js";

/**
 * @typedef {object} Row A table's row, read by field.
 * @property {(field: string) => string | undefined} text Tidied; undefined when blank
 * @property {(field: string) => string | undefined} raw Exactly as written
 * @property {(field: string) => boolean} has Whether the file has a column for the field
 * @property {(field: string) => "dayFirst" | "monthFirst" | undefined} dateOrder
 * @property {(reason: string) => void} warn
 */

/**
 * @typedef {object} Item A row on its way in.
 * @property {number} number
 * @property {(string | undefined)[]} cells
 * @property {string} name
 * @property {object} [values] What its cells say
 * @property {string[]} warnings
 * @property {string} [refusal] Why it was refused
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
        const counts = `${cells.length} cells and the header has ${headers.length}`;
        throw new RowRefusal(`The row has ${counts}. Put quotation marks around a cell that holds a comma.`);
    }
    if (row.text("name") === undefined) throw new RowRefusal("The name is missing.");
};

/**
 * Reads each row of a table into values, or refuses it.
 * @param {import("./formats/readTable.js").Table} table
 * @param {Record<string, number[]>} columns From `mapColumns`
 * @param {(row: Row) => object} readValues
 * @returns {Item[]}
 */
export const readItems = (table, columns, readValues) => {
    const cellOf = (cells, field) =>
        cells[columns[field]?.find((column) => filledText(cells[column])) ?? columns[field]?.[0]];
    const orders = {};
    const dateOrder = (field) =>
        (orders[field] ??= [dateOrderOf(table.rows.map(({ cells }) => cellOf(cells, field)))])[0];

    return table.rows.map(({ number, cells }) => {
        const warnings = [];
        const raw = (field) => cellOf(cells, field);
        const text = (field) => {
            const value = field in columns ? filledText(raw(field)) : undefined;
            // The decoder puts this character where the bytes made no sense.
            if (!value?.includes("\ufffd")) return value;
            throw new RowRefusal(
                `The ${table.headers[columns[field][0]]} cell has damaged characters. Retype them, or give the file's encoding.`,
            );
        };
        const row = { text, raw, dateOrder, has: (field) => field in columns, warn: (reason) => warnings.push(reason) };
        const item = { number, cells, warnings, name: filledText(raw("name")) ?? "" };
        attempt(item, () => {
            checkCells(table, cells, row);
            item.values = readValues(row);
        });
        return item;
    });
};
