import { openURL } from "expo-linking";

/**
 * Hands a link to another app, and rejects when none takes it. `canOpenURL` is not asked, as it lies on Android 11.
 * @param {string} url
 */
export const openOutside = (url) => openURL(url);
