// The web's lazy file. Import it through `gestures`.
export { default as Swipeable } from "react-native-gesture-handler/ReanimatedSwipeable";
