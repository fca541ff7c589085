import { create } from "zustand";
import { guideOf } from "../../domain/catalogue/guide";
import { awardSource, restaurantSource, subsetSource } from "../../domain/catalogue/sources";

/**
 * @typedef {"restaurants" | "awards"} Mode
 *
 * @typedef {{ label: string, ids: string[], query?: string }} Subset Some restaurants, and their chip's words
 * @typedef {{ name: string, lat: number, lng: number }} Origin A station or district that the diner picked
 *
 * @typedef {object} MapState What one map shows besides its filters. It lasts until the app closes.
 * @property {string | null} editionId Null follows the latest edition
 * @property {string | null} selectedId The restaurant whose sheet is up
 * @property {boolean} isListShown
 * @property {{ lat: number, lng: number, zoom: number } | { bounds: object } | null} target Where the map was last sent
 * @property {{ restaurantId: string, before: object, after: object } | null} lifted Filters removed to show a restaurant
 * @property {{ lat: number, lng: number, zoom: number, bounds: object } | null} view Where the map last came to rest
 * @property {Subset | null} subset Shown in place of the whole map's restaurants
 * @property {Origin | null} origin Kept until the map leaves it
 */
const UNTOUCHED = {
    editionId: null,
    selectedId: null,
    isListShown: false,
    target: null,
    lifted: null,
    view: null,
    subset: null,
    origin: null,
};

/** Each mode's screen. */
export const TABS = { restaurants: "Restaurants", awards: "Awards" };

/** Each mode's `MapState`. It is kept outside the screen so that Search and Detail can show a restaurant on it. */
export const useMapStore = create(() => ({ restaurants: UNTOUCHED, awards: UNTOUCHED }));

/**
 * @param {Mode} mode
 * @param {Partial<MapState>} change
 */
export const updateMap = (mode, change) => useMapStore.setState((all) => ({ [mode]: { ...all[mode], ...change } }));

/**
 * The edition to show: the chosen one while it is published, else the latest.
 * @param {object} catalogue
 * @param {string | null} editionId
 */
export const findEdition = (catalogue, editionId) => {
    const { editions, latestEdition } = guideOf(catalogue);
    return editions.find(({ id }) => id === editionId) ?? latestEdition;
};

/**
 * @param {object} catalogue
 * @param {Mode} mode
 * @param {string | null} editionId
 * @param {Subset | null} [subset]
 */
export const sourceFor = (catalogue, mode, editionId, subset) => {
    if (subset) return subsetSource(catalogue, subset.ids);
    return mode === "awards"
        ? awardSource(catalogue, findEdition(catalogue, editionId)?.id)
        : restaurantSource(catalogue);
};
