const NAMES_A_STATION = /站$|station$/i;

/**
 * A place's name in the diner's language, and then its other name, if it has one.
 * @param {import("i18next").TFunction} t
 * @param {string} language
 * @param {import("../../domain/search/places").Place} place
 */
export const listPlaceNames = (t, language, { kind, name, nameEn }) => {
    const complete = (text, lng) =>
        text && kind === "station" && !NAMES_A_STATION.test(text)
            ? t("discover:search.stationName", { name: text, lng })
            : text;
    const names = [complete(name, "zh"), complete(nameEn, "en")].filter(Boolean);
    return language === "en" ? names.reverse() : names;
};
