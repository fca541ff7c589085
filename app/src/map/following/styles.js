import { StyleSheet } from "react-native";
import { spacing } from "../../theme/theme";

export const styles = StyleSheet.create({
    news: { flexDirection: "row", alignItems: "center", paddingLeft: spacing.lg },
    offer: { flex: 1, gap: spacing.xs },
});
