import { metresBetween } from "../../../../core/src/geo.js";
import { isObject } from "./records.js";

// An outline up to this size is a building. A larger one is a route or a district, and has no one spot.
const MAX_OUTLINE_METRES = 300;

const listPositions = (coordinates) => {
    if (!Array.isArray(coordinates)) return [];
    return Array.isArray(coordinates[0]) ? coordinates.flatMap(listPositions) : [coordinates];
};

/**
 * The one spot of a point or of a building's outline, as `[lng, lat]`.
 * @param {unknown[][]} positions Each `[lng, lat]`
 */
export const findCentre = (positions) => {
    if (positions.length <= 1) return positions[0]?.slice(0, 2);
    if (!positions.flat().every(Number.isFinite)) return undefined;
    const corner = (pick) => ({
        lng: positions.reduce((best, [lng]) => pick(best, lng), positions[0][0]),
        lat: positions.reduce((best, [, lat]) => pick(best, lat), positions[0][1]),
    });
    const [low, high] = [corner(Math.min), corner(Math.max)];
    if (metresBetween(low, high) > MAX_OUTLINE_METRES) return undefined;
    return [(low.lng + high.lng) / 2, (low.lat + high.lat) / 2].map((degrees) => Number(degrees.toFixed(7)));
};

/** @param {unknown} value */
export const isFeature = (value) =>
    isObject(value) && !value.features && (value.type === "Feature" || (!value.type && isObject(value.properties)));

/**
 * A GeoJSON feature as a record: its properties, and its spot under `geometry`.
 * @param {{ id?: unknown, geometry?: object, properties?: object }} feature
 */
export const featureRecord = ({ id, geometry, properties }) => {
    const parts = Array.isArray(geometry?.geometries) ? geometry.geometries : [geometry];
    const centre = findCentre(parts.flatMap((part) => listPositions(part?.coordinates)));
    // Google Takeout writes 0, 0 for a place whose spot is only in its link.
    return { id, ...properties, geometry: centre?.some(Boolean) ? centre : null };
};
