import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo } from "react";
import { serverNow, useNow } from "./clock";
import { isUsable, useStatusCache } from "./status/statusCache";
import { watchPlaces } from "./status/useStatusSync";
import { useIsDegraded } from "./useIsDegraded";

const createLookup = (answers, isDegraded, now) => {
    const statusOf = (placeId) => {
        const answer = isDegraded ? undefined : answers.get(placeId);
        return answer && isUsable(answer, now) ? answer.status : undefined;
    };
    const isPending = (placeId) => !isDegraded && !statusOf(placeId);
    return Object.assign(statusOf, { isPending });
};

/**
 * Keeps these places' statuses fresh while the calling screen is in front.
 *
 * Returns `statusOf(placeId)`, for any place, which gives undefined unless there is a status that may be shown.
 * `statusOf.isPending(placeId)` tells a place that is still to be answered from one that is unknown because the app
 * is offline. A status keeps its identity until that place is answered again.
 * @param {string[]} placeIds The visible places, the most urgent first
 */
export const useStatuses = (placeIds) => {
    const watched = placeIds.length > 0 ? JSON.stringify(placeIds) : null;
    // An effect, so that a screen is not drawn again just because another has covered it.
    useFocusEffect(useCallback(() => (watched ? watchPlaces(JSON.parse(watched)) : undefined), [watched]));

    const answers = useStatusCache((cache) => cache.answers);
    const isDegraded = useIsDegraded();
    const minute = useNow();
    return useMemo(
        () => createLookup(answers, isDegraded, Math.max(minute, serverNow())),
        [answers, isDegraded, minute],
    );
};
