import { useMemo } from "react";
import { useCatalogue } from "../../data/useCatalogue";
import { useSaved } from "../../hooks/useSaved";
import { guideOf } from "../../domain/catalogue/guide";

/**
 * @typedef {object} SavedEntry
 * @property {string} key
 * @property {string} name
 * @property {import("../../data/savedItems").SavedItem} item
 * @property {object} [record] Missing when the device's catalogue does not have it
 * @property {boolean} isWithdrawn Never true just because the catalogue itself is missing
 */

/**
 * The saved items with their records, newest first.
 * @returns {SavedEntry[]}
 */
export const useSavedEntries = () => {
    const { items } = useSaved();
    const { catalogue, phase } = useCatalogue({ withProducts: items.some(({ kind }) => kind === "product") });
    return useMemo(() => {
        const { restaurantById, productById } = guideOf(catalogue);
        return items.map((item) => {
            const record = (item.kind === "product" ? productById : restaurantById)(item.refId);
            const isWithdrawn = !record && phase === "ready";
            return { key: `${item.kind}/${item.refId}`, name: (record ?? item).name, item, record, isWithdrawn };
        });
    }, [items, catalogue, phase]);
};
