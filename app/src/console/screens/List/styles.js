import { StyleSheet } from "react-native";
import { spacing } from "../../../theme/theme";

export const styles = StyleSheet.create({
    tick: { marginRight: -spacing.md, zIndex: 1 },
    buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
    button: { flexGrow: 1 },
    count: { flexGrow: 1 },
    tools: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between" },
});
