import { restoreDrafts } from "../../drafts";
import { claimNewId } from "../../newId";
import { fetchRecord, recallRecord } from "../../queries";
import { readRecord } from "../../requests";
import { blankDraft, draftOfRecord } from "../../saveDraft";
import { valuesOf } from "../../values";

/**
 * What a form opens on: the draft that was left, else a blank record, else the stored one.
 * @param {{ kind: string, id: string, isNew?: boolean, name?: string, restaurantId?: string }} params
 * @param {ReturnType<typeof import("../../drafts").useDraftShelf>} shelf
 * @returns {Promise<import("../../drafts").Draft>}
 */
export const firstDraft = async ({ kind, id, isNew, name, restaurantId }, shelf) => {
    await restoreDrafts();
    const left = shelf.find(kind, id);
    if (left) return left;
    if (isNew) {
        // The browser's Forward button returns to a "new" form whose record has since been saved.
        const saved = !claimNewId(id) && (await fetchRecord(kind, id));
        return saved ? draftOfRecord(kind, id, saved) : blankDraft(kind, id, { name, restaurantId });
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
