export { GestureHandlerRootView as GestureRoot } from "react-native-gesture-handler";
export { Swipeable } from "./gestureParts";

/** The phone's bundle has it already. */
export const loadGestures = () => {};
