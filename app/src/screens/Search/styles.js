import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme/theme";

export const styles = StyleSheet.create({
    box: { paddingHorizontal: spacing.xxl, borderColor: colors.surface, borderRadius: radii.round },
    count: { paddingHorizontal: spacing.xxl, paddingTop: spacing.lg },
});
