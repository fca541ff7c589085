import { StyleSheet } from "react-native";
import { spacing } from "../../../theme/theme";

export const styles = StyleSheet.create({
    row: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: spacing.xxs },
    text: { flexShrink: 1 },
});
