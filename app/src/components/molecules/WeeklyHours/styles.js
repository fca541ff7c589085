import { makeStyles } from "../../../theme/makeStyles";
import { radii, spacing } from "../../../theme/theme";

export const useStyles = makeStyles(({ colors }) => ({
    day: {
        flexDirection: "row",
        flexWrap: "wrap",
        columnGap: spacing.lg,
        marginHorizontal: -spacing.xs,
        paddingHorizontal: spacing.xs,
        paddingVertical: spacing.xxs,
        borderRadius: radii.tag,
    },
    today: { backgroundColor: colors.actionTint },
    hours: { flexGrow: 1, flexShrink: 1, textAlign: "right", fontVariant: ["tabular-nums"] },
}));
