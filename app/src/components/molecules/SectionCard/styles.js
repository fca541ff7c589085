import { makeStyles } from "../../../theme/makeStyles";
import { radii, spacing } from "../../../theme/theme";

export const useStyles = makeStyles(({ colors, shadows }) => ({
    card: { overflow: "hidden", borderRadius: radii.card, backgroundColor: colors.surface, ...shadows.card },
    band: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.xs,
        paddingHorizontal: spacing.xl,
        paddingVertical: spacing.md,
        backgroundColor: colors.actionFill,
    },
    title: { flex: 1 },
    body: { padding: spacing.xl, gap: spacing.sm },
}));
