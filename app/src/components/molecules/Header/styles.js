import { StyleSheet } from "react-native";
import { colors, sizes, spacing } from "../../../theme/theme";

export const styles = StyleSheet.create({
    header: { paddingBottom: spacing.xxs, backgroundColor: colors.action },
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.xxs,
        minHeight: sizes.header,
        marginTop: spacing.xxs,
        paddingHorizontal: spacing.sm,
    },
    title: { flex: 1, paddingHorizontal: spacing.xxs },
    shortTitle: { paddingLeft: spacing.xxs },
    pills: { flex: 1 },
});
