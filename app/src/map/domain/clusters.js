import { boundsAround, itemsIn } from "./area.js";
import { createLayer } from "./layer.js";
import { oncePer } from "../../domain/collections/memo.js";
import { pick } from "../../domain/collections/order.js";
import { MAX_ZOOM, MIN_ZOOM, xOf, yOf } from "../../domain/geometry/projection.js";

/**
 * @typedef {import("../../domain/filters/filters.js").Selection} Selection
 * @typedef {{ lat: number, lng: number, zoom: number }} View
 *
 * @typedef {object} Marker
 * @property {string} key A pin's is its restaurant's id
 * @property {number} lat
 * @property {number} lng
 * @property {number} count
 * @property {object} [item] A pin's restaurant
 * @property {number} [zoom] The zoom that a cluster was made for
 */

const STREET_ZOOM = 16;
const LAYERS_PER_ZOOM = 4;

// A phone's map reports a zoom a hair under the one that it was sent to. The gap between markers covers this.
const ZOOM_SLACK = 0.05;

const layersOf = oncePer(() => []);

const layerAt = (selection, zoom) => {
    const step = ((zoom < MIN_ZOOM ? MIN_ZOOM : zoom > MAX_ZOOM ? MAX_ZOOM : zoom + ZOOM_SLACK) * LAYERS_PER_ZOOM) | 0;
    return (layersOf(selection)[step] ??= createLayer(selection, step / LAYERS_PER_ZOOM));
};

const markerAt = (selection, { lat, lng }, zoom) => layerAt(selection, zoom).markerAt(xOf(lng), yOf(lat));

const itemsAt = (selection, point) => itemsIn(selection, boundsAround([point]));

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
    itemsAt(selection, item).some(({ id }) => id === item.id) ? markerAt(selection, item, zoom) : undefined;

/**
 * The restaurants that a marker stands for.
 * @param {Selection} selection
 * @param {Marker} marker
 */
export const membersOf = (selection, marker) => {
    const { item, lat, lng, zoom } = marker;
    if (item) return [item];
    // A tap can land just after a sync or a status has taken the cluster away.
    if (itemsAt(selection, marker).length === 0) return [];
    return pick(selection.source.items, layerAt(selection, zoom).rowsAt(xOf(lng), yOf(lat)));
};

/**
 * What tapping a cluster does: zoom in by whole steps until it splits, or list it when it never does.
 * @param {Selection} selection
 * @param {Marker} marker
 * @returns {{ view: View } | { items: object[] }}
 */
export const expand = (selection, marker) => {
    const items = membersOf(selection, marker);
    for (let { zoom } = marker; zoom < MAX_ZOOM;) {
        zoom = Math.min(zoom + 1, MAX_ZOOM);
        if (items.some((item) => markerAt(selection, item, zoom) !== markerAt(selection, items[0], zoom))) {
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
