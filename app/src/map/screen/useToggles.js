import { useCallback } from "react";
import { savedItems } from "../../data/savedItems";

/**
 * Gives a function from a mode and its edition to that map's yes-or-no filters: for each, whether a restaurant passes.
 * A toggle's words are `filters:toggle.NAME`.
 * @returns {(mode: import("./mapState").Mode, edition?: object) => Record<string, (restaurant: object) => boolean>}
 */
export const useToggles = () => {
    const saved = savedItems.useValue(({ items }) => items);
    return useCallback(() => {
        const savedIds = new Set(saved.map(({ refId }) => refId));
        return { saved: ({ id }) => savedIds.has(id) };
    }, [saved]);
};
