import { StyleSheet } from "react-native";
import { spacing } from "../../../theme/theme";

export const styles = StyleSheet.create({
    link: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "flex-start",
        maxWidth: "100%",
        gap: spacing.xxs,
    },
    title: { flexShrink: 1 },
});
