import { isWithin } from "@foodmap/core/geo";
import { useLocation } from "../../data/useLocation";
import { useMapStore } from "../screen/mapState";

/**
 * Where the list measures from, when that is not the diner: the station or district that was picked, or else the middle
 * of a map that the diner has moved away from their position. The middle has no `name`.
 * @param {import("../screen/mapState").Mode} mode
 * @returns {{ lat: number, lng: number, name?: string } | null}
 */
export const useListOrigin = (mode) => {
    const { position } = useLocation();
    return useMapStore((all) => {
        const { origin, view } = all[mode];
        return origin ?? (position && view && !isWithin(position, view.bounds) ? view : null);
    });
};
