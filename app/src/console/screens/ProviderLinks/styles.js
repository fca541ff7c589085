import { StyleSheet } from "react-native";
import { spacing } from "../../../theme/theme";

export const styles = StyleSheet.create({
    card: { flexGrow: 1 },
    candidate: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    lines: { flex: 1 },
});
