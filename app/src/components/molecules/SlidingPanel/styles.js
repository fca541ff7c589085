import { makeStyles } from "../../../theme/makeStyles";
import { radii, sizes, spacing } from "../../../theme/theme";

export const HANDLE_HEIGHT = spacing.xxxl;

export const useStyles = makeStyles(({ colors, shadows }) => ({
    panel: {
        borderTopLeftRadius: radii.pill,
        borderTopRightRadius: radii.pill,
        backgroundColor: colors.surface,
        ...shadows.floating,
    },
    handle: { height: HANDLE_HEIGHT, alignItems: "center", justifyContent: "center" },
    grip: { width: sizes.avatar, height: spacing.xxs, borderRadius: radii.round, backgroundColor: colors.divider },
}));
