import { makeStyles } from "../../../theme/makeStyles";
import { radii, sizes, spacing } from "../../../theme/theme";

const column = { width: "100%", maxWidth: sizes.sheet, alignSelf: "center" };

export const useStyles = makeStyles(({ colors }) => ({
    form: { ...column, gap: spacing.xxxl, padding: spacing.xxs },
    footer: { ...column, gap: spacing.sm },
    stack: { gap: spacing.sm },
    row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
    actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", paddingHorizontal: spacing.xs },
    grow: { flexGrow: 1 },
    fill: { flex: 1 },
    padded: { padding: spacing.xl, gap: spacing.sm },
    clash: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.input, backgroundColor: colors.warningTint },
}));
