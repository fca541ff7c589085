import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../../../theme/theme";

export const styles = StyleSheet.create({
    track: {
        width: sizes.header,
        padding: spacing.xxs,
        borderRadius: radii.round,
        backgroundColor: colors.inputBorder,
    },
    on: { alignItems: "flex-end", backgroundColor: colors.action },
    thumb: {
        width: sizes.iconLarge,
        height: sizes.iconLarge,
        borderRadius: radii.round,
        backgroundColor: colors.surface,
    },
});
