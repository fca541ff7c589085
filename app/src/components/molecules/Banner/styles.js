import { makeStyles } from "../../../theme/makeStyles";
import { radii, spacing } from "../../../theme/theme";

export const useStyles = makeStyles(({ colors }) => ({
    banner: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingHorizontal: spacing.lg },
    inset: { borderRadius: radii.input },
    info: { backgroundColor: colors.selectionTint },
    warning: { backgroundColor: colors.warningTint },
    danger: { backgroundColor: colors.dangerTint },
    message: { flex: 1, paddingVertical: spacing.sm },
    action: { maxWidth: "45%" },
}));
