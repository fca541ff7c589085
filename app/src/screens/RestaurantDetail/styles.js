import { StyleSheet } from "react-native";
import { spacing } from "../../theme/theme";

export const styles = StyleSheet.create({
    fill: { flex: 1 },
    nameRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
    entry: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
    entryTop: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.sm },
});
