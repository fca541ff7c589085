import * as L from "leaflet";
import { sizes } from "../../../theme/theme";
import { MARKER_SIZES } from "../../domain/markerSizes";
import { getLabel, getTestId } from "../markerLooks";
import { createFace } from "./markerFace";

// The style sheet gives a marker its size, and centres it.
const ICON = L.divIcon({ className: "marker", iconSize: null });
const DRAWN_FIELDS = [
    "count",
    "size",
    "label",
    "state",
    "closingSoon",
    "isWinner",
    "isSaved",
    "cuisine",
    "number",
    "name",
    "nameWidth",
];
// Small markers lie over the corners of a pin's target.
const RAISED = { small: 2000, selected: 4000 };

const paint = ({ layer, marker, isSelected, t }) => {
    const element = layer.getElement();
    const isSmall = marker.size <= MARKER_SIZES.smallCluster;
    element.dataset.testid = getTestId(marker);
    element.setAttribute("role", "button");
    element.setAttribute("aria-label", getLabel(marker, t));
    // A hundred dots would bury the controls that follow. The list and the sheet lead to them all.
    element.tabIndex = isSmall ? -1 : 0;
    element.classList.toggle("selected", isSelected);
    element.style.setProperty("--target", `${isSmall ? marker.size : sizes.target}px`);
    element.replaceChildren(...createFace(marker));
    layer.setZIndexOffset(isSelected ? RAISED.selected : isSmall ? RAISED.small : 0);
};

/**
 * Gives a function that brings a map's markers up to date, touching only those that differ.
 * @param {L.Map} map
 * @param {(marker: object) => void} onPress
 */
export const createMarkerLayer = (map, onPress) => {
    const shown = new Map();

    const add = (drawing) => {
        const { key, lat, lng } = drawing.marker;
        const layer = L.marker([lat, lng], { icon: ICON, autoPanOnFocus: false });
        const entry = { layer, ...drawing };
        layer.on("click", () => onPress(entry.marker));
        layer.on("keydown", ({ originalEvent: event }) => {
            if (event.key !== "Enter" && event.key !== " ") return;
            event.preventDefault();
            onPress(entry.marker);
        });
        // Leaflet makes the element only once the map has been placed.
        layer.on("add", () => paint(entry));
        shown.set(key, entry);
        layer.addTo(map);
    };

    const update = (entry, drawing) => {
        const [before, { marker }] = [entry.marker, drawing];
        const isSame =
            entry.isSelected === drawing.isSelected &&
            entry.t === drawing.t &&
            DRAWN_FIELDS.every((field) => before[field] === marker[field]);
        Object.assign(entry, drawing);
        if (before.lat !== marker.lat || before.lng !== marker.lng) entry.layer.setLatLng([marker.lat, marker.lng]);
        if (!isSame && entry.layer.getElement()) paint(entry);
    };

    return (markers, { selectedKey, t }) => {
        const keys = new Set(markers.map(({ key }) => key));
        for (const [key, { layer }] of shown) {
            if (keys.has(key)) continue;
            layer.remove();
            shown.delete(key);
        }
        for (const marker of markers) {
            const drawing = { marker, isSelected: marker.key === selectedKey, t };
            if (shown.has(marker.key)) update(shown.get(marker.key), drawing);
            else add(drawing);
        }
        map.fire("markerschange");
    };
};
