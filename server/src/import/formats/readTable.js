import { problem } from "../../../../core/src/problems.js";
import { excerpt, FileError } from "../errors.js";
import { checkLimit } from "../limits.js";
import { isArchive, unpack } from "./archive.js";
import { readCsv } from "./csv.js";
import { readJson } from "./json.js";
import { readKml } from "./kml.js";
import { decodeText } from "./text.js";

/**
 * @typedef {object} Table What every format is read into.
 * @property {string[]} headers
 * @property {{ number: number, cells: (string | undefined)[] }[]} rows
 * @property {string} [name] Of its sheet, or of its list in a file that has several
 * @property {string} [source] Whose ids the rows carry, when the format tells
 * @property {string} [credit] Whose open data it is, when the format tells
 * @property {string[]} [joined] The names of the lists that were read as this one table
 * @property {boolean} [isDelimited] Whether a stray comma can push cells into the wrong column
 */

const OLD_OFFICE_FILE = Buffer.from("d0cf11e0", "hex");

// A list that was copied from a chat or a note may still be in its code block. Its rows keep their numbers.
const withoutCodeFence = (text) =>
    text.startsWith("```")
        ? text
              .replace(/^```.*/, "")
              .trimEnd()
              .replace(/```$/, "")
        : text;

const tablesInText = (bytes, options) => {
    const text = withoutCodeFence(decodeText(bytes, options.encoding));
    if (/^\s*({|\[\s*[[{\]])/.test(text)) return readJson(text, options);
    return [/^\s*<[?!a-z]/i.test(text) ? readKml([text], options) : readCsv(text, options.scoreHeaders)];
};

const tablesInArchive = async (bytes, options) => {
    const parts = await unpack(bytes);
    if (parts["xl/workbook.xml"]) return (await import("./workbook.js")).readSheets(parts, options.scoreHeaders);
    const names = Object.keys(parts);
    // A KMZ file may hold a document for each layer, and one that links to them.
    const documents = names.filter((name) => /\.kml$/i.test(name));
    if (documents.length > 0 && documents.length === names.length) {
        return [
            readKml(
                documents.map((name) => decodeText(parts[name], options.encoding)),
                options,
            ),
        ];
    }
    if (names.length !== 1) throw new FileError(problem("notOneList", { lists: names.length }));
    return tablesInText(parts[names[0]], options);
};

const chooseTable = (tables, { sheet, scoreHeaders }) => {
    const named = sheet === undefined ? tables : tables.filter(({ name }) => name === sheet);
    if (sheet !== undefined && named.length === 0)
        throw new FileError(problem("noSuchSheet", { value: excerpt(sheet) }));
    const scored = named.map((table) => ({ table, score: table.rows.length > 0 ? scoreHeaders(table.headers) : 0 }));
    // A cover sheet may have a "name" too, but little else.
    const best = Math.max(0, ...scored.map(({ score }) => score));
    const usable = scored.filter(({ score }) => score > best / 2).map(({ table }) => table);
    return { headers: [], rows: [], ...(usable[0] ?? named[0]), unread: usable.slice(1).map(({ name }) => name) };
};

/**
 * The table in a file of any format, which is told from its content.
 * @param {Buffer} bytes
 * @param {import("../columns.js").HeaderRules & { encoding?: string, sheet?: string }} options
 * @returns {Promise<Table & { unread: string[] }>} With the names of the other sheets that hold a list
 */
export const readTable = async (bytes, options) => {
    checkLimit("bytes", bytes.length);
    if (bytes.subarray(0, OLD_OFFICE_FILE.length).equals(OLD_OFFICE_FILE)) {
        throw new FileError(problem("oldWorkbook"));
    }
    const tables = isArchive(bytes) ? await tablesInArchive(bytes, options) : tablesInText(bytes, options);
    const table = chooseTable(tables, options);
    checkLimit("rows", table.rows.length);
    return table;
};
