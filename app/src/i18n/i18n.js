import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import en from "./en";
import zh from "./zh";

const resources = { en, zh };

/**
 * The language to show: the one chosen in Settings, else the first of the device's that we have, else English.
 * @param {string | null} chosen
 * @param {{ languageCode: string | null }[]} deviceLocales
 */
export const languageFor = (chosen, deviceLocales) =>
    [chosen, ...deviceLocales.map(({ languageCode }) => languageCode)].find((code) => code in resources) ?? "en";

const i18n = createInstance();

i18n.use(initReactI18next).init({
    resources,
    lng: languageFor(null, getLocales()),
    fallbackLng: false,
    defaultNS: "common",
    initAsync: false,
    // React never reads text as markup.
    interpolation: { escapeValue: false },
});

export default i18n;
