import { focusManager, onlineManager, useQuery } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { watchNetwork } from "../platform/network";
import { absoluteUrl, api } from "./api";

const HEALTH_CHECK_MS = 4000;

const subscribe = (listener) => onlineManager.subscribe(listener);
const isOnlineNow = () => onlineManager.isOnline();

/** Whether the server can be reached, going by the device's network and the app's own requests. */
export const useConnection = () => ({ isOnline: useSyncExternalStore(subscribe, isOnlineNow) });

/**
 * Calls a function whenever the app returns to the foreground, until the function that it returns is called.
 * @param {() => void} listener
 */
export const onForeground = (listener) => focusManager.subscribe((isFocused) => isFocused && listener());

/** Tells react-query of the network and the foreground, and looks for the server while it is lost. */
export const useConnectionWatch = () => {
    const { isOnline } = useConnection();

    useEffect(() => {
        onlineManager.setEventListener((setOnline) => watchNetwork(setOnline, absoluteUrl("/health")));
        focusManager.setEventListener((setFocused) => {
            const subscription = AppState.addEventListener("change", (state) => setFocused(state === "active"));
            return () => subscription.remove();
        });
    }, []);

    // Having data from the start keeps the first check from following the failure at once.
    useQuery({
        queryKey: ["health"],
        queryFn: () => api.get("/health").then(() => true),
        enabled: !isOnline,
        initialData: true,
        staleTime: Infinity,
        refetchInterval: HEALTH_CHECK_MS,
    });
};
