import { useCallback } from "react";
import { track } from "./analytics";
import { createDeviceValue } from "./deviceValue";

export const filtersByMode = createDeviceValue("filters", { restaurants: {}, awards: {}, products: {} });

/**
 * One mode's filters, kept across tabs and launches. The setter takes new filters, or a function of the current ones.
 * @param {"restaurants" | "awards" | "products"} mode
 * @returns {[Record<string, unknown[]>, (next: object | ((filters: object) => object)) => void]}
 */
export const useFilters = (mode) => {
    const setFilters = useCallback(
        (next) => {
            const current = filtersByMode.get()[mode];
            const filters = typeof next === "function" ? next(current) : next;
            filtersByMode.update(() => ({ [mode]: filters }));
            for (const [group, values] of Object.entries(filters)) {
                if (values?.length > (current[group]?.length ?? 0)) track("filter", { mode, group });
            }
        },
        [mode],
    );
    return [filtersByMode.useValue((byMode) => byMode[mode]), setFilters];
};
