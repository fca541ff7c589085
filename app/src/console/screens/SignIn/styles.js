import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../../theme/theme";

export const styles = StyleSheet.create({
    form: { width: "100%", maxWidth: sizes.dialog, alignSelf: "center", gap: spacing.xxl, paddingTop: spacing.sm },
});
