import { Groups } from "../import/groups.js";
import { allRecords } from "../records/read.js";

// Each column is named as the importer reads it, so that an export imports back unchanged.
const PLACE = ["name", "address", "lat", "lng", "phone", "hours", "permanentlyClosed", "hoursUpdatedAt"];
const RESTAURANT = [...PLACE, "county", "cuisine", "priceLevel", "published"];
const ENTRY = ["year", "category", "categoryLabel", "dish"];
const PRODUCT = ["name", "chain", "priceTwd", "releaseMonth", "quote", "videoUrl", "imageUrl"];
const CHANNEL = ["channel", "channelUrl"];
const IDS = ["placeId", "restaurantId"];

const indexed = async (db, kind, cellsOf = (record) => record) =>
    new Map((await allRecords(db, kind)).map((record) => [record.id ?? record.placeId, cellsOf(record)]));

const channelCells = ({ name, videoPlatformUrl }) => ({ channel: name, channelUrl: videoPlatformUrl });
const editionCells = ({ year, title, published }) => ({ year, editionTitle: title, editionPublished: published });

const readRestaurants = async (db) => {
    const [places, channels] = [await indexed(db, "places"), await indexed(db, "channels", channelCells)];
    const recommendations = new Groups();
    for (const each of await allRecords(db, "recommendations")) recommendations.add(each.restaurantId, each);
    return (await allRecords(db, "restaurants")).flatMap((restaurant) =>
        (recommendations.get(restaurant.id) ?? [{ restaurantId: restaurant.id }]).map((recommendation) => [
            restaurant,
            places.get(restaurant.placeId),
            recommendation,
            channels.get(recommendation.channelId),
        ]),
    );
};

const readAwards = async (db) => {
    const [places, restaurants] = [await indexed(db, "places"), await indexed(db, "restaurants")];
    const editions = await indexed(db, "editions", editionCells);
    return (await allRecords(db, "awardEntries")).map((entry) => {
        const restaurant = restaurants.get(entry.restaurantId);
        return [restaurant, places.get(restaurant.placeId), entry, editions.get(entry.editionId)];
    });
};

const readProducts = async (db) => {
    const channels = await indexed(db, "channels", channelCells);
    const products = await allRecords(db, "products");
    return products.map((product) => [product, channels.get(product.channelId), { productId: product.id }]);
};

/** The columns of each kind of export, and its rows. A row is a list of records: the first with a column fills it. */
export const TABLES = {
    places: {
        columns: [...PLACE, "placeId"],
        read: async (db) => (await allRecords(db, "places")).map((place) => [place]),
    },
    restaurants: {
        columns: [...RESTAURANT, ...CHANNEL, "videoTitle", "videoUrl", "videoDate", "dish", ...IDS],
        read: readRestaurants,
    },
    awards: { columns: [...ENTRY, ...RESTAURANT, "editionTitle", "editionPublished", ...IDS], read: readAwards },
    products: { columns: [...PRODUCT, ...CHANNEL, "published", "productId"], read: readProducts },
};
