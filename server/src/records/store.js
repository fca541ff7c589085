import { CATALOGUE_KINDS } from "../../../core/src/enums.js";
import { KINDS, toRow } from "./kinds.js";
import { syncVisibility } from "./visibility.js";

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
    const records = batch.map((record) => ({ ...created, ...record, updatedAt }));
    const replaced = [...fields, "searchText"].filter((field) => field !== key && field !== "createdAt");

    await writing.db
        .insertInto(kind)
        .values(records.map((record) => toRow(kind, record)))
        .onConflict((conflict) =>
            conflict
                .column(key)
                .doUpdateSet((eb) => Object.fromEntries(replaced.map((field) => [field, eb.ref(`excluded.${field}`)]))),
        )
        .execute();
    writing.hasChanges = true;

    const ids = records.map((record) => record[key]);
    if (CATALOGUE_KINDS.includes(kind)) await syncVisibility(writing, kind, ids);
    return records;
};
