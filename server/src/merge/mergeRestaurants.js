import { videoKey } from "../../../core/src/videoLinks.js";
import { moveToBin } from "../bin/moveToBin.js";
import { conflict, invalidField } from "../errors.js";
import { existingRecord } from "../records/edits.js";
import { pickFields } from "../records/kinds.js";
import { findRecord, findRecords } from "../records/read.js";
import { removeRecords } from "../records/remove.js";
import { saveRecords } from "../records/save.js";
import { combineFields } from "./combine.js";
import { mergePlaces, planPlaceMerge } from "./mergePlaces.js";
import { recordMerge } from "./survivors.js";

/**
 * @typedef {object} Merge What a merge did, which the bin keeps so that restoring the loser can undo it.
 * @property {string} id The loser's
 * @property {string} intoId
 * @property {Record<string, string[]>} movedIds By kind
 * @property {string[]} earlierIds The restaurants that had been merged into the loser
 * @property {{ before: object, after: object }} fields The survivor's
 * @property {import("./mergePlaces.js").PlaceMerge} [place]
 */

/** By kind, what a restaurant has only one of. Where both have one, the survivor's stays. */
const UNIQUE_BY = {
    recommendations: ({ channelId, videoUrl }) => `${channelId} ${videoKey(videoUrl)}`,
    awardEntries: ({ editionId }) => editionId,
    unplacedWinners: ({ id }) => id,
};

const moveChildren = async (writing, kind, id, intoId) => {
    const findChildren = (restaurantId) => findRecords(writing.db, kind, [restaurantId], "restaurantId");
    const taken = new Set((await findChildren(intoId)).map(UNIQUE_BY[kind]));
    const moved = (await findChildren(id)).filter((child) => !taken.has(UNIQUE_BY[kind](child)));
    await saveRecords(
        writing,
        kind,
        moved.map((child) => ({ ...child, restaurantId: intoId })),
    );
    return moved.map((child) => child.id);
};

/**
 * Merges one restaurant into another, and gives the survivor. The loser goes to the bin.
 * @param {import("../records/write.js").Writing} writing
 * @param {string} id The loser's
 * @param {string} intoId
 */
export const mergeRestaurants = async (writing, id, intoId) => {
    const { db } = writing;
    const loser = await existingRecord(db, "restaurants", id);
    const survivor = await findRecord(db, "restaurants", intoId);
    if (!survivor) throw invalidField("into", "notFound");
    if (id === intoId) throw invalidField("into", "sameRestaurant");
    if (loser.published !== survivor.published) throw conflict("merge_draft");

    const movedIds = {};
    for (const kind of Object.keys(UNIQUE_BY)) movedIds[kind] = await moveChildren(writing, kind, id, intoId);
    const after = combineFields(survivor, loser);
    await saveRecords(writing, "restaurants", [{ ...survivor, ...after }]);

    const awardEntries = await findRecords(db, "awardEntries", [id], "restaurantId");
    await removeRecords(
        writing,
        "awardEntries",
        awardEntries.map((entry) => entry.id),
    );
    const fields = { before: pickFields(survivor, Object.keys(after)), after };
    const place = await planPlaceMerge(writing, loser, survivor.placeId);
    const merge = { id, intoId, movedIds, fields, place, earlierIds: await recordMerge(db, id, intoId) };
    await moveToBin(writing, "restaurants", [loser], { records: { awardEntries }, merge });
    if (place) await mergePlaces(writing, place);
    return findRecord(db, "restaurants", intoId);
};
