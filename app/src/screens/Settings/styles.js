import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme/theme";

export const styles = StyleSheet.create({
    cards: { width: "100%", maxWidth: sizes.sheet, alignSelf: "center", gap: spacing.lg },
    languages: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
