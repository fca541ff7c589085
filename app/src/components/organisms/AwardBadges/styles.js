import { StyleSheet } from "react-native";
import { spacing } from "../../../theme/theme";

export const styles = StyleSheet.create({
    badges: { maxWidth: "100%", flexDirection: "row", flexWrap: "wrap", gap: spacing.xxs },
});
