import { Platform } from "react-native";

// Text on Android's map is a view that is copied to a bitmap, which is slow. Google draws stations of its own.
const isAndroid = Platform.OS === "android";

export const MOST_NAMES = isAndroid ? 12 : Infinity;

export const DRAWS_STATIONS = !isAndroid;
