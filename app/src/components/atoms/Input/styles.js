import { fontFamily } from "../../../theme/fonts";
import { scaleText } from "../../../theme/scaleText";
import { makeStyles } from "../../../theme/makeStyles";
import { fontSizes, radii, sizes, spacing } from "../../../theme/theme";

export const useStyles = makeStyles(({ colors }) => ({
    input: {
        minWidth: 0,
        minHeight: sizes.target,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        borderWidth: sizes.border,
        borderColor: colors.inputBorder,
        borderRadius: radii.input,
        backgroundColor: colors.surface,
        color: colors.text,
        fontFamily,
        // Any smaller, and Safari zooms the page when the box is tapped.
        fontSize: scaleText(fontSizes.subtitle),
    },
    multiline: { minHeight: sizes.multilineInput, textAlignVertical: "top" },
    invalid: { borderColor: colors.danger },
}));
