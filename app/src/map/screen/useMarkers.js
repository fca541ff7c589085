import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useNow } from "../../data/clock";
import { useStatuses } from "../../data/useStatuses";
import { itemsIn } from "../domain/area";
import { markersIn } from "../domain/clusters";
import { without } from "../../domain/filters/filters";
import { isShut, tallyOf } from "../domain/openFilter";
import { shownState, statusPhrase } from "../../domain/status/statusPhrase";

const MOST_CHECKED_AT_ONCE = 300;
const NONE = [];

/**
 * The markers in view, with their statuses. Under the Open filter, shut places are left out before clustering.
 * `tally` is then how many in view are in each state, "checking" until all are answered, or "tooMany".
 * @param {object} options
 * @param {import("../../domain/filters/filters").Selection} options.selection
 * @param {{ bounds: object, zoom: number } | null} options.view Null while the map is not on show
 * @param {{ isOn: boolean, at: number | null }} options.open
 * @param {string | null} options.selectedId Keeps its pin even when it is shut
 */
export const useMarkers = ({ selection, view, open: { isOn, at }, selectedId }) => {
    const { t } = useTranslation("status");
    const now = useNow();
    const unfiltered = useMemo(() => (view ? markersIn(selection, view) : NONE), [selection, view]);
    const inView = useMemo(() => (isOn && view ? itemsIn(selection, view.bounds) : NONE), [isOn, selection, view]);
    const isTooMany = inView.length > MOST_CHECKED_AT_ONCE;
    const isSifting = isOn && !isTooMany;

    const visible = [...unfiltered.flatMap(({ item }) => item ?? NONE), ...(isSifting ? inView : NONE)];
    const statusOf = useStatuses(visible.map(({ placeId }) => placeId));

    const shown = useMemo(() => {
        if (!isSifting) return selection;
        return without(
            selection,
            ({ id, placeId }) => id !== selectedId && isShut(shownState(statusOf(placeId), now, at)),
        );
    }, [isSifting, selection, selectedId, statusOf, now, at]);

    const markers = useMemo(() => {
        const withStatus = (marker) => {
            if (!marker.item) return marker;
            const { state, headline, closingSoon } = statusPhrase(statusOf(marker.item.placeId), now, at);
            const words = [marker.item.name, t(headline), ...(closingSoon ? [t("closingSoon")] : NONE)];
            return { ...marker, state, closingSoon, label: words.join(", ") };
        };
        const all = view ? markersIn(shown, view).map(withStatus) : NONE;
        return isOn ? all.filter(({ key, state }) => key === selectedId || !isShut(state)) : all;
    }, [shown, view, statusOf, now, at, isOn, selectedId, t]);

    const tallyInView = () => {
        if (isTooMany) return "tooMany";
        if (inView.some(({ placeId }) => statusOf.isPending(placeId))) return "checking";
        return tallyOf(inView.map(({ placeId }) => shownState(statusOf(placeId), now, at)));
    };

    return { markers, shown, tally: isOn && view ? tallyInView() : null };
};
