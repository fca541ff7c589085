import { StyleSheet } from "react-native";
import { spacing } from "../../../theme/theme";

export const styles = StyleSheet.create({
    empty: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.md, padding: spacing.xxxl },
    line: { textAlign: "center" },
});
