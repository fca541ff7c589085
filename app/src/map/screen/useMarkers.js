import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useNow } from "../../data/clock";
import { savedItems } from "../../data/savedItems";
import { useCatalogue } from "../../data/useCatalogue";
import { useLandmarks } from "../../data/useLandmarks";
import { useLocationStore } from "../../data/useLocation";
import { useStatuses } from "../../data/useStatuses";
import { oncePer } from "../../domain/collections/memo";
import { shownState, statusPhrase } from "../../domain/status/statusPhrase";
import { DRAWS_STATIONS, MOST_NAMES } from "../canvas/limits";
import { isDot } from "../canvas/markerLooks";
import { createLayout, shortenName } from "../domain/layout";
import { isWinner, rankRestaurant } from "../domain/merit";
import { isShut } from "../domain/openFilter";
import { findScene } from "../domain/scene";
import { findStations } from "../domain/stations";

const NONE = [];
const NOTHING = { markers: NONE, stations: NONE };

const collectIds = oncePer((items) => new Set(items.map(({ refId }) => refId)));

/**
 * A restaurant's status, as a marker shows and says it.
 * @param {Function} t Of the `status` texts
 * @param {{ name: string }} restaurant
 * @param {ReturnType<typeof statusPhrase>} phrase
 */
export const describeStatus = (t, { name }, { state, headline, closingSoon }) => ({
    state,
    closingSoon,
    label: [name, t(headline), ...(closingSoon ? [t("closingSoon")] : NONE)].join(", "),
});

/**
 * What `MapCanvas` draws for a selection: its pins, dots and clusters with their statuses, and the stations among them.
 * @param {object} options
 * @param {import("../../domain/filters/filters").Selection} options.selection
 * @param {{ bounds: object, zoom: number } | null} options.view Null while the map is not on show
 * @param {{ isOn: boolean, at: number | null }} options.open
 * @param {string | null} [options.selectedId] Has a full pin, and keeps it even when it is shut
 * @param {boolean} [options.areAllWinners] Dots then go without the gold ring, which would only blur their status
 */
export const useMarkers = ({ selection, view, open: { isOn, at }, selectedId, areAllWinners = false }) => {
    const { t, i18n } = useTranslation("status");
    const { language } = i18n;
    const now = useNow();
    const { catalogue } = useCatalogue();
    const position = useLocationStore((location) => location.position);
    const landmarks = useLandmarks();
    const savedIds = collectIds(savedItems.useValue(({ items }) => items));
    const [layOut] = useState(() => createLayout(MOST_NAMES));

    const scene = useMemo(() => view && findScene(selection, view), [selection, view]);
    const statusOf = useStatuses(scene?.markers.flatMap(({ item }) => item?.placeId ?? NONE) ?? NONE);

    return useMemo(() => {
        if (!scene) return NOTHING;
        const getState = ({ placeId }) => shownState(statusOf(placeId), now, at);
        const isHidden = ({ item }) => item && item.id !== selectedId && isShut(getState(item));
        const { placements, stations } = layOut(
            isOn ? { ...scene, markers: scene.markers.filter((marker) => !isHidden(marker)) } : scene,
            {
                rank: (item) =>
                    rankRestaurant(catalogue, item.id, { state: getState(item), isSaved: savedIds.has(item.id) }),
                isPending: ({ placeId }) => statusOf.isPending(placeId),
                selectedId,
                position,
                stations: DRAWS_STATIONS ? findStations(landmarks, scene, language) : NONE,
            },
        );
        const toCanvasMarker = ({ marker, size, nameWidth }) => {
            const { item } = marker;
            if (!item) return { ...marker, size };
            return {
                ...marker,
                ...describeStatus(t, item, statusPhrase(statusOf(item.placeId), now, at)),
                size,
                cuisine: item.cuisine,
                isWinner: !(areAllWinners && isDot({ size })) && isWinner(catalogue, item.id),
                isSaved: savedIds.has(item.id),
                name: nameWidth > 0 ? shortenName(item.name) : undefined,
                nameWidth,
            };
        };
        return { markers: placements.map(toCanvasMarker), stations: stations.length > 0 ? stations : NONE };
    }, [
        scene,
        layOut,
        statusOf,
        now,
        at,
        isOn,
        selectedId,
        areAllWinners,
        position,
        catalogue,
        savedIds,
        landmarks,
        language,
        t,
    ]);
};
