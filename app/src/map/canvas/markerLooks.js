// Node reads this file too, to draw the phone's pin images, so its imports have extensions.
import { oncePer } from "../../domain/collections/memo.js";
import { light } from "../../theme/light.js";
import { fontSizes, sizes } from "../../theme/theme.js";

const { colors } = light;

const solid = (fill, icon) => ({ fill, icon, ink: colors.onAction, border: colors.surface });
const hollow = (icon) => ({ fill: colors.surface, icon, ink: colors.muted, border: colors.muted });

/** Every kind of pin. Each state differs from the others in shape or glyph as well as in colour. */
export const PIN_LOOKS = {
    restaurantOpen: solid(colors.open, "restaurant"),
    restaurantClosing: { ...solid(colors.open, "restaurant"), dot: colors.warningDot },
    restaurantUnknown: hollow("restaurant-outline"),
    awardOpen: solid(colors.open, "trophy"),
    awardClosing: { ...solid(colors.open, "trophy"), dot: colors.warningDot },
    awardUnknown: hollow("trophy-outline"),
    closed: solid(colors.muted, "moon"),
    gone: solid(colors.muted, "close"),
};

/**
 * The key in `PIN_LOOKS` for a pin.
 * @param {{ state?: string, closingSoon?: boolean }} marker
 * @param {"restaurant" | "award"} glyph
 */
export const pinLookOf = ({ state, closingSoon }, glyph) => {
    if (state === "closed") return "closed";
    if (state === "permanently_closed") return "gone";
    if (state === "open") return `${glyph}${closingSoon ? "Closing" : "Open"}`;
    return `${glyph}Unknown`;
};

/**
 * A cluster's diameter, and the size of its count.
 * @param {number} count
 */
export const clusterLookOf = (count) => ({
    diameter: count < 100 ? sizes.cluster : sizes.largeCluster,
    fontSize: count < 1000 ? fontSizes.label : fontSizes.tag,
});

// Translating a label for every cluster was a third of the time that a redraw took.
const clusterLabels = oncePer(() => ({}));

/**
 * What a screen reader says for a marker.
 * @param {{ count: number, label?: string }} marker
 * @param {Function} t
 */
export const labelOf = ({ count, label }, t) => label ?? (clusterLabels(t)[count] ??= t("canvas.cluster", { count }));

/** @param {{ count: number, state?: string }} marker */
export const testIdOf = ({ count, state = "unknown" }) => (count > 1 ? "cluster" : `pin-${state}`);
