import { readRecord, writeRecord } from "./requests";
import { blankValues, checkValues, mergeEdits, sameValues, valuesOf } from "./values";

const CLASH_CODES = ["stale", "duplicate_id"];

/**
 * The draft of a stored record, before any change.
 * @returns {import("./drafts").Draft}
 */
export const draftOfRecord = (kind, id, record) => {
    const values = valuesOf(kind, record);
    return { kind, id, values, base: values, updatedAt: record.updatedAt, clashes: {} };
};

/**
 * The draft of a new record, before any change.
 * @returns {import("./drafts").Draft}
 */
export const blankDraft = (kind, id, seed) => {
    const values = blankValues(kind, seed);
    return { kind, id, values, base: values, updatedAt: null, clashes: {} };
};

const rebase = async ({ kind, id, base, updatedAt }, fields) => {
    const theirs = draftOfRecord(kind, id, await readRecord(kind, id));
    // A new record that exists already was saved by an earlier try. No one knows what that held, so every difference
    // is put to the curator.
    const merged = mergeEdits({ base: updatedAt ? base : {}, mine: valuesOf(kind, fields), theirs: theirs.values });
    return { ...theirs, ...merged };
};

/**
 * Saves a draft that has passed `checkValues`, merging it with whatever others have saved meanwhile.
 * Gives the saved record, or a draft that the curator must look at first.
 * @param {import("./drafts").Draft} draft
 * @returns {Promise<{ outcome: "saved" | "merged", record: object } |
 *     { outcome: "clashed" | "deleted", draft: import("./drafts").Draft }>}
 */
export const saveDraft = async (draft) => {
    const { kind, id, values, updatedAt } = draft;
    const { value: fields } = checkValues(kind, values);
    try {
        return { outcome: "saved", record: await writeRecord(kind, id, fields, updatedAt) };
    } catch (error) {
        if (error.kind === "notFound" && updatedAt) {
            return { outcome: "deleted", draft: { ...blankDraft(kind, id), values } };
        }
        if (!CLASH_CODES.includes(error.code)) throw error;
    }

    const merged = await rebase(draft, fields);
    const isSettled = Object.keys(merged.clashes).length === 0 && "value" in checkValues(kind, merged.values);
    if (!isSettled) return { outcome: "clashed", draft: merged };
    const tookTheirs = !sameValues(valuesOf(kind, fields), merged.values);
    const result = await saveDraft(merged);
    return tookTheirs && result.record ? { ...result, outcome: "merged" } : result;
};
