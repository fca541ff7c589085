import { KINDS } from "./kinds.js";

const NOT_CONTENT = new Set(["id", "updatedAt", "isLatest"]);

const isFilled = (value) => value !== null && value !== "" && value !== false;

/** The fields in which a curator's input differs from the stored record. */
export const changedFields = (stored, input) =>
    Object.keys(input).filter((field) => !NOT_CONTENT.has(field) && input[field] !== stored[field]);

/**
 * A curator's input with the fields that they have ever set, which an import leaves alone, and for a place the time
 * when its hours were last confirmed.
 * @param {import("./write.js").Writing} writing
 * @param {keyof typeof KINDS} kind
 * @param {object} input
 * @param {object} [stored] The record that it replaces
 */
export const withCorrections = (writing, kind, input, stored) => {
    const { key, fields } = KINDS[kind];
    if (!fields.includes("correctedFields")) return input;

    const changed = changedFields(stored ?? {}, input).filter((field) => stored || isFilled(input[field]));
    const corrected = new Set([...(stored?.correctedFields ?? []), ...changed]);
    corrected.delete(key);
    // An import never unpublishes, so only a curator's unpublishing needs to be kept from it.
    if (input.published) corrected.delete("published");
    const record = { ...input, correctedFields: [...corrected] };
    if (kind !== "places") return record;

    const confirmsHours = changed.includes("hours") || changed.includes("permanentlyClosed");
    return {
        ...record,
        hoursUpdatedAt: confirmsHours ? new Date(writing.stamp).toISOString() : stored?.hoursUpdatedAt,
    };
};
