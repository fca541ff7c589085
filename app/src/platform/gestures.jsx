export { GestureHandlerRootView as GestureRoot } from "react-native-gesture-handler";
export { BottomSheet, BottomSheetView, Swipeable } from "./gestureParts";

/** The phone's bundle has them already. */
export const loadGestures = () => {};
