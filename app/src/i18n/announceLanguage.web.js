const TAGS = { en: "en", zh: "zh-Hant-TW" };

/**
 * Tells the browser the page's language, for its screen reader and its choice of glyphs.
 * @param {"en" | "zh"} language
 */
export const announceLanguage = (language) => {
    document.documentElement.lang = TAGS[language];
};
