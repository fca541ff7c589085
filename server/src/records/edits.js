import { conflict, invalidField, notFound } from "../errors.js";
import { changedFields, withCorrections } from "./corrections.js";
import { followPlace } from "./followPlace.js";
import { KINDS } from "./kinds.js";
import { findRecord, findRecords } from "./read.js";
import { removeRecord } from "./remove.js";
import { saveRecords } from "./save.js";

// What a curator does to records. Each `input` has passed its schema.

const saveEdit = async (writing, kind, input, stored) => {
    const [saved] = await saveRecords(writing, kind, [withCorrections(writing, kind, input, stored)]);
    if (kind === "places") await followPlace(writing, saved, stored);
    return findRecord(writing.db, kind, saved[KINDS[kind].key]);
};

/** The record with this id. Throws a 404 when there is none. */
export const existingRecord = async (db, kind, id) => {
    const record = await findRecord(db, kind, id);
    if (!record) throw notFound("There is no such record");
    return record;
};

/** Creates a record, and gives `{record, isNew}`. Sent again with its own id, it finds the first and writes nothing. */
export const createRecord = async (writing, kind, input) => {
    const id = input[KINDS[kind].key];
    const stored = id && (await findRecord(writing.db, kind, id));
    if (!stored) return { record: await saveEdit(writing, kind, input), isNew: true };
    if (changedFields(stored, input).length > 0) throw conflict("duplicate_id", "Another record already has this id");
    return { record: stored, isNew: false };
};

/**
 * Replaces a record, unless `input.updatedAt` shows that the edit began from an older version. It stays published or
 * unpublished unless `input` says otherwise.
 */
export const updateRecord = async (writing, kind, id, input) => {
    const { key } = KINDS[kind];
    const stored = await existingRecord(writing.db, kind, id);
    if ((input[key] ?? id) !== id) throw invalidField(key, "cannotChange");
    if (input.updatedAt && Date.parse(input.updatedAt) !== Date.parse(stored.updatedAt)) {
        throw conflict("stale", "Someone else has changed this record since you opened it");
    }
    return saveEdit(writing, kind, { published: stored.published, ...input, [key]: id }, stored);
};

/** Deletes a record. Throws a 404 when there is none. */
export const deleteRecord = async (writing, kind, id) => {
    await existingRecord(writing.db, kind, id);
    await removeRecord(writing, kind, id);
};

/** Publishes or unpublishes those of these records that exist, and gives how many changed. */
export const publishRecords = async (writing, kind, ids, published) => {
    const records = await findRecords(writing.db, kind, ids);
    const changed = records.filter((record) => record.published !== published);
    const saved = await saveRecords(
        writing,
        kind,
        changed.map((record) => withCorrections(writing, kind, { ...record, published }, record)),
    );
    return saved.length;
};
