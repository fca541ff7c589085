import { makeStyles } from "../../theme/makeStyles";
import { radii, spacing } from "../../theme/theme";
import { MARKER_SIZES } from "../domain/markerSizes";
import { MARKER_COLORS } from "./markerLooks";

/** From the middle of a pin to the bottom of its name. */
export const NAME_DROP = MARKER_SIZES.pin / 2 + MARKER_SIZES.nameHeight;

const centred = { alignItems: "center", justifyContent: "center" };

export const useStyles = makeStyles(({ colors }) => ({
    // The z-index keeps Leaflet's panes under whatever floats over the map.
    canvas: { flex: 1, zIndex: 0, backgroundColor: colors.sea },
    centred,
    overlay: { position: "absolute" },
    disc: { ...centred, borderWidth: 2, borderColor: MARKER_COLORS.edge, borderRadius: radii.round },
    tiny: { borderWidth: 1 },
    squared: { borderRadius: radii.tag },
    nameFrame: { height: NAME_DROP, justifyContent: "flex-end" },
    name: {
        fontSize: MARKER_SIZES.nameText,
        lineHeight: MARKER_SIZES.nameHeight,
        textAlign: "center",
        textShadowColor: colors.land,
        textShadowRadius: spacing.xxs,
        textShadowOffset: { width: 0, height: 0 },
    },
    station: {
        ...centred,
        width: MARKER_SIZES.station,
        height: MARKER_SIZES.station,
        borderRadius: spacing.xxs,
        backgroundColor: colors.floatingFill,
    },
}));
