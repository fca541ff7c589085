// Restaurants are kept in the order of a Z-order curve through a grid of cells. A cell at any zoom is then one run of
// neighbours in that order, whatever the filter, so nothing has to be indexed again.
import { ascendingOrder, pick } from "../collections/order.js";
import { toX, toY } from "./projection.js";

/** A cell's side on screen, and the least distance between markers: a 44 px target and a gap. */
export const CELL_PIXELS = 48;

const SPREAD_BYTES = Int32Array.from({ length: 256 }, (_, byte) => parseInt(byte.toString(2), 4));

/**
 * A cell's place along the curve: the bits of its column and row, interleaved. Taiwan takes 31 bits.
 * @param {number} column
 * @param {number} row
 */
export const toCode = (column, row) =>
    (SPREAD_BYTES[column >> 8] << 17) |
    (SPREAD_BYTES[row >> 8] << 16) |
    (SPREAD_BYTES[column & 255] << 1) |
    SPREAD_BYTES[row & 255];

/**
 * Puts restaurants in curve order, with the position and the code of each.
 * @param {{ lat: number, lng: number }[]} restaurants
 */
export const alongCurve = (restaurants) => {
    const { length } = restaurants;
    const xs = new Array(length);
    const ys = new Array(length);
    const codes = new Array(length);
    for (let at = 0; at < length; at++) {
        const { lat, lng } = restaurants[at];
        const x = (xs[at] = toX(lng));
        const y = (ys[at] = toY(lat));
        codes[at] = toCode((x / CELL_PIXELS) | 0, (y / CELL_PIXELS) | 0);
    }
    const order = ascendingOrder(codes);
    return { items: pick(restaurants, order), xs: pick(xs, order), ys: pick(ys, order), codes: pick(codes, order) };
};

/**
 * The first place from `low` to `high` in `rows` whose code is at least `code`, else `high`.
 * @param {number[]} codes A source's codes
 * @param {number[]} rows A selection's rows
 * @param {number} code
 * @param {number} low
 * @param {number} high
 */
export const firstFrom = (codes, rows, code, low, high) => {
    while (low < high) {
        const middle = (low + high) >> 1;
        if (codes[rows[middle]] < code) low = middle + 1;
        else high = middle;
    }
    return low;
};

/**
 * Like `firstFrom`, but quick when the place is close after `start`, whose own code is lower.
 * @param {number[]} codes A source's codes
 * @param {number[]} rows A selection's rows
 * @param {number} code
 * @param {number} start
 */
export const nextFrom = (codes, rows, code, start) => {
    const { length } = rows;
    let low = start + 1;
    let high = low;
    while (high < length && codes[rows[high]] < code) {
        low = high + 1;
        high += high - start;
    }
    return low === high ? low : firstFrom(codes, rows, code, low, high < length ? high : length);
};
