import { oncePer } from "../../domain/collections/memo.js";
import { scaleAt, toX, toY } from "../../domain/geometry/projection.js";
import { WALKING_ZOOM } from "./scene.js";

// A metro stop and the railway station over it would hide each other.
const LEAST_GAP = 24;

const listStations = oncePer((landmarks) =>
    landmarks
        .filter(({ kind }) => kind === "station")
        .map((station) => ({ station, x: toX(station.lng), y: toY(station.lat) })),
);

/**
 * The stations to draw in a scene. Further out than walking zoom there are none.
 * @param {{ id: string, kind: string, name: string, nameEn?: string | null, lat: number, lng: number }[]} landmarks
 * @param {import("./scene.js").Scene} scene
 * @param {string} language
 * @returns {import("./layout.js").Station[]}
 */
export const findStations = (landmarks, { box, zoom }, language) => {
    if (zoom < WALKING_ZOOM) return [];
    const gap = LEAST_GAP * scaleAt(zoom);
    const found = [];
    for (const { station, x, y } of listStations(landmarks)) {
        if (x < box.left || x > box.right || y < box.top || y > box.bottom) continue;
        if (found.some((other) => Math.abs(other.x - x) < gap && Math.abs(other.y - y) < gap)) continue;
        const { id, name, nameEn, lat, lng } = station;
        found.push({ key: `station:${id}`, name: (language === "en" && nameEn) || name, lat, lng, x, y });
    }
    return found;
};
