import { oneAtATime } from "@foodmap/core/oneAtATime";
import { EVENT_PROPERTIES } from "@foodmap/core/eventNames";
import { EVENT_BATCH_SIZE } from "@foodmap/core/limits";
import { focusManager, onlineManager } from "@tanstack/react-query";
import debounce from "lodash.debounce";
import { useEffect } from "react";
import { Platform } from "react-native";
import { api } from "./api";
import { serverNow } from "./clock";
import { randomId } from "./randomId";
import { preferences } from "./usePreferences";

const SEND_EVERY_MS = 5000;
const MAX_QUEUED = 10 * EVENT_BATCH_SIZE;

// In memory only: a count that is a little low costs less than a record of what someone did on their phone.
let queue = [];
// A batch is sent again whole, under its id, so that the server counts it once.
let batch = null;
const inTurn = oneAtATime();

const sendQueue = async () => {
    // The diner may have opted out in another browser tab.
    await preferences.restore();
    while ((batch || queue.length > 0) && onlineManager.isOnline()) {
        batch ??= { id: randomId(), events: queue.splice(0, EVENT_BATCH_SIZE) };
        await api.post("/events", batch).catch((error) => {
            if (error.kind !== "invalid") throw error;
        });
        batch = null;
    }
};

// What fails stays queued for the next time.
const send = () => inTurn(sendQueue).catch(() => {});
const sendSoon = debounce(send, SEND_EVERY_MS, { maxWait: SEND_EVERY_MS });

/**
 * Records a usage event, unless the diner has opted out. Only the properties declared for it are kept.
 * @param {keyof typeof EVENT_PROPERTIES} name
 * @param {Record<string, string>} [properties]
 */
export const track = (name, properties = {}) => {
    if (!preferences.get().analytics) return;
    const declared = Object.entries(properties).filter(([key]) => EVENT_PROPERTIES[name]?.includes(key));
    const event = { name, at: new Date(serverNow()).toISOString(), ...Object.fromEntries(declared) };
    queue = [...queue, event].slice(-MAX_QUEUED);
    sendSoon();
};

/** Counts the launch, sends the queue on leaving the foreground or regaining the network, and drops it on opt-out. */
export const useAnalytics = () => {
    useEffect(() => {
        track("app_open", { platform: Platform.OS });
        const subscriptions = [
            focusManager.subscribe((isFocused) => isFocused || send()),
            onlineManager.subscribe((isOnline) => isOnline && sendSoon()),
            preferences.useValue.subscribe(({ analytics }) => {
                if (!analytics) [queue, batch] = [[], null];
            }),
            sendSoon.cancel,
        ];
        return () => subscriptions.forEach((stop) => stop());
    }, []);
};
