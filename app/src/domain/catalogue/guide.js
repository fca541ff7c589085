import { recordsById, recordsByRestaurant } from "./lookups.js";
import { oncePer } from "../collections/memo.js";
import { newestFirst } from "../collections/order.js";

/** Looks up records and what belongs to them. Each index is built when it is first needed. */
export const guideOf = oncePer(({ channels, restaurants, recommendations, editions, awardEntries, products }) => {
    const channelById = (id) => recordsById(channels).get(id);
    const recommendationsOf = (id) =>
        [...(recordsByRestaurant(recommendations).get(id) ?? [])].sort((a, b) => newestFirst(a.videoDate, b.videoDate));
    const editionsByYear = [...editions].sort((a, b) => b.year - a.year);

    return {
        restaurantById: (id) => recordsById(restaurants).get(id),
        productById: (id) => recordsById(products).get(id),
        channelById,
        recommendationsOf,
        channelsOf: (id) =>
            [...new Set(recommendationsOf(id).map(({ channelId }) => channelById(channelId)))].filter(Boolean),
        awardsOf: (id) =>
            (recordsByRestaurant(awardEntries).get(id) ?? [])
                .map((entry) => ({ ...entry, edition: recordsById(editions).get(entry.editionId) }))
                .filter(({ edition }) => edition)
                .sort((a, b) => b.edition.year - a.edition.year),
        editions: editionsByYear,
        latestEdition: editionsByYear.find(({ isLatest }) => isLatest) ?? editionsByYear[0],
    };
});
