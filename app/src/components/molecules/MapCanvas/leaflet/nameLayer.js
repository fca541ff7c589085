import * as L from "leaflet";
import { elementOf } from "./elementOf";

const NAMES_FROM_ZOOM = 8;
// Names closer than this, in pixels, would run into each other.
const ROOM = { x: 84, y: 28 };

const mainRingOf = ({ type, coordinates }) =>
    (type === "Polygon" ? [coordinates] : coordinates)
        .map(([ring]) => ring)
        .reduce((longest, ring) => (ring.length > longest.length ? ring : longest));

const placeOf = ({ geometry, properties }) => ({
    centre: L.PolyUtil.centroid(L.GeoJSON.coordsToLatLngs(mainRingOf(geometry))),
    zh: (properties.TOWNNAME ?? properties.COUNTYNAME).replace("台", "臺"),
    en: (properties.TOWNENG ?? properties.COUNTYENG).replace(/ (District|Township)$/, ""),
});

/**
 * Writes the names of the counties or towns in view, as many as fit.
 * @param {L.Map} map
 */
export const createNameLayer = (map) => {
    const layer = L.layerGroup().addTo(map);
    let places = [];
    let language = "zh";

    const draw = () => {
        layer.clearLayers();
        if (places.length === 0 || map.getZoom() < NAMES_FROM_ZOOM) return;
        const bounds = map.getBounds().pad(0.3);
        const taken = [];
        for (const place of places.filter(({ centre }) => bounds.contains(centre))) {
            const at = map.project(place.centre);
            if (taken.some(({ x, y }) => Math.abs(x - at.x) < ROOM.x && Math.abs(y - at.y) < ROOM.y)) continue;
            taken.push(at);
            const html = elementOf("area-name", place[language]);
            html.ariaHidden = "true";
            const icon = L.divIcon({ html, className: "", iconSize: [0, 0] });
            layer.addLayer(L.marker(place.centre, { icon, interactive: false, keyboard: false, pane: "shadowPane" }));
        }
    };
    map.on("moveend", draw);

    return {
        setAreas: (features) => {
            places = features.filter(({ geometry }) => geometry).map(placeOf);
            draw();
        },
        setLanguage: (code) => {
            language = code;
            draw();
        },
    };
};
