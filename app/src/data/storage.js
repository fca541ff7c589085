import AsyncStorage from "@react-native-async-storage/async-storage";

/** Strings by key, kept across launches. A missing key reads as null, and every call rejects when it fails. */
export const storage = {
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    removeItem: (key) => AsyncStorage.removeItem(key),
    getAllKeys: () => AsyncStorage.getAllKeys(),
    multiRemove: (keys) => AsyncStorage.multiRemove(keys),
};
