import { findDraft, restoreDrafts } from "../../console/drafts";
import { recallRecord } from "../../console/queries";
import { read, recordPathOf } from "../../console/requests";
import { blankDraft, draftOfRecord } from "../../console/saveDraft";
import { valuesOf } from "../../console/values";

/**
 * What a form opens on: the draft that was left, else a blank record, else the stored one.
 * @param {{ kind: string, id: string, isNew?: boolean, name?: string, restaurantId?: string }} params
 * @returns {Promise<import("../../console/drafts").Draft>}
 */
export const firstDraft = async ({ kind, id, isNew, name, restaurantId }) => {
    await restoreDrafts();
    const left = findDraft(kind, id);
    if (left) return left;
    if (isNew) return blankDraft(kind, id, { name, restaurantId });

    try {
        return draftOfRecord(kind, id, await read(recordPathOf(kind, id)));
    } catch (error) {
        // A restaurant may be linked to a place that the directory has yet to get.
        if (error.kind === "notFound" && restaurantId) {
            return blankDraft(kind, id, valuesOf(kind, await read(recordPathOf("restaurants", restaurantId))));
        }
        const listed = recallRecord(kind, id);
        if (error.kind === "notFound" || !listed?.updatedAt) throw error;
        return draftOfRecord(kind, id, listed);
    }
};
