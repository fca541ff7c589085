import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useCatalogue } from "../../data/useCatalogue";
import { filtersByMode } from "../../data/useFilters";
import { select } from "../../domain/filters/filters";
import { clearFilters } from "../../domain/filters/looserFilters";
import { withToggles } from "../../domain/filters/toggles";
import { findBounds } from "../domain/area";
import { cameraAtPlace } from "../domain/surroundings";
import { findEdition, sourceFor, TABS, updateMap, useMapStore } from "./mapState";
import { useToggles } from "./useToggles";

/**
 * Gives a function that goes to a map and shows something on it. Filters that would leave nothing to see are removed.
 * @returns {(shown: {
 *     subset?: import("./mapState").Subset,
 *     origin?: import("./mapState").Origin & { bounds?: object },
 *     list?: boolean,
 *     mode?: import("./mapState").Mode,
 * }) => void} A subset is always shown on the Restaurants map
 */
export const useShowResults = () => {
    const navigation = useNavigation();
    const { catalogue } = useCatalogue();
    const getToggles = useToggles();

    return useCallback(
        ({ subset = null, origin = null, list = false, mode: wanted = "restaurants" }) => {
            const mode = subset ? "restaurants" : wanted;
            const { editionId } = useMapStore.getState()[mode];
            const toggles = getToggles(mode, findEdition(catalogue, editionId));
            const source = withToggles(sourceFor(catalogue, mode, editionId, subset), toggles);

            const before = filtersByMode.get()[mode];
            // A county that was chosen earlier would hide all that is around a station in another.
            const kept = origin ? { ...before, county: [] } : before;
            const filters = select(source, kept).count > 0 ? kept : clearFilters(source, kept);
            filtersByMode.update(() => ({ [mode]: filters }));

            const selection = select(source, filters);
            const bounds = origin ? origin.bounds : findBounds(selection);
            const target = bounds ? { bounds } : origin && cameraAtPlace(selection, origin);
            updateMap(mode, { subset, origin, isListShown: list, selectedId: null, ...(target && { target }) });
            navigation.popTo("Tabs", { screen: TABS[mode] });
        },
        [catalogue, getToggles, navigation],
    );
};
