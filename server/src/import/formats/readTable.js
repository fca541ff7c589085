import { FileError, quoted } from "../errors.js";
import { checkLimit } from "../limits.js";
import { isArchive, unpack } from "./archive.js";
import { readCsv } from "./csv.js";
import { readJson } from "./json.js";
import { readKml } from "./kml.js";
import { decodeText } from "./text.js";
import { readSheets } from "./workbook.js";

/**
 * @typedef {object} Table What every format is read into.
 * @property {string[]} headers
 * @property {{ number: number, cells: (string | undefined)[] }[]} rows
 * @property {string} [name] Of its sheet, or of its list in a file that has several
 * @property {string} [source] Whose ids the rows carry, when the format tells
 * @property {boolean} [isDelimited] Whether a stray comma can push cells into the wrong column
 *
 * @typedef {(headers: string[]) => number} ScoreHeaders How many fields a row names; 0 when it has no name column.
 */

const OLD_OFFICE_FILE = Buffer.from("d0cf11e0", "hex");

const tablesInText = (bytes, { encoding, scoreHeaders, isKnownHeader }) => {
    const text = decodeText(bytes, encoding);
    if (/^\s*({|\[\s*[[{\]])/.test(text)) return readJson(text, scoreHeaders);
    return [/^\s*<[?!a-z]/i.test(text) ? readKml(text, isKnownHeader) : readCsv(text, scoreHeaders)];
};

const tablesInArchive = async (bytes, options) => {
    const parts = await unpack(bytes);
    if (parts["xl/workbook.xml"]) return readSheets(parts, options.scoreHeaders);
    const names = Object.keys(parts);
    if (names.length !== 1) {
        throw new FileError(`The archive holds ${names.length} lists. Import one CSV, .xlsx, JSON or KML file.`);
    }
    checkLimit("bytes", parts[names[0]].length);
    return tablesInText(parts[names[0]], options);
};

const chooseTable = (tables, { sheet, scoreHeaders }) => {
    const named = sheet === undefined ? tables : tables.filter(({ name }) => name === sheet);
    if (sheet !== undefined && named.length === 0) throw new FileError(`The file has no sheet named ${quoted(sheet)}.`);
    const scored = named.map((table) => ({ table, score: table.rows.length > 0 ? scoreHeaders(table.headers) : 0 }));
    // A cover sheet may have a "name" too, but little else.
    const best = Math.max(0, ...scored.map(({ score }) => score));
    const usable = scored.filter(({ score }) => score > best / 2).map(({ table }) => table);
    return { headers: [], rows: [], ...(usable[0] ?? named[0]), unread: usable.slice(1).map(({ name }) => name) };
};

/**
 * The table in a file of any format, which is told from its content.
 * @param {Buffer} bytes
 * @param {{ encoding?: string, sheet?: string, scoreHeaders: ScoreHeaders, isKnownHeader: (header: string) => boolean }} options
 * @returns {Promise<Table & { unread: string[] }>} With the names of the other sheets that hold a list
 */
export const readTable = async (bytes, options) => {
    checkLimit("bytes", bytes.length);
    if (bytes.subarray(0, OLD_OFFICE_FILE.length).equals(OLD_OFFICE_FILE)) {
        throw new FileError("The file is an old .xls workbook, or has a password. Save it as .xlsx or CSV.");
    }
    const tables = isArchive(bytes) ? await tablesInArchive(bytes, options) : tablesInText(bytes, options);
    const table = chooseTable(tables, options);
    checkLimit("rows", table.rows.length);
    return table;
};
