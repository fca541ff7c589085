import { conflict, invalidField, notFound } from "../errors.js";
import { noteCorrections } from "./corrections.js";
import { KINDS } from "./kinds.js";
import { findRecord, findRecords } from "./read.js";
import { removeRecord } from "./remove.js";
import { saveRecords } from "./save.js";

// What a curator does to records. Each `input` has passed its schema.

const BLANK_PLACE = { address: "", phone: null, hours: null, permanentlyClosed: false, correctedFields: [] };
const NOT_CONTENT = new Set(["id", "updatedAt", "isLatest"]);

const changedFields = (stored, input) =>
    Object.keys(input).filter((field) => !NOT_CONTENT.has(field) && input[field] !== stored[field]);

const withCorrections = (writing, place, stored = BLANK_PLACE) => {
    const changed = changedFields(stored, place).filter((field) => field !== "placeId");
    const confirmsHours = changed.includes("hours") || changed.includes("permanentlyClosed");
    return {
        ...place,
        correctedFields: [...new Set([...stored.correctedFields, ...changed])],
        hoursUpdatedAt: confirmsHours ? new Date(writing.stamp).toISOString() : (stored.hoursUpdatedAt ?? null),
    };
};

// A blank in a new record is no decision, and neither is a draft: only withdrawing a record is.
const decidedFields = (input, stored) =>
    changedFields(stored ?? {}, input).filter((field) =>
        field === "published" ? stored?.published : stored || (input[field] ?? "") !== "",
    );

const saveEdit = async (writing, kind, input, stored) => {
    const record = kind === "places" ? withCorrections(writing, input, stored) : input;
    const [saved] = await saveRecords(writing, kind, [{ ...stored, isLatest: undefined, ...record }]);
    if (kind !== "places") await noteCorrections(writing.db, kind, [saved.id], decidedFields(input, stored));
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

/** Replaces a record, unless `input.updatedAt` shows that the edit began from an older version. */
export const updateRecord = async (writing, kind, id, input) => {
    const { key } = KINDS[kind];
    const stored = await existingRecord(writing.db, kind, id);
    if ((input[key] ?? id) !== id) throw invalidField(key, "cannotChange");
    if (input.updatedAt && Date.parse(input.updatedAt) !== Date.parse(stored.updatedAt)) {
        throw conflict("stale", "Someone else has changed this record since you opened it");
    }
    return saveEdit(writing, kind, { ...input, [key]: id }, stored);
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
        changed.map((record) => ({ ...record, published })),
    );
    const withdrawnIds = published ? [] : saved.map(({ id }) => id);
    await noteCorrections(writing.db, kind, withdrawnIds, ["published"]);
    return saved.length;
};
