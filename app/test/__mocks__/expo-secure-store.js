// Follows the library's SecureStore.ts.
import { phone } from "../support/phone";

const checkKey = (key) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error("Invalid key provided to SecureStore");
    return key;
};

export const getItemAsync = jest.fn(async (key) => phone.keychain[checkKey(key)] ?? null);

export const setItemAsync = jest.fn(async (key, value) => {
    if (typeof value !== "string") throw new Error("Invalid value provided to SecureStore");
    phone.keychain[checkKey(key)] = value;
});

export const deleteItemAsync = jest.fn(async (key) => void delete phone.keychain[checkKey(key)]);
