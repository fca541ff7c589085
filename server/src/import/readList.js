import { headerRules, mapColumns } from "./columns.js";
import { FileError, quoted } from "./errors.js";
import { readTable } from "./formats/readTable.js";
import { isOwnExport, readItems } from "./rows.js";
import { VALUE_READERS } from "./values.js";

/**
 * @typedef {object} List A file's rows, ready to plan.
 * @property {"places" | "restaurants" | "awards" | "products"} kind What the rows are
 * @property {import("./formats/readTable.js").Table} table
 * @property {Record<string, number[]>} columns
 * @property {import("./rows.js").Item[]} items
 * @property {boolean} isExport Whether we wrote the file
 */

/**
 * Reads a file into rows, with no database. Throws a `Refusal` when the file as a whole cannot be read.
 * @param {string} kind One of `LIST_KINDS`
 * @param {Buffer} bytes
 * @param {import("./options.js").ImportOptions} options
 * @returns {Promise<List>}
 */
export const readList = async (kind, bytes, options) => {
    const table = await readTable(bytes, { ...options, ...headerRules(kind) });
    if (table.headers.length === 0) throw new FileError("The file has no rows.");
    const columns = mapColumns(kind, table.headers);
    if (!columns.name) {
        const headers = quoted(table.headers.join(", "));
        throw new FileError(
            `No column of names was found in ${headers}. Head it "name" or "名稱", or check the encoding.`,
        );
    }
    if (kind === "awards" && !columns.year && !options.year) {
        throw new FileError("The year of the awards is missing. Give it (--year), or add a year column.");
    }
    const items = readItems(table, columns, VALUE_READERS[kind]);
    return { kind, table, columns, items, isExport: isOwnExport(table) };
};
