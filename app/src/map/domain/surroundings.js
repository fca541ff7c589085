import { itemsIn } from "./area.js";

/** @typedef {{ lat: number, lng: number, zoom: number }} Camera */

const NEARBY_DEGREES = 0.03;
const ENOUGH_CHOICES = 12;
// From the middle of a small phone's map to a pin at its edge.
const REACH_PIXELS = { across: 145, along: 220 };
const [FURTHEST_ZOOM, CLOSEST_ZOOM, ROUGH_ZOOM] = [13, 16, 12];
const ABOVE_SHEET_PIXELS = 80;

// At zoom 0. Each zoom halves them.
const LNG_PER_PIXEL = 360 / 256;
const latPerPixel = (lat) => LNG_PER_PIXEL * Math.cos((lat * Math.PI) / 180);

const closestZoomShowing = (centre, { lat, lng }) => {
    const across = (REACH_PIXELS.across * LNG_PER_PIXEL) / Math.abs(lng - centre.lng);
    const along = (REACH_PIXELS.along * latPerPixel(lat)) / Math.abs(lat - centre.lat);
    return Math.log2(Math.min(across, along, 2 ** CLOSEST_ZOOM));
};

/**
 * The camera on the diner that shows a dozen choices: a few streets in a city, a whole town in the country.
 * @param {import("../../domain/filters/filters.js").Selection} selection
 * @param {{ position: { lat: number, lng: number }, isApproximate: boolean }} location
 * @returns {Camera}
 */
export const aroundDiner = (selection, { position, isApproximate }) => {
    const { lat, lng } = position;
    if (isApproximate) return { lat, lng, zoom: ROUGH_ZOOM };

    const nearby = itemsIn(selection, {
        west: lng - NEARBY_DEGREES,
        east: lng + NEARBY_DEGREES,
        south: lat - NEARBY_DEGREES,
        north: lat + NEARBY_DEGREES,
    });
    const zooms = nearby.map((item) => closestZoomShowing(position, item)).sort((a, b) => b - a);
    const zoom = Math.floor(zooms.slice(0, ENOUGH_CHOICES).at(-1) ?? FURTHEST_ZOOM);
    return { lat, lng, zoom: Math.max(FURTHEST_ZOOM, zoom) };
};

/**
 * A camera that puts its point a little above the middle of the map, clear of the pin's sheet.
 * @param {Camera} camera
 * @returns {Camera}
 */
export const clearOfSheet = ({ lat, lng, zoom }) => ({
    lat: lat - (ABOVE_SHEET_PIXELS * latPerPixel(lat)) / 2 ** zoom,
    lng,
    zoom,
});
