import { buffer } from "node:stream/consumers";
import { zipSync } from "fflate";
import readWorkbook from "read-excel-file/node";
import yauzl from "yauzl";
import { Refusal } from "../../errors.js";
import { FileError } from "../errors.js";
import { checkLimit, HEADER_SEARCH_ROWS } from "../limits.js";
import { valuesTable } from "./grid.js";

const WORKBOOK_PART = /^xl\/(workbook|styles|sharedStrings|worksheets\/[^/]+|_rels\/workbook)\.xml(\.rels)?$/i;
const LIST_FILE = /^(?!__MACOSX).*\.(kml|csv|tsv|json|geojson)$/i;
const ROW_OR_CELL = /<(?:\w+:)?(row|c)\s[^<>]*>/g;
const ADDRESS = /\sr\s*=\s*["']([A-Z]*)([^"']*)/;
const EXCEL_ROWS = 2 ** 20;

/** @param {Buffer} bytes */
export const isArchive = (bytes) => bytes.subarray(0, 4).equals(Buffer.from("PK\x03\x04"));

const orDamaged = async (read) => {
    try {
        return await read();
    } catch (error) {
        if (error instanceof Refusal) throw error;
        throw new FileError("The file is damaged, or is not an .xlsx, .kmz or .zip file. Save it again.");
    }
};

/**
 * The parts of a workbook, or the lists in a KMZ or zip file, by path. None grows past the size that it declares.
 * @param {Buffer} bytes
 * @returns {Promise<Record<string, Buffer>>}
 */
export const unpack = (bytes) =>
    orDamaged(async () => {
        const archive = await yauzl.fromBufferPromise(bytes);
        checkLimit("entries", archive.entryCount);
        const parts = {};
        let total = 0;
        for await (const entry of archive.eachEntry()) {
            if (!WORKBOOK_PART.test(entry.fileName) && !LIST_FILE.test(entry.fileName)) continue;
            checkLimit("unpackedBytes", (total += entry.uncompressedSize));
            parts[entry.fileName] = await buffer(await archive.openReadStreamPromise(entry));
        }
        return parts;
    });

const columnNumber = (letters) => [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

// The reader fills every gap up to a sheet's furthest cell, so that cell decides how much memory it takes.
const areaOf = (part) => {
    const xml = part.toString("latin1");
    let [rows, columns, lastRow] = [0, 0, 0];
    for (const [tag, name] of xml.matchAll(ROW_OR_CELL)) {
        const [, letters = "", row = 0] = tag.match(ADDRESS) ?? [];
        lastRow = Math.max(lastRow, Number(row) || 0);
        if (name === "row" || tag.endsWith("/>")) continue;
        checkLimit("columns", (columns = Math.max(columns, columnNumber(letters))));
        checkLimit("rows", (rows = Math.max(rows, Number(row) || 0)) - HEADER_SEARCH_ROWS);
    }
    if (lastRow > EXCEL_ROWS) checkLimit("rows", Infinity);
    return Math.max(rows * columns, lastRow);
};

/**
 * A table for each sheet of a workbook.
 * @param {Record<string, Buffer>} parts From `unpack`
 * @param {import("./readTable.js").ScoreHeaders} scoreHeaders
 * @returns {Promise<import("./readTable.js").Table[]>}
 */
export const readSheets = async (parts, scoreHeaders) => {
    checkLimit(
        "cells",
        Object.values(parts).reduce((cells, part) => cells + areaOf(part), 0),
    );
    // Packed again, so that the reader gets only the bytes that were checked.
    const checked = Buffer.from(zipSync(parts, { level: 0 }).buffer);
    const sheets = await orDamaged(() => readWorkbook(checked, { trim: false }));
    return sheets.map(({ sheet, data }) => ({ name: sheet, ...valuesTable(data, scoreHeaders) }));
};
