import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { track } from "../../data/analytics";
import { useOpenRestaurant } from "../../hooks/useOpenRestaurant";
import { isMapAvailable } from "../../map/canvas/availability";
import { updateMap } from "../../map/screen/mapState";
import { useShowOnMap } from "../../map/screen/useShowOnMap";
import { useShowResults } from "../../map/screen/useShowResults";
import { listPlaceNames } from "./placeNames";

/**
 * Where each kind of result leads.
 * @param {import("../../map/screen/mapState").Mode} mode The map that the diner came from
 * @param {string} query
 */
export const usePicking = (mode, query) => {
    const { t, i18n } = useTranslation("discover");
    const navigation = useNavigation();
    const showOnMap = useShowOnMap();
    const showResults = useShowResults();
    const openRestaurant = useOpenRestaurant();

    const pickRestaurant = useCallback(
        (restaurant) => {
            track("search", { mode });
            (isMapAvailable ? showOnMap : openRestaurant)(restaurant);
        },
        [mode, showOnMap, openRestaurant],
    );

    const show = (place, restaurants, list) => {
        track("search", { mode });
        showResults({
            mode,
            list,
            origin: place && { name: listPlaceNames(t, i18n.language, place)[0], lat: place.lat, lng: place.lng },
            subset: restaurants && { label: query, query, ids: restaurants.map(({ id }) => id) },
        });
    };

    return {
        pickRestaurant,
        pickPlace: (place, { wantedAtPlace }) => show(place, wantedAtPlace, true),
        showAll: ({ origin, restaurants }) => show(origin, restaurants, false),
        pickProduct: ({ id }) => navigation.navigate("ProductDetail", { id }),
        pickUnplaced: ({ editionId }) => {
            updateMap("awards", { editionId, isListShown: true, selectedId: null });
            navigation.popTo("Tabs", { screen: "Awards" });
        },
    };
};
