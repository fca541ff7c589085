import { inheritLink } from "../places/links.js";
import { findRecord, findRecords } from "../records/read.js";
import { removeRecord } from "../records/remove.js";
import { storeRecords } from "../records/store.js";
import { BLANK, pickDiffering, toSaid } from "./fields.js";
import { markStatusChanged } from "./followPlaces.js";
import { IDENTITY_FIELDS, resolvePlace } from "./resolve.js";
import { addStatements, resolvePlaces } from "./savePlaces.js";
import { CURATOR, readStatements } from "./statements.js";

const moveRestaurants = async (writing, fromPlaceId, placeId) => {
    const restaurants = await findRecords(writing.db, "restaurants", [fromPlaceId], "placeId");
    if (restaurants.length === 0) return;
    const moved = restaurants.map((restaurant) => ({ ...restaurant, placeId }));
    await storeRecords(writing, "restaurants", moved);
    await markStatusChanged(writing, [placeId]);
};

/**
 * Moves all that was said of one place to another, with its restaurants, and deletes it. Where the moved facts would
 * change the survivor's name, address or spot, those become the curator's, who chose it.
 * @param {import("../records/write.js").Writing} writing
 * @param {string} fromPlaceId
 * @param {string} toPlaceId
 */
export const movePlaceFacts = async (writing, fromPlaceId, toPlaceId) => {
    if (fromPlaceId === toPlaceId) return;
    const { db, stamp } = writing;
    const [restaurant] = await findRecords(db, "restaurants", [toPlaceId], "placeId");
    const survivor = (await findRecord(db, "places", toPlaceId)) ?? restaurant;
    await inheritLink(writing, fromPlaceId, toPlaceId);
    await moveRestaurants(writing, fromPlaceId, toPlaceId);
    const statements = await readStatements(db, [fromPlaceId, toPlaceId]);
    if (!statements.has(fromPlaceId)) return;

    const moved = statements.of(fromPlaceId).map((statement) => ({ ...statement, placeId: toPlaceId }));
    const merged = resolvePlace([...statements.of(toPlaceId), ...moved]);
    // The moved rows need a place to refer to. It starts with no status, as diners knew it.
    if (!statements.has(toPlaceId))
        await storeRecords(writing, "places", [{ ...merged, hours: null, closure: null, permanentlyClosed: false }]);
    await db.updateTable("placeFacts").set({ placeId: toPlaceId }).where("placeId", "=", fromPlaceId).execute();
    await removeRecord(writing, "places", fromPlaceId);

    const kept = pickDiffering(pickDiffering(toSaid(survivor ?? merged), BLANK), toSaid(merged), IDENTITY_FIELDS);
    if (Object.keys(kept).length === 0) return resolvePlaces(writing, [toPlaceId]);
    return addStatements(writing, [{ ...CURATOR, placeId: toPlaceId, said: kept, observedAt: stamp }]);
};
