import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../../../theme/theme";

export const styles = StyleSheet.create({
    pill: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.xxs,
        minHeight: sizes.pill,
        paddingHorizontal: spacing.md,
        borderRadius: radii.round,
        backgroundColor: colors.headerControl,
    },
    on: { backgroundColor: colors.surface },
});
