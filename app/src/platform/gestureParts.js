// Everything that the app takes from the gesture and animation libraries. Import it through `gestures`.
export { default as BottomSheet, BottomSheetView } from "@gorhom/bottom-sheet";
export { default as Swipeable } from "react-native-gesture-handler/ReanimatedSwipeable";
