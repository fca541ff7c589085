import { StyleSheet } from "react-native";
import { spacing } from "../../../theme/theme";

export const styles = StyleSheet.create({
    name: { marginTop: spacing.xxs },
    source: {
        marginBottom: spacing.xxs,
        flexDirection: "row",
        flexWrap: "wrap",
        columnGap: spacing.md,
        rowGap: spacing.xxs,
    },
});
