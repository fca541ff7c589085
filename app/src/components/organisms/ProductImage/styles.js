import { StyleSheet } from "react-native";
import { colors, radii, sizes } from "../../../theme/theme";

export const styles = StyleSheet.create({
    frame: {
        alignItems: "center",
        justifyContent: "center",
        overflow: "hidden",
        borderRadius: radii.input,
        backgroundColor: colors.selectionTint,
    },
    small: { width: sizes.avatar, height: sizes.avatar },
    medium: { width: sizes.thumbnail, height: sizes.thumbnail },
    large: { height: sizes.picture / 2 },
    tall: { height: sizes.picture },
});
