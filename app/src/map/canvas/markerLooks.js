// Node reads this file too, to draw the phone's pin images, so its imports have extensions.
import { oncePer } from "../../domain/collections/memo.js";
import { light } from "../../theme/light.js";
import { MARKER_SIZES } from "../domain/markerSizes.js";

/**
 * @typedef {object} CanvasMarker
 * @property {string} key
 * @property {number} lat
 * @property {number} lng
 * @property {number} count Over 1 for a cluster
 * @property {number} [size] One of `MARKER_SIZES`. A full pin's by default
 * @property {string} [label] What a screen reader says
 * @property {string} [state]
 * @property {boolean} [closingSoon]
 * @property {boolean} [isWinner]
 * @property {boolean} [isSaved]
 * @property {string} [cuisine]
 * @property {number} [number] Shown in place of the cuisine's picture
 * @property {string} [name] Shown under the pin
 * @property {number} [nameWidth]
 */

/** Markers are the same in both themes, since a phone's are images. */
export const MARKER_COLORS = {
    edge: light.colors.surface,
    winner: light.colors.awardRing,
    saved: light.colors.dangerFill,
};

const { openFill, openTint, closedFill, closedTint, warningDot, surface } = light.colors;

/**
 * Each status differs from the others in more than colour: a pin by its badge, and a dot by its shape.
 * `fill` is a dot's or a numbered pin's, and `ground` lies behind a cuisine's picture.
 */
export const STATUS_LOOKS = {
    open: { ring: openFill, fill: openFill, ground: openTint, ink: surface, shape: "round" },
    closing: {
        ring: openFill,
        fill: openFill,
        ground: openTint,
        ink: surface,
        shape: "round",
        badge: { icon: "time", fill: warningDot },
    },
    unknown: { ring: closedFill, fill: surface, ground: surface, ink: closedFill, shape: "round", isHollow: true },
    closed: {
        ring: closedFill,
        fill: closedFill,
        ground: closedTint,
        ink: surface,
        shape: "square",
        isFaded: true,
        badge: { icon: "moon", fill: closedFill },
    },
    gone: {
        ring: closedFill,
        fill: closedFill,
        ground: closedTint,
        ink: surface,
        shape: "diamond",
        isFaded: true,
        badge: { icon: "close", fill: closedFill },
    },
};

/**
 * A marker's key in `STATUS_LOOKS`.
 * @param {CanvasMarker} marker
 */
export const getStatusKey = ({ state = "unknown", closingSoon }) =>
    state === "permanently_closed" ? "gone" : closingSoon ? "closing" : state;

/** @param {CanvasMarker} marker */
export const isDot = ({ size }) => size === MARKER_SIZES.dot;

/**
 * The name of the image of a dot, or of a full pin's ring.
 * @param {{ isDot: boolean, status: string, isWinner?: boolean, isSaved?: boolean }} look
 */
export const nameImage = (look) =>
    [look.isDot ? "dot" : "ring", look.status, look.isWinner && "winner", look.isSaved && "saved"]
        .filter(Boolean)
        .join("_");

/**
 * The size of a cluster's count.
 * @param {CanvasMarker} marker
 */
export const getCountSize = ({ size, count }) =>
    size === MARKER_SIZES.tinyCluster ? 10 : size === MARKER_SIZES.smallCluster || count >= 1000 ? 11 : 13;

// Translating a label for every cluster was a third of the time that a redraw took.
const clusterLabels = oncePer(() => ({}));

/**
 * What a screen reader says for a marker.
 * @param {CanvasMarker} marker
 * @param {Function} t
 */
export const getLabel = ({ count, label }, t) => label ?? (clusterLabels(t)[count] ??= t("canvas.cluster", { count }));

/** @param {CanvasMarker} marker */
export const getTestId = ({ count, state = "unknown" }) => (count > 1 ? "cluster" : `pin-${state}`);
