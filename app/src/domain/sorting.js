import { metresBetween } from "@foodmap/core/geo";
import { itemsOf } from "./filters.js";
import { ascendingOrder, pick } from "./order.js";

let collator;

/**
 * Orders two names as a reader in Taiwan expects.
 * @param {string} a
 * @param {string} b
 */
export const compareNames = (a, b) => (collator ??= new Intl.Collator("zh-Hant-TW")).compare(a, b);

/**
 * A selection's restaurants from the nearest.
 * @param {import("./filters.js").Selection} selection
 * @param {{ lat: number, lng: number }} position
 */
export const byDistance = (selection, position) => {
    const items = itemsOf(selection);
    return pick(items, ascendingOrder(items.map((item) => Math.round(metresBetween(position, item) * 100))));
};

/** @param {import("./filters.js").Selection} selection */
export const byName = (selection) => itemsOf(selection).sort((a, b) => compareNames(a.name, b.name));
