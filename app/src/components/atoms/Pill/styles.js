import { makeStyles } from "../../../theme/makeStyles";
import { radii, sizes, spacing } from "../../../theme/theme";

export const useStyles = makeStyles(({ colors }) => ({
    pill: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.xxs,
        minHeight: sizes.pill,
        paddingHorizontal: spacing.md,
        borderRadius: radii.round,
        backgroundColor: colors.headerControl,
    },
    on: { backgroundColor: colors.onAction },
}));
