import { makeStyles } from "../../../theme/makeStyles";
import { radii, sizes, spacing } from "../../../theme/theme";

export const useStyles = makeStyles(({ colors }) => ({
    card: {
        alignItems: "stretch",
        gap: spacing.xxs,
        padding: spacing.lg,
        borderWidth: sizes.border,
        borderColor: colors.divider,
        borderRadius: radii.card,
        backgroundColor: colors.surface,
    },
    line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.xs },
    name: { flexGrow: 1, flexShrink: 1 },
}));
