import { metresBetween } from "../../../../core/src/geo.js";
import { isObject, recordsTable } from "./records.js";

// An outline up to this size is a building. A larger one is a route or a district, and has no one spot.
const MAX_OUTLINE_METRES = 300;

const positionsIn = (coordinates) => {
    if (!Array.isArray(coordinates)) return [];
    return Array.isArray(coordinates[0]) ? coordinates.flatMap(positionsIn) : [coordinates];
};

const centreOf = (geometry) => {
    const parts = Array.isArray(geometry?.geometries) ? geometry.geometries : [geometry];
    const positions = parts.flatMap((part) => positionsIn(part?.coordinates));
    if (positions.length <= 1) return positions[0]?.slice(0, 2);
    const corner = (pick) => ({
        lng: positions.reduce((best, [lng]) => pick(best, lng), positions[0][0]),
        lat: positions.reduce((best, [, lat]) => pick(best, lat), positions[0][1]),
    });
    if (!positions.flat().every(Number.isFinite)) return undefined;
    const [low, high] = [corner(Math.min), corner(Math.max)];
    if (metresBetween(low, high) > MAX_OUTLINE_METRES) return undefined;
    return [(low.lng + high.lng) / 2, (low.lat + high.lat) / 2].map((degrees) => Number(degrees.toFixed(7)));
};

/** @param {unknown} value */
export const isFeature = (value) => isObject(value) && (value.type === "Feature" || isObject(value.properties));

/**
 * The table in GeoJSON features: their properties, and a `geometry` column with the spot.
 * @param {object[]} features
 */
export const featuresTable = (features) =>
    recordsTable(
        features.map((feature) => {
            const centre = centreOf(feature?.geometry);
            // Google Takeout writes 0, 0 for a place whose spot is only in its link.
            return { id: feature?.id, ...feature?.properties, geometry: centre?.some(Boolean) ? centre : null };
        }),
    );
