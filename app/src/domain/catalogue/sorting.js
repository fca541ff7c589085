import { metresBetween } from "@foodmap/core/geo";
import { itemsOf } from "../filters/filters.js";
import { columnOf } from "./lookups.js";
import { oncePer } from "../collections/memo.js";
import { ascendingOrder, pick } from "../collections/order.js";

/**
 * Orders two names as a reader in Taiwan expects.
 * @type {(a: string, b: string) => number}
 */
export const compareNames = new Intl.Collator("zh-Hant-TW", { ignorePunctuation: true }).compare;

// On Android each comparison is a call into Java. So a source's names are ranked once, whatever the filter, and a plain
// sort goes first, which leaves the collator about half as much to do.
const nameRanks = oncePer(({ items }) => {
    const names = columnOf(items, "name");
    const rankOf = new Map();
    [...new Set(names)]
        .sort()
        .sort(compareNames)
        .forEach((name, rank) => rankOf.set(name, rank));
    return names.map((name) => rankOf.get(name));
});

/**
 * A distance as a whole number to sort by: under 2^32, even from the far side of the world.
 * @param {{ lat: number, lng: number }} position
 * @param {{ lat: number, lng: number }} item
 */
export const centimetresBetween = (position, item) => Math.round(metresBetween(position, item) * 100);

/**
 * A selection's restaurants from the nearest.
 * @param {import("../filters/filters.js").Selection} selection
 * @param {{ lat: number, lng: number }} position
 */
export const byDistance = (selection, position) => {
    const items = itemsOf(selection);
    return pick(items, ascendingOrder(items.map((item) => centimetresBetween(position, item))));
};

/** @param {import("../filters/filters.js").Selection} selection */
export const byName = (selection) =>
    pick(itemsOf(selection), ascendingOrder(pick(nameRanks(selection.source), selection.rows)));
