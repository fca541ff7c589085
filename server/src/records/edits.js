import { conflict, invalidField, noSuchRecord } from "../errors.js";
import { saveCuratorPlace } from "../facts/curator.js";
import { setApartFromPlace } from "../facts/followPlaces.js";
import { changedFields, withCorrections } from "./corrections.js";
import { KINDS, pickFields } from "./kinds.js";
import { findRecord, findRecords } from "./read.js";
import { saveRecords } from "./save.js";

// What a curator does to records. Each `input` has passed its schema.

const toEdited = async ({ db, stamp }, kind, input, stored) => {
    const record = withCorrections(kind, input, stored);
    if (kind !== "restaurants") return record;
    const hasOtherPlace = stored && stored.placeId !== input.placeId;
    const statusChangedAt = hasOtherPlace ? new Date(stamp).toISOString() : (stored?.statusChangedAt ?? null);
    return setApartFromPlace({ ...record, statusChangedAt }, await findRecord(db, "places", input.placeId), stored);
};

const saveEdit = async (writing, kind, input, stored) => {
    if (kind === "places") return saveCuratorPlace(writing, input, stored);
    const [{ id }] = await saveRecords(writing, kind, [await toEdited(writing, kind, input, stored)]);
    return findRecord(writing.db, kind, id);
};

/** The record with this id. Throws a 404 when there is none. */
export const existingRecord = async (db, kind, id) => {
    const record = await findRecord(db, kind, id);
    if (!record) throw noSuchRecord();
    return record;
};

/** Creates a record, and gives `{record, isNew}`. Sent again with its own id, it finds the first and writes nothing. */
export const createRecord = async (writing, kind, input) => {
    const id = input[KINDS[kind].key];
    const stored = id && (await findRecord(writing.db, kind, id));
    if (!stored) return { record: await saveEdit(writing, kind, input), isNew: true };
    const sent = pickFields(await toEdited(writing, kind, input), Object.keys(input));
    if (changedFields(stored, sent).length > 0) throw conflict("duplicate_id");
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
        throw conflict("stale");
    }
    return saveEdit(writing, kind, { published: stored.published, ...input, [key]: id }, stored);
};

/** Publishes or unpublishes those of these records that exist, and gives how many changed. */
export const publishRecords = async (writing, kind, ids, published) => {
    const records = await findRecords(writing.db, kind, ids);
    const changed = records.filter((record) => record.published !== published);
    const saved = await saveRecords(
        writing,
        kind,
        changed.map((record) => withCorrections(kind, { ...record, published }, record)),
    );
    return saved.length;
};
