import { useMemo } from "react";
import { useNow } from "../../data/clock";
import { useCatalogue } from "../../data/useCatalogue";
import { useFilters } from "../../data/useFilters";
import { boundsOf } from "../domain/area";
import { select } from "../../domain/filters/filters";
import { openFilterOf } from "../domain/openFilter";
import { sourceFor, updateMap, useMapStore } from "./mapState";

const countiesOf = (filters) => (filters.county ?? []).toString();

/**
 * One mode's source, its filters, and the selection that they leave.
 * @param {import("./mapState").Mode} mode
 */
export const useResults = (mode) => {
    const { catalogue } = useCatalogue();
    const editionId = useMapStore((all) => all[mode].editionId);
    const [filters, setFilters] = useFilters(mode);
    const source = sourceFor(catalogue, mode, editionId);
    const selection = useMemo(() => select(source, filters), [source, filters]);

    const changeFilters = (next) => {
        setFilters(next);
        if (countiesOf(next) === "" || countiesOf(next) === countiesOf(filters)) return;
        const bounds = boundsOf(select(source, next));
        if (bounds) updateMap(mode, { target: { bounds }, selectedId: null });
    };

    return { source, filters, changeFilters, selection, open: openFilterOf(filters, useNow()) };
};
