import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../../../theme/theme";

const filled = (color) => ({ backgroundColor: color, borderColor: color });

export const styles = StyleSheet.create({
    tag: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.xxs,
        maxWidth: "100%",
        paddingHorizontal: spacing.xs,
        paddingVertical: spacing.xxs / 2,
        borderWidth: sizes.border,
        borderRadius: radii.tag,
    },
    title: { flexShrink: 1 },
    open: filled(colors.openTint),
    closed: filled(colors.closedTint),
    unknown: { borderColor: colors.inputBorder },
    warning: filled(colors.warningTint),
    danger: filled(colors.dangerTint),
    info: filled(colors.selectionTint),
});
