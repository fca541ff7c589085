import { StyleSheet } from "react-native";
import { spacing } from "../../theme/theme";

export const styles = StyleSheet.create({
    minute: { alignSelf: "stretch", alignItems: "center", paddingRight: spacing.xs, outlineOffset: -spacing.xxs },
});
