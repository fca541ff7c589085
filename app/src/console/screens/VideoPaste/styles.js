import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../../theme/theme";

export const styles = StyleSheet.create({
    column: { width: "100%", maxWidth: sizes.sheet, alignSelf: "center", gap: spacing.lg },
    fields: { gap: spacing.lg },
    row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    tags: { flex: 1, flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
    fill: { flex: 1 },
});
