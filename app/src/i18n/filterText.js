import { PRICE_BANDS } from "@foodmap/core/enums";
import { customLabelOf } from "../domain/catalogue/sources";

/** 1500 as "1,500". */
export const withCommas = (amount) => String(amount).replace(/\B(?=(\d{3})+$)/g, ",");

/**
 * `$` to `$$$$`.
 * @param {number} level
 */
export const priceSigns = (level) => "$".repeat(level);

/**
 * What one person pays at a price level, such as "NT$200–499".
 * @param {import("i18next").TFunction} t
 * @param {number} level
 */
export const priceBand = (t, level) => {
    const { from, to } = PRICE_BANDS.find((band) => band.level === level);
    if (from === 0) return t("filters:band.lowest", { limit: withCommas(to + 1) });
    if (to === Infinity) return t("filters:band.highest", { from: withCommas(from) });
    return t("filters:band.middle", { from: withCommas(from), to: withCommas(to) });
};

/**
 * An award category's name: ours in the diner's language, or the curator's own as it was typed.
 * @param {import("i18next").TFunction} t
 * @param {string} value As `categoryOf` gives it
 */
export const categoryName = (t, value) => customLabelOf(value) ?? t(`common:category.${value}`);

/**
 * A cuisine's name for a line of facts, or null for "other", which tells the diner nothing.
 * @param {import("i18next").TFunction} t
 * @param {string} cuisine
 */
export const describeCuisine = (t, cuisine) => (cuisine === "other" ? null : t(`common:cuisine.${cuisine}`));
