import { CsvError, parse } from "csv-parse/sync";
import { stringify } from "csv-stringify/sync";
import { problem } from "../../../../core/src/problems.js";
import { FileError } from "../errors.js";
import { checkLimit, HEADER_SEARCH_ROWS, LIMITS } from "../limits.js";
import { defuseFormula, restoreFormula } from "./formulas.js";
import { findHeader, gridTable, isBlankRow } from "./grid.js";

const DELIMITERS = [",", "\t", ";", "|", "，"];
const SAMPLE_LENGTH = 32 * 1024;
// Excel writes rows that only hold formatting as bare commas. Each costs time, so it counts as this many cells.
const MIN_CELLS_PER_ROW = 5;

const LENIENT = {
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    ignore_last_delimiters: LIMITS.columns.max + 1,
};

const QUOTED_OR_NEW_ROW = /"[^"]*"|\n(?=[,;\t ]*[^\s,;])/g;

// Counting is far quicker than parsing, so a file with too many rows is refused at once.
const checkRowCount = (text, titleRows) => {
    let rows = 0;
    for (const [match] of text.matchAll(QUOTED_OR_NEW_ROW)) {
        if (match === "\n") checkLimit("rows", ++rows - titleRows);
    }
};

// The delimiter is the one that gives the best header.
const detectDialect = (text, scoreHeaders) => {
    const [best] = DELIMITERS.map((delimiter) => {
        const options = { ...LENIENT, delimiter, to: HEADER_SEARCH_ROWS, skip_records_with_error: true };
        const rows = parse(text.slice(0, SAMPLE_LENGTH), options);
        const { index, score } = findHeader(rows, scoreHeaders);
        return { delimiter, score, index, header: rows[index] ?? [] };
    }).sort((a, b) => b.score - a.score || b.header.length - a.header.length);
    // Spaces after a delimiter belong to the cell, unless the header shows that they are padding.
    const ltrim = best.header.slice(1).every((cell) => cell.startsWith(" "));
    return { delimiter: best.delimiter, ltrim, titleRows: best.index };
};

/**
 * Reads CSV or TSV. Rows are numbered as a spreadsheet shows them.
 * @param {string} text
 * @param {(headers: string[]) => number} scoreHeaders
 * @returns {import("./readTable.js").Table}
 */
export const readCsv = (text, scoreHeaders) => {
    const { titleRows, ...dialect } = detectDialect(text, scoreHeaders);
    checkRowCount(text, titleRows);
    const rows = [];
    let [records, cellCount] = [0, 0];
    const keep = (cells, { empty_lines: emptyLines }) => {
        records += 1;
        cellCount += Math.max(cells.length, MIN_CELLS_PER_ROW);
        checkLimit("columns", cells.length);
        checkLimit("cells", cellCount);
        checkLimit("rows", rows.length - HEADER_SEARCH_ROWS);
        if (!isBlankRow(cells)) rows.push({ number: records + emptyLines, cells: cells.map(restoreFormula) });
    };
    try {
        parse(text, { ...LENIENT, ...dialect, on_record: keep });
    } catch (error) {
        if (!(error instanceof CsvError)) throw error;
        const row = records + error.empty_lines + 1;
        throw new FileError(problem("openQuotation", { row }));
    }
    return { ...gridTable(rows, scoreHeaders), isDelimited: true };
};

/**
 * CSV that Excel opens as UTF-8, and in which no cell is a formula.
 * @param {(string | number | boolean | null | undefined)[][]} rows
 * @param {{ isContinued?: boolean }} [options] Whether the rows follow others in the same file
 */
export const writeCsv = (rows, { isContinued = false } = {}) =>
    stringify(rows, {
        bom: !isContinued,
        record_delimiter: "windows",
        // Where Excel splits at semicolons or tabs, the rest of an unquoted cell could be a formula.
        quoted_match: /[\r\n\t;]|^\s|\s$/,
        cast: { string: defuseFormula, boolean: String },
    });
