import { makeStyles } from "../../theme/makeStyles";
import { sizes, spacing } from "../../theme/theme";

export const useStyles = makeStyles(({ colors }) => ({
    row: { flexShrink: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
    tags: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xxs },
    withAction: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    lines: { flex: 1, gap: spacing.xxs },
    lineAction: { marginRight: spacing.md },
    padded: { padding: spacing.md },
    stack: { gap: spacing.md },
    grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
    cell: { width: "100%", padding: spacing.xs },
    card: { flexGrow: 1 },
    halfCell: { width: "50%" },
    pager: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: spacing.lg },
    search: { justifyContent: "center" },
    searchInput: { paddingLeft: sizes.avatar, paddingRight: sizes.target },
    searchIcon: { position: "absolute", left: spacing.lg, pointerEvents: "none" },
    searchClear: { position: "absolute", right: 0 },
    line: {
        flexDirection: "row",
        alignItems: "center",
        borderBottomWidth: sizes.border,
        borderBottomColor: colors.divider,
    },
    lineBody: {
        flex: 1,
        alignItems: "stretch",
        gap: spacing.xxs,
        paddingHorizontal: spacing.xl,
        paddingVertical: spacing.sm,
        outlineOffset: -spacing.xxs,
    },
}));
