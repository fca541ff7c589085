import { renderApp } from "./renderApp";

const SAVED_AT = "2027-01-01T00:00:00.000Z";

export const NOODLES = {
    id: "r1",
    name: "Corner Noodles",
    placeId: "p1",
    lat: 25.04,
    lng: 121.51,
    address: "",
    county: "taipei",
    cuisine: "noodles",
    priceLevel: 1,
};

export const PUDDING = {
    id: "d1",
    name: "Milk Pudding",
    chain: "seven",
    priceTwd: 1200,
    imageUrl: null,
    channelId: "c1",
    releaseMonth: "2026-03",
    quote: "  Worth a second one.\n{{really}} <b>yes</b> ",
    videoUrl: "https://video.example/pudding",
};

export const CATALOGUE = {
    channels: [{ id: "c1", name: "Snack Channel" }],
    restaurants: [NOODLES],
    products: [PUDDING],
};

/** A `disk` on which these records are saved. */
export const diskWithSaved = (...records) => {
    const itemOf = ({ id, name, chain }) => ({
        kind: chain ? "product" : "restaurant",
        refId: id,
        name,
        savedAt: SAVED_AT,
    });
    return { saved: JSON.stringify({ items: records.map(itemOf) }) };
};

/**
 * Starts the app on the Saved tab, which shows a restaurant, its status and a product without needing the map.
 * @param {object} [options] For `renderApp`
 */
export const renderSaved = (options) =>
    renderApp({
        url: "foodmap://saved",
        catalogue: CATALOGUE,
        statuses: { p1: { state: "open" } },
        disk: diskWithSaved(NOODLES, PUDDING),
        ...options,
    });
