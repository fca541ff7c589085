import * as SecureStore from "expo-secure-store";

/** Like `storage`, in the keychain or keystore. */
export const secretStorage = {
    getItem: (key) => SecureStore.getItemAsync(key),
    setItem: (key, value) => SecureStore.setItemAsync(key, value),
    removeItem: (key) => SecureStore.deleteItemAsync(key),
};
