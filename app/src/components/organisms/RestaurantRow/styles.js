import { StyleSheet } from "react-native";
import { spacing } from "../../../theme/theme";

export const styles = StyleSheet.create({
    top: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.xs },
    name: { flexGrow: 1, flexBasis: "55%" },
    dish: { flexGrow: 1, flexBasis: "30%" },
    wrapping: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        columnGap: spacing.xs,
        rowGap: spacing.hair,
    },
    statusLine: { maxWidth: "100%" },
});
