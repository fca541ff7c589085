import { StyleSheet } from "react-native";
import { spacing } from "../../../theme/theme";

export const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", columnGap: spacing.xs, paddingHorizontal: spacing.md },
    wrapping: { flexDirection: "row", flexWrap: "wrap", maxWidth: "100%" },
});
