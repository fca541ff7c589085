import { moveToBin } from "../bin/moveToBin.js";
import { followEntry } from "../winners/placed.js";
import { createRecord, existingRecord, publishRecords, updateRecord } from "./edits.js";
import { KINDS, pickFields } from "./kinds.js";
import { findRecords } from "./read.js";
import { checkNameIsFree } from "./uniqueNames.js";

// What each of a curator's requests does: an edit, and what follows from it for other records.

/**
 * Publishes those of these restaurants that an award import made, and that have never been published.
 * @param {import("./write.js").Writing} writing
 * @param {string[]} restaurantIds
 */
export const publishImportedWinners = async (writing, restaurantIds) => {
    const winners = await findRecords(writing.db, "restaurants", restaurantIds);
    const ids = winners.filter((winner) => winner.publishesWithEdition).map(({ id }) => id);
    await publishRecords(writing, "restaurants", ids, true);
};

const publishWinnersOfDrafts = async (writing, editions) => {
    const draftIds = editions.filter((edition) => !edition.published).map(({ id }) => id);
    const entries = await findRecords(writing.db, "awardEntries", draftIds, "editionId");
    await publishImportedWinners(
        writing,
        entries.map(({ restaurantId }) => restaurantId),
    );
};

/** Creates a record, and gives `{record, isNew}`. */
export const create = async (writing, kind, input) => {
    await checkNameIsFree(writing.db, kind, input);
    return createRecord(writing, kind, kind === "restaurants" ? { awardOnly: null, ...input } : input);
};

/** Replaces a record, but for the `keptFields` that `input` leaves out. */
export const replace = async (writing, kind, id, input) => {
    const stored = await existingRecord(writing.db, kind, id);
    const whole = { ...pickFields(stored, KINDS[kind].keptFields), ...input };
    await checkNameIsFree(writing.db, kind, { ...whole, id });
    const saved = await updateRecord(writing, kind, id, whole);
    if (kind === "editions" && saved.published) await publishWinnersOfDrafts(writing, [stored]);
    if (kind === "awardEntries") await followEntry(writing, stored, saved);
    return saved;
};

/** Publishes or unpublishes those of these records that exist, and gives how many changed. */
export const publish = async (writing, kind, ids, published) => {
    if (kind === "editions" && published)
        await publishWinnersOfDrafts(writing, await findRecords(writing.db, kind, ids));
    return publishRecords(writing, kind, ids, published);
};

/** Moves a record to the bin. Throws a 404 when there is none. */
export const remove = async (writing, kind, id) => {
    await moveToBin(writing, kind, [await existingRecord(writing.db, kind, id)]);
};

/** Moves those of these records that exist to the bin, as one item, and gives how many there were. */
export const removeMany = async (writing, kind, ids) => {
    const records = await findRecords(writing.db, kind, ids);
    if (records.length > 0) await moveToBin(writing, kind, records);
    return records.length;
};
