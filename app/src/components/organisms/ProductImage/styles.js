import { makeStyles } from "../../../theme/makeStyles";
import { radii, sizes } from "../../../theme/theme";

export const useStyles = makeStyles(({ colors }) => ({
    frame: {
        alignItems: "center",
        justifyContent: "center",
        overflow: "hidden",
        borderRadius: radii.input,
        backgroundColor: colors.selectionTint,
    },
    medium: { width: sizes.thumbnail, height: sizes.thumbnail },
    large: { height: sizes.picture / 2 },
    tall: { height: sizes.picture },
}));
