import { KINDS, SYNCED_KINDS, toRow } from "./kinds.js";
import { withVisibility } from "./visibility.js";

/**
 * Inserts or replaces one batch of records, with no rule checked, and gives them back stamped.
 * @param {import("./write.js").Writing} writing
 * @param {keyof typeof KINDS} kind
 * @param {object[]} batch Each with its id
 */
export const storeRecords = async (writing, kind, batch) => {
    const { key, fields } = KINDS[kind];
    const updatedAt = new Date(writing.stamp).toISOString();
    const created = fields.includes("createdAt") && { createdAt: updatedAt };
    const records = batch.map((record) => ({
        ...created,
        ...record,
        // A winner that was published once, and then unpublished, is not published again with an edition.
        ...(record.publishesWithEdition && record.published && { publishesWithEdition: false }),
        updatedAt,
    }));
    const replaced = [...fields, "searchText"].filter((field) => field !== key && field !== "createdAt");

    const upsert = writing.db
        .insertInto(kind)
        .values(records.map((record) => toRow(kind, record)))
        .onConflict((conflict) =>
            conflict
                .column(key)
                .doUpdateSet((eb) => Object.fromEntries(replaced.map((field) => [field, eb.ref(`excluded.${field}`)]))),
        );
    const ids = records.map((record) => record[key]);
    await (SYNCED_KINDS.includes(kind) ? withVisibility(writing, kind, ids, () => upsert.execute()) : upsert.execute());
    writing.hasChanges = true;
    return records;
};
