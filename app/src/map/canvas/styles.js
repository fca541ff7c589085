import { StyleSheet } from "react-native";
import { colors, radii, sizes } from "../../theme/theme";

export const styles = StyleSheet.create({
    // The z-index keeps Leaflet's panes under whatever floats over the map.
    canvas: { flex: 1, zIndex: 0, backgroundColor: colors.sea },
    target: { width: sizes.target, height: sizes.target, alignItems: "center", justifyContent: "center" },
    cluster: {
        alignItems: "center",
        justifyContent: "center",
        borderWidth: sizes.pinBorder,
        borderColor: colors.surface,
        borderRadius: radii.round,
        backgroundColor: colors.action,
    },
});
