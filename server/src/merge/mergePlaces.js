import { restorePlace } from "../bin/restorePlace.js";
import { inBatches } from "../db/batches.js";
import { markStatusChanged } from "../facts/followPlaces.js";
import { movePlaceFacts } from "../facts/move.js";
import { resolvePlace } from "../facts/resolve.js";
import { resolvePlaces } from "../facts/savePlaces.js";
import { readStatements, toStatementRow } from "../facts/statements.js";
import { dropInheritedLink } from "../places/links.js";
import { findRecords } from "../records/read.js";

/**
 * @typedef {object} PlaceMerge What a merge takes from the loser's place.
 * @property {string} placeId
 * @property {import("../facts/statements.js").Statement[]} statements
 * @property {string[]} reportIds
 * @property {number} mergedAt
 */

const identify = (statement) => JSON.stringify(toStatementRow({ ...statement, placeId: "" }));

const moveReports = async (db, ids, placeId) => {
    if (ids.length > 0) await db.updateTable("reports").set({ placeId }).where("id", "in", ids).execute();
};

/**
 * What a merge will take from the loser's place. Undefined when another restaurant is there, which keeps it.
 * @param {import("../records/write.js").Writing} writing
 * @param {{ placeId: string }} loser
 * @returns {Promise<PlaceMerge | undefined>}
 */
export const planPlaceMerge = async ({ db, stamp }, { placeId }) => {
    if ((await findRecords(db, "restaurants", [placeId], "placeId")).length > 1) return undefined;
    const reports = await db.selectFrom("reports").select("id").where("placeId", "=", placeId).execute();
    const statements = (await readStatements(db, [placeId])).of(placeId);
    return { placeId, statements, reportIds: reports.map(({ id }) => id), mergedAt: stamp };
};

/** Carries out a `PlaceMerge`, once the loser is gone. */
export const mergePlaces = async (writing, { placeId, reportIds }, intoPlaceId) => {
    await movePlaceFacts(writing, placeId, intoPlaceId);
    await moveReports(writing.db, reportIds, intoPlaceId);
};

const takeBackStatements = async (writing, { statements, mergedAt }, placeId) => {
    const { db } = writing;
    const moved = new Set(statements.map(identify));
    // What was stored at `mergedAt` is the merge's own, which kept the survivor's name and spot.
    const own = (await readStatements(db, [placeId]))
        .of(placeId)
        .filter((each) => !moved.has(identify(each)) && each.storedAt !== mergedAt);
    if (!resolvePlace(own)) {
        // The survivor had no place before the merge. It keeps this one if anything has been said of it since.
        if (own.length > 0) return undefined;
        await db.deleteFrom("places").where("placeId", "=", placeId).execute();
        return markStatusChanged(writing, [placeId]);
    }
    await db.deleteFrom("placeFacts").where("placeId", "=", placeId).execute();
    for await (const batch of inBatches(own))
        await db.insertInto("placeFacts").values(batch.map(toStatementRow)).execute();
    return resolvePlaces(writing, [placeId]);
};

/**
 * Reverses `mergePlaces`.
 * @param {import("../records/write.js").Writing} writing
 * @param {PlaceMerge} placeMerge
 * @param {string} [holderPlaceId] The survivor's place, unless the survivor is gone
 */
export const splitPlaces = async (writing, placeMerge, holderPlaceId) => {
    const { placeId, statements, reportIds } = placeMerge;
    await moveReports(writing.db, reportIds, placeId);
    if (holderPlaceId) await dropInheritedLink(writing, holderPlaceId, placeMerge.mergedAt);
    if (statements.length === 0) return;
    if (holderPlaceId) await takeBackStatements(writing, placeMerge, holderPlaceId);
    await restorePlace(writing, statements);
};
