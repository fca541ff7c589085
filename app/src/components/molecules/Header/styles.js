import { makeStyles } from "../../../theme/makeStyles";
import { sizes, spacing } from "../../../theme/theme";

export const useStyles = makeStyles(({ colors }) => ({
    header: { paddingBottom: spacing.xxs, backgroundColor: colors.actionFill },
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.xxs,
        minHeight: sizes.header,
        marginTop: spacing.xxs,
        paddingHorizontal: spacing.sm,
    },
    title: { flex: 1, paddingHorizontal: spacing.xxs },
    shortTitle: { paddingLeft: spacing.xxs },
    pills: { flex: 1 },
}));
