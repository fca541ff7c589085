import { renderApp } from "./renderApp";
import { NOODLES } from "./savedApp";

export const HERE = { lat: NOODLES.lat, lng: NOODLES.lng };
const CAFE = { ...NOODLES, id: "r2", placeId: "p2", name: "Bean Café", cuisine: "cafe", priceLevel: 2, lat: 25.043 };
const WINNER = { ...NOODLES, id: "r3", placeId: "p3", name: "Old Winner", lat: 25.037 };

const GUIDE = {
    catalogue: {
        restaurants: [NOODLES, CAFE, WINNER],
        editions: [
            { id: "e1", year: 2025, title: "Old guide", isLatest: false },
            { id: "e2", year: 2026, title: "New guide", isLatest: true },
        ],
        awardEntries: [{ id: "a1", editionId: "e1", restaurantId: WINNER.id, category: "snack" }],
    },
    statuses: { p1: { state: "open" }, p2: { state: "closed" }, p3: { state: "open" } },
};

/**
 * Starts the app on a map of three restaurants.
 * @param {object} [options] For `renderApp`
 */
export const renderMap = async (options) => {
    const app = await renderApp({ ...GUIDE, position: HERE, ...options });
    const { screen, fireEventAsync } = app;
    return {
        ...app,
        press: async (role, name) => fireEventAsync.press(await screen.findByRole(role, { name })),
        pressId: async (testID) => fireEventAsync.press(await screen.findByTestId(testID)),
        rowNames: () =>
            screen.queryAllByText(/^(Corner Noodles|Bean Café|Old Winner)$/).map(({ children }) => children[0]),
    };
};
