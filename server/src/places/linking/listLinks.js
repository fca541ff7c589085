import { holdsWord, wordsOf } from "../../records/search.js";
import { toLink } from "../links.js";

/**
 * A page of the restaurants whose link is in one state, each with its candidates.
 * @param {import("kysely").Kysely} db
 * @param {{ state: string, q: string, limit: number, offset: number }} query
 * @returns {Promise<{ items: object[], total: number }>}
 */
export const listLinks = async (db, { state, q, limit, offset }) => {
    const matching = db
        .selectFrom("providerLinks as link")
        .innerJoin("restaurants", "restaurants.placeId", "link.placeId")
        .where("state", "=", state)
        .where((eb) => eb.and(wordsOf(q).map((word) => holdsWord("searchText", word))));
    const { total } = await matching.select((eb) => eb.fn.countAll().as("total")).executeTakeFirst();
    const rows = await matching
        .select(["id as restaurantId", "link.placeId", "name", "address", "lat", "lng"])
        .select(["state", "providerPlaceId", "candidates"])
        .orderBy("name")
        .orderBy("id")
        .limit(limit)
        .offset(offset)
        .execute();
    return { items: rows.map(toLink), total };
};
