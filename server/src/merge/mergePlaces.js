import { restorePlace } from "../bin/restorePlace.js";
import { markStatusChanged } from "../facts/followPlaces.js";
import { movePlaceFacts } from "../facts/move.js";
import { toRemnant } from "../facts/removeStatements.js";
import { resolvePlace } from "../facts/resolve.js";
import { addStatements, resolvePlaces } from "../facts/savePlaces.js";
import { insertStatements, readStatements, sourceKey } from "../facts/statements.js";
import { dropInheritedLink } from "../places/links.js";
import { findRecord, findRecords } from "../records/read.js";

/**
 * @typedef {object} PlaceMerge What a merge takes from the loser's place.
 * @property {string} placeId
 * @property {string} intoPlaceId
 * @property {import("../facts/statements.js").Statement[]} statements
 * @property {string[]} reportIds
 * @property {number} mergedAt
 */

// Without its source, which an import fills in for a statement from 1.0.0.
const identify = ({ storedAt, rowKeys, said }) => JSON.stringify([storedAt, rowKeys, said]);

const moveReports = async (db, ids, placeId) => {
    if (ids.length > 0) await db.updateTable("reports").set({ placeId }).where("id", "in", ids).execute();
};

/**
 * What a merge will take from the loser's place. Undefined when another restaurant is there, which keeps it.
 * @param {import("../records/write.js").Writing} writing
 * @param {{ placeId: string }} loser
 * @param {string} intoPlaceId
 * @returns {Promise<PlaceMerge | undefined>}
 */
export const planPlaceMerge = async ({ db, stamp }, { placeId }, intoPlaceId) => {
    if ((await findRecords(db, "restaurants", [placeId], "placeId")).length > 1) return undefined;
    const reports = await db.selectFrom("reports").select("id").where("placeId", "=", placeId).execute();
    const statements = (await readStatements(db, [placeId])).of(placeId);
    return { placeId, intoPlaceId, statements, reportIds: reports.map(({ id }) => id), mergedAt: stamp };
};

/** Carries out a `PlaceMerge`, once the loser is gone. */
export const mergePlaces = async (writing, { placeId, intoPlaceId, reportIds }) => {
    await movePlaceFacts(writing, placeId, intoPlaceId);
    await moveReports(writing.db, reportIds, intoPlaceId);
};

const listRowKeys = (statements, statement) => {
    const ofSource = statements.filter((each) => sourceKey(each) === sourceKey(statement));
    return ofSource.length > 0 ? ofSource.flatMap(({ rowKeys }) => rowKeys) : undefined;
};

// What a list has said since the merge goes with the row that said it. Of several rows, the first decided.
const divideStatements = (all, { statements, mergedAt }) => {
    const movedIds = new Set(statements.map(identify));
    const moved = all.filter((each) => movedIds.has(identify(each)));
    // What was stored at `mergedAt` is the merge's own, which kept the survivor's name and spot.
    const earlier = all.filter((each) => !moved.includes(each) && each.storedAt < mergedAt);
    const [survivors, losers] = [[...earlier], [...moved]];
    for (const statement of all.filter(({ storedAt }) => storedAt > mergedAt)) {
        const [loserKeys, survivorKeys] = [listRowKeys(moved, statement), listRowKeys(earlier, statement)];
        const isEdit = ["curator", "export"].includes(statement.sourceKind);
        const isLosers = !isEdit && loserKeys && (!survivorKeys || loserKeys.includes(statement.rowKeys[0]));
        const rowKeys = statement.rowKeys.filter((rowKey) => !(isLosers ? survivorKeys : loserKeys)?.includes(rowKey));
        (isLosers ? losers : survivors).push({ ...statement, rowKeys });
    }
    return { survivors, losers };
};

/** Leaves the survivor's place its own statements, and gives the loser's. */
const takeBackStatements = async (writing, placeMerge, placeId) => {
    const { db } = writing;
    const { survivors, losers } = divideStatements((await readStatements(db, [placeId])).of(placeId), placeMerge);
    if (survivors.length === 0) {
        await db.deleteFrom("places").where("placeId", "=", placeId).execute();
        await markStatusChanged(writing, [placeId]);
    } else {
        await db.deleteFrom("placeFacts").where("placeId", "=", placeId).execute();
        await insertStatements(db, survivors);
        // The survivor had no place before the merge, but something has been said of this one since.
        if (!resolvePlace(survivors))
            await addStatements(writing, [toRemnant(await findRecord(db, "places", placeId))]);
        else await resolvePlaces(writing, [placeId]);
    }
    return losers.map((statement) => ({ ...statement, placeId: placeMerge.placeId }));
};

/**
 * Reverses `mergePlaces`.
 * @param {import("../records/write.js").Writing} writing
 * @param {PlaceMerge} placeMerge
 * @param {string} [lastPlaceId] Where the statements are if the survivor has itself been merged since
 */
export const splitPlaces = async (writing, placeMerge, lastPlaceId) => {
    const { placeId, intoPlaceId, statements, reportIds } = placeMerge;
    const isStillThere = !lastPlaceId || (await findRecord(writing.db, "places", intoPlaceId));
    const holderPlaceId = isStillThere ? intoPlaceId : lastPlaceId;
    await moveReports(writing.db, reportIds, placeId);
    await dropInheritedLink(writing, holderPlaceId, placeMerge.mergedAt);
    if (statements.length === 0) return;
    const takenBack = await takeBackStatements(writing, placeMerge, holderPlaceId);
    await restorePlace(writing, resolvePlace(takenBack) ? takenBack : statements);
};
