import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { parse } from "csv-parse/sync";
import { dayOfIsoDate, isoDateOf } from "../../../core/src/taipeiTime.js";

const SHIPPED_TABLE = fileURLToPath(new URL("../../data/holidays.csv", import.meta.url));
const WRITTEN_DATE = /^(\d{4})[-/](\d\d?)[-/](\d\d?)$/;

/**
 * @typedef {object} Calendar
 * @property {(day: number) => boolean | null} isHoliday Null in a year that the table lacks
 */

const rowsOf = (file) => {
    try {
        return parse(readFileSync(file), {
            bom: true,
            info: true,
            trim: true,
            relax_column_count: true,
            skip_records_with_empty_values: true,
        });
    } catch (cause) {
        throw new Error(`The holiday table ${file} cannot be read: ${cause.message}`, { cause });
    }
};

/** A spreadsheet saves 2028-01-01 as 2028/1/1, so both are dates. */
const dayOfCell = (cell) => {
    const [, year, month = "", date = ""] = WRITTEN_DATE.exec(cell) ?? [];
    const isoDate = `${year}-${month.padStart(2, "0")}-${date.padStart(2, "0")}`;
    const day = dayOfIsoDate(isoDate);
    return !Number.isNaN(day) && isoDateOf(day) === isoDate ? day : null;
};

const daysIn = (file) =>
    rowsOf(file)
        .filter(({ record }, index) => index > 0 || record[0].toLowerCase() !== "date")
        .map(({ record, info }) => {
            const day = dayOfCell(record[0]);
            if (day !== null) return day;
            throw new Error(
                `The holiday table ${file} has "${record[0]}" on line ${info.lines}. ` +
                    "Each row must start with a date such as 2028-01-01.",
            );
        });

const yearOf = (day) => isoDateOf(day).slice(0, 4);

/** Where an operator adds holidays. */
export const ownHolidaysFile = (dataDir) => join(dataDir, "holidays.csv");

/**
 * Taiwan's public holidays: the shipped table, and the rows of `holidays.csv` in the data folder.
 * Throws an error that names the file and line when a table is malformed.
 * @param {string} [dataDir]
 * @returns {Calendar}
 */
export const loadCalendar = (dataDir) => {
    const ownTables = dataDir ? [ownHolidaysFile(dataDir)].filter(existsSync) : [];
    const holidays = new Set([SHIPPED_TABLE, ...ownTables].flatMap(daysIn));
    const years = [...new Set([...holidays].map(yearOf))].map((year) => ({
        first: dayOfIsoDate(`${year}-01-01`),
        last: dayOfIsoDate(`${year}-12-31`),
    }));
    const isCovered = (day) => years.some(({ first, last }) => first <= day && day <= last);
    return { isHoliday: (day) => (isCovered(day) ? holidays.has(day) : null) };
};
