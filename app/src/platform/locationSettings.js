import { openSettings } from "expo-linking";

/** Opens the place where the diner can change the location permission. Null where the app cannot do that. */
export const openLocationSettings = () => openSettings();
