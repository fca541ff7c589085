import { StyleSheet } from "react-native";
import { spacing } from "../../../theme/theme";

export const styles = StyleSheet.create({
    // Its padding overhangs, so that its words line up with the card's.
    link: { alignSelf: "flex-start", marginLeft: -spacing.sm, marginVertical: -spacing.xs },
});
