import { StyleSheet } from "react-native";
import { colors, radii, shadows, spacing } from "../../../theme/theme";

export const styles = StyleSheet.create({
    button: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.xs,
        paddingHorizontal: spacing.xl,
        paddingVertical: spacing.sm,
        borderRadius: radii.button,
    },
    primary: { backgroundColor: colors.action },
    gradient: { borderRadius: radii.button },
    quiet: { backgroundColor: colors.actionTint },
    plain: { paddingHorizontal: spacing.sm },
    danger: { backgroundColor: colors.danger },
    floating: {
        backgroundColor: colors.heading,
        borderRadius: radii.round,
        paddingHorizontal: spacing.xxl,
        ...shadows.floating,
    },
    // Positioned, so that the web paints them over the gradient.
    icon: { position: "relative" },
    title: { position: "relative", flexShrink: 1, textAlign: "center" },
});
