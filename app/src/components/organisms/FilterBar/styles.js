import { StyleSheet } from "react-native";
import { ROW_PADDING } from "./fitPills";

export const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", paddingHorizontal: ROW_PADDING },
    chip: { maxWidth: "100%" },
});
