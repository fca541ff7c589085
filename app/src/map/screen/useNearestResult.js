import { STATUS_BATCH_SIZE } from "@foodmap/core/limits";
import { useEffect, useState } from "react";
import { useNow } from "../../data/clock";
import { useStatuses } from "../../data/useStatuses";
import { byDistance } from "../../domain/catalogue/sorting";
import { shownState } from "../../domain/status/statusPhrase";
import { useLatest } from "../canvas/useLatest";
import { isShut } from "../domain/openFilter";

const NONE = [];

/**
 * Finds the result that is nearest to a point. Under the Open filter it asks about the nearest, a batch at a time,
 * until one is not shut.
 * @param {ReturnType<import("./useResults").useResults>} results
 * @param {(restaurant: object | undefined) => void} onFound Gets nothing when all are shut
 * @returns {{ findFrom: (point: { lat: number, lng: number }) => void, isFinding: boolean }}
 */
export const useNearestResult = ({ selection, open: { isOn, at } }, onFound) => {
    const now = useNow();
    const statusOf = useStatuses(NONE);
    const [started, setStarted] = useState(null);
    const latest = useLatest(onFound);
    const sorted = started?.selection === selection ? started.sorted : null;

    const mayBeOpen = ({ placeId }) => !isOn || !isShut(shownState(statusOf(placeId), now, at));
    const first = sorted?.findIndex(mayBeOpen) ?? -1;
    const candidate = sorted?.[first];
    const isFinding = Boolean(isOn && candidate && statusOf.isPending(candidate.placeId));
    useStatuses(isFinding ? sorted.slice(first, first + STATUS_BATCH_SIZE).map(({ placeId }) => placeId) : NONE);

    const [answer, setAnswer] = useState(null);
    if (sorted && !isFinding) {
        setStarted(null);
        setAnswer({ candidate });
    }
    useEffect(() => {
        if (answer) latest.current(answer.candidate);
    }, [answer, latest]);

    return { findFrom: (point) => setStarted({ selection, sorted: byDistance(selection, point) }), isFinding };
};
