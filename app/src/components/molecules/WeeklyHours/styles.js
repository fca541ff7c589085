import { makeStyles } from "../../../theme/makeStyles";
import { radii, spacing } from "../../../theme/theme";

const SHIFT_WIDTH = 110;

export const useStyles = makeStyles(({ colors }) => ({
    line: {
        flexDirection: "row",
        flexWrap: "wrap",
        columnGap: spacing.lg,
        marginHorizontal: -spacing.xs,
        paddingHorizontal: spacing.xs,
        paddingVertical: spacing.xxs,
        borderRadius: radii.tag,
    },
    action: { backgroundColor: colors.actionTint },
    warning: { backgroundColor: colors.warningTint },
    days: { flexShrink: 1 },
    // A shift is never split over two lines, and the shifts go under their days when too little room is left.
    shifts: {
        flexGrow: 1,
        flexShrink: 1,
        flexBasis: SHIFT_WIDTH,
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "flex-end",
    },
    shift: { flexShrink: 1, textAlign: "right", fontVariant: ["tabular-nums"] },
}));
