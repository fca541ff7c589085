import { TAIWAN_BOUNDS } from "@foodmap/core/geo";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useLocation } from "../../data/useLocation";
import { updateMap, useMapStore } from "./mapState";

// Winners are few and far between, so their map starts further out.
const NEARBY_ZOOMS = { restaurants: 14, awards: 13 };
const ROUGH_ZOOM = 12;
const UNMOVED_DEGREES = 0.05;

export const ALL_TAIWAN = { bounds: TAIWAN_BOUNDS };

/**
 * The camera that shows the diner's surroundings.
 * @param {import("./mapState").Mode} mode
 * @param {{ position: { lat: number, lng: number }, isApproximate: boolean }} location
 */
export const aroundDiner = (mode, { position, isApproximate }) => ({
    ...position,
    zoom: isApproximate ? ROUGH_ZOOM : NEARBY_ZOOMS[mode],
});

const hasMoved = (from, to) =>
    from.zoom !== to.zoom || Math.abs(from.lat - to.lat) + Math.abs(from.lng - to.lng) > UNMOVED_DEGREES;

/**
 * Keeps a `MapCanvas` on its mode's target, and follows what is in view.
 * The map starts on the diner; a position that comes late is ignored once the diner has moved the map.
 * @param {import("./mapState").Mode} mode
 */
export const useCamera = (mode) => {
    const location = useLocation();
    const isFocused = useIsFocused();
    const target = useMapStore((all) => all[mode].target);
    const [initialView] = useState(() => target ?? (location.position ? aroundDiner(mode, location) : ALL_TAIWAN));
    const [views, setViews] = useState({ first: null, current: null });
    const canvas = useRef(null);
    const reached = useRef(target);

    const isUntouched = !target && !(views.first && hasMoved(views.first, views.current));
    const { position, isApproximate } = location;
    useEffect(() => {
        if (isUntouched && position) updateMap(mode, { target: aroundDiner(mode, { position, isApproximate }) });
    }, [isUntouched, position, isApproximate, mode]);

    // A map under another screen has no size, so a move waits until it is in front.
    useEffect(() => {
        if (!isFocused || target === reached.current) return;
        reached.current = target;
        if (target.bounds) canvas.current.fitBounds(target.bounds);
        else canvas.current.moveTo(target);
    }, [isFocused, target]);

    const onViewChange = (view) => setViews(({ first }) => ({ first: first ?? view, current: view }));
    return { view: views.current, canvasProps: { ref: canvas, initialView, onViewChange, userLocation: position } };
};
