import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme/theme";

export const styles = StyleSheet.create({
    cards: { width: "100%", maxWidth: sizes.sheet, alignSelf: "center", gap: spacing.lg },
    actions: { flexDirection: "row", gap: spacing.sm, marginTop: spacing.xxs },
    mainAction: { flex: 1 },
});
