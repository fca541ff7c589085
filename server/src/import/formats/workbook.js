import path from "node:path";
import { zipSync } from "fflate";
import readWorkbook from "read-excel-file/node";
import { checkLimit, HEADER_SEARCH_ROWS } from "../limits.js";
import { orDamaged } from "./archive.js";
import { valuesTable } from "./grid.js";
import { addLinkColumns, columnNumber, readRelations } from "./sheetLinks.js";
import { visitElements } from "./xml.js";

const ROW_OR_CELL = /<(?:\w+:)?(row|c)\s[^<>]*>/g;
const ADDRESS = /\sr\s*=\s*["']([A-Z]*)([^"']*)/;
const EXCEL_ROWS = 2 ** 20;
const MERGED_RANGE = /<(?:\w+:)?mergeCell\s+ref\s*=\s*["']([A-Z]{1,3})(\d{1,7}):([A-Z]{1,3})(\d{1,7})/g;

// The reader fills every gap up to a sheet's furthest cell, so that cell decides how much memory it takes.
const countCells = (part) => {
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

// The reader does not tell of merged cells or links, so they are looked up in each sheet's own parts.
const findSheetFiles = (parts) => {
    const [targets, files] = [readRelations(parts["xl/_rels/workbook.xml.rels"]), new Map()];
    visitElements(String(parts["xl/workbook.xml"]), ({ name, attribute }) => {
        if (name === "sheet") files.set(attribute("name"), path.posix.basename(targets.get(attribute("id")) ?? ""));
    });
    return files;
};

const mergedRangesIn = (part) =>
    Array.from(part.toString("latin1").matchAll(MERGED_RANGE), ([, left, top, right, bottom], count) => {
        checkLimit("elements", count);
        return { top: top - 1, bottom: Number(bottom), left: columnNumber(left) - 1, right: columnNumber(right) };
    });

// A merged cell is stored once, and means the same in every row and column that it covers.
const spreadMergedCells = (rows, part) => {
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
 * @param {(headers: string[]) => number} scoreHeaders
 * @returns {Promise<import("./readTable.js").Table[]>}
 */
export const readSheets = async (parts, scoreHeaders) => {
    checkLimit(
        "cells",
        Object.values(parts).reduce((cells, part) => cells + countCells(part), 0),
    );
    // Packed again, so that the reader gets only the bytes that were checked.
    const checked = Buffer.from(zipSync(parts, { level: 0 }).buffer);
    const sheets = await orDamaged(() => readWorkbook(checked, { trim: false }));
    return orDamaged(() => {
        const files = findSheetFiles(parts);
        return sheets.map(({ sheet: name, data }) => {
            const part = parts[`xl/worksheets/${files.get(name)}`] ?? "";
            const table = valuesTable(spreadMergedCells(data, part), scoreHeaders);
            return { name, ...addLinkColumns(table, part, parts[`xl/worksheets/_rels/${files.get(name)}.rels`]) };
        });
    });
};
