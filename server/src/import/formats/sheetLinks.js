import { LINK_SUFFIX } from "../columns.js";
import { checkLimit } from "../limits.js";
import { visitElements } from "./xml.js";

const LINK_FORMULA = /^\s*HYPERLINK\(\s*"([^"]*)"/i;
const RANGE = /^([A-Z]{1,3})(\d{1,7})(?::[A-Z]{1,3}(\d{1,7}))?/;

/**
 * A column's number, from 1, by its letters.
 * @param {string} letters
 */
export const columnNumber = (letters) =>
    [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/**
 * The targets in a workbook's `.rels` part, by their ids.
 * @param {Buffer | string} [part]
 */
export const readRelations = (part) => {
    const targets = new Map();
    if (part) visitElements(String(part), ({ attribute }) => targets.set(attribute("Id"), attribute("Target")));
    return targets;
};

const findLinks = (xml, targets) => {
    const links = [];
    const add = (range, url) => {
        const [, letters, top, bottom = top] = range?.match(RANGE) ?? [];
        if (letters && /^https?:/i.test(url)) links.push({ column: columnNumber(letters) - 1, top, bottom, url });
    };
    // Only these few tags are read, since the sheet has been parsed once already.
    for (const [tag] of xml.matchAll(/<(?:\w+:)?hyperlink\s[^<>]*>/g)) {
        visitElements(tag.replace(/\/?>$/, "/>"), ({ attribute }) => {
            const [url, fragment] = [targets.get(attribute("id")), attribute("location")];
            add(attribute("ref"), url && fragment ? `${url}#${fragment}` : url);
        });
    }
    for (const [, range, formula] of xml.matchAll(/\sr="(\w+)"[^<>]*>\s*(<f[^<>]*>HYPERLINK[^<>]*<\/f>)/gi)) {
        visitElements(formula, ({ text }) => add(range, text.match(LINK_FORMULA)?.[1]));
    }
    return links;
};

/**
 * Gives each column whose cells have links behind their text a second column, which holds the links.
 * @param {import("./readTable.js").Table} table
 * @param {Buffer | string} sheet The sheet's part
 * @param {Buffer} [relations] Its `.rels` part
 */
export const addLinkColumns = (table, sheet, relations) => {
    if (!sheet.includes("yperlink") && !sheet.includes("HYPERLINK")) return table;
    const rowsByNumber = new Map(table.rows.map((row) => [row.number, row]));
    const [headers, added] = [[...table.headers], new Map()];
    let covered = 0;
    for (const { column, top, bottom, url } of findLinks(String(sheet), readRelations(relations))) {
        checkLimit("cells", (covered += Math.max(1, bottom - top)));
        for (let number = Number(top); number <= bottom; number++) {
            const cells = rowsByNumber.get(number)?.cells;
            if (!cells?.[column] || cells[column] === url || !table.headers[column]) continue;
            if (!added.has(column)) added.set(column, headers.push(table.headers[column] + LINK_SUFFIX) - 1);
            cells[added.get(column)] = url;
        }
    }
    return { ...table, headers };
};
