import { makeStyles } from "../../../theme/makeStyles";
import { radii, sizes, spacing } from "../../../theme/theme";

export const useStyles = makeStyles(({ colors }) => ({
    track: {
        width: sizes.header,
        padding: spacing.xxs,
        borderRadius: radii.round,
        backgroundColor: colors.inputBorder,
    },
    on: { alignItems: "flex-end", backgroundColor: colors.actionFill },
    thumb: {
        width: sizes.iconLarge,
        height: sizes.iconLarge,
        borderRadius: radii.round,
        backgroundColor: colors.onAction,
    },
}));
