import * as L from "leaflet";
import { elementOf } from "./elementOf";

const NAMES_FROM_ZOOM = 8;
// Names closer than this, in pixels, would run into each other.
const ROOM = { x: 84, y: 28 };

const mainRingOf = ({ type, coordinates }) =>
    (type === "Polygon" ? [coordinates] : coordinates)
        .map(([ring]) => ring)
        .reduce((longest, ring) => (ring.length > longest.length ? ring : longest));

const areaOf = ({ geometry, properties }) => {
    const ring = mainRingOf(geometry);
    return {
        ring,
        box: L.bounds(ring),
        zh: (properties.TOWNNAME ?? properties.COUNTYNAME).replace("台", "臺"),
        en: (properties.TOWNENG ?? properties.COUNTYENG).replace(/ (District|Township)$/, ""),
    };
};

// The middle of the part that is in view, so that a street-level map still says which district it shows.
const middleInView = ({ ring, box }, view) => {
    const part = box.overlaps(view)
        ? L.PolyUtil.clipPolygon(
              ring.map((corner) => L.point(corner)),
              view,
          )
        : [];
    return part.length > 2 ? L.PolyUtil.centroid(part.map(({ x, y }) => [y, x])) : null;
};

/**
 * Writes the names of the counties or towns in view, as many as fit.
 * @param {L.Map} map
 */
export const createNameLayer = (map) => {
    const layer = L.layerGroup().addTo(map);
    let areas = [];
    let language = "zh";

    const draw = () => {
        layer.clearLayers();
        if (areas.length === 0 || map.getZoom() < NAMES_FROM_ZOOM) return;
        const bounds = map.getBounds().pad(-0.08);
        const view = L.bounds([bounds.getWest(), bounds.getSouth()], [bounds.getEast(), bounds.getNorth()]);
        const taken = [];
        for (const area of areas) {
            const middle = middleInView(area, view);
            if (!middle) continue;
            const at = map.project(middle);
            if (taken.some(({ x, y }) => Math.abs(x - at.x) < ROOM.x && Math.abs(y - at.y) < ROOM.y)) continue;
            taken.push(at);
            const html = elementOf("area-name", area[language]);
            html.ariaHidden = "true";
            const icon = L.divIcon({ html, className: "", iconSize: [0, 0] });
            layer.addLayer(L.marker(middle, { icon, interactive: false, keyboard: false, pane: "shadowPane" }));
        }
    };
    map.on("moveend", draw);

    return {
        setAreas: (features) => {
            areas = features.filter(({ geometry }) => geometry).map(areaOf);
            draw();
        },
        setLanguage: (code) => {
            language = code;
            draw();
        },
    };
};
