/** Takes in Kinmen and Matsu. */
export const TAIWAN_BOUNDS = { south: 21.8, north: 26.5, west: 118, east: 122.1 };

const EARTH_RADIUS_METRES = 6_371_000;
const RADIANS = Math.PI / 180;

/**
 * @param {{ lat: number, lng: number }} point
 * @param {{ south: number, north: number, west: number, east: number }} bounds
 */
export const isWithin = ({ lat, lng }, { south, north, west, east }) =>
    lat >= south && lat <= north && lng >= west && lng <= east;

/** @param {{ lat: number, lng: number }} point */
export const isInTaiwan = (point) => isWithin(point, TAIWAN_BOUNDS);

/**
 * The distance between two points. Treating the ground as flat is off by under 0.1% across Taiwan.
 * @param {{ lat: number, lng: number }} from
 * @param {{ lat: number, lng: number }} to
 */
export const metresBetween = (from, to) => {
    const north = to.lat - from.lat;
    const east = (to.lng - from.lng) * Math.cos(((from.lat + to.lat) / 2) * RADIANS);
    return Math.sqrt(north * north + east * east) * RADIANS * EARTH_RADIUS_METRES;
};

/**
 * Whether an outline holds a point. A ray from inside crosses its edges an odd number of times, those of holes included.
 * @param {[number, number][][]} rings Longitude first, as in GeoJSON
 * @param {{ lat: number, lng: number }} point
 */
export const encloses = (rings, { lat, lng }) => {
    let isInside = false;
    for (const ring of rings) {
        for (let index = 1; index < ring.length; index++) {
            const from = ring[index - 1];
            const to = ring[index];
            if (from[1] > lat === to[1] > lat) continue;
            if (lng < from[0] + ((lat - from[1]) / (to[1] - from[1])) * (to[0] - from[0])) isInside = !isInside;
        }
    }
    return isInside;
};
