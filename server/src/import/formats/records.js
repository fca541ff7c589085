import { hoursFromStructure } from "../../hours/structured.js";
import { checkLimit } from "../limits.js";

/** @param {unknown} value */
export const isObject = (value) => typeof value === "object" && value !== null && !Array.isArray(value);

const AMOUNT_PART = /^(min|max|from|to|currency)$/i;
const DAY_LINES = /^週一 .*\n週二 |^Mo |^24\/7$/;
const HOURS_KEY = /hours|time|periods|schedule|時間|時段/i;

// `{ min: 200, max: 400 }` as "200-400". In columns of their own, its parts would no longer belong together.
const readAmountRange = (object) => {
    const [from, to] = [object.min ?? object.from, object.max ?? object.to];
    const isRange = Object.keys(object).every((key) => AMOUNT_PART.test(key)) && [from, to].every(Number.isFinite);
    return isRange ? `${from}-${to}` : undefined;
};

const hasStructure = (value) =>
    isObject(value) || (Array.isArray(value) && value.some((item) => typeof item === "object" && item !== null));

// A value that must stay in one cell, as `[header, text]`.
const readWhole = (value, path, isKnownHeader) => {
    const amounts = isObject(value) && readAmountRange(value);
    if (amounts) return [path, amounts];
    if (!hasStructure(value) && !HOURS_KEY.test(path)) return undefined;
    const hours = hoursFromStructure(value);
    if (hours && isKnownHeader(path)) return [path, hours];
    if (hours && DAY_LINES.test(hours)) return [`${path}.hours`, hours];
    // Its times must not reach a column without their days. Kept as JSON, the row says that they were left out.
    const keys = Object.keys(value);
    const isNumbered = keys.length > 0 && keys.every((key) => /^\d+$/.test(key));
    return isNumbered && HOURS_KEY.test(path) ? [path, JSON.stringify(value)] : undefined;
};

// `{ a: { b: [1, 2] } }` gives the column "a.b" the values 1 and 2.
const visitLeaves = (value, path, visit, isKnownHeader) => {
    if (typeof value !== "object" || value === null) return visit(path, String(value ?? ""));
    const whole = path && readWhole(value, path, isKnownHeader);
    if (whole) return visit(...whole);
    if (Array.isArray(value)) {
        if (value.length === 0) visit(path, "");
        for (const item of value) visitLeaves(item, path, visit, isKnownHeader);
    } else {
        for (const key of Object.keys(value))
            visitLeaves(value[key], path ? `${path}.${key}` : key, visit, isKnownHeader);
    }
};

/** Makes a table of objects, one at a time. Rows are numbered from 1, and a list within a cell has one item a line. */
export class RecordsTable {
    #columns = new Map();
    #rows = [];
    #cellCount = 0;
    #isKnownHeader;

    /** @param {Pick<import("../columns.js").HeaderRules, "isKnownHeader">} rules */
    constructor({ isKnownHeader }) {
        this.#isKnownHeader = isKnownHeader;
    }

    /** @param {unknown} record */
    add(record) {
        const cells = [];
        const fill = (header, text) => {
            if (!this.#columns.has(header)) checkLimit("columns", this.#columns.set(header, this.#columns.size).size);
            const column = this.#columns.get(header);
            cells[column] = cells[column] && text ? `${cells[column]}\n${text}` : cells[column] || text;
        };
        visitLeaves(record, "", fill, this.#isKnownHeader);
        checkLimit("cells", (this.#cellCount += cells.length));
        checkLimit("rows", this.#rows.push({ number: this.#rows.length + 1, cells }));
    }

    /** @returns {import("./readTable.js").Table} */
    finish() {
        return { headers: [...this.#columns.keys()], rows: this.#rows };
    }
}

/**
 * The table in a list of objects.
 * @param {unknown[]} records
 * @param {import("../columns.js").HeaderRules} rules
 */
export const recordsTable = (records, rules) => {
    const table = new RecordsTable(rules);
    for (const record of records) table.add(record);
    return table.finish();
};
