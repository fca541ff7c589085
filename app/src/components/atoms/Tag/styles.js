import { makeStyles } from "../../../theme/makeStyles";
import { radii, sizes, spacing } from "../../../theme/theme";

const filled = (color) => ({ backgroundColor: color, borderColor: color });

export const useStyles = makeStyles(({ colors }) => ({
    tag: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.xxs,
        maxWidth: "100%",
        paddingHorizontal: spacing.xs,
        paddingVertical: spacing.xxs / 2,
        borderWidth: sizes.border,
        borderRadius: radii.tag,
    },
    title: { flexShrink: 1 },
    open: filled(colors.openTint),
    closed: filled(colors.closedTint),
    unknown: { borderColor: colors.inputBorder },
    warning: filled(colors.warningTint),
    danger: filled(colors.dangerTint),
    award: filled(colors.awardTint),
    info: filled(colors.selectionTint),
}));
