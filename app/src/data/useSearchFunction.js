import { useEffect } from "react";
import { create } from "zustand";
import { createSearch } from "../domain/search/search";

const useStore = create(() => ({ search: null, hasTables: false }));

/** Loads the districts and simplified characters, which are not part of the first load. Never rejects. */
export const loadSearchTables = async () => {
    const tables = await import("../domain/search/tables").catch(() => undefined);
    const { search, hasTables } = useStore.getState();
    if (tables ? !hasTables : !search) useStore.setState({ search: createSearch(tables), hasTables: Boolean(tables) });
};

/**
 * The search function, or null for a moment. Offline on a first visit, it does without its tables.
 * @returns {ReturnType<typeof createSearch> | null}
 */
export const useSearchFunction = () => {
    useEffect(() => void loadSearchTables(), []);
    return useStore(({ search }) => search);
};
