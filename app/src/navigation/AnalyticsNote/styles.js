import { makeStyles } from "../../theme/makeStyles";
import { radii, sizes, spacing } from "../../theme/theme";

export const useStyles = makeStyles(({ colors }) => ({
    place: {
        position: "absolute",
        left: spacing.lg,
        right: spacing.lg,
        // Above the tabs and the map's buttons.
        bottom: sizes.tabBar + sizes.target + spacing.xxxl + spacing.md,
        alignItems: "center",
        pointerEvents: "none",
    },
    note: {
        overflow: "hidden",
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.xs,
        borderRadius: radii.button,
        backgroundColor: colors.toastFill,
        textAlign: "center",
    },
}));
