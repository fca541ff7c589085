import Constants from "expo-constants";
import { Platform } from "react-native";

/** An Android build with no maps key crashes when a map mounts. Expo Go brings a key of its own. */
export const isMapAvailable =
    Platform.OS !== "android" ||
    Constants.executionEnvironment === "storeClient" ||
    Boolean(Constants.expoConfig?.extra?.hasAndroidMapsKey);
