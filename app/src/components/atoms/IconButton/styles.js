import { makeStyles } from "../../../theme/makeStyles";
import { radii, sizes } from "../../../theme/theme";

export const useStyles = makeStyles(({ colors, shadows }) => ({
    target: { alignItems: "center" },
    face: {
        width: sizes.target,
        height: sizes.target,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radii.round,
    },
    header: { width: sizes.headerButton, height: sizes.headerButton, backgroundColor: colors.headerControl },
    quiet: { backgroundColor: colors.actionTint, borderRadius: radii.button },
    floating: { backgroundColor: colors.surface, ...shadows.floating },
}));
