import { isWithin } from "@foodmap/core/geo";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useCatalogue } from "../../data/useCatalogue";
import { useLocation } from "../../data/useLocation";
import { chooseStart } from "../domain/surroundings";
import { updateMap, useMapStore } from "./mapState";

// A map shifts a little when a banner changes its height.
const UNMOVED_DEGREES = 0.05;

const hasMoved = (from, to) =>
    from.zoom !== to.zoom || Math.abs(from.lat - to.lat) + Math.abs(from.lng - to.lng) > UNMOVED_DEGREES;

/**
 * Keeps a `MapCanvas` on its mode's target, and follows what is in view.
 * The map starts on the diner; a position that comes late is ignored once the diner has moved the map.
 * @param {import("./mapState").Mode} mode
 * @param {ReturnType<import("./useResults").useResults>} results
 */
export const useCamera = (mode, { selection, filters }) => {
    const { position, isApproximate } = useLocation();
    const isLoaded = useCatalogue().phase !== "loading";
    const isFocused = useIsFocused();
    const target = useMapStore((all) => all[mode].target);
    const view = useMapStore((all) => all[mode].view);
    const [initialView] = useState(
        () => target ?? chooseStart(selection, filters, isLoaded ? { position, isApproximate } : {}),
    );
    const [firstView, setFirstView] = useState(null);
    const canvas = useRef(null);
    const reached = useRef(target);

    const mustCentre = isLoaded && position !== null && !target && !(firstView && hasMoved(firstView, view));
    useEffect(() => {
        if (mustCentre) updateMap(mode, { target: chooseStart(selection, filters, { position, isApproximate }) });
    }, [mustCentre, position, isApproximate, mode, selection, filters]);

    // A map under another screen has no size, so a move waits until it is in front.
    useEffect(() => {
        if (!isFocused || target === reached.current) return;
        reached.current = target;
        canvas.current?.moveTo(target);
    }, [isFocused, target]);

    const onViewChange = (next) => {
        const { origin, view: last, target: latest } = useMapStore.getState()[mode];
        const isAtRest = last && latest === reached.current;
        const hasLeftOrigin = origin && isAtRest && isWithin(origin, last.bounds) && !isWithin(origin, next.bounds);
        updateMap(mode, { view: next, ...(hasLeftOrigin && { origin: null }) });
        setFirstView((first) => first ?? next);
    };
    return { view, canvasProps: { ref: canvas, initialView, onViewChange, userLocation: position } };
};
