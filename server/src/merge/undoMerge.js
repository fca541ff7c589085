import { isDeepStrictEqual } from "node:util";
import { findRecord, findRecords } from "../records/read.js";
import { saveRecords } from "../records/save.js";
import { splitPlaces } from "./mergePlaces.js";
import { findSurvivors, forgetMerge } from "./survivors.js";

const revertFields = async (writing, intoId, { before, after }) => {
    const survivor = await findRecord(writing.db, "restaurants", intoId);
    if (!survivor) return;
    const unedited = Object.entries(before).filter(([field]) => isDeepStrictEqual(survivor[field], after[field]));
    await saveRecords(writing, "restaurants", [{ ...survivor, ...Object.fromEntries(unedited) }]);
};

/**
 * Gives a restaurant that has just been restored what a merge took from it. Edits made since the merge stay.
 * @param {import("../records/write.js").Writing} writing
 * @param {import("./mergeRestaurants.js").Merge} merge
 */
export const undoMerge = async (writing, { id, intoId, movedIds, earlierIds, fields, place }) => {
    const { db } = writing;
    // The survivor may itself have been merged since.
    const holderId = (await findSurvivors(db, [id])).get(id);
    for (const [kind, ids] of Object.entries(movedIds)) {
        const moved = (await findRecords(db, kind, ids)).filter(({ restaurantId }) => restaurantId === holderId);
        await saveRecords(
            writing,
            kind,
            moved.map((child) => ({ ...child, restaurantId: id })),
        );
    }
    await revertFields(writing, intoId, fields);
    const holder = holderId && (await findRecord(db, "restaurants", holderId));
    if (place) await splitPlaces(writing, place, holder?.placeId);
    await forgetMerge(db, id, earlierIds);
};
