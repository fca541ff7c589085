import { makeStyles } from "../../../theme/makeStyles";
import { radii, sizes, spacing } from "../../../theme/theme";

export const useStyles = makeStyles(({ colors }) => ({
    target: { maxWidth: "100%", paddingVertical: spacing.xxs },
    chip: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.xxs,
        minHeight: sizes.pill,
        paddingHorizontal: spacing.lg,
        borderWidth: sizes.border,
        borderColor: colors.inputBorder,
        borderRadius: radii.pill,
        backgroundColor: colors.surface,
    },
    on: { borderColor: colors.actionFill, backgroundColor: colors.actionFill },
    faint: { borderColor: colors.divider },
    title: { flexShrink: 1 },
}));
