import { useEffect } from "react";
import { nearestTo } from "../domain/area";
import { select } from "../domain/filters";
import { restaurantSource } from "../domain/sources";
import { loadGestures } from "../platform/gestures";
import { keepAppOffline } from "../platform/offlineCopy";
import { track } from "./analytics";
import { useCatalogueStore } from "./catalogue/catalogueStore";
import { useCatalogue } from "./useCatalogue";
import { useLocationStore } from "./useLocation";

const AFTER_FIRST_PINS_MS = 1000;

// The nearest restaurant's county is near enough for a count, and needs no outlines on the phone.
const trackCounty = () => {
    const { position } = useLocationStore.getState();
    const nearest =
        position && nearestTo(select(restaurantSource(useCatalogueStore.getState().catalogue), {}), position);
    if (nearest) track("located", { county: nearest.county });
};

const useSoonAfter = (isDue, job) =>
    useEffect(() => {
        if (!isDue) return;
        const timer = setTimeout(job, AFTER_FIRST_PINS_MS);
        return () => clearTimeout(timer);
    }, [isDue, job]);

/** Does the work that nobody is waiting for, once the first pins have had their turn. */
export const useAfterLaunch = () => {
    const isReady = useCatalogue().phase === "ready";
    const isLocated = useLocationStore(({ phase }) => phase === "found");
    useSoonAfter(isReady, loadGestures);
    useSoonAfter(isReady, keepAppOffline);
    useSoonAfter(isReady && isLocated, trackCounty);
};
