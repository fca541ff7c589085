import { metresBetween } from "../../../core/src/geo.js";
import { foldText } from "../../../core/src/text.js";
import { findRecords } from "./read.js";

const NEARBY_METRES = 200;
// A little over NEARBY_METRES, in both directions, anywhere in Taiwan.
const NEARBY_DEGREES = 0.0025;
const MAX_DUPLICATES = 10;

const lettersOf = (name) => foldText(name).replace(/[^\p{L}\p{N}]/gu, "");

const namesAgree = (a, b) => a !== "" && b !== "" && (a.includes(b) || b.includes(a));

const namesakesNear = async (db, { name, lat, lng }) => {
    const around = await db
        .selectFrom("restaurants")
        .select(["id", "name", "lat", "lng"])
        .where((eb) => eb.between("lat", lat - NEARBY_DEGREES, lat + NEARBY_DEGREES))
        .where((eb) => eb.between("lng", lng - NEARBY_DEGREES, lng + NEARBY_DEGREES))
        .execute();
    const letters = lettersOf(name);
    const ids = around
        .filter((other) => metresBetween({ lat, lng }, other) <= NEARBY_METRES)
        .filter((other) => namesAgree(letters, lettersOf(other.name)))
        .map(({ id }) => id);
    return findRecords(db, "restaurants", ids);
};

/**
 * Restaurants that may be this one: those on its place, then those close by whose name holds its name or is held in it.
 * @param {import("kysely").Kysely} db
 * @param {{ name: string, lat?: number, lng?: number, placeId?: string }} restaurant
 */
export const possibleDuplicates = async (db, { name, lat, lng, placeId }) => {
    const onPlace = placeId ? await findRecords(db, "restaurants", [placeId], "placeId") : [];
    const nearby = lat !== undefined && lng !== undefined ? await namesakesNear(db, { name, lat, lng }) : [];
    return [...onPlace, ...nearby.filter((other) => other.placeId !== placeId)].slice(0, MAX_DUPLICATES);
};
