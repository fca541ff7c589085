import * as L from "leaflet";
import { sizes } from "../../../theme/theme";
import { glyphOf } from "../../../components/atoms/Icon/Icon";
import { clusterLookOf, labelOf, PIN_LOOKS, pinLookOf, testIdOf } from "../markerLooks";
import { elementOf } from "./elementOf";

const TARGET = L.divIcon({ className: "marker", iconSize: [sizes.target, sizes.target] });

const clusterFace = (count) => {
    const { diameter, fontSize } = clusterLookOf(count);
    const face = elementOf("face cluster", count);
    Object.assign(face.style, { width: `${diameter}px`, height: `${diameter}px`, fontSize: `${fontSize}px` });
    return face;
};

const pinFace = ({ fill, border, ink, icon, dot }) => {
    const face = elementOf(dot ? "face pin closing" : "face pin");
    face.dataset.glyph = glyphOf(icon);
    Object.assign(face.style, { background: fill, borderColor: border, color: ink });
    return face;
};

const paint = (element, marker, { look, label, isSelected }) => {
    element.dataset.testid = testIdOf(marker);
    element.setAttribute("aria-label", label);
    element.classList.toggle("selected", isSelected);
    element.replaceChildren(marker.count > 1 ? clusterFace(marker.count) : pinFace(PIN_LOOKS[look]));
};

/**
 * Gives a function that brings a map's markers up to date, touching only those that differ.
 * @param {L.Map} map
 * @param {(marker: object) => void} onPress
 */
export const createMarkerLayer = (map, onPress) => {
    const shown = new Map();

    const add = (marker) => {
        const layer = L.marker([marker.lat, marker.lng], { icon: TARGET, autoPanOnFocus: false });
        const entry = { layer };
        layer.on("click", () => onPress(entry.marker));
        layer.on("keydown", ({ originalEvent: event }) => {
            if (event.key !== "Enter" && event.key !== " ") return;
            event.preventDefault();
            onPress(entry.marker);
        });
        // Leaflet makes the element only once the map has been placed.
        layer.on("add", () => paint(layer.getElement(), entry.marker, entry.face));
        shown.set(marker.key, entry);
        return entry;
    };

    return (markers, { glyph, selectedKey, t }) => {
        const keys = new Set(markers.map(({ key }) => key));
        for (const [key, { layer }] of shown) {
            if (keys.has(key)) continue;
            layer.remove();
            shown.delete(key);
        }
        for (const marker of markers) {
            const entry = shown.get(marker.key) ?? add(marker);
            const { layer, marker: before } = entry;
            const face = {
                look: pinLookOf(marker, glyph),
                label: labelOf(marker, t),
                isSelected: marker.key === selectedKey,
                count: marker.count,
            };
            const isSameFace = before && Object.keys(face).every((name) => face[name] === entry.face[name]);
            Object.assign(entry, { marker, face });
            if (!before) layer.addTo(map);
            else if (before.lat !== marker.lat || before.lng !== marker.lng) layer.setLatLng([marker.lat, marker.lng]);
            if (before && !isSameFace && layer.getElement()) paint(layer.getElement(), marker, face);
        }
    };
};
