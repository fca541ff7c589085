import { useMemo } from "react";
import { useNow } from "../../data/clock";
import { useStatuses } from "../../data/useStatuses";
import { pick } from "../../domain/collections/order";
import { without } from "../../domain/filters/filters";
import { shownState } from "../../domain/status/statusPhrase";
import { rowsIn, toBox } from "../domain/area";
import { isShut, countStates } from "../domain/openFilter";

const MOST_CHECKED_AT_ONCE = 300;
const NONE = [];

/**
 * The results in view. Under the Open filter all of them are asked about, and `shown` is the selection less the shut.
 * @param {object} options
 * @param {import("../../domain/filters/filters").Selection} options.selection
 * @param {{ bounds: object } | null} options.view Null while the map is not on show
 * @param {{ isOn: boolean, at: number | null }} options.open
 * @param {string | null} options.selectedId Stays even when it is shut
 * @returns {{ shown: import("../../domain/filters/filters").Selection, count: number,
 *     states: ReturnType<typeof countStates> | "checking" | "tooMany" }} `count` takes in the shut
 */
export const useInView = ({ selection, view, open: { isOn, at }, selectedId }) => {
    const now = useNow();
    const rows = useMemo(() => (view ? rowsIn(selection, toBox(view.bounds)) : NONE), [selection, view]);
    const isTooMany = rows.length > MOST_CHECKED_AT_ONCE;
    const isSifting = isOn && !isTooMany;
    const placeIds = isTooMany ? NONE : pick(selection.source.items, rows).map(({ placeId }) => placeId);
    const statusOf = useStatuses(isSifting ? placeIds : NONE);

    const shown = useMemo(() => {
        if (!isSifting) return selection;
        return without(
            selection,
            ({ id, placeId }) => id !== selectedId && isShut(shownState(statusOf(placeId), now, at)),
        );
    }, [isSifting, selection, selectedId, statusOf, now, at]);

    const tallyInView = () => {
        if (isTooMany) return "tooMany";
        if (placeIds.some((placeId) => statusOf.isPending(placeId))) return "checking";
        return countStates(placeIds.map((placeId) => shownState(statusOf(placeId), now, at)));
    };

    return { shown, count: rows.length, states: tallyInView() };
};
