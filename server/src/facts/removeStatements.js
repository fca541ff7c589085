import { inBatches } from "../db/batches.js";
import { findRecords } from "../records/read.js";
import { BLANK, pickDiffering, toSaid } from "./fields.js";
import { markStatusChanged } from "./followPlaces.js";
import { FACT_FIELDS, IDENTITY_FIELDS, resolvePlace } from "./resolve.js";
import { addStatements, resolvePlaces } from "./savePlaces.js";
import { readStatements } from "./statements.js";

const saysAnything = ({ said }) => FACT_FIELDS.some((field) => field in said);

const findFollowedIds = async (db, placeIds) => {
    const restaurants = await findRecords(db, "restaurants", placeIds, "placeId");
    const follows = ({ correctedFields }) => !["name", "lat"].every((field) => correctedFields.includes(field));
    return new Set(restaurants.filter(follows).map(({ placeId }) => placeId));
};

/** The statement by which a place that is still needed keeps its name, address and spot, as the weakest of sources. */
export const toRemnant = (place) => ({
    placeId: place.placeId,
    source: "undone import",
    sourceKind: "undone",
    said: pickDiffering(toSaid(place), BLANK, IDENTITY_FIELDS),
    observedAt: null,
});

const removeBatch = async (writing, importId, placeIds) => {
    const { db } = writing;
    await db
        .deleteFrom("placeFacts")
        .where("placeId", "in", placeIds)
        .where((eb) => eb("importId", "=", importId).or("sourceKind", "=", "undone"))
        .execute();
    const remaining = await readStatements(db, placeIds);
    const wholeIds = new Set(placeIds.filter((placeId) => resolvePlace(remaining.of(placeId))));
    const emptiedIds = placeIds.filter((placeId) => !wholeIds.has(placeId));
    const followedIds = await findFollowedIds(db, emptiedIds);
    const isNeeded = (placeId) => followedIds.has(placeId) || remaining.of(placeId).some(saysAnything);
    const [keptIds, removedIds] = [emptiedIds.filter(isNeeded), emptiedIds.filter((placeId) => !isNeeded(placeId))];

    await resolvePlaces(writing, [...wholeIds]);
    await addStatements(writing, (await findRecords(db, "places", keptIds)).map(toRemnant));
    if (removedIds.length > 0) await db.deleteFrom("places").where("placeId", "in", removedIds).execute();
    await markStatusChanged(writing, removedIds);
    return { removed: removedIds.length, reverted: wholeIds.size, kept: keptIds.length };
};

/**
 * Deletes what an import said, resolves its places again, and deletes those that nothing else knows or needs.
 * @param {import("../records/write.js").Writing} writing
 * @param {string} importId
 */
export const removeStatementsOfImport = async (writing, importId) => {
    const rows = await writing.db
        .selectFrom("placeFacts")
        .select("placeId")
        .distinct()
        .where("importId", "=", importId)
        .execute();
    const counts = { removed: 0, reverted: 0, kept: 0 };
    for await (const placeIds of inBatches(rows.map(({ placeId }) => placeId).sort())) {
        for (const [name, count] of Object.entries(await removeBatch(writing, importId, placeIds)))
            counts[name] += count;
    }
    return counts;
};
