import { boundsAround } from "./area.js";
import { createLayer } from "./layer.js";
import { oncePer } from "./memo.js";
import { pick } from "./order.js";
import { MAX_ZOOM, MIN_ZOOM, xOf, yOf } from "./projection.js";

/**
 * @typedef {import("./filters.js").Selection} Selection
 * @typedef {{ lat: number, lng: number, zoom: number }} View
 *
 * @typedef {object} Marker
 * @property {string} key A pin's is its restaurant's id
 * @property {number} lat
 * @property {number} lng
 * @property {number} count
 * @property {object} [item] A pin's restaurant
 * @property {number} [zoom] The whole zoom that a cluster belongs to
 */

const STREET_ZOOM = 16;

// A phone's map reports a zoom a hair under the one that it was sent to. The gap between markers covers this.
const ZOOM_SLACK = 0.05;

const layersOf = oncePer(() => []);

const layerAt = (selection, zoom) => {
    const whole = zoom < MIN_ZOOM ? MIN_ZOOM : zoom > MAX_ZOOM ? MAX_ZOOM : (zoom + ZOOM_SLACK) | 0;
    return (layersOf(selection)[whole] ??= createLayer(selection, whole));
};

const markerAt = (selection, { lat, lng }, zoom) => layerAt(selection, zoom).markerAt(xOf(lng), yOf(lat));

const holds = ({ source, rows }, { id }) => rows.some((row) => source.items[row].id === id);

/**
 * The pins and clusters in a view, and those just past its edge.
 * @param {Selection} selection
 * @param {{ bounds: import("./area.js").Bounds, zoom: number }} view
 * @returns {Marker[]}
 */
export const markersIn = (selection, { bounds, zoom }) =>
    layerAt(selection, zoom).markersIn(xOf(bounds.west), yOf(bounds.north), xOf(bounds.east), yOf(bounds.south));

/**
 * The pin or cluster that holds a restaurant, or undefined when the selection lacks it.
 * @param {Selection} selection
 * @param {object} item
 * @param {number} zoom
 * @returns {Marker | undefined}
 */
export const markerOf = (selection, item, zoom) =>
    holds(selection, item) ? markerAt(selection, item, zoom) : undefined;

/**
 * The restaurants that a marker stands for.
 * @param {Selection} selection The one that gave the marker
 * @param {Marker} marker
 */
export const membersOf = (selection, { item, lat, lng, zoom }) =>
    item ? [item] : pick(selection.source.items, layerAt(selection, zoom).rowsAt(xOf(lng), yOf(lat)));

/**
 * What tapping a cluster does: go to the first view in which it splits, or list it when none does.
 * @param {Selection} selection The one that gave the marker
 * @param {Marker} marker
 * @returns {{ view: View } | { items: object[] }}
 */
export const expand = (selection, marker) => {
    const items = membersOf(selection, marker);
    for (let zoom = marker.zoom + 1; zoom <= MAX_ZOOM; zoom++) {
        const first = markerAt(selection, items[0], zoom);
        if (items.some((item) => markerAt(selection, item, zoom) !== first)) {
            const { west, south, east, north } = boundsAround(items);
            return { view: { lat: (south + north) / 2, lng: (west + east) / 2, zoom } };
        }
    }
    return { items };
};

/**
 * The view that shows a restaurant: its street, or as much closer as it takes to stand alone.
 * @param {Selection} selection
 * @param {object} item
 * @returns {View}
 */
export const viewOf = (selection, item) => {
    let zoom = STREET_ZOOM;
    while (zoom < MAX_ZOOM && markerOf(selection, item, zoom)?.count > 1) zoom++;
    return { lat: item.lat, lng: item.lng, zoom };
};
