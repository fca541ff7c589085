import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from "../../../core/src/limits.js";
import { problem } from "../../../core/src/problems.js";
import { tooLarge } from "../errors.js";

const MEGABYTE = 1024 * 1024;

/** How far down a sheet its header may be. */
export const HEADER_SEARCH_ROWS = 30;

/** What a file may hold. All but the first three keep a small file from unfolding into more than memory holds. */
export const LIMITS = {
    bytes: { max: MAX_IMPORT_BYTES, code: "fileTooBig", per: MEGABYTE },
    rows: { max: MAX_IMPORT_ROWS, code: "tooManyRows" },
    videos: { max: 20_000, code: "tooManyVideos" },
    columns: { max: 2000, code: "tooManyColumns" },
    cells: { max: 6_000_000, code: "tooManyCells" },
    elements: { max: 4_000_000, code: "tooManyElements" },
    depth: { max: 64, code: "nestedTooDeep" },
    lists: { max: 300_000, code: "tooManyLists" },
    entries: { max: 2000, code: "tooManyPacked" },
    unpackedBytes: { max: 150 * MEGABYTE, code: "unpackedTooBig", per: MEGABYTE },
};

/**
 * Refuses the file when an amount is past its limit.
 * @param {keyof typeof LIMITS} limit
 * @param {number} amount
 */
export const checkLimit = (limit, amount) => {
    const { max, code, per = 1 } = LIMITS[limit];
    if (amount > max) throw tooLarge(problem(code, { max: (max / per).toLocaleString("en") }));
};
