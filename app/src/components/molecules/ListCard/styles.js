import { makeStyles } from "../../../theme/makeStyles";
import { radii, sizes, spacing } from "../../../theme/theme";

export const useStyles = makeStyles(({ colors, shadows }) => ({
    card: {
        flexDirection: "row",
        alignItems: "center",
        overflow: "hidden",
        borderRadius: radii.card,
        backgroundColor: colors.surface,
        ...shadows.card,
    },
    selected: { backgroundColor: colors.selectionTint },
    stripe: { width: sizes.stripe, alignSelf: "stretch" },
    body: {
        flex: 1,
        alignSelf: "stretch",
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        padding: spacing.xl,
        borderRadius: radii.card,
        // The card clips, so the keyboard's focus ring is drawn inside it.
        outlineOffset: -spacing.xxs,
    },
    pictured: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
    avatar: {
        width: sizes.avatar,
        height: sizes.avatar,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radii.round,
        backgroundColor: colors.selectionTint,
    },
    lines: { flex: 1, gap: spacing.xxs },
    closeLines: { gap: spacing.hair },
}));
