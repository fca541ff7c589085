import { checkLimit } from "../limits.js";
import { rangeIn } from "./ranges.js";

/** @param {unknown} value */
export const isObject = (value) => typeof value === "object" && value !== null && !Array.isArray(value);

// `{ a: { b: [1, 2] } }` gives the column "a.b" the values 1 and 2.
const visitLeaves = (value, path, visit) => {
    if (Array.isArray(value)) {
        for (const item of value) visitLeaves(item, path, visit);
    } else if (isObject(value)) {
        const range = path && rangeIn(value);
        if (range) return visit(range.hasNumberedDay ? `${path}.byDayNumber` : path, range.text);
        for (const [key, item] of Object.entries(value)) visitLeaves(item, path ? `${path}.${key}` : key, visit);
    } else {
        visit(path, String(value ?? ""));
    }
};

/**
 * The table in a list of objects. Rows are numbered from 1, and a list within a cell has one item a line.
 * @param {unknown[]} records
 * @returns {import("./readTable.js").Table}
 */
export const recordsTable = (records) => {
    checkLimit("rows", records.length);
    const columns = new Map();
    let cellCount = 0;
    const rows = records.map((record, index) => {
        const cells = [];
        visitLeaves(record, "", (header, text) => {
            if (!columns.has(header)) {
                columns.set(header, columns.size);
                checkLimit("columns", columns.size);
            }
            const column = columns.get(header);
            if (text !== "") cells[column] = cells[column] ? `${cells[column]}\n${text}` : text;
        });
        checkLimit("cells", (cellCount += cells.length));
        return { number: index + 1, cells };
    });
    return { headers: [...columns.keys()], rows };
};
