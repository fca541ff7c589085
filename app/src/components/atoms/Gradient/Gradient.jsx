import { LinearGradient } from "expo-linear-gradient";
import { useTheme } from "../../../theme/useTheme";

const START = { x: 0, y: 0 };
const ENDS = { behindText: { x: 1, y: 0 }, stripe: { x: 0, y: 1 } };

/**
 * A view filled with one of the theme's gradients.
 * @param {object} props
 * @param {"behindText" | "stripe"} [props.kind]
 */
const Gradient = ({ kind = "behindText", ...rest }) => {
    const { gradients } = useTheme();
    return <LinearGradient colors={gradients[kind]} start={START} end={ENDS[kind]} {...rest} />;
};

export default Gradient;
