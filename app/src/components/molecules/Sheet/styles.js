import { makeStyles } from "../../../theme/makeStyles";
import { sizes, spacing } from "../../../theme/theme";

export const useStyles = makeStyles(({ colors }) => ({
    scrim: { flex: 1, alignItems: "center", backgroundColor: colors.scrim },
    column: { flex: 1, width: "100%", maxWidth: sizes.sheet, pointerEvents: "box-none" },
    titleRow: { flexDirection: "row", alignItems: "center", paddingLeft: spacing.xxl, paddingRight: spacing.xs },
    title: { flex: 1 },
    content: { paddingHorizontal: spacing.xxl, paddingBottom: spacing.xxl, gap: spacing.lg },
    footer: {
        gap: spacing.sm,
        paddingHorizontal: spacing.xxl,
        paddingVertical: spacing.lg,
        borderTopWidth: sizes.border,
        borderTopColor: colors.divider,
    },
}));
