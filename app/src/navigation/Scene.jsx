import { Platform } from "react-native";

/**
 * Android takes a covered screen off the window, unless the one on top is see-through. react-native-maps then builds a
 * new map on each return, and never frees the old one (react-native-maps#5178). Each screen paints its own ground.
 */
export const STACK_OPTIONS = {
    headerShown: false,
    ...(Platform.OS === "android" && { presentation: "transparentModal", animation: "slide_from_right" }),
};

const Scene = ({ children }) => children;

export default Scene;
