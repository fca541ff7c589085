import { inPages } from "../../db/batches.js";
import { isReadable } from "../../hours/parse.js";
import { findRecords } from "../../records/read.js";
import { hasClosure, isDecidedByCurator } from "../combined.js";
import { findLinks, idAtProvider } from "../links.js";

/**
 * @typedef {object} Shop A published restaurant's place.
 * @property {string} placeId
 * @property {string[]} names
 * @property {string} address
 * @property {string} county
 * @property {number} lat
 * @property {number} lng
 * @property {import("../links.js").Link} [link]
 * @property {string} [providerId] Under which the provider may know it already
 */

const selectPublished = (db) =>
    db
        .selectFrom("restaurants")
        .select(["id", "placeId", "name", "nameEn", "otherNames", "address", "county", "lat", "lng"])
        .select((eb) =>
            eb
                .exists(
                    eb
                        .selectFrom("awardEntries")
                        .select("restaurantId")
                        .whereRef("restaurantId", "=", "restaurants.id"),
                )
                .as("won"),
        )
        .where("published", "=", 1);

const hasOwnStatus = (place, now) =>
    isDecidedByCurator(place, now) || hasClosure(place, now) || (Boolean(place?.hours) && isReadable(place.hours));

/**
 * The places of published restaurants to which the directory gives no status. Those never searched for come first, so
 * a run that was stopped carries on, and among them the award winners.
 * @param {import("../../app.js").Context} context
 * @returns {Promise<Shop[]>}
 */
export const shopsToLink = async ({ db, clock }) => {
    const shops = new Map();
    for await (const restaurants of inPages(selectPublished(db), "id")) {
        const placeIds = restaurants.map(({ placeId }) => placeId);
        const places = new Map((await findRecords(db, "places", placeIds)).map((place) => [place.placeId, place]));
        const links = await findLinks(db, placeIds);
        for (const { id, name, nameEn, otherNames, ...shop } of restaurants) {
            const [place, link] = [places.get(shop.placeId), links.get(shop.placeId)];
            if (link?.state === "declined" || hasOwnStatus(place, clock())) continue;
            const names = [...new Set([name, nameEn, ...JSON.parse(otherNames ?? "[]")].filter(Boolean))];
            shops.set(shop.placeId, { ...shop, names, link, providerId: idAtProvider(shop.placeId, place, link) });
        }
    }
    return [...shops.values()].sort((a, b) => (a.link?.checkedAt ?? 0) - (b.link?.checkedAt ?? 0) || b.won - a.won);
};
