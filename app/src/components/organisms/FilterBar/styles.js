import { StyleSheet } from "react-native";
import { sizes } from "../../../theme/theme";
import { ROW_PADDING } from "./fitPills";

export const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", paddingHorizontal: ROW_PADDING },
    // Large text can leave one alone on a second line.
    sign: { maxWidth: 1.5 * sizes.target },
    chip: { maxWidth: "100%" },
});
