import { StyleSheet } from "react-native";
import { spacing } from "../../theme/theme";

export const styles = StyleSheet.create({
    count: { paddingHorizontal: spacing.md, paddingTop: spacing.xs },
});
