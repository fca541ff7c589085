import { TAIWAN_BOUNDS } from "@foodmap/core/geo";
import * as L from "leaflet";
import "leaflet/dist/leaflet.css";
import { MAX_ZOOM, MIN_ZOOM } from "../../../domain/geometry/projection";
import { fontFamily } from "../../../theme/fonts";
import { sizes } from "../../../theme/theme";
import { MARKER_SIZES } from "../../domain/markerSizes";
import { cameraFor, ZOOM_STEP } from "../camera";
import { MARKER_COLORS } from "../markerLooks";
import { addBackground } from "./background";
import { createStationLayer } from "./labels";
import "./map.css";
import { createMarkerLayer } from "./markerLayer";

const { south, west, north, east } = TAIWAN_BOUNDS;
const ROAMING_BOUNDS = L.latLngBounds([south, west], [north, east]).pad(1.5);

// Clear of the list button.
const SCALE_WIDTH = 72;

const listVariables = ({ colors, shadows }) => [
    ...Object.entries({ font: fontFamily, "pin-shadow": shadows.pin.boxShadow, ...colors, ...MARKER_COLORS }),
    ...Object.entries({ target: sizes.target, ...MARKER_SIZES }).map(([name, size]) => [`${name}-size`, `${size}px`]),
];

const readView = (map) => {
    const bounds = map.getBounds();
    return {
        ...map.getCenter(),
        zoom: map.getZoom(),
        bounds: { west: bounds.getWest(), south: bounds.getSouth(), east: bounds.getEast(), north: bounds.getNorth() },
    };
};

/**
 * Puts a Leaflet map in an element, and returns the ways to change it.
 * @param {HTMLElement} element
 * @param {{ current: object }} props The newest props of `MapCanvas`
 */
export const createMap = (element, props) => {
    element.classList.add("food-map");
    const { isStill = false } = props.current;
    const map = L.map(element, {
        minZoom: MIN_ZOOM,
        maxZoom: MAX_ZOOM,
        zoomSnap: ZOOM_STEP,
        maxBounds: ROAMING_BOUNDS,
        zoomControl: false,
        attributionControl: false,
        trackResize: false,
        scrollWheelZoom: !isStill,
        dragging: !(isStill && matchMedia("(pointer: coarse)").matches),
        zoomAnimation: !matchMedia("(prefers-reduced-motion)").matches,
    });
    map.createPane("land");
    const user = L.marker([0, 0], {
        icon: L.divIcon({ className: "user-dot", iconSize: [sizes.userDot, sizes.userDot] }),
        interactive: false,
        keyboard: false,
        pane: "shadowPane",
    });
    if (!isStill) L.control.scale({ imperial: false, maxWidth: SCALE_WIDTH, position: "bottomleft" }).addTo(map);

    // Leaflet stays blank if it is placed while hidden, and drops a move during a zoom, so a move waits its turn.
    let waiting = props.current.initialView;
    let isZooming = false;
    const moveIfAble = () => {
        const size = { width: element.clientWidth, height: element.clientHeight };
        if (!waiting || isZooming || size.width === 0 || size.height === 0) return;
        const { lat, lng, zoom } = cameraFor(waiting, size);
        waiting = null;
        map.setView([lat, lng], zoom);
    };
    map.on({
        zoomanim: () => (isZooming = true),
        moveend: () => {
            isZooming = false;
            props.current.onViewChange?.(readView(map));
            if (waiting) queueMicrotask(moveIfAble);
        },
        click: ({ latlng }) => props.current.onMapPress?.({ ...latlng }),
    });
    const resizes = new ResizeObserver(([{ contentRect }]) => {
        if (contentRect.width === 0 || contentRect.height === 0) return;
        map.invalidateSize();
        moveIfAble();
    });
    resizes.observe(element);

    const getMarkers = () => {
        const { markers = [], stations = [], userLocation } = props.current;
        // A station's name is on either side of it.
        const signs = stations.map((one) => ({ ...one, size: MARKER_SIZES.station, nameWidth: 2 * one.nameWidth }));
        return [...markers, ...signs, ...(userLocation ? [{ ...userLocation, size: sizes.userDot }] : [])];
    };

    return {
        moveTo: (target) => {
            waiting = target;
            moveIfAble();
        },
        showMarkers: createMarkerLayer(map, (marker) => props.current.onMarkerPress?.(marker)),
        showUser: (point) => void (point ? user.setLatLng(point).addTo(map) : user.remove()),
        showStations: createStationLayer(map),
        showTheme: (theme) =>
            listVariables(theme).forEach(([name, value]) => element.style.setProperty(`--${name}`, value)),
        showBackground: (options) => addBackground(map, { ...options, getMarkers }),
        showZoomButtons: (t) => {
            const buttons = L.control
                .zoom({ position: "topright", zoomInTitle: t("canvas.zoomIn"), zoomOutTitle: t("canvas.zoomOut") })
                .addTo(map);
            return () => void buttons.remove();
        },
        remove: () => {
            resizes.disconnect();
            // A zoom that is still animating would otherwise finish on a map that is gone.
            if (isZooming) map.off("moveend").once("moveend", () => map.remove());
            else map.remove();
        },
    };
};
