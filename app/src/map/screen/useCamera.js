import { TAIWAN_BOUNDS } from "@foodmap/core/geo";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useCatalogue } from "../../data/useCatalogue";
import { useLocation } from "../../data/useLocation";
import { aroundDiner } from "../domain/surroundings";
import { updateMap, useMapStore } from "./mapState";

const ALL_TAIWAN = { bounds: TAIWAN_BOUNDS };
// A map shifts a little when a banner changes its height.
const UNMOVED_DEGREES = 0.05;

const hasMoved = (from, to) =>
    from.zoom !== to.zoom || Math.abs(from.lat - to.lat) + Math.abs(from.lng - to.lng) > UNMOVED_DEGREES;

/**
 * Keeps a `MapCanvas` on its mode's target, and follows what is in view.
 * The map starts on the diner; a position that comes late is ignored once the diner has moved the map.
 * @param {import("./mapState").Mode} mode
 * @param {import("../../domain/filters/filters").Selection} selection
 */
export const useCamera = (mode, selection) => {
    const { position, isApproximate } = useLocation();
    const canCentre = useCatalogue().phase !== "loading" && position !== null;
    const isFocused = useIsFocused();
    const target = useMapStore((all) => all[mode].target);
    const [initialView] = useState(
        () => target ?? (canCentre ? aroundDiner(selection, { position, isApproximate }) : ALL_TAIWAN),
    );
    const [views, setViews] = useState({ first: null, current: null });
    const canvas = useRef(null);
    const reached = useRef(target);

    const mustCentre = canCentre && !target && !(views.first && hasMoved(views.first, views.current));
    useEffect(() => {
        if (mustCentre) updateMap(mode, { target: aroundDiner(selection, { position, isApproximate }) });
    }, [mustCentre, position, isApproximate, mode, selection]);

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
