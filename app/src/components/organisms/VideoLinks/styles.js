import { StyleSheet } from "react-native";
import { spacing } from "../../../theme/theme";

export const styles = StyleSheet.create({
    // The links' own height gives the room around them.
    links: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xxl, marginBottom: -spacing.sm },
});
