import { StyleSheet } from "react-native";
import { spacing } from "../../../theme/theme";

export const styles = StyleSheet.create({
    line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", rowGap: spacing.xxs },
    detail: { flexShrink: 1 },
});
