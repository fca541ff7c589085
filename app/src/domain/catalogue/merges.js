import { recordsById } from "./lookups.js";

/**
 * The restaurant that an id means now: its own, or the one that it was merged into.
 * @param {{ restaurants: object[], merges: { id: string, intoId: string }[] }} catalogue
 * @param {string} id
 */
export const findRestaurant = ({ restaurants, merges }, id) => {
    const byId = recordsById(restaurants);
    let current = id;
    // A restaurant that was restored and then merged the other way leaves a loop.
    for (let hops = 0; current && !byId.has(current) && hops < merges.length; hops++) {
        current = recordsById(merges).get(current)?.intoId;
    }
    return byId.get(current);
};

/**
 * Saves or ticks, with each merged restaurant replaced by its survivor. The same list when none was merged.
 * @template {{ kind: string, refId: string, name: string }} Item
 * @param {object} catalogue
 * @param {Item[]} items
 * @returns {Item[]}
 */
export const followMerges = (catalogue, items) => {
    if (catalogue.merges.length === 0) return items;
    const followed = items.map((item) => {
        const survivor = item.kind === "restaurant" && findRestaurant(catalogue, item.refId);
        return survivor && survivor.id !== item.refId ? { ...item, refId: survivor.id, name: survivor.name } : item;
    });
    if (followed.every((item, at) => item === items[at])) return items;
    const seen = new Set();
    return followed.filter(({ kind, refId }) => !seen.has(kind + refId) && seen.add(kind + refId));
};
