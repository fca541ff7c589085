import { metresBetween } from "../../../core/src/geo.js";
import { doorKey } from "../addresses/doorKey.js";
import { inBatches, inPages, inSnapshot } from "../db/batches.js";
import { nameLikeness } from "../places/names.js";

const NEAR_METRES = 30;
// A little over NEAR_METRES, in both directions, anywhere in Taiwan.
const NEAR_DEGREES = 0.00032;
// Road names repeat across a county, so a door also needs pins that roughly agree.
const SAME_DOOR_METRES = 1000;
// Hundreds of shops can share a market's pin. In the order of their names, each is compared with the last few.
const MAX_COMPARED = 60;
// Less than this is a letter or two that names share by chance.
const TELLING_LIKENESS = 0.2;

const readRestaurants = (db) =>
    inSnapshot(db, async (snapshot) => {
        const restaurants = new Map();
        const query = snapshot.selectFrom("restaurants").select(["id", "name", "address", "lat", "lng", "searchText"]);
        for await (const rows of inPages(query, "id")) {
            for (const row of rows) restaurants.set(row.id, { ...row, door: doorKey(row.address), editionIds: [] });
        }
        const entries = snapshot.selectFrom("awardEntries").select(["id", "restaurantId", "editionId"]);
        for await (const rows of inPages(entries, "id")) {
            for (const { restaurantId, editionId } of rows) restaurants.get(restaurantId).editionIds.push(editionId);
        }
        return [...restaurants.values()].sort((a, b) => (a.name < b.name ? -1 : Number(a.name > b.name)));
    });

const toCell = ({ lat, lng }, north = 0, east = 0) =>
    `${Math.floor(lat / NEAR_DEGREES) + north} ${Math.floor(lng / NEAR_DEGREES) + east}`;

const listCellsAround = (point) => [-1, 0, 1].flatMap((north) => [-1, 0, 1].map((east) => toCell(point, north, east)));

const areTogether = (a, b) => metresBetween(a, b) <= (a.door && a.door === b.door ? SAME_DOOR_METRES : NEAR_METRES);

const hasChinese = ({ name }) => /\p{Script=Han}/u.test(name);

// A name and its translation have no likeness. They come from different lists, since a list names a shop once.
const mayBeTranslation = (a, b) =>
    hasChinese(a) !== hasChinese(b) && !a.editionIds.some((id) => b.editionIds.includes(id));

const rank = ({ restaurants, likeness }) =>
    likeness >= TELLING_LIKENESS ? 1 + likeness : Number(mayBeTranslation(...restaurants));

const sortLikeliestFirst = (pairs) =>
    pairs
        .map((pair) => ({ pair, order: rank(pair) }))
        .sort((a, b) => b.order - a.order || a.pair.metres - b.pair.metres)
        .map(({ pair }) => pair);

/**
 * The pairs of restaurants at one door or within 30 m: those with like names first, then a Chinese name beside a
 * foreign one, then the rest, each from the nearest.
 * @param {import("kysely").Kysely} db
 * @returns {Promise<{ restaurants: object[], likeness: number, metres: number }[]>}
 */
export const findTwins = async (db) => {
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
    return sortLikeliestFirst(pairs);
};
