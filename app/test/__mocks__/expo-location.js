// Follows the library's LocationModule.kt and LocationModule.swift. The dialog closes with whether the diner allows it.
import { codedError, phone, showDialog } from "../support/phone";

export const Accuracy = { Balanced: 3 };

const readPermission = () => ({
    status: phone.permission,
    granted: phone.permission === "granted",
    canAskAgain: phone.refusalsLeft > 0,
});

const requirePermission = () => {
    if (phone.permission !== "granted") throw codedError("ERR_LOCATION_UNAUTHORIZED");
};

export const getForegroundPermissionsAsync = jest.fn(async () => readPermission());

export const requestForegroundPermissionsAsync = jest.fn(async () => {
    if (phone.permission !== "granted" && phone.refusalsLeft > 0) {
        const isAllowed = await showDialog("permission");
        phone.permission = isAllowed ? "granted" : "denied";
        if (!isAllowed) phone.refusalsLeft--;
    }
    return readPermission();
});

export const getLastKnownPositionAsync = jest.fn(async () => {
    requirePermission();
    return null;
});

export const getCurrentPositionAsync = jest.fn(async () => {
    requirePermission();
    if (!phone.position) throw codedError("ERR_CURRENT_LOCATION_IS_UNAVAILABLE");
    const { lat, lng, accuracy = 20 } = phone.position;
    return { coords: { latitude: lat, longitude: lng, accuracy } };
});
