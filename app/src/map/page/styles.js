import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme/theme";

export const styles = StyleSheet.create({
    fill: { flex: 1 },
    shrink: { flexShrink: 1 },
    panes: { flex: 1, flexDirection: "row" },
    side: { flexGrow: 0, width: "50%", maxWidth: sizes.dialog + sizes.thumbnail },
    map: { height: sizes.picture },
    cards: { width: "100%", maxWidth: sizes.sheet, alignSelf: "center", gap: spacing.sm, padding: spacing.lg },
    facts: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
    actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
    action: { flexGrow: 1, minWidth: "40%", maxWidth: "100%" },
});
