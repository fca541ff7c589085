import { restoreDrafts } from "../../drafts";
import { claimNewId } from "../../newId";
import { fetchRecord, fetchReply, recallRecord } from "../../queries";
import { pathOf, readRecord } from "../../requests";
import { blankDraft, draftOfRecord } from "../../saveDraft";
import { blankValues, valuesOf } from "../../values";
import { isNewestYear, NEWEST_EDITION } from "./newestEdition";

const newDraft = async (kind, id, seed) => {
    const page = kind === "editions" && (await fetchReply(pathOf(kind), NEWEST_EDITION));
    return blankDraft(kind, id, page ? { ...seed, isLatest: isNewestYear(blankValues(kind).year, page) } : seed);
};

// A draft that an earlier release left lacks the fields that have been added since.
const completeDraft = async (draft) => {
    const { kind, id, values, base, updatedAt } = draft;
    const blanks = blankValues(kind);
    if (Object.keys(blanks).every((name) => name in values)) return draft;
    const stored = updatedAt && (await fetchRecord(kind, id));
    const added = stored ? valuesOf(kind, stored) : blanks;
    return { ...draft, values: { ...added, ...values }, base: { ...added, ...base } };
};

/**
 * What a form opens on: the draft that was left, else a blank record, else the stored one.
 * @param {{ kind: string, id: string, isNew?: boolean, name?: string, restaurantId?: string, awardOnly?: boolean }} params
 * @param {ReturnType<typeof import("../../drafts").useDraftStore>} draftStore
 * @returns {Promise<import("../../drafts").Draft>}
 */
export const firstDraft = async ({ kind, id, isNew, name, restaurantId, awardOnly }, draftStore) => {
    await restoreDrafts();
    const left = draftStore.find(kind, id);
    if (left) return completeDraft(left);
    if (isNew) {
        // The browser's Forward button returns to a "new" form whose record has since been saved.
        const saved = !claimNewId(id) && (await fetchRecord(kind, id));
        return saved
            ? draftOfRecord(kind, id, saved)
            : newDraft(kind, id, { name, restaurantId, awardOnly: Boolean(awardOnly) });
    }

    try {
        return draftOfRecord(kind, id, await readRecord(kind, id));
    } catch (error) {
        // A restaurant may be linked to a place that the directory has yet to get.
        if (error.kind === "notFound" && restaurantId) {
            return blankDraft(kind, id, valuesOf(kind, await readRecord("restaurants", restaurantId)));
        }
        const listed = recallRecord(kind, id);
        if (error.kind === "notFound" || !listed?.updatedAt) throw error;
        return draftOfRecord(kind, id, listed);
    }
};
