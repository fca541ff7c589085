import { nameKey } from "../../places/names.js";
import { refusal, warn } from "./problems.js";

/**
 * Makes the functions that deal with the winners that have no place.
 * @param {import("./plan.js").Plan} plan
 */
export const unplacedStager = ({ draft, options }) => {
    const { unplacedWinners, restaurants } = draft.records;
    const identify = (editionId, key, county) => `${editionId} ${county ?? ""} ${key}`;
    const idsByName = new Map(
        [...unplacedWinners.values()].map(({ id, editionId, name, county }) => [
            identify(editionId, nameKey(name), county),
            id,
        ]),
    );
    const rowsById = new Map();
    const readCounty = ({ counties }) => (counties.length === 1 ? counties[0] : null);
    const find = (edition, item, county = readCounty(item.values)) =>
        unplacedWinners.get(idsByName.get(identify(edition.id, item.listing.key, county)));

    return {
        /** The restaurant that a curator, or an earlier row, has said that this winner is. */
        findRestaurant: (edition, item) => restaurants.get(find(edition, item)?.restaurantId),

        /** Takes a row's winner off the list of those without a place. */
        markPlaced: (edition, item, restaurant) => {
            const stored = idsByName.size > 0 && (find(edition, item, restaurant.county) ?? find(edition, item, null));
            if (stored && !stored.restaurantId)
                draft.update("unplacedWinners", stored, { restaurantId: restaurant.id });
        },

        /** Keeps a row's winner without a place, with all that the row says for the curator who places it. */
        stage: (edition, item, { category, categoryLabel }) => {
            const { name, dish, address, cuisine, priceLevel, phone, hours } = item.values;
            const fields = { category, categoryLabel, dish, address, cuisine, priceLevel, phone, hours };
            const stored = find(edition, item);
            item.isUnplaced = true;
            item.detail = address ?? "";
            if (rowsById.has(stored?.id)) {
                warn(item, "sameWinner", { row: rowsById.get(stored.id) });
                return stored;
            }
            if (!stored && !options.publish && edition.published) throw refusal("winnerWouldShow");
            const { candidates } = item;
            if (candidates.length > 0) warn(item, "winnerUnplacedAmong", { candidates });
            const county = readCounty(item.values);
            const winner = stored
                ? draft.update("unplacedWinners", stored, { ...fields, restaurantId: null })
                : draft.create("unplacedWinners", {
                      ...fields,
                      editionId: edition.id,
                      name,
                      county,
                      category: category ?? "other",
                      cuisine: cuisine ?? options.cuisine ?? item.values.cuisineInName,
                      priceLevel: priceLevel ?? options.price,
                      restaurantId: null,
                  });
            draft.whenKept(() => {
                idsByName.set(identify(edition.id, item.listing.key, county), winner.id);
                rowsById.set(winner.id, item.number);
            });
            return winner;
        },
    };
};
