import { boundsAround, itemsIn } from "./area.js";
import { createLayer } from "./layer.js";
import { oncePer } from "../../domain/collections/memo.js";
import { pick } from "../../domain/collections/order.js";
import { MAX_ZOOM, MIN_ZOOM, toX, toY } from "../../domain/geometry/projection.js";

/**
 * @typedef {import("../../domain/filters/filters.js").Selection} Selection
 * @typedef {{ lat: number, lng: number, zoom: number }} View
 *
 * @typedef {object} Marker
 * @property {string} key A pin's is its restaurant's id
 * @property {number} lat
 * @property {number} lng
 * @property {number} x As `projection.js` gives it
 * @property {number} y
 * @property {number} count
 * @property {object} [item] A pin's restaurant
 * @property {number} [zoom] The zoom that a cluster was made for
 * @property {object[]} [members] The restaurants of a cluster among dots
 */

const STREET_ZOOM = 16;
const LAYERS_PER_ZOOM = 4;

// A phone's map reports a zoom a hair under the one that it was sent to. The gap between markers covers this.
const ZOOM_SLACK = 0.05;

/**
 * The zoom that markers are worked out for: one of a few, and no closer than the map's own.
 * @param {number} zoom
 */
export const snapZoom = (zoom) =>
    (((zoom < MIN_ZOOM ? MIN_ZOOM : zoom > MAX_ZOOM ? MAX_ZOOM : zoom + ZOOM_SLACK) * LAYERS_PER_ZOOM) | 0) /
    LAYERS_PER_ZOOM;

const layersBySelection = oncePer(() => []);

/**
 * A selection's clusters at a zoom.
 * @param {Selection} selection
 * @param {number} zoom
 */
export const layerAt = (selection, zoom) => {
    const snapped = snapZoom(zoom);
    return (layersBySelection(selection)[snapped * LAYERS_PER_ZOOM] ??= createLayer(selection, snapped));
};

const markerAt = (selection, { lat, lng }, zoom) => layerAt(selection, zoom).markerAt(toX(lng), toY(lat));

const itemsAt = (selection, point) => itemsIn(selection, boundsAround([point]));

/**
 * The pin or cluster that holds a restaurant, or undefined when the selection lacks it.
 * @param {Selection} selection
 * @param {object} item
 * @param {number} zoom
 * @returns {Marker | undefined}
 */
export const findMarker = (selection, item, zoom) =>
    itemsAt(selection, item).some(({ id }) => id === item.id) ? markerAt(selection, item, zoom) : undefined;

/**
 * The restaurants that a marker stands for.
 * @param {Selection} selection
 * @param {Marker} marker
 */
export const listMembers = (selection, marker) => {
    const { item, lat, lng, zoom } = marker;
    if (item) return [item];
    if (marker.members) return marker.members;
    // A tap can land just after a sync or a status has taken the cluster away.
    if (itemsAt(selection, marker).length === 0) return [];
    return pick(selection.source.items, layerAt(selection, zoom).rowsAt(toX(lng), toY(lat)));
};

/**
 * The one of a view's markers that stands for a restaurant.
 * @param {Selection} selection
 * @param {Marker[]} markers
 * @param {object} item
 */
export const findHolder = (selection, markers, item) => {
    const cluster = markers.find(({ count, members }) => count > 1 && !members);
    const key = (cluster && findMarker(selection, item, cluster.zoom)?.key) ?? item.id;
    return markers.find((marker) => marker.key === key || marker.members?.includes(item));
};

/**
 * What tapping a cluster does: zoom in by whole steps until it splits, or list it when it never does.
 * @param {Selection} selection
 * @param {Marker} marker
 * @returns {{ view: View } | { items: object[] }}
 */
export const expand = (selection, marker) => {
    const items = listMembers(selection, marker);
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
export const cameraShowing = (selection, item) => {
    let zoom = STREET_ZOOM;
    while (zoom < MAX_ZOOM && findMarker(selection, item, zoom)?.count > 1) zoom++;
    return { lat: item.lat, lng: item.lng, zoom };
};
