import { strToU8, zipSync } from "fflate";
import { readList } from "../../../src/import/readList.js";

const MAIN = "http://schemas.openxmlformats.org/spreadsheetml/2006/main";
const RELATIONS = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";

/** A zip file of texts or bytes, by path. */
export const zipOf = (files) =>
    Buffer.from(
        zipSync(
            Object.fromEntries(
                Object.entries(files).map(([name, data]) => [name, typeof data === "string" ? strToU8(data) : data]),
            ),
            { mtime: "2026-01-01" },
        ),
    );

const cellXml = (value, column, row) => {
    const address = `${String.fromCharCode(65 + column)}${row + 1}`;
    if (value === "") return "";
    return typeof value === "number"
        ? `<c r="${address}"><v>${value}</v></c>`
        : `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
};

const rowsXml = (rows) =>
    rows
        .map(
            (cells, row) =>
                `<row r="${row + 1}">${cells.map((value, column) => cellXml(value, column, row)).join("")}</row>`,
        )
        .join("");

/** The parts of a workbook. Each sheet is rows of values, or the XML of its rows, and may have merged ranges. */
export const workbookParts = (sheets, merged = {}) => {
    const each = (write) => Object.keys(sheets).map((name, index) => write(name, index + 1));
    const listed = each((name, n) => `<sheet name="${name}" sheetId="${n}" r:id="r${n}"/>`).join("");
    const related = each(
        (_, n) => `<Relationship Id="r${n}" Type="${RELATIONS}/worksheet" Target="worksheets/s${n}.xml"/>`,
    );
    const sheetXml = (rows, ranges = []) =>
        `<worksheet xmlns="${MAIN}"><sheetData>${Array.isArray(rows) ? rowsXml(rows) : rows}</sheetData>` +
        `<mergeCells>${ranges.map((range) => `<mergeCell ref="${range}"/>`).join("")}</mergeCells></worksheet>`;
    return {
        "xl/workbook.xml": `<workbook xmlns="${MAIN}" xmlns:r="${RELATIONS}"><sheets>${listed}</sheets></workbook>`,
        "xl/_rels/workbook.xml.rels": `<Relationships>${related.join("")}</Relationships>`,
        ...Object.fromEntries(each((name, n) => [`xl/worksheets/s${n}.xml`, sheetXml(sheets[name], merged[name])])),
    };
};

/** An .xlsx file. */
export const workbookOf = (sheets, merged) => zipOf(workbookParts(sheets, merged));

/** A KML document around some XML. */
export const kmlOf = (inner) =>
    `<?xml version="1.0" encoding="UTF-8"?><kml xmlns="http://www.opengis.net/kml/2.2"><Document>${inner}</Document></kml>`;

/** The rows of a file as the importer reads them, with no database: each has `values`, or a `refusal` in English. */
export const readFileItems = async (kind, content, options) => {
    const { items } = await readList(kind, Buffer.from(content), { year: 2026, ...options }, Date.parse("2027-01-06"));
    return items.map((item) => ({ ...item, refusal: item.refusal?.message }));
};
