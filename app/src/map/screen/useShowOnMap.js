import { getFocusedRouteNameFromRoute, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useCatalogue } from "../../data/useCatalogue";
import { filtersByMode } from "../../data/useFilters";
import { cameraShowing } from "../domain/clusters";
import { select } from "../../domain/filters/filters";
import { guideOf } from "../../domain/catalogue/guide";
import { filtersShowing } from "../../domain/filters/looserFilters";
import { withToggles } from "../../domain/filters/toggles";
import { clearOfSheet } from "../domain/surroundings";
import { findEdition, sourceFor, TABS, updateMap, useMapStore } from "./mapState";
import { useToggles } from "./useToggles";

/**
 * Every map that there is, each with its source: the given mode's own first, and editions from the newest.
 * @param {object} catalogue
 * @param {import("./mapState").Mode} firstMode
 */
export const everyMap = (catalogue, firstMode) => {
    const chosenId = useMapStore.getState().awards.editionId;
    const editionIds = [chosenId, ...guideOf(catalogue).editions.map(({ id }) => id)];
    const awards = editionIds.map((editionId) => ({ mode: "awards", editionId }));
    const restaurants = { mode: "restaurants", editionId: null };
    const maps = firstMode === "awards" ? [...awards, restaurants] : [restaurants, ...awards];
    return maps.map((map) => ({ ...map, source: sourceFor(catalogue, map.mode, map.editionId) }));
};

/**
 * Gives a function that goes to a restaurant's pin and raises its sheet, on the map that the diner came from if that has it.
 * Filters that would hide it are removed, and the diner can undo that.
 */
export const useShowOnMap = () => {
    const navigation = useNavigation();
    const { catalogue } = useCatalogue();
    const getToggles = useToggles();

    return useCallback(
        (restaurant) => {
            const tab = getFocusedRouteNameFromRoute(navigation.getState().routes[0]);
            const maps = everyMap(catalogue, tab === TABS.awards ? "awards" : "restaurants");
            const { subset } = useMapStore.getState().restaurants;
            if (subset && tab !== TABS.awards) {
                const source = sourceFor(catalogue, "restaurants", null, subset);
                maps.unshift({ mode: "restaurants", editionId: null, subset, source });
            }
            const map = maps.find(({ source }) => source.items.includes(restaurant));
            const { mode, editionId } = map;
            const source = withToggles(map.source, getToggles(mode, findEdition(catalogue, editionId)));
            const before = filtersByMode.get()[mode];
            const after = filtersShowing(source, before, restaurant);
            filtersByMode.update(() => ({ [mode]: after }));
            updateMap(mode, {
                editionId,
                subset: map.subset ?? null,
                target: clearOfSheet(
                    cameraShowing(select(source, after), restaurant),
                    useMapStore.getState()[mode].view,
                ),
                selectedId: restaurant.id,
                isListShown: false,
                lifted: after === before ? null : { restaurantId: restaurant.id, before, after },
            });
            navigation.popTo("Tabs", { screen: TABS[mode] });
        },
        [catalogue, getToggles, navigation],
    );
};
