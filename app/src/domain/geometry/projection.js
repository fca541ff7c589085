// Positions are whole Web Mercator pixels at the closest zoom, counted from Taiwan's north-west corner.
import { TAIWAN_BOUNDS } from "@foodmap/core/geo";

export const MIN_ZOOM = 5;
export const MAX_ZOOM = 19;

const { log, tan, PI } = Math;
const WORLD_PIXELS = 256 * 2 ** MAX_ZOOM;
const PIXELS_PER_DEGREE = WORLD_PIXELS / 360;
const PIXELS_PER_RADIAN = WORLD_PIXELS / (2 * PI);
const HALF_RADIANS = PI / 360;
const EIGHTH_TURN = PI / 4;
const { west: WEST, east: EAST, north: NORTH, south: SOUTH } = TAIWAN_BOUNDS;
const TOP = log(tan(EIGHTH_TURN + NORTH * HALF_RADIANS));

/** @param {number} lng Past Taiwan's bounds, it counts as on them */
export const toX = (lng) => (((lng < WEST ? WEST : lng > EAST ? EAST : lng) - WEST) * PIXELS_PER_DEGREE) | 0;

/** @param {number} lat Past Taiwan's bounds, it counts as on them */
export const toY = (lat) => {
    const inside = lat < SOUTH ? SOUTH : lat > NORTH ? NORTH : lat;
    return ((TOP - log(tan(EIGHTH_TURN + inside * HALF_RADIANS))) * PIXELS_PER_RADIAN) | 0;
};

/**
 * How many of these positions one point on screen covers.
 * @param {number} zoom
 */
export const scaleAt = (zoom) => 2 ** (MAX_ZOOM - zoom);

/**
 * A place moved a short way.
 * @param {{ lat: number, lng: number }} place
 * @param {number} across Positions to the east
 * @param {number} down Positions to the south
 */
export const movePlace = ({ lat, lng }, across, down) => ({
    lat: lat - (down * Math.cos(2 * lat * HALF_RADIANS)) / PIXELS_PER_DEGREE,
    lng: lng + across / PIXELS_PER_DEGREE,
});
