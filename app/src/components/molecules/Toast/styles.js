import { makeStyles } from "../../../theme/makeStyles";
import { radii, sizes, spacing } from "../../../theme/theme";

export const useStyles = makeStyles(({ colors, shadows }) => ({
    place: {
        position: "absolute",
        left: spacing.lg,
        right: spacing.lg,
        bottom: sizes.tabBar + spacing.lg,
        alignItems: "center",
        pointerEvents: "box-none",
    },
    toast: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.xxl,
        maxWidth: "100%",
        paddingHorizontal: spacing.xxl,
        borderRadius: radii.button,
        backgroundColor: colors.toastFill,
        ...shadows.floating,
    },
    inert: { pointerEvents: "none" },
    message: { flexShrink: 1, paddingVertical: spacing.lg },
}));
