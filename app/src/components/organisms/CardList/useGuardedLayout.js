import { createContext, useContext } from "react";

/** A ref to the number of items in the list. */
export const ItemCountContext = createContext(null);

/**
 * A cell's `onLayout`, made safe. Layout events come late, and FlashList throws on one from a cell that is past the
 * end of a list that has since shrunk (Shopify/flash-list#2291).
 * @param {number} index
 * @param {(event: object) => void} onLayout
 */
export const useGuardedLayout = (index, onLayout) => {
    const itemCount = useContext(ItemCountContext);
    return (event) => {
        if (index < itemCount.current) onLayout(event);
    };
};
