import { useEffect } from "react";
import { followMerges } from "../domain/catalogue/merges";
import { useCatalogueStore } from "./catalogue/catalogueStore";
import { createDeviceValue } from "./deviceValue";

/**
 * A save, a "Been there" tick or a follow. Each list is newest first.
 * @typedef {object} SavedItem
 * @property {"restaurant" | "product" | "channel"} kind
 * @property {string} refId
 * @property {string} savedAt
 * @property {string} name As it was when saved, to show if the record is withdrawn
 */

export const savedItems = createDeviceValue("saved", { items: [] });
export const visits = createDeviceValue("visits", { items: [] });
export const followedChannels = createDeviceValue("follows", { items: [] });

const useFollowedMerges = (list) => {
    const catalogue = useCatalogueStore((state) => state.catalogue);
    const { items } = list.useValue();
    useEffect(() => {
        if (followMerges(catalogue, items) === items) return;
        list.update((stored) => ({ items: followMerges(catalogue, stored.items) }));
    }, [list, catalogue, items]);
};

/** Moves saves and ticks from a merged restaurant to its survivor. */
export const useMergeFollowing = () => {
    useFollowedMerges(savedItems);
    useFollowedMerges(visits);
};
