import { makeStyles } from "../../theme/makeStyles";
import { sizes, spacing } from "../../theme/theme";

export const useStyles = makeStyles(({ colors }) => ({
    bar: { borderTopWidth: sizes.border, borderTopColor: colors.divider, backgroundColor: colors.surface },
    tabs: { flexDirection: "row", width: "100%", maxWidth: sizes.sheet, alignSelf: "center" },
    tab: {
        flexGrow: 1,
        flexShrink: 1,
        minWidth: sizes.target + spacing.xxxl,
        alignItems: "center",
        minHeight: sizes.tabBar,
        paddingVertical: spacing.xxs,
        outlineOffset: -spacing.xxs,
    },
    shortTab: { flexDirection: "row", gap: spacing.xs, minHeight: sizes.target },
    label: { maxWidth: "100%", textAlign: "center" },
}));
