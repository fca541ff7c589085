import { makeStyles } from "../../theme/makeStyles";
import { radii, sizes, spacing } from "../../theme/theme";

const CONTROLS_HEIGHT = sizes.target + spacing.xxxl + spacing.xxs;

const layer = { position: "absolute", top: 0, bottom: 0, left: 0, right: 0 };
// Taps between the children of a floating row reach the map.
const floating = { position: "absolute", left: 0, right: 0, alignItems: "center", pointerEvents: "box-none" };

export const useStyles = makeStyles(({ colors, shadows }) => ({
    fill: { flex: 1 },
    grow: { flexGrow: 1 },
    panes: { flex: 1, flexDirection: "row" },
    side: { width: "45%", maxWidth: sizes.dialog, borderRightWidth: sizes.border, borderRightColor: colors.divider },
    stage: { flex: 1, overflow: "hidden" },
    cover: { ...layer, backgroundColor: colors.page },
    column: { flex: 1, width: "100%", maxWidth: sizes.content, alignSelf: "center" },
    listEnd: { paddingBottom: CONTROLS_HEIGHT },

    noCount: { padding: spacing.lg },

    searchField: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        minHeight: sizes.headerButton,
        maxWidth: sizes.sheet,
        marginLeft: -spacing.xs,
        paddingHorizontal: spacing.xl,
        borderRadius: radii.round,
        backgroundColor: colors.surface,
    },
    editionTitle: {
        flexDirection: "row",
        alignItems: "center",
        alignSelf: "flex-start",
        maxWidth: "100%",
    },
    editionArrow: { marginLeft: spacing.xs },

    hints: { ...floating, top: 0, bottom: CONTROLS_HEIGHT, gap: spacing.sm, padding: spacing.sm },
    besideZoom: { paddingRight: sizes.target + spacing.xxxl },
    card: {
        width: "100%",
        maxWidth: sizes.dialog,
        borderRadius: radii.card,
        backgroundColor: colors.surface,
        ...shadows.floating,
    },
    shrink: { flexShrink: 1 },
    hint: { borderRadius: radii.round, backgroundColor: colors.surface, ...shadows.floating },

    controls: { ...floating, paddingBottom: spacing.xxxl, paddingHorizontal: sizes.target + spacing.xxl },
    locate: {
        borderWidth: sizes.border,
        borderColor: colors.divider,
        borderRadius: radii.round,
        position: "absolute",
        right: spacing.lg,
        bottom: spacing.xxxl,
    },

    sheetLayer: { ...layer, alignItems: "center", pointerEvents: "box-none" },
    sheetColumn: { flex: 1, width: "100%", maxWidth: sizes.sheet, pointerEvents: "box-none" },
    sheetNote: { marginHorizontal: spacing.xxl },
    summary: {
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.xxs,
        paddingBottom: spacing.md,
        outlineOffset: -spacing.xxs,
    },
    summaryTop: { flexDirection: "row", gap: spacing.lg },
    summaryFacts: { flex: 1, justifyContent: "center", gap: 2 },
    name: { marginRight: 2 * sizes.target - spacing.xxxl },
    recommendation: { flexDirection: "row", gap: spacing.xs },
    corner: { position: "absolute", top: -spacing.xxs, right: 0, flexDirection: "row" },
    sheetActions: { flexDirection: "row", gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },

    edition: { flexDirection: "row", alignItems: "center", gap: spacing.lg, paddingVertical: spacing.sm },
    chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xs },
    buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
}));
