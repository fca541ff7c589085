import { makeStyles } from "../../theme/makeStyles";
import { radii, sizes, spacing } from "../../theme/theme";

// How far the first cards lie over the picture.
const OVERLAP = spacing.xxl;

export const useStyles = makeStyles(({ colors }) => ({
    fill: { flex: 1 },
    topBar: { position: "absolute", top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: "box-none" },
    buttons: { flexDirection: "row", gap: spacing.sm, padding: spacing.sm, pointerEvents: "box-none" },
    back: { marginRight: "auto" },
    picture: { width: "100%", paddingBottom: OVERLAP, borderRadius: 0 },
    content: {
        width: "100%",
        maxWidth: sizes.content,
        alignSelf: "center",
        gap: spacing.md,
        marginTop: -OVERLAP,
        paddingHorizontal: spacing.lg,
        paddingBottom: spacing.xxxl,
    },
    cards: { gap: spacing.md },
    columns: { flexDirection: "row" },
    actions: { marginTop: spacing.xxs },
    entry: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
    lines: { flex: 1, gap: spacing.hair },
    play: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.xxs,
        minHeight: sizes.headerButton,
        paddingHorizontal: spacing.lg,
        borderRadius: radii.button,
        backgroundColor: colors.actionTint,
    },
}));
