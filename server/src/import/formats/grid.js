import { HEADER_SEARCH_ROWS } from "../limits.js";

/** @param {string[]} cells */
export const isBlankRow = (cells) => cells.every((cell) => cell.trim() === "");

/**
 * The row that reads best as a header, which may be under a title.
 * @param {string[][]} rows
 * @param {(headers: string[]) => number} scoreHeaders
 */
export const findHeader = (rows, scoreHeaders) => {
    const scores = rows.slice(0, HEADER_SEARCH_ROWS).map(scoreHeaders);
    const score = Math.max(0, ...scores);
    return { index: Math.max(0, scores.indexOf(score)), score };
};

/**
 * The table in a sheet's rows.
 * @param {{ number: number, cells: string[] }[]} rows Without the blank ones
 * @param {(headers: string[]) => number} scoreHeaders
 * @returns {import("./readTable.js").Table}
 */
export const gridTable = (rows, scoreHeaders) => {
    const top = rows.slice(0, HEADER_SEARCH_ROWS).map(({ cells }) => cells);
    const { index, score } = findHeader(top, scoreHeaders);
    const headers = top[index] ?? [];
    // Joined files repeat their header, and government files often follow it with one in the other language.
    const isHeader = ({ cells }, position) =>
        headers.every((header, column) => header === cells[column]) ||
        (position === 0 && score > 1 && scoreHeaders(cells) > Math.max(1, score / 2));
    return { headers, rows: rows.slice(index + 1).filter((row, position) => !isHeader(row, position)) };
};

const toText = (value) => {
    if (!(value instanceof Date)) return String(value ?? "");
    if (Number.isNaN(value.getTime())) return "";
    // A spreadsheet's date has no zone, and a time of day alone is a date in 1899.
    return value.getUTCFullYear() < 1905 ? value.toISOString().slice(11, 16) : value.toISOString().slice(0, 19);
};

/**
 * The table in rows of values of any type.
 * @param {unknown[][]} values
 * @param {(headers: string[]) => number} scoreHeaders
 */
export const valuesTable = (values, scoreHeaders) =>
    gridTable(
        values
            .map((row, index) => ({ number: index + 1, cells: row.map(toText) }))
            .filter(({ cells }) => !isBlankRow(cells)),
        scoreHeaders,
    );
