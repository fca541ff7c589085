import { metresBetween } from "../../../core/src/geo.js";
import { doorKey } from "../addresses/doorKey.js";
import { inBatches, inPages, inSnapshot } from "../db/batches.js";
import { Groups } from "../groups.js";
import { Name, nameLikeness } from "../places/names.js";

/**
 * @typedef {object} Twins
 * @property {Map<string, object>} restaurants By id
 * @property {{ restaurants: object[], likeness: number, metres: number, rank: number }[]} pairs
 */

const NEAR_METRES = 30;
// A little over NEAR_METRES, in both directions, anywhere in Taiwan.
const NEAR_DEGREES = 0.00032;
// More than span Taiwan, and few enough that a cell's number stays a small integer, which a Map finds quickly.
const CELLS_IN_ROW = 25_000;
const STEPS_AROUND = [-1, 0, 1].flatMap((north) => [-1, 0, 1].map((east) => north * CELLS_IN_ROW + east));
// Road names repeat across a county, so a door also needs pins that roughly agree.
const SAME_DOOR_METRES = 1000;
// Hundreds of shops can share a market's pin. In the order of their names, each is compared with the last few.
const MAX_COMPARED = 60;
// Less than this is a letter or two that names share by chance.
const TELLING_LIKENESS = 0.2;

const NO_TWINS = { restaurants: new Map(), pairs: [] };

const readRestaurants = (db) =>
    inSnapshot(db, async (snapshot) => {
        const restaurants = new Map();
        const query = snapshot.selectFrom("restaurants").select(["id", "name", "address", "lat", "lng", "searchText"]);
        for await (const rows of inPages(query, "id")) {
            for (const row of rows) restaurants.set(row.id, Object.assign(row, { editionIds: [] }));
        }
        const entries = snapshot.selectFrom("awardEntries").select(["id", "restaurantId", "editionId"]);
        for await (const rows of inPages(entries, "id")) {
            for (const { restaurantId, editionId } of rows) restaurants.get(restaurantId).editionIds.push(editionId);
        }
        return [...restaurants.values()];
    });

const isUnchanged = (now, before) =>
    ["searchText", "lat", "lng"].every((field) => now[field] === before?.[field]) &&
    now.editionIds.join() === before.editionIds.join();

const toCell = ({ lat, lng }) => Math.floor(lat / NEAR_DEGREES) * CELLS_IN_ROW + Math.floor(lng / NEAR_DEGREES);

const areTogether = (a, b) => metresBetween(a, b) <= (a.door && a.door === b.door ? SAME_DOOR_METRES : NEAR_METRES);

const hasChinese = ({ name }) => /\p{Script=Han}/u.test(name);

// A name and its translation have no likeness. They come from different lists, since a list names a shop once.
const mayBeTranslation = (a, b) =>
    hasChinese(a) !== hasChinese(b) && !a.editionIds.some((id) => b.editionIds.includes(id));

const toPair = (a, b, likeness) => {
    const rank = likeness >= TELLING_LIKENESS ? 1 + likeness : Number(mayBeTranslation(a, b));
    return { restaurants: [a, b], likeness, metres: Math.round(metresBetween(a, b)), rank };
};

/**
 * The pairs of restaurants at one door or within 30 m: those with like names first, then a Chinese name beside a
 * foreign one, then the rest, each from the nearest.
 * @param {import("kysely").Kysely} db
 * @param {Twins} [last] An earlier result. Only restaurants that have changed since are compared again
 * @returns {Promise<Twins>}
 */
export const findTwins = async (db, last = NO_TWINS) => {
    const restaurants = new Map();
    const byCellAndDoor = new Groups();
    const add = (restaurant) => {
        restaurants.set(restaurant.id, restaurant);
        byCellAndDoor.add(toCell(restaurant), restaurant);
        if (restaurant.door) byCellAndDoor.add(restaurant.door, restaurant);
    };
    const findAround = (restaurant) => {
        const [cell, found] = [toCell(restaurant), new Set()];
        for (const key of [...STEPS_AROUND.map((step) => cell + step), restaurant.door]) {
            if (!byCellAndDoor.has(key)) continue;
            for (const other of byCellAndDoor.get(key).slice(-MAX_COMPARED)) {
                if (areTogether(restaurant, other)) found.add(other);
            }
        }
        return found;
    };
    const names = new Map();
    const readName = ({ name }) => names.get(name) ?? names.set(name, new Name(name)).get(name);

    const changed = [];
    for await (const batch of inBatches(await readRestaurants(db))) {
        for (const row of batch) {
            const before = last.restaurants.get(row.id);
            if (isUnchanged(row, before)) add(before);
            else changed.push(Object.assign(row, { door: doorKey(row.address) }));
        }
    }

    const pairs = last.pairs.filter((pair) => pair.restaurants.every(({ id }) => restaurants.has(id)));
    for await (const batch of inBatches(changed.sort((a, b) => (a.name > b.name) - (a.name < b.name)))) {
        for (const restaurant of batch) {
            for (const other of findAround(restaurant)) {
                pairs.push(toPair(other, restaurant, nameLikeness(readName(other), readName(restaurant))));
            }
            add(restaurant);
        }
    }
    return { restaurants, pairs: pairs.sort((a, b) => b.rank - a.rank || a.metres - b.metres) };
};
