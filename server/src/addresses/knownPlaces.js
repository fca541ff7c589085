import { inPages } from "../db/batches.js";
import { countyOf } from "../places/county.js";
import { liesAround } from "./districts.js";
import { keyOfDoor } from "./doorKey.js";
import { agreedSpot } from "./findDoor.js";
import { readAddress } from "./readAddress.js";

const MAX_NUMBERS_IN_QUERY = 20;

const mainNumber = ({ numbers }) => numbers[0].match(/\d+/)[0];

const placesByDoor = async (db, addresses) => {
    const byDoor = new Map(addresses.map((address) => [keyOfDoor(address), []]));
    const numbers = [...new Set(addresses.map(mainNumber))];
    let query = db.selectFrom("places").select(["placeId", "address", "lat", "lng"]).where("address", "<>", "");
    // For a form's one address, the database can leave out nearly every place unread.
    if (numbers.length <= MAX_NUMBERS_IN_QUERY) {
        const patterns = numbers.map((number) => `%\n%${number}%`);
        query = query.where((eb) => eb.or(patterns.map((pattern) => eb("searchText", "like", pattern))));
    }
    for await (const places of inPages(query, "placeId")) {
        for (const place of places) {
            const read = readAddress(place.address);
            byDoor.get(keyOfDoor(read))?.push({ ...place, read });
        }
    }
    return byDoor;
};

const isSameArea = ({ counties, districts, village }, place) => {
    if (village && place.read.village && village.slice(0, -1) !== place.read.village.slice(0, -1)) return false;
    if (districts.length === 0) return counties.includes(countyOf(place));
    const isNamed = (district) => place.read.districts.length === 0 || place.read.districts.includes(district);
    return districts.some((district) => isNamed(district) && liesAround(district, place));
};

/**
 * For each address, the spot of the directory's places at that door, or undefined when there are none or they disagree.
 * @param {import("kysely").Kysely} db
 * @param {import("./readAddress.js").Address[]} addresses Each with a door key
 * @returns {Promise<({ lat: number, lng: number } | undefined)[]>}
 */
export const findAmongPlaces = async (db, addresses) => {
    if (addresses.length === 0) return [];
    const byDoor = await placesByDoor(db, addresses);
    return addresses.map((address) =>
        agreedSpot(byDoor.get(keyOfDoor(address)).filter((place) => isSameArea(address, place))),
    );
};
