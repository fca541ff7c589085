import { randomUUID } from "node:crypto";
import { inBatches } from "../db/batches.js";
import { invalidField } from "../errors.js";
import { KINDS } from "./kinds.js";
import { newlyPublishedYear, settleLatestEdition } from "./latestEdition.js";
import { allRecords, findRecords } from "./read.js";
import { storeRecords } from "./store.js";

const checkReferences = async (db, kind, batch) => {
    for (const [field, target] of Object.entries(KINDS[kind].references)) {
        const ids = [...new Set(batch.map((record) => record[field]))];
        const found = await db.selectFrom(target).select("id").where("id", "in", ids).execute();
        if (found.length < ids.length) throw invalidField(field, "notFound");
    }
};

const checkOncePerEdition = async (db, batch) => {
    const restaurantIds = batch.map(({ restaurantId }) => restaurantId);
    const holders = new Map();
    for (const entry of [...(await findRecords(db, "awardEntries", restaurantIds, "restaurantId")), ...batch]) {
        const pair = `${entry.editionId} ${entry.restaurantId}`;
        if ((holders.get(pair) ?? entry.id) !== entry.id) throw invalidField("restaurantId", "alreadyInEdition");
        holders.set(pair, entry.id);
    }
};

const saveEditions = async (writing, batch, isImport) => {
    const stored = await allRecords(writing.db, "editions");
    const latestId = stored.find(({ isLatest }) => isLatest)?.id;
    const chosenId = batch.findLast(({ id, isLatest }) => isLatest && id !== latestId)?.id;

    for (const { id, isLatest, published } of batch) {
        if (id === chosenId && !published) throw invalidField("isLatest", "latestNeedsPublished");
        if (id === latestId && isLatest === false && published && !chosenId) {
            throw invalidField("isLatest", "latestNeeded");
        }
    }

    const editions = batch.map((edition) => ({ ...edition, isLatest: edition.id === latestId }));
    await storeRecords(writing, "editions", editions);
    await settleLatestEdition(writing, chosenId ?? newlyPublishedYear(stored, batch, isImport)?.id);
    return findRecords(
        writing.db,
        "editions",
        batch.map(({ id }) => id),
    );
};

/**
 * Creates or replaces any number of records, in time proportional to their number, and gives them back in order with
 * their `id` and `updatedAt`. Throws a `Refusal` when one breaks a rule between records.
 * @param {import("./write.js").Writing} writing
 * @param {keyof typeof KINDS} kind Any but places, which are made of facts
 * @param {object[]} records Whole records that passed their schema, no id twice. One without an id is given one
 * @param {{ isImport?: boolean }} [options]
 */
export const saveRecords = async (writing, kind, records, { isImport = false } = {}) => {
    const { key } = KINDS[kind];
    const withIds = records.map((record) => (record[key] ? record : { ...record, [key]: randomUUID() }));
    const saved = new Map();
    // In the order of their ids, a batch touches a few pages of each index and not hundreds.
    for await (const batch of inBatches(withIds.toSorted((a, b) => (a[key] < b[key] ? -1 : 1)))) {
        await checkReferences(writing.db, kind, batch);
        if (kind === "awardEntries") await checkOncePerEdition(writing.db, batch);
        const stored = await (kind === "editions"
            ? saveEditions(writing, batch, isImport)
            : storeRecords(writing, kind, batch));
        for (const record of stored) saved.set(record[key], record);
    }
    return withIds.map((record) => saved.get(record[key]));
};
