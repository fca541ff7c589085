import { StyleSheet } from "react-native";
import { spacing } from "../../../theme/theme";

export const styles = StyleSheet.create({
    badges: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xxs },
});
