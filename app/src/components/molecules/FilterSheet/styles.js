import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../../../theme/theme";

export const styles = StyleSheet.create({
    group: { gap: spacing.xs },
    chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xs },
    tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
    tile: {
        flexGrow: 1,
        flexBasis: "40%",
        flexDirection: "row",
        alignItems: "flex-start",
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs,
        borderWidth: sizes.border,
        borderColor: colors.inputBorder,
        borderRadius: radii.input,
    },
    tileOn: { borderColor: colors.action, backgroundColor: colors.action },
    tileWords: { flex: 1 },
    buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
    clear: { flexGrow: 1 },
    apply: { flexGrow: 3, flexShrink: 1, flexWrap: "wrap", alignContent: "center", columnGap: spacing.xxs },
    // Positioned, so that the web paints it over the button's gradient.
    total: { position: "relative" },
});
