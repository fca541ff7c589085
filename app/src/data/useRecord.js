import { useQuery } from "@tanstack/react-query";
import { recordsById } from "../domain/catalogue/lookups";
import { refreshCatalogue, useCatalogue } from "./useCatalogue";
import { useHasSyncFailed } from "./useIsDegraded";

/**
 * The record that a link or a row leads to. A link can be newer than the device's copy, so a missing record
 * is "removed" only once a sync has confirmed it.
 * @param {"restaurants" | "products"} kind
 * @param {string} id
 * @returns {{ record?: object, phase: "loading" | "ready" | "removed" | "unavailable", refresh: () => void }}
 */
export const useRecord = (kind, id) => {
    const { catalogue, phase, refresh, isRefreshing } = useCatalogue({ withProducts: kind === "products" });
    const record = recordsById(catalogue[kind]).get(id);
    const hasSyncFailed = useHasSyncFailed();
    const { isSuccess: isChecked } = useQuery({
        queryKey: ["missing", id],
        queryFn: () => refreshCatalogue().then(() => true),
        enabled: phase === "ready" && !record,
        staleTime: Infinity,
        gcTime: 0,
    });

    if (record || phase !== "ready") return { record, phase, refresh };
    if (!isChecked || isRefreshing) return { phase: "loading", refresh };
    return { phase: hasSyncFailed ? "unavailable" : "removed", refresh };
};
