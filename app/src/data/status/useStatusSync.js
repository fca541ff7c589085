import { oneAtATime } from "@foodmap/core/oneAtATime";
import { STATUS_BATCH_SIZE } from "@foodmap/core/limits";
import { useQuery } from "@tanstack/react-query";
import { create } from "zustand";
import { api, ApiError } from "../api";
import { correctClock, serverNow, useNow } from "../clock";
import { retryDelay } from "../queryClient";
import { useConnection } from "../useConnection";
import { countingFailures, failuresOf } from "../useIsDegraded";
import { expireStatuses, nextExpiry, rememberStatuses, useStatusCache } from "./statusCache";

const GATHER_MS = 250;

const useWatchers = create(() => ({ lists: [] }));
const inTurn = oneAtATime();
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

const nextBatch = (asked) => {
    const { answers } = useStatusCache.getState();
    return visibleIds()
        .filter((placeId) => !answers.has(placeId) && !asked.has(placeId))
        .slice(0, STATUS_BATCH_SIZE);
};

// Each batch is chosen when it is sent, so places that were scrolled past meanwhile are never asked about.
const askForVisible = async () => {
    await gathering;
    const asked = new Set();
    for (let placeIds = nextBatch(asked); placeIds.length > 0; placeIds = nextBatch(asked)) {
        const { data, headers } = await api.post("/status", { placeIds });
        if (!Array.isArray(data)) throw new ApiError("server");
        placeIds.forEach((placeId) => asked.add(placeId));
        correctClock(headers.date);
        rememberStatuses(data);
        gathering = new Promise((resolve) => setTimeout(resolve, GATHER_MS));
    }
};

/** Keeps the status of every visible place fresh, and tries again after a failure. */
export const useStatusSync = () => {
    useWatchers();
    // Timers stand still while a device sleeps, so the wait is worked out again each minute.
    useNow();
    const { isOnline } = useConnection();
    const placeIds = visibleIds();

    useQuery({
        queryKey: ["statuses", placeIds],
        queryFn: ({ signal }) => {
            expireStatuses();
            return inTurn(async () => signal.aborted || countingFailures("status", askForVisible));
        },
        enabled: isOnline,
        refetchInterval: () => {
            if (failuresOf("status") > 0) return retryDelay(failuresOf("status"));
            const wait = nextExpiry(placeIds) - serverNow();
            return Number.isFinite(wait) && Math.max(wait, 1);
        },
        gcTime: 0,
        notifyOnChangeProps: [],
    });
};
