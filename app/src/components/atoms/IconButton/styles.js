import { StyleSheet } from "react-native";
import { colors, radii, shadows, sizes } from "../../../theme/theme";

export const styles = StyleSheet.create({
    target: { alignItems: "center" },
    face: {
        width: sizes.target,
        height: sizes.target,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radii.round,
    },
    header: { width: sizes.headerButton, height: sizes.headerButton, backgroundColor: colors.headerControl },
    quiet: { backgroundColor: colors.actionTint, borderRadius: radii.button },
    floating: { backgroundColor: colors.surface, ...shadows.floating },
});
