import { isInTaiwan } from "@foodmap/core/geo";
import * as Location from "expo-location";
import { useEffect } from "react";
import { Platform } from "react-native";
import { create } from "zustand";
import { onForeground } from "./useConnection";

const FIX_TIMEOUT_MS = 8000;
const MAX_FIX_AGE_MS = 60_000;
const APPROXIMATE_METRES = 1000;

/** `phase` is "unasked" until the diner has been asked for permission. */
export const useLocationStore = create(() => ({ phase: "locating", position: null, isApproximate: false }));

const { getState, setState } = useLocationStore;
const without = (phase) => ({ phase, position: null, isApproximate: false });

const readPosition = async (mayAsk, onAllowed) => {
    const permission = await (mayAsk
        ? Location.requestForegroundPermissionsAsync()
        : Location.getForegroundPermissionsAsync());
    if (permission.status === "denied") return without("denied");
    // A permission given for one time only has lapsed. The position that it gave is still the best that we have.
    if (permission.status !== "granted") return getState().position ? undefined : without("unasked");

    onAllowed();
    const { coords } =
        (await Location.getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS })) ??
        (await Location.getCurrentPositionAsync({
            accuracy: Location.Accuracy.Balanced,
            mayShowUserSettingsDialog: mayAsk,
            // For browsers, which would otherwise be told that a fix of any age will do.
            maximumAge: MAX_FIX_AGE_MS,
        }));
    const position = { lat: coords.latitude, lng: coords.longitude };
    if (!isInTaiwan(position)) return without("outside");
    return { phase: "found", position, isApproximate: coords.accuracy > APPROXIMATE_METRES };
};

const isSameSpot = (a, b) => a?.lat === b?.lat && a?.lng === b?.lng;

// A fix may never come, so callers get an answer by our own time limit. One that comes later is still taken.
const update = (mayAsk) =>
    new Promise((resolve) => {
        let timer;
        const settle = (found) => {
            const known = getState();
            const next = found ?? (known.position ? known : without("unavailable"));
            setState({ ...next, position: isSameSpot(next.position, known.position) ? known.position : next.position });
            clearTimeout(timer);
            resolve(getState());
        };
        const startTimer = () => (timer ??= setTimeout(settle, FIX_TIMEOUT_MS));
        // A browser's prompt can be ignored for good. A phone's dialog must be answered, and reading it takes time.
        if (Platform.OS === "web") startTimer();
        readPosition(mayAsk, startTimer).then(settle, () => settle());
    });

let hasAsked = false;

/** Asks for permission if that is needed, and resolves to the new `{ phase, position, isApproximate }`. */
export const locate = () => {
    hasAsked = true;
    if (!getState().position) setState({ phase: "locating" });
    return update(true);
};

/** Reads the permission and the position again, without asking the diner anything. */
export const checkLocation = () => update(false);

/** Follows the diner's moves, and changes of permission, on each return to the foreground. */
export const useLocationWatch = () => useEffect(() => onForeground(() => hasAsked && checkLocation()), []);

/**
 * Where the diner is. The first use asks for permission. `position` is null unless `phase` is "found".
 * It is held in memory only, and never sent anywhere.
 * @returns {{ phase: "locating" | "found" | "denied" | "unavailable" | "outside", position: { lat: number, lng: number } | null, isApproximate: boolean, locate: typeof locate }}
 */
export const useLocation = () => {
    useEffect(() => {
        if (!hasAsked) locate();
    }, []);
    const { phase, position, isApproximate } = useLocationStore();
    return { phase: phase === "unasked" ? "denied" : phase, position, isApproximate, locate };
};
