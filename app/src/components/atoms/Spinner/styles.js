import { StyleSheet } from "react-native";
import { spacing } from "../../../theme/theme";

export const styles = StyleSheet.create({
    spinner: { flexGrow: 1, padding: spacing.xxxl },
});
