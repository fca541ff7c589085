import { getStateFromPath } from "@react-navigation/native";
import { createURL } from "expo-linking";
import { CONSOLE_LINKING } from "../console/paths";
import { API_URL } from "../data/api";
import { trimLink } from "./trimLink";

/** The app's paths, which are the web's addresses and the phone's links alike. */
export const linking = {
    prefixes: [createURL("/"), API_URL].filter(Boolean),
    getStateFromPath: (path, config) => getStateFromPath(trimLink(path), config),
    config: {
        // Puts the map under whatever a link opens, so that Back has somewhere to go.
        initialRouteName: "Tabs",
        screens: {
            Tabs: { screens: { Restaurants: "", Awards: "awards", Products: "products", Saved: "saved" } },
            RestaurantDetail: "restaurant/:id",
            ProductDetail: "product/:id",
            Video: "video/:id",
            Channel: "channel/:id",
            SharedList: "list",
            Search: "search",
            Settings: "settings",
            Console: CONSOLE_LINKING,
            NotFound: "*",
        },
    },
};
