import { videoKey } from "../../../core/src/videoLinks.js";
import { sortInVideoOrder } from "../../../core/src/videoOrder.js";
import { Groups } from "../groups.js";
import { allRecords } from "../records/read.js";

// Each column is named as the importer reads it, so that an export imports back unchanged. New ones go last.
const PLACE = ["name", "address", "lat", "lng", "phone", "hours", "permanentlyClosed", "hoursUpdatedAt"];
const PAUSE = ["closure", "closedUntil"];
const SHOWN_AS = ["nameEn", "imageUrl", "awardOnly"];
const RESTAURANT = [...PLACE, "county", "cuisine", "priceLevel", "published"];
const ENTRY = ["year", "category", "categoryLabel", "dish"];
const PRODUCT = ["name", "chain", "priceTwd", "releaseMonth", "quote", "videoUrl", "imageUrl"];
const CHANNEL = ["channel", "channelUrl"];
const IDS = ["placeId", "restaurantId"];

const readById = async (db, kind, toCells = (record) => record) =>
    new Map((await allRecords(db, kind)).map((record) => [record.id ?? record.placeId, toCells(record)]));

const channelCells = ({ id, name, videoPlatformUrl }) => ({
    channelId: id,
    channel: name,
    channelUrl: videoPlatformUrl,
});
const editionCells = ({ year, guide, title, published }) => ({
    year,
    guide,
    editionTitle: title,
    editionPublished: published,
});

/** By a recommendation's id, its video and its position there. An import keeps the order of the rows. */
const listPositions = (recommendations) => {
    const byVideo = new Groups();
    for (const each of recommendations) byVideo.add(videoKey(each.videoUrl), each);
    const positions = new Map();
    for (const [video, stops] of byVideo) {
        sortInVideoOrder(stops).forEach(({ id }, position) => positions.set(id, { video, position }));
    }
    return positions;
};

const readRestaurants = async (db) => {
    const [places, channels] = [await readById(db, "places"), await readById(db, "channels", channelCells)];
    const all = await allRecords(db, "recommendations");
    const positions = listPositions(all);
    const recommendations = new Groups();
    for (const each of all) recommendations.add(each.restaurantId, each);
    return (await allRecords(db, "restaurants")).flatMap((restaurant) =>
        (recommendations.get(restaurant.id) ?? [{ restaurantId: restaurant.id }]).map((recommendation) => [
            restaurant,
            places.get(restaurant.placeId),
            recommendation,
            channels.get(recommendation.channelId),
            positions.get(recommendation.id),
        ]),
    );
};

const readAwards = async (db) => {
    const [places, restaurants] = [await readById(db, "places"), await readById(db, "restaurants")];
    const editions = await readById(db, "editions", editionCells);
    const placed = (await allRecords(db, "awardEntries")).map((entry) => {
        const restaurant = restaurants.get(entry.restaurantId);
        return [restaurant, places.get(restaurant.placeId), entry, editions.get(entry.editionId)];
    });
    const unplaced = (await allRecords(db, "unplacedWinners")).filter(({ restaurantId }) => restaurantId === null);
    return [...placed, ...unplaced.map((winner) => [winner, editions.get(winner.editionId)])];
};

const readProducts = async (db) => {
    const channels = await readById(db, "channels", channelCells);
    const products = await allRecords(db, "products");
    return products.map((product) => [product, channels.get(product.channelId), { productId: product.id }]);
};

/** The columns of each kind of export, and its rows. A row is a list of records: the first with a column fills it. */
export const TABLES = {
    places: {
        columns: [...PLACE, "placeId", ...PAUSE],
        read: async (db) => (await allRecords(db, "places")).map((place) => [place]),
    },
    restaurants: {
        columns: [
            ...RESTAURANT,
            ...CHANNEL,
            "videoTitle",
            "videoUrl",
            "videoDate",
            "dish",
            ...IDS,
            ...PAUSE,
            ...SHOWN_AS,
            "startSeconds",
            "channelId",
        ],
        read: readRestaurants,
    },
    awards: {
        columns: [
            ...ENTRY,
            ...RESTAURANT,
            "editionTitle",
            "editionPublished",
            ...IDS,
            ...PAUSE,
            ...SHOWN_AS,
            "guide",
            "editionId",
        ],
        read: readAwards,
    },
    products: { columns: [...PRODUCT, ...CHANNEL, "published", "productId", "channelId"], read: readProducts },
};
