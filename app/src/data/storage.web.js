import { createStore, del, delMany, get, keys, set } from "idb-keyval";

// AsyncStorage is localStorage in a browser, which is too small for the catalogue.
const store = createStore("food-map-guide", "storage");

export const storage = {
    getItem: async (key) => (await get(key, store)) ?? null,
    setItem: async (key, value) => set(key, value, store),
    removeItem: async (key) => del(key, store),
    getAllKeys: async () => keys(store),
    multiRemove: async (names) => delMany(names, store),
};
