import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../../../theme/theme";

export const styles = StyleSheet.create({
    target: { maxWidth: "100%", paddingVertical: spacing.xxs },
    chip: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.xxs,
        minHeight: sizes.pill,
        paddingHorizontal: spacing.lg,
        borderWidth: sizes.border,
        borderColor: colors.inputBorder,
        borderRadius: radii.pill,
        backgroundColor: colors.surface,
    },
    on: { borderColor: colors.action, backgroundColor: colors.action },
    faint: { borderColor: colors.divider },
    title: { flexShrink: 1 },
});
