import { StyleSheet } from "react-native";
import { spacing } from "../../../theme/theme";

export const styles = StyleSheet.create({
    content: { padding: spacing.xs },
    cell: { flexGrow: 1, padding: spacing.xs },
});
