import { makeStyles } from "../../../theme/makeStyles";
import { radii, sizes, spacing } from "../../../theme/theme";

export const useStyles = makeStyles(({ colors }) => ({
    scrim: { backgroundColor: colors.scrim },
    centre: { flexGrow: 1, alignItems: "center", justifyContent: "center", paddingVertical: spacing.xxxl },
    dialog: {
        width: "82%",
        maxWidth: sizes.dialog,
        gap: spacing.lg,
        padding: spacing.xxxl,
        borderRadius: radii.dialog,
        backgroundColor: colors.surface,
    },
    iconCircle: {
        width: sizes.dialogIcon,
        height: sizes.dialogIcon,
        alignSelf: "center",
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radii.round,
        backgroundColor: colors.dangerTint,
    },
    line: { textAlign: "center" },
    buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
    button: { flexGrow: 1 },
}));
