import { MINUTE_MS } from "@foodmap/core/taipeiTime";
import { useEffect } from "react";
import { create } from "zustand";
import { createDeviceValue } from "./deviceValue";
import { onForeground } from "./useConnection";

// A Date header is in whole seconds and takes time to arrive, so a smaller difference says nothing.
const TOLERANCE_MS = 10_000;

const correction = createDeviceValue("clock", { offsetMs: 0 });

/** The time by the server's clock, in Unix milliseconds. */
export const serverNow = () => Date.now() + correction.get().offsetMs;

const useClock = create(() => ({ now: serverNow() }));
const tick = () => useClock.setState({ now: serverNow() });

/** Reads the correction that an earlier run measured. */
export const restoreClock = () => correction.restore().then(tick);

/**
 * Corrects a wrong phone clock.
 * @param {string | undefined} dateHeader From a reply that has just arrived
 */
export const correctClock = (dateHeader) => {
    const serverTime = Date.parse(dateHeader);
    if (Math.abs(serverTime - serverNow()) > TOLERANCE_MS) {
        const offsetMs = serverTime - Date.now();
        correction.update(() => ({ offsetMs }));
        tick();
    }
};

/** `serverNow()`, renewed on the minute and on return to the foreground. */
export const useNow = () => useClock(({ now }) => now);

/** Keeps `useNow` going. */
export const useClockTicks = () =>
    useEffect(() => {
        let timer;
        const awaitNextMinute = () => {
            clearTimeout(timer);
            timer = setTimeout(tick, MINUTE_MS - (serverNow() % MINUTE_MS));
        };
        awaitNextMinute();
        const subscriptions = [useClock.subscribe(awaitNextMinute), onForeground(tick), () => clearTimeout(timer)];
        return () => subscriptions.forEach((stop) => stop());
    }, []);
