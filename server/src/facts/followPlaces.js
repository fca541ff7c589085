import { inBatches } from "../db/batches.js";
import { countyOf } from "../places/county.js";

/** The fields that a restaurant takes from its place, in the groups that are set apart together. */
export const SHARED_GROUPS = [["name"], ["address"], ["lat", "lng"], ["phone"]];
/** Those fields, and the county, which follows the spot. */
export const SHARED_FIELDS = [...SHARED_GROUPS.flat(), "county"];

/** A place's county: as its source said, else by its address, else by its spot. Null far out at sea. */
export const findCounty = (place) => place.statedCounty ?? countyOf(place);

const hasMoved = (before, after) =>
    ["address", "lat", "lng", "statedCounty"].some((field) => before?.[field] !== after[field]);

const followCounty = (restaurant, before, after) => {
    const [from, to] = [before && findCounty(before), findCounty(after)];
    const isSetApart = restaurant.correctedFields?.includes("county") && restaurant.county !== from;
    return to && to !== from && to !== restaurant.county && !isSetApart ? { county: to } : {};
};

/**
 * The changes that bring a restaurant into step with its place, but for what a curator set apart.
 * @param {object} restaurant
 * @param {object | undefined} before The place as it was
 * @param {object} after
 */
export const followPlace = (restaurant, before, after) => {
    const { correctedFields = [] } = restaurant;
    const following = SHARED_GROUPS.filter((group) => !group.some((field) => correctedFields.includes(field))).flat();
    const changed = following.filter((field) => restaurant[field] !== after[field]);
    return {
        ...Object.fromEntries(changed.map((field) => [field, after[field]])),
        ...(following.includes("lat") && hasMoved(before, after) && followCounty(restaurant, before, after)),
    };
};

const isBlank = (value) => value === null || value === "";

/**
 * A curator's restaurant with what they left blank taken from its place, and with `correctedFields` naming the shared
 * fields that they set apart: those that differ from the place's.
 * @param {object} input With the `correctedFields` of its other fields
 * @param {object | undefined} place
 * @param {object} [stored] The restaurant that it replaces
 */
export const setApartFromPlace = (input, place, stored) => {
    const restaurant = { ...input };
    const isSamePlace = stored?.placeId === input.placeId;
    const staysApart = (group) =>
        isSamePlace && group.every((field) => stored.correctedFields.includes(field) && stored[field] === input[field]);
    for (const field of place ? ["address", "phone"] : []) {
        const isCleared = isSamePlace && (!isBlank(stored[field]) || staysApart([field]));
        if (isBlank(input[field]) && !isCleared) restaurant[field] = place[field];
    }
    const shared = place && { ...place, county: findCounty(place) };
    const differs = (field) => (shared ? restaurant[field] !== shared[field] : !isBlank(restaurant[field]));
    const apart = [...SHARED_GROUPS, ["county"]].filter((group) => staysApart(group) || group.some(differs)).flat();
    const others = input.correctedFields.filter((field) => !SHARED_FIELDS.includes(field));
    return { ...restaurant, correctedFields: [...others, ...apart] };
};

/**
 * Tells diners that the status of these places' restaurants has changed. Their `updatedAt` stays, so that a curator's
 * open form does not go stale.
 * @param {import("../records/write.js").Writing} writing
 * @param {string[]} placeIds
 */
export const markStatusChanged = async (writing, placeIds) => {
    const { db, stamp } = writing;
    for await (const batch of inBatches(placeIds)) {
        await db
            .updateTable("restaurants")
            .set((eb) => ({
                statusChangedAt: stamp,
                syncedAt: eb.case().when("syncedAt", "is not", null).then(eb.lit(stamp)).end(),
            }))
            .where("placeId", "in", batch)
            .execute();
        writing.hasChanges = true;
    }
};
