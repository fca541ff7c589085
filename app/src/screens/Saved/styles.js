import { makeStyles } from "../../theme/makeStyles";
import { radii, spacing } from "../../theme/theme";

export const useStyles = makeStyles(({ colors, shadows }) => ({
    // It clips the card, and so has to carry the card's shadow.
    swipeable: { flexGrow: 1, borderRadius: radii.card, ...shadows.card },
    bin: {
        flex: 1,
        alignItems: "flex-end",
        justifyContent: "center",
        paddingHorizontal: spacing.xxxl,
        backgroundColor: colors.dangerTint,
    },
    fill: { flexGrow: 1 },
    actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, padding: spacing.xxs },
    action: { flexGrow: 1, minWidth: "40%", maxWidth: "100%" },
    tags: { flexDirection: "row" },
    remove: { marginRight: spacing.xxs },
}));
