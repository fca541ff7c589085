import { StyleSheet } from "react-native";
import { spacing } from "../../../theme/theme";

const GAP = spacing.md;
// Room for the dot and its spaces at the largest text size.
const DOT_WIDTH = 32;

const wrapping = { flexDirection: "row", flexWrap: "wrap", alignItems: "center" };

export const styles = StyleSheet.create({
    line: { ...wrapping, columnGap: GAP, rowGap: spacing.hair, overflow: "hidden" },
    tags: { ...wrapping, flexShrink: 1, gap: spacing.xxs },
    fact: { flexShrink: 1 },
    dot: { position: "absolute", left: -(DOT_WIDTH + GAP) / 2, width: DOT_WIDTH, textAlign: "center" },
});
