import { oncePer } from "../../domain/collections/memo.js";
import { scaleAt } from "../../domain/geometry/projection.js";
import { growBox, rowsIn, toBox } from "./area.js";
import { layerAt, snapZoom } from "./clusters.js";
import { createDotLayer } from "./dotLayer.js";
import { MARKER_SIZES } from "./markerSizes.js";

/**
 * @typedef {object} Scene What there is to draw in a view.
 * @property {import("./clusters.js").Marker[]} markers Those that show, if only in part
 * @property {import("./clusters.js").Marker[]} outside Those past the edge that a name could still run into
 * @property {import("./area.js").Box} box Holds both
 * @property {number} zoom
 */

export const WALKING_ZOOM = 14;

const MOST_DOTS = 150;
// A pan that brings in a few more does not turn every dot back into a cluster.
const MOST_DOTS_WHILE_PANNING = 220;
const EDGE = MARKER_SIZES.pin / 2;
const SIDE_MARGIN = EDGE + (MARKER_SIZES.widestName + MARKER_SIZES.largeCluster) / 2;
const END_MARGIN = 2 * EDGE + MARKER_SIZES.nameHeight + MARKER_SIZES.largeCluster / 2;

const dotsByZoom = oncePer(() => new Map());

const findDots = (selection, zoom, inView, around) => {
    const known = dotsByZoom(selection);
    if (!known.has(zoom)) known.set(zoom, { layer: null, isShown: false });
    const dots = known.get(zoom);
    const most = dots.isShown ? MOST_DOTS_WHILE_PANNING : MOST_DOTS;
    dots.isShown = rowsIn(selection, inView, most + 1).length <= most;
    if (!dots.isShown) return undefined;
    return (dots.layer ??= createDotLayer(selection, zoom)).markersFor(rowsIn(selection, around));
};

/**
 * A marker for each restaurant at walking zoom, while there are not too many, and else clusters.
 * @param {import("../../domain/filters/filters.js").Selection} selection
 * @param {{ bounds: import("./area.js").Bounds, zoom: number }} view
 * @returns {Scene}
 */
export const findScene = (selection, { bounds, zoom }) => {
    const scale = scaleAt(zoom);
    const inView = toBox(bounds);
    const box = growBox(inView, SIDE_MARGIN * scale, END_MARGIN * scale);
    const snapped = snapZoom(zoom);
    const dots = snapped >= WALKING_ZOOM ? findDots(selection, snapped, inView, box) : undefined;
    const all = dots ?? layerAt(selection, zoom).markersIn(box);

    const { left, top, right, bottom } = growBox(inView, EDGE * scale, EDGE * scale);
    const markers = [];
    const outside = [];
    for (let at = 0, { length } = all; at < length; at++) {
        const marker = all[at];
        const { x, y } = marker;
        (x < left || x > right || y < top || y > bottom ? outside : markers).push(marker);
    }
    return { markers, outside, box, zoom };
};
