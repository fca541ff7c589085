import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../../theme/theme";

export const styles = StyleSheet.create({
    column: { width: "100%", maxWidth: sizes.sheet, alignSelf: "center", gap: spacing.lg },
    fields: { gap: spacing.xxl },
    row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    fill: { flex: 1 },
    tags: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
    buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
    button: { flexGrow: 1, flexBasis: "40%" },
});
