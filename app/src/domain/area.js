import { isWithin, metresBetween } from "@foodmap/core/geo";
import { itemsOf } from "./filters.js";

/**
 * @typedef {import("./filters.js").Selection} Selection
 * @typedef {{ west: number, south: number, east: number, north: number }} Bounds
 */

/**
 * @param {Selection} selection
 * @param {Bounds} bounds
 */
export const itemsIn = (selection, bounds) => itemsOf(selection).filter((item) => isWithin(item, bounds));

/**
 * @param {Selection} selection
 * @param {Bounds} bounds
 */
export const countIn = (selection, bounds) => itemsIn(selection, bounds).length;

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
