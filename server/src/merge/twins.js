import { metresBetween } from "../../../core/src/geo.js";
import { oneAtATime } from "../../../core/src/oneAtATime.js";
import { doorKey } from "../addresses/doorKey.js";
import { inBatches, inPages, inSnapshot } from "../db/batches.js";
import { nameLikeness } from "../places/names.js";
import { findListed } from "../records/list.js";
import { wordsOf } from "../records/search.js";

const NEAR_METRES = 30;
// A little over NEAR_METRES, in both directions, anywhere in Taiwan.
const NEAR_DEGREES = 0.00032;
// Road names repeat across a county, so a door also needs pins that roughly agree.
const SAME_DOOR_METRES = 1000;
// Hundreds of shops can share a market's pin. In the order of their names, each is compared with the last few.
const MAX_COMPARED = 60;

const readRestaurants = (db) =>
    inSnapshot(db, async (snapshot) => {
        const restaurants = [];
        const query = snapshot.selectFrom("restaurants").select(["id", "name", "address", "lat", "lng", "searchText"]);
        for await (const rows of inPages(query, "id")) {
            for (const row of rows) restaurants.push({ ...row, door: doorKey(row.address) });
        }
        return restaurants.sort((a, b) => (a.name < b.name ? -1 : Number(a.name > b.name)));
    });

const toCell = ({ lat, lng }, north = 0, east = 0) =>
    `${Math.floor(lat / NEAR_DEGREES) + north} ${Math.floor(lng / NEAR_DEGREES) + east}`;

const listCellsAround = (point) => [-1, 0, 1].flatMap((north) => [-1, 0, 1].map((east) => toCell(point, north, east)));

const areTogether = (a, b) => metresBetween(a, b) <= (a.door && a.door === b.door ? SAME_DOOR_METRES : NEAR_METRES);

const findTwins = async (db) => {
    const pairs = [];
    // By cell and by door.
    const earlier = new Map();
    for await (const batch of inBatches(await readRestaurants(db))) {
        for (const restaurant of batch) {
            const doors = restaurant.door ? [restaurant.door] : [];
            const around = [...listCellsAround(restaurant), ...doors].flatMap(
                (key) =>
                    earlier
                        .get(key)
                        ?.slice(-MAX_COMPARED)
                        .filter((other) => areTogether(restaurant, other)) ?? [],
            );
            for (const other of new Set(around)) {
                const likeness = nameLikeness(other.name, restaurant.name);
                pairs.push({
                    restaurants: [other, restaurant],
                    likeness,
                    metres: Math.round(metresBetween(other, restaurant)),
                });
            }
            for (const key of [toCell(restaurant), ...doors]) {
                if (!earlier.has(key)) earlier.set(key, []);
                earlier.get(key).push(restaurant);
            }
        }
    }
    return pairs.sort((a, b) => b.likeness - a.likeness || a.metres - b.metres);
};

/**
 * Makes `listTwins({q, limit, offset})`: the pairs of restaurants at one door or within 30 m, as `{items, total}`, the
 * likeliest twins first. They are found once for a version of the database.
 * @param {import("../app.js").Context} context
 */
export const twinsList = ({ db, currentVersion }) => {
    const inTurn = oneAtATime();
    let found = {};

    const readPairs = async () => {
        const { stamp, epoch } = await currentVersion();
        if (found.stamp !== stamp || found.epoch !== epoch) found = { stamp, epoch, pairs: await findTwins(db) };
        return found.pairs;
    };

    return async ({ q, limit, offset }) => {
        const words = wordsOf(q);
        const matching = (await inTurn(readPairs)).filter(({ restaurants }) =>
            words.every((word) => restaurants.some(({ searchText }) => searchText.includes(word))),
        );
        const page = matching.slice(offset, offset + limit);
        const listed = await findListed(
            db,
            "restaurants",
            page.flatMap(({ restaurants }) => restaurants.map(({ id }) => id)),
        );
        const items = page
            .map((pair) => ({ ...pair, restaurants: pair.restaurants.map(({ id }) => listed.get(id)) }))
            .filter(({ restaurants }) => restaurants.every(Boolean));
        return { items, total: matching.length };
    };
};
