import { STATUS_BATCH_SIZE } from "@foodmap/core/limits";
import { onlineManager, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { create } from "zustand";
import { api, ApiError } from "../api";
import { useCatalogueStore } from "../catalogue/catalogueStore";
import { correctClock, serverNow, useNow } from "../clock";
import { retryDelay } from "../queryClient";
import { useConnection } from "../useConnection";
import { STATUSES_KEY } from "../useIsDegraded";
import {
    dropOutdatedStatuses,
    expireStatuses,
    nextExpiry,
    readStatusVersions,
    rememberStatuses,
    useStatusCache,
} from "./statusCache";

const GATHER_MS = 250;

const useWatchers = create(() => ({ lists: [] }));
/** Ends a little after the last answer, so that rows which scroll into view one by one share a request. */
let gathering = Promise.resolve();

/**
 * Marks places as visible, until the function that it returns is called.
 * @param {string[]} placeIds
 */
export const watchPlaces = (placeIds) => {
    useWatchers.setState(({ lists }) => ({ lists: [...lists, placeIds] }));
    return () => useWatchers.setState(({ lists }) => ({ lists: lists.filter((list) => list !== placeIds) }));
};

const visibleIds = () => Array.from(new Set(useWatchers.getState().lists.flat()));

const nextBatch = () => {
    const { answers } = useStatusCache.getState();
    return visibleIds()
        .filter((placeId) => !answers.has(placeId))
        .slice(0, STATUS_BATCH_SIZE);
};

const answersEach = (data, placeIds) =>
    Array.isArray(data) && placeIds.every((placeId, index) => data[index]?.placeId === placeId);

// Each batch is chosen when it is sent, so places that were scrolled past meanwhile are never asked about.
const askForVisible = async () => {
    expireStatuses();
    await gathering;
    for (let placeIds = nextBatch(); placeIds.length > 0; placeIds = nextBatch()) {
        const versions = readStatusVersions(placeIds);
        const { data, headers } = await api.post("/status", { placeIds });
        if (!answersEach(data, placeIds)) throw new ApiError("server");
        correctClock(headers.date);
        rememberStatuses(data, versions);
        gathering = new Promise((resolve) => setTimeout(resolve, GATHER_MS));
    }
    return true;
};

/** Keeps the status of every visible place fresh, and tries again after a failure. */
export const useStatusSync = () => {
    const { lists } = useWatchers();
    const restaurants = useCatalogueStore(({ catalogue }) => catalogue.restaurants);
    // Timers stand still while a device sleeps, so the wait is worked out again each minute.
    useNow();
    const { isOnline } = useConnection();

    const { refetch } = useQuery({
        queryKey: STATUSES_KEY,
        queryFn: askForVisible,
        enabled: isOnline,
        // Offline, the return of the connection starts the next attempt.
        retry: () => onlineManager.isOnline(),
        retryDelay,
        refetchInterval: ({ state }) => {
            const wait = nextExpiry(visibleIds()) - serverNow();
            return state.fetchStatus === "idle" && Number.isFinite(wait) && Math.max(wait, 1);
        },
        notifyOnChangeProps: [],
    });

    useEffect(dropOutdatedStatuses, [restaurants]);
    useEffect(() => {
        // A request that is under way goes on to the places that are visible when it ends.
        if (isOnline) refetch({ cancelRefetch: false });
    }, [isOnline, lists, refetch, restaurants]);
};
