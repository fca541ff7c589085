import { makeStyles } from "../../theme/makeStyles";
import { radii, sizes, spacing } from "../../theme/theme";

export const useStyles = makeStyles(({ colors, shadows }) => ({
    progress: {
        paddingHorizontal: spacing.lg,
        borderRadius: radii.card,
        backgroundColor: colors.surface,
        ...shadows.card,
    },
    row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.xxl },
    meter: { flexGrow: 1, gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.md },
    label: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
    track: { height: sizes.stripe, borderRadius: radii.round, backgroundColor: colors.divider },
    bar: { height: "100%", borderRadius: radii.round, backgroundColor: colors.awardRing },
    begun: { minWidth: sizes.stripe },
    unplacedLink: { marginTop: -spacing.sm },
    unplaced: { gap: spacing.sm },
}));
