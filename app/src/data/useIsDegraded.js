import { notifyManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { queryClient } from "./queryClient";
import { useConnection } from "./useConnection";

export const CATALOGUE_KEY = ["catalogue"];
export const STATUSES_KEY = ["statuses"];

const subscribe = (listener) => queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener));

/** Whether a query's last attempt failed or was too slow. That holds through its next attempt, until one succeeds. */
const hasFailed = (queryKey) => {
    const { status, fetchFailureCount, errorUpdateCount, data } = queryClient.getQueryState(queryKey) ?? {};
    return status === "error" || fetchFailureCount > 0 || (errorUpdateCount > 0 && data === undefined);
};

/** Whether the last sync failed. */
export const hasSyncFailed = () => hasFailed(CATALOGUE_KEY);

/** `hasSyncFailed`, as a hook. */
export const useHasSyncFailed = () => useSyncExternalStore(subscribe, hasSyncFailed);

const hasAnyFailed = () => hasSyncFailed() || hasFailed(STATUSES_KEY);

/** True while the server is unreachable, slow or failing: the offline banner shows, and every status is unknown. */
export const useIsDegraded = () => {
    const { isOnline } = useConnection();
    const isFailing = useSyncExternalStore(subscribe, hasAnyFailed);
    return !isOnline || isFailing;
};
