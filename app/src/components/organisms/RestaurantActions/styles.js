import { StyleSheet } from "react-native";
import { spacing } from "../../../theme/theme";

export const styles = StyleSheet.create({
    actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
    action: { flexGrow: 1, flexShrink: 1 },
    half: { minWidth: "45%" },
});
