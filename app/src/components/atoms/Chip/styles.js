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
    // On a ground of its own, so that it is not read as the end of a title such as "Jan 2027".
    count: {
        marginRight: -spacing.xxs,
        paddingHorizontal: spacing.xs,
        borderRadius: radii.tag,
        overflow: "hidden",
        backgroundColor: colors.page,
    },
    countOn: { backgroundColor: colors.headerControl },
    title: { flexShrink: 1 },
}));
