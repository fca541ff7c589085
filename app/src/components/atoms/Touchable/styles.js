import { StyleSheet } from "react-native";
import { opacities, sizes } from "../../../theme/theme";

export const styles = StyleSheet.create({
    target: { minWidth: sizes.target, minHeight: sizes.target, justifyContent: "center" },
    pressed: { opacity: opacities.pressedPlain },
    pressedCard: { opacity: opacities.pressed },
    disabled: { opacity: opacities.disabled },
});
