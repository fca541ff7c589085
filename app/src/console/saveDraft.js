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

/**
 * A draft that remembers what it is about to send. If the reply is lost, the stored record may hold those values.
 * @param {import("./drafts").Draft} draft One that has passed `checkValues`
 */
export const withAttempt = (draft) => ({
    ...draft,
    attempts: [...(draft.attempts ?? []), valuesOf(draft.kind, checkValues(draft.kind, draft.values).value)],
});

/**
 * A draft moved onto a later version of its record. What the curator's own attempts saved is no clash.
 * @param {import("./drafts").Draft} draft
 * @param {object} mine The values that the form holds
 * @param {object} record
 * @returns {import("./drafts").Draft}
 */
export const rebaseDraft = ({ kind, id, base, updatedAt, attempts = [] }, mine, record) => {
    const theirs = draftOfRecord(kind, id, record);
    const own = Object.entries(theirs.values).filter(([name, value]) => attempts.some((sent) => sent[name] === value));
    // A new record's blanks are not a version that both sides began from.
    const known = { ...(updatedAt && base), ...Object.fromEntries(own) };
    return { ...theirs, ...mergeEdits({ base: known, mine, theirs: theirs.values }) };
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

    const merged = rebaseDraft(draft, valuesOf(kind, fields), await readRecord(kind, id));
    const isSettled = Object.keys(merged.clashes).length === 0 && "value" in checkValues(kind, merged.values);
    if (!isSettled) return { outcome: "clashed", draft: merged };
    const tookTheirs = !sameValues(valuesOf(kind, fields), merged.values);
    const result = await saveDraft(merged);
    return tookTheirs && result.record ? { ...result, outcome: "merged" } : result;
};
