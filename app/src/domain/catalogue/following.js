// The end of an id tells a channel's restaurants apart, in a quarter of the storage.
const ID_END_LENGTH = 9;

const shorten = (id) => id.slice(-ID_END_LENGTH);

const listRestaurantIds = ({ recommendations }, channelId) => [
    ...new Set(recommendations.filter((one) => one.channelId === channelId).map(({ restaurantId }) => restaurantId)),
];

/**
 * What each channel recommends now, in the form that `findAdditions` compares with later.
 * @param {object} catalogue
 * @param {string[]} channelIds
 * @returns {Record<string, string[]>}
 */
export const noteRestaurants = (catalogue, channelIds) =>
    Object.fromEntries(channelIds.map((id) => [id, listRestaurantIds(catalogue, id).map(shorten)]));

/**
 * The restaurants that channels have added since they were noted. Neither an edit nor a merge adds one.
 * @param {object} catalogue
 * @param {Record<string, string[]>} noted
 * @returns {{ channelIds: string[], restaurantIds: string[] }}
 */
export const findAdditions = (catalogue, noted) => {
    const additions = Object.entries(noted).map(([channelId, shortIds]) => {
        const known = new Set(shortIds);
        for (const { id, intoId } of catalogue.merges) if (known.has(shorten(id))) known.add(shorten(intoId));
        return { channelId, ids: listRestaurantIds(catalogue, channelId).filter((id) => !known.has(shorten(id))) };
    });
    return {
        channelIds: additions.filter(({ ids }) => ids.length > 0).map(({ channelId }) => channelId),
        restaurantIds: [...new Set(additions.flatMap(({ ids }) => ids))],
    };
};
