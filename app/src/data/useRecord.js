import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { recordsById } from "../domain/catalogue/lookups";
import { findRestaurant } from "../domain/catalogue/merges";
import { refreshCatalogue, useCatalogue } from "./useCatalogue";
import { useHasSyncFailed } from "./useIsDegraded";

/**
 * Whatever a link leads to. A link can be newer than the device's copy, so a missing record is "removed" only once a
 * sync has confirmed it.
 * @param {string} id
 * @param {(catalogue: object, id: string) => object | undefined} find
 * @param {{ withProducts?: boolean }} [options]
 * @returns {{ record?: object, phase: "loading" | "ready" | "removed" | "unavailable", refresh: () => void }}
 */
export const useLinked = (id, find, options) => {
    const { catalogue, phase, refresh, isRefreshing } = useCatalogue(options);
    const record = useMemo(() => find(catalogue, id), [find, catalogue, id]);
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

/**
 * The record that a link or a row leads to, as `useLinked` gives it. A merged restaurant leads to its survivor.
 * @param {"restaurants" | "products" | "channels"} kind
 * @param {string} id
 */
export const useRecord = (kind, id) =>
    useLinked(id, kind === "restaurants" ? findRestaurant : (catalogue) => recordsById(catalogue[kind]).get(id), {
        withProducts: kind === "products",
    });
