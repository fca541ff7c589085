import { create } from "zustand";
import { useNow } from "../../data/clock";
import { useFilters } from "../../data/useFilters";
import { readOpenFilter, withOpen } from "../domain/openFilter";

const useLastMap = create(() => ({ mode: "restaurants" }));

/**
 * Notes the map that the diner is on. Other screens take its chosen time.
 * @param {"restaurants" | "awards"} mode
 */
export const noteMapShown = (mode) => useLastMap.setState({ mode });

/** The time chosen for Open at on the map that was shown last, in Unix milliseconds, or null. */
export const useChosenAt = () => {
    const [filters] = useFilters(useLastMap().mode);
    return readOpenFilter(filters, useNow()).at;
};

/** Gives a function that drops that time. */
export const useClearChosenAt = () => {
    const [, setFilters] = useFilters(useLastMap().mode);
    return () => setFilters((filters) => withOpen(filters, null));
};
