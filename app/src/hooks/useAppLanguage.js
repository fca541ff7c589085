import { useLocales } from "expo-localization";
import { useLayoutEffect } from "react";
import { usePreferences } from "../data/usePreferences";
import { announceLanguage } from "../i18n/announceLanguage";
import i18n, { languageFor } from "../i18n/i18n";

/** Keeps the interface in the language of Settings or of the device. */
export const useAppLanguage = () => {
    const language = languageFor(usePreferences().language, useLocales());
    useLayoutEffect(() => {
        if (i18n.language !== language) i18n.changeLanguage(language);
        announceLanguage(language);
    }, [language]);
};
