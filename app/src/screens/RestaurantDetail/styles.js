import { StyleSheet } from "react-native";
import { spacing } from "../../theme/theme";

export const styles = StyleSheet.create({
    fill: { flex: 1 },
    cards: { gap: spacing.lg },
    columns: { flexDirection: "row" },
    withButton: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    // Its target overhangs the line of text, so that the lines stay evenly spaced.
    lineButton: { marginVertical: -spacing.lg },
    actions: { marginTop: spacing.xxs },
    entry: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
    entryTop: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.sm },
});
