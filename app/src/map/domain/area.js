import { isWithin, metresBetween } from "@foodmap/core/geo";
import { CELL_PIXELS, codeOf, firstFrom } from "../../domain/geometry/curve.js";
import { itemsOf } from "../../domain/filters/filters.js";
import { xOf, yOf } from "../../domain/geometry/projection.js";

/**
 * @typedef {import("../../domain/filters/filters.js").Selection} Selection
 * @typedef {{ west: number, south: number, east: number, north: number }} Bounds
 */

/**
 * The restaurants within some bounds. It looks only at the few stretches of the curve that cover them.
 * @param {Selection} selection
 * @param {Bounds} bounds
 */
export const itemsIn = ({ source: { items, codes }, rows }, bounds) => {
    const edges = [xOf(bounds.west), yOf(bounds.north), xOf(bounds.east), yOf(bounds.south)];
    const [left, top, right, bottom] = edges.map((pixels) => (pixels / CELL_PIXELS) | 0);
    // Squares of 2^bits cells, so that at most five cover the longer side.
    const bits = 32 - Math.clz32(Math.max(right - left, bottom - top, 0) >> 2);
    const codesPerSquare = 4 ** bits;
    const found = [];
    for (let line = top >> bits; line <= bottom >> bits; line++) {
        for (let column = left >> bits; column <= right >> bits; column++) {
            const firstCode = codeOf(column, line) * codesPerSquare;
            const start = firstFrom(codes, rows, firstCode, 0, rows.length);
            const end = firstFrom(codes, rows, firstCode + codesPerSquare, start, rows.length);
            for (let at = start; at < end; at++) if (isWithin(items[rows[at]], bounds)) found.push(items[rows[at]]);
        }
    }
    return found;
};

/**
 * @param {{ lat: number, lng: number }[]} points At least one
 * @returns {Bounds}
 */
export const boundsAround = (points) => {
    const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
    points.forEach(({ lat, lng }) => {
        if (lng < bounds.west) bounds.west = lng;
        if (lng > bounds.east) bounds.east = lng;
        if (lat < bounds.south) bounds.south = lat;
        if (lat > bounds.north) bounds.north = lat;
    });
    return bounds;
};

/**
 * @param {Selection} selection
 * @returns {Bounds | undefined} Undefined for an empty selection
 */
export const boundsOf = (selection) => (selection.count > 0 ? boundsAround(itemsOf(selection)) : undefined);

/**
 * @param {Selection} selection
 * @param {{ lat: number, lng: number }} position
 * @returns {object | undefined} Undefined for an empty selection
 */
export const nearestTo = (selection, position) => {
    let nearest;
    let least = Infinity;
    itemsOf(selection).forEach((item) => {
        const metres = metresBetween(position, item);
        if (metres < least) [nearest, least] = [item, metres];
    });
    return nearest;
};
