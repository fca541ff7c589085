import { StyleSheet } from "react-native";
import { colors, sizes, spacing } from "../../theme/theme";

export const styles = StyleSheet.create({
    bar: { borderTopWidth: sizes.border, borderTopColor: colors.divider, backgroundColor: colors.surface },
    tabs: { flexDirection: "row", width: "100%", maxWidth: sizes.sheet, alignSelf: "center" },
    tab: {
        flexGrow: 1,
        flexShrink: 1,
        alignItems: "center",
        minHeight: sizes.tabBar,
        paddingVertical: spacing.xxs,
        outlineOffset: -spacing.xxs,
    },
    label: { minWidth: sizes.target + spacing.xxxl, textAlign: "center" },
});
