import { isWithin } from "@foodmap/core/geo";
import { useShallow } from "zustand/react/shallow";
import { useLocation } from "../../data/useLocation";
import { useMapStore } from "./mapState";

/**
 * Where the list measures from: a picked place, or the middle of a map that has left the diner behind.
 * @param {import("./mapState").Mode} mode
 * @returns {{ lat: number, lng: number, name: string | null } | null} Null is the diner's own position, if there is one
 */
export const useListOrigin = (mode) => {
    const { position } = useLocation();
    return useMapStore(
        useShallow((all) => {
            const { origin, view } = all[mode];
            if (origin) return origin;
            const isAway = position && view && !isWithin(position, view.bounds);
            return isAway ? { lat: view.lat, lng: view.lng, name: null } : null;
        }),
    );
};
