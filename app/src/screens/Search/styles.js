import { makeStyles } from "../../theme/makeStyles";
import { radii, sizes, spacing } from "../../theme/theme";

export const useStyles = makeStyles(({ colors }) => ({
    fill: { flex: 1 },
    box: {
        width: "100%",
        maxWidth: sizes.content,
        alignSelf: "center",
        paddingHorizontal: spacing.xxl,
        borderColor: colors.surface,
        borderRadius: radii.round,
    },
    section: { gap: spacing.sm, paddingHorizontal: spacing.xxs, paddingTop: spacing.xxs },
    heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", marginTop: -spacing.xxs },
    count: { flexGrow: 1, flexBasis: "35%", padding: spacing.xxs },
    productCount: { paddingHorizontal: spacing.xxs, paddingTop: spacing.sm },
    place: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        outlineOffset: -spacing.xxs,
    },
    tile: {
        width: sizes.iconTile,
        height: sizes.iconTile,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radii.round,
        backgroundColor: colors.actionTint,
    },
}));
