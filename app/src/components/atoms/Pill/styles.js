import { makeStyles } from "../../../theme/makeStyles";
import { radii, sizes, spacing } from "../../../theme/theme";

export const PILL_PADDING = spacing.sm;
// Inside the target, so that targets touch while the pills stand apart.
export const PILL_MARGIN = 2;

export const useStyles = makeStyles(({ colors }) => ({
    pill: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.xxs,
        minHeight: sizes.pill,
        marginHorizontal: PILL_MARGIN,
        paddingHorizontal: PILL_PADDING,
        borderRadius: radii.pill,
        backgroundColor: colors.headerControl,
    },
    narrow: { paddingHorizontal: PILL_MARGIN },
    on: { backgroundColor: colors.onAction },
    title: { flexShrink: 1 },
    start: { marginRight: 0, paddingRight: PILL_MARGIN, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
    end: { gap: 0, marginLeft: 0, paddingHorizontal: 0, borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
}));
