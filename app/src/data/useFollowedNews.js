import { useEffect, useMemo } from "react";
import { findAdditions, noteRestaurants } from "../domain/catalogue/following";
import { recordsById } from "../domain/catalogue/lookups";
import { useCatalogueStore } from "./catalogue/catalogueStore";
import { createDeviceValue } from "./deviceValue";
import { followedChannels } from "./savedItems";

/** By followed channel, the restaurants that the diner has been offered or that it had when followed. */
export const seenRestaurants = createDeviceValue("seenFromChannels", { byChannel: {} });

/** Notes what a channel has as soon as it is followed, and forgets it when it no longer is. */
export const useFollowedNotes = () => {
    const catalogue = useCatalogueStore((state) => state.catalogue);
    const { items } = followedChannels.useValue();
    const { byChannel } = seenRestaurants.useValue();

    useEffect(() => {
        const followed = items.map(({ refId }) => refId);
        const unnoted = followed.filter(
            (id) => !Object.hasOwn(byChannel, id) && recordsById(catalogue.channels).has(id),
        );
        if (unnoted.length === 0 && Object.keys(byChannel).every((id) => followed.includes(id))) return;
        seenRestaurants.update((stored) => {
            const kept = Object.entries(stored.byChannel).filter(([id]) => followed.includes(id));
            return { byChannel: { ...Object.fromEntries(kept), ...noteRestaurants(catalogue, unnoted) } };
        });
    }, [catalogue, items, byChannel]);
};

/** What followed channels have added since the diner last looked. `markSeen()` ends the offer. */
export const useFollowedNews = () => {
    const catalogue = useCatalogueStore((state) => state.catalogue);
    const { byChannel } = seenRestaurants.useValue();
    const { channelIds, restaurantIds } = useMemo(() => findAdditions(catalogue, byChannel), [catalogue, byChannel]);
    return {
        channels: channelIds.map((id) => recordsById(catalogue.channels).get(id)),
        restaurantIds,
        markSeen: () =>
            seenRestaurants.update((stored) => ({
                byChannel: { ...stored.byChannel, ...noteRestaurants(catalogue, channelIds) },
            })),
    };
};
