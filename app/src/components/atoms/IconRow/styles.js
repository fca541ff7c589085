import { StyleSheet } from "react-native";
import { spacing } from "../../../theme/theme";

export const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.xxs },
    text: { flex: 1 },
});
