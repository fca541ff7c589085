import { Groups } from "../import/groups.js";
import { allRecords } from "../records/read.js";

// Each column is named as the importer reads it, so that an export imports back unchanged.

const byKey = async (db, kind, key = "id") =>
    new Map((await allRecords(db, kind)).map((record) => [record[key], record]));

const status = (place) => ({
    hours: place?.hours,
    permanentlyClosed: place?.permanentlyClosed,
    hoursUpdatedAt: place?.hoursUpdatedAt,
});

const restaurantCells = (
    { id, name, address, county, lat, lng, phone, cuisine, priceLevel, published, placeId },
    places,
) => ({
    ...{ name, address, county, lat, lng, phone, cuisine, priceLevel, published, placeId },
    ...status(places.get(placeId)),
    restaurantId: id,
});

const channelCells = (channel) => ({ channel: channel?.name, channelUrl: channel?.videoPlatformUrl });

const PLACE = ["name", "address", "lat", "lng", "phone", "hours", "permanentlyClosed", "hoursUpdatedAt"];
const RESTAURANT = [...PLACE, "county", "cuisine", "priceLevel", "published"];
const CHANNEL = ["channel", "channelUrl"];
const IDS = ["placeId", "restaurantId"];

/** The columns of each kind of export, and how its rows are read. */
export const TABLES = {
    places: { columns: [...PLACE, "placeId"], read: (db) => allRecords(db, "places") },

    restaurants: {
        columns: [...RESTAURANT, ...CHANNEL, "videoTitle", "videoUrl", "videoDate", "dish", ...IDS],
        read: async (db) => {
            const [places, channels] = [await byKey(db, "places", "placeId"), await byKey(db, "channels")];
            const recommendations = new Groups();
            for (const each of await allRecords(db, "recommendations")) recommendations.add(each.restaurantId, each);
            return (await allRecords(db, "restaurants")).flatMap((restaurant) =>
                (recommendations.get(restaurant.id) ?? [{}]).map((recommendation) => ({
                    ...recommendation,
                    ...channelCells(channels.get(recommendation.channelId)),
                    ...restaurantCells(restaurant, places),
                })),
            );
        },
    },

    awards: {
        columns: [
            "year",
            "category",
            "categoryLabel",
            "dish",
            ...RESTAURANT,
            "editionTitle",
            "editionPublished",
            ...IDS,
        ],
        read: async (db) => {
            const [places, restaurants] = [await byKey(db, "places", "placeId"), await byKey(db, "restaurants")];
            const editions = await byKey(db, "editions");
            return (await allRecords(db, "awardEntries")).map((entry) => {
                const { year, title, published } = editions.get(entry.editionId);
                const restaurant = restaurantCells(restaurants.get(entry.restaurantId), places);
                return { ...entry, ...restaurant, year, editionTitle: title, editionPublished: published };
            });
        },
    },

    products: {
        columns: [
            "name",
            "chain",
            "priceTwd",
            "releaseMonth",
            "quote",
            "videoUrl",
            "imageUrl",
            ...CHANNEL,
            "published",
            "productId",
        ],
        read: async (db) => {
            const channels = await byKey(db, "channels");
            return (await allRecords(db, "products")).map((product) => ({
                ...product,
                ...channelCells(channels.get(product.channelId)),
                productId: product.id,
            }));
        },
    },
};
