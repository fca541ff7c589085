import { CATEGORY_LABELS, CHAIN_LABELS, COUNTY_LABELS, CUISINE_LABELS } from "@foodmap/core/labels";

const inLanguage = (labels, language) =>
    Object.fromEntries(Object.entries(labels).map(([value, names]) => [value, names[language]]));

/**
 * The names of counties, cuisines, categories and chains, as translations.
 * @param {"en" | "zh"} language
 */
export const recordLabels = (language) => ({
    county: inLanguage(COUNTY_LABELS, language),
    cuisine: inLanguage(CUISINE_LABELS, language),
    category: inLanguage(CATEGORY_LABELS, language),
    chain: inLanguage(CHAIN_LABELS, language),
});
