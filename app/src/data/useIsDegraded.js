import { create } from "zustand";
import { useConnection } from "./useConnection";

const useFailures = create(() => ({ catalogue: 0, status: 0 }));

/**
 * How many times in a row a job has failed or been too slow.
 * @param {"catalogue" | "status"} job
 */
export const failuresOf = (job) => useFailures.getState()[job];

/**
 * Runs a job that diners depend on, and keeps count of its failures.
 * @param {"catalogue" | "status"} job
 * @param {() => Promise<unknown>} work
 */
export const countingFailures = async (job, work) => {
    try {
        await work();
    } catch (error) {
        useFailures.setState({ [job]: failuresOf(job) + 1 });
        throw error;
    }
    useFailures.setState({ [job]: 0 });
    return true;
};

/** Whether the last sync failed. */
export const useHasSyncFailed = () => useFailures(({ catalogue }) => catalogue > 0);

/** True while the server is unreachable, slow or failing: the offline banner shows, and every status is unknown. */
export const useIsDegraded = () => {
    const { isOnline } = useConnection();
    const hasFailed = useFailures(({ catalogue, status }) => catalogue + status > 0);
    return !isOnline || hasFailed;
};
