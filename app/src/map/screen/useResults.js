import { useMemo } from "react";
import { useNow } from "../../data/clock";
import { useCatalogue } from "../../data/useCatalogue";
import { useFilters } from "../../data/useFilters";
import { select } from "../../domain/filters/filters";
import { withToggles } from "../../domain/filters/toggles";
import { findBounds } from "../domain/area";
import { readOpenFilter } from "../domain/openFilter";
import { findEdition, sourceFor, updateMap, useMapStore } from "./mapState";
import { useToggles } from "./useToggles";

const listCounties = (filters) => (filters.county ?? []).toString();

/**
 * One mode's edition, source and filters, and the selection that they leave.
 * @param {import("./mapState").Mode} mode
 */
export const useResults = (mode) => {
    const { catalogue } = useCatalogue();
    const editionId = useMapStore((all) => all[mode].editionId);
    const subset = useMapStore((all) => all[mode].subset);
    const [filters, setFilters] = useFilters(mode);
    const getToggles = useToggles();

    const edition = mode === "awards" ? findEdition(catalogue, editionId) : undefined;
    const plainSource = sourceFor(catalogue, mode, editionId, subset);
    const source = useMemo(
        () => withToggles(plainSource, getToggles(mode, edition)),
        [plainSource, getToggles, mode, edition],
    );
    // While no toggle is on, saving a place leaves the selection, and so the pins and the list, as they are.
    const filtered = source.toggles.some((name) => filters[name]?.length > 0) ? source : plainSource;
    const selection = useMemo(() => select(filtered, filters), [filtered, filters]);

    const now = useNow();
    return useMemo(() => {
        const changeFilters = (next) => {
            setFilters(next);
            if (listCounties(next) === "" || listCounties(next) === listCounties(filters)) return;
            const bounds = findBounds(select(source, next));
            if (bounds) updateMap(mode, { target: { bounds }, selectedId: null, origin: null });
        };

        return { edition, subset, source, filters, changeFilters, selection, open: readOpenFilter(filters, now) };
    }, [mode, edition, subset, source, filters, setFilters, selection, now]);
};
