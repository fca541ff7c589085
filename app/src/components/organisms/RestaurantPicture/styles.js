import { StyleSheet } from "react-native";
import { radii } from "../../../theme/theme";

export const styles = StyleSheet.create({
    frame: { alignItems: "center", justifyContent: "center", overflow: "hidden", borderRadius: radii.button },
});
