import { createDeviceValue } from "./deviceValue";

/** `language` is "en" or "zh", or null to follow the device. */
export const preferences = createDeviceValue("preferences", {
    language: null,
    analytics: true,
    hasSeenAnalyticsNote: false,
});

const setLanguage = (language) => preferences.update(() => ({ language }));
const setAnalytics = (analytics) => preferences.update(() => ({ analytics }));

/** The diner's settings. Each setter resolves to whether the choice could be stored. */
export const usePreferences = () => ({ ...preferences.useValue(), setLanguage, setAnalytics });
