import { makeStyles } from "../../../theme/makeStyles";
import { radii, sizes, spacing } from "../../../theme/theme";

export const useStyles = makeStyles(({ colors }) => ({
    row: {
        flexDirection: "row",
        // With large text, a wide control goes under the words.
        flexWrap: "wrap",
        justifyContent: "flex-end",
        alignItems: "center",
        gap: spacing.lg,
        paddingHorizontal: spacing.xxl,
        paddingVertical: spacing.lg,
        outlineOffset: -spacing.xxs,
    },
    tile: {
        width: sizes.iconTile,
        height: sizes.iconTile,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radii.tag,
        backgroundColor: colors.actionTint,
    },
    lines: { flexGrow: 1, flexBasis: "40%" },
}));
