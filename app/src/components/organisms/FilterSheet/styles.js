import { makeStyles } from "../../../theme/makeStyles";
import { radii, sizes, spacing } from "../../../theme/theme";

export const useStyles = makeStyles(({ colors }) => ({
    group: { gap: spacing.xs },
    chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xs },
    tiles: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xxs },
    // Two to a row, or one when large text needs the room.
    cell: { flexGrow: 1, flexShrink: 1, minWidth: "50%", padding: spacing.xxs },
    tile: {
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs,
        borderWidth: sizes.border,
        borderColor: colors.inputBorder,
        borderRadius: radii.input,
    },
    tileOn: { borderColor: colors.actionFill, backgroundColor: colors.actionFill },
    tileCount: { position: "absolute", top: spacing.sm, right: spacing.md },
    buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
    clear: { flexGrow: 1, paddingHorizontal: spacing.sm },
    apply: {
        flexGrow: 3,
        flexShrink: 1,
        flexWrap: "wrap",
        alignContent: "center",
        columnGap: spacing.xxs,
        paddingHorizontal: spacing.sm,
    },
    // Positioned, so that the web paints it over the button's gradient.
    total: { position: "relative" },
}));
