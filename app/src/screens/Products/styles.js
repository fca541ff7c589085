import { StyleSheet } from "react-native";
import { spacing } from "../../theme/theme";

export const styles = StyleSheet.create({
    card: { flexGrow: 1 },
    count: { paddingHorizontal: spacing.md, paddingTop: spacing.xs },
});
