import { StyleSheet } from "react-native";
import { radii, sizes } from "../../../theme/theme";

export const styles = StyleSheet.create({
    map: { height: sizes.mapPicker, overflow: "hidden", borderRadius: radii.card },
});
