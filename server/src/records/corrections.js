import { isDeepStrictEqual } from "node:util";
import { KINDS } from "./kinds.js";

const NOT_CONTENT = new Set(["id", "updatedAt", "isLatest"]);

const isFilled = (value) => value !== null && value !== "" && value !== false;

/** The fields in which a curator's input differs from the stored record. */
export const changedFields = (stored, input) =>
    Object.keys(input).filter((field) => !NOT_CONTENT.has(field) && !isDeepStrictEqual(input[field], stored[field]));

/**
 * A curator's input with the fields that they have ever set, which an import leaves alone.
 * @param {keyof typeof KINDS} kind
 * @param {object} input
 * @param {object} [stored] The record that it replaces
 */
export const withCorrections = (kind, input, stored) => {
    if (!KINDS[kind].fields.includes("correctedFields")) return input;
    const changed = changedFields(stored ?? {}, input).filter((field) => stored || isFilled(input[field]));
    const corrected = new Set([...(stored?.correctedFields ?? []), ...changed]);
    // An import never unpublishes, so only a curator's unpublishing needs to be kept from it.
    if (input.published) corrected.delete("published");
    return { ...input, correctedFields: [...corrected] };
};
