import { makeStyles } from "../../theme/makeStyles";
import { radii, sizes } from "../../theme/theme";

export const useStyles = makeStyles(({ colors }) => ({
    // The z-index keeps Leaflet's panes under whatever floats over the map.
    canvas: { flex: 1, zIndex: 0, backgroundColor: colors.sea },
    target: { width: sizes.target, height: sizes.target, alignItems: "center", justifyContent: "center" },
    cluster: {
        alignItems: "center",
        justifyContent: "center",
        borderWidth: sizes.pinBorder,
        borderColor: colors.surface,
        borderRadius: radii.round,
        backgroundColor: colors.actionFill,
    },
}));
