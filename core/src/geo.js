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
