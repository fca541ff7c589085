import { makeStyles } from "../../theme/makeStyles";
import { radii, spacing } from "../../theme/theme";

export const useStyles = makeStyles(({ colors }) => ({
    box: { paddingHorizontal: spacing.xxl, borderColor: colors.surface, borderRadius: radii.round },
    count: { paddingHorizontal: spacing.xxl, paddingTop: spacing.lg },
}));
