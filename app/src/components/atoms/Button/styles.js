import { makeStyles } from "../../../theme/makeStyles";
import { radii, spacing } from "../../../theme/theme";

export const useStyles = makeStyles(({ colors, shadows }) => ({
    button: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.xs,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        borderRadius: radii.button,
    },
    primary: { backgroundColor: colors.actionFill },
    gradient: { borderRadius: radii.button },
    quiet: { backgroundColor: colors.actionTint },
    plain: { paddingHorizontal: spacing.sm },
    danger: { backgroundColor: colors.dangerFill },
    floating: {
        backgroundColor: colors.floatingFill,
        borderRadius: radii.round,
        paddingHorizontal: spacing.xxl,
        ...shadows.floating,
    },
    // Positioned, so that the web paints them over the gradient.
    icon: { position: "relative" },
    title: { position: "relative", flexShrink: 1, textAlign: "center" },
}));
