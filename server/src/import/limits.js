import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from "../../../core/src/limits.js";
import { tooLarge } from "../errors.js";

const MEGABYTE = 1024 * 1024;

/** How far down a sheet its header may be. */
export const HEADER_SEARCH_ROWS = 30;

/** What a file may hold. All but the first two keep a small file from unfolding into more than memory holds. */
export const LIMITS = {
    bytes: { max: MAX_IMPORT_BYTES, unit: "MB", per: MEGABYTE },
    rows: { max: MAX_IMPORT_ROWS, unit: "rows" },
    columns: { max: 2000, unit: "columns" },
    cells: { max: 6_000_000, unit: "cells" },
    elements: { max: 1_000_000, unit: "XML elements" },
    depth: { max: 64, unit: "levels of nesting" },
    entries: { max: 2000, unit: "files packed in it" },
    unpackedBytes: { max: 150 * MEGABYTE, unit: "MB when unpacked", per: MEGABYTE },
};

/**
 * Refuses the file when an amount is past its limit.
 * @param {keyof typeof LIMITS} limit
 * @param {number} amount
 */
export const checkLimit = (limit, amount) => {
    const { max, unit, per = 1 } = LIMITS[limit];
    if (amount <= max) return;
    const shown = (max / per).toLocaleString("en");
    throw tooLarge(`The file has more than ${shown} ${unit}. Split it, or leave out what is not needed.`);
};
