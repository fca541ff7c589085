import path from "node:path";
import { DOMParser } from "@xmldom/xmldom";
import { zipSync } from "fflate";
import readWorkbook from "read-excel-file/node";
import { checkLimit, HEADER_SEARCH_ROWS } from "../limits.js";
import { orDamaged } from "./archive.js";
import { valuesTable } from "./grid.js";

const ROW_OR_CELL = /<(?:\w+:)?(row|c)\s[^<>]*>/g;
const ADDRESS = /\sr\s*=\s*["']([A-Z]*)([^"']*)/;
const EXCEL_ROWS = 2 ** 20;
const BYTES_PER_ELEMENT = "<a/>".length;
const MERGED_RANGE = /<(?:\w+:)?mergeCell\s+ref\s*=\s*["']([A-Z]{1,3})(\d{1,7}):([A-Z]{1,3})(\d{1,7})/g;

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

const elementsIn = (part, tag) => {
    checkLimit("elements", part.length / BYTES_PER_ELEMENT);
    const document = new DOMParser({ onError: () => {} }).parseFromString(String(part).trimStart(), "text/xml");
    return Array.from(document.getElementsByTagNameNS("*", tag));
};

// The reader does not tell of merged cells, so they are looked up in each sheet's own part.
const sheetPartsByName = (parts) => {
    const targets = new Map(
        elementsIn(parts["xl/_rels/workbook.xml.rels"], "Relationship").map((relation) => [
            relation.getAttribute("Id"),
            parts[`xl/worksheets/${path.posix.basename(relation.getAttribute("Target"))}`],
        ]),
    );
    const idOf = (sheet) => Array.from(sheet.attributes).find(({ localName }) => localName === "id")?.value;
    const sheets = elementsIn(parts["xl/workbook.xml"], "sheet");
    return new Map(sheets.map((sheet) => [sheet.getAttribute("name"), targets.get(idOf(sheet))]));
};

const mergedRangesIn = (part) =>
    Array.from(part.toString("latin1").matchAll(MERGED_RANGE), ([, left, top, right, bottom], count) => {
        checkLimit("elements", count);
        return { top: top - 1, bottom: Number(bottom), left: columnNumber(left) - 1, right: columnNumber(right) };
    });

// A merged cell is stored once, and means the same in every row and column that it covers.
const spreadMergedCells = (rows, part = "") => {
    const ranges = mergedRangesIn(part).filter(({ top, left }) => (rows[top]?.[left] ?? null) !== null);
    let covered = 0;
    const spread = ({ top, bottom, left, right }) => {
        for (const cells of rows.slice(top, bottom)) {
            checkLimit("cells", (covered += Math.max(1, Math.min(right, cells.length) - left)));
            cells.fill(rows[top][left], left, right);
        }
    };
    const isWide = ({ left, right }) => right - left > 1;
    ranges.filter((range) => !isWide(range)).forEach(spread);
    // A wide cell that is alone in its row is a title.
    const isTitle = rows.map((cells) => cells.filter((cell) => cell !== null).length === 1);
    ranges.filter((range) => isWide(range) && !isTitle[range.top]).forEach(spread);
    return rows;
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
    const sheetParts = await orDamaged(() => sheetPartsByName(parts));
    return sheets.map(({ sheet, data }) => ({
        name: sheet,
        ...valuesTable(spreadMergedCells(data, sheetParts.get(sheet)), scoreHeaders),
    }));
};
