import { metresBetween } from "@foodmap/core/geo";
import { itemsIn } from "./area.js";

/** @typedef {{ lat: number, lng: number, zoom: number }} Camera */

const EQUATOR_METRES_PER_PIXEL = 156_543;
const METRES_PER_DEGREE = 111_195;

const NEARBY_DEGREES = 0.03;
const ENOUGH_CHOICES = 12;
// Half a small phone's width, less a pin.
const REACH_PIXELS = 140;
const [FURTHEST_ZOOM, CLOSEST_ZOOM, ROUGH_ZOOM] = [13, 16, 12];
const ABOVE_SHEET_PIXELS = 80;

const metresPerPixel = (lat, zoom) => (EQUATOR_METRES_PER_PIXEL * Math.cos((lat * Math.PI) / 180)) / 2 ** zoom;

/**
 * The camera on the diner that shows a dozen choices: a few streets in a city, a whole town in the country.
 * @param {import("./filters.js").Selection} selection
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
    const distances = nearby.map((item) => metresBetween(position, item)).sort((a, b) => a - b);
    const reach = distances.slice(0, ENOUGH_CHOICES).at(-1) ?? Infinity;

    let zoom = CLOSEST_ZOOM;
    while (zoom > FURTHEST_ZOOM && reach > REACH_PIXELS * metresPerPixel(lat, zoom)) zoom--;
    return { lat, lng, zoom };
};

/**
 * A camera that puts its point a little above the middle of the map, clear of the pin's sheet.
 * @param {Camera} camera
 * @returns {Camera}
 */
export const clearOfSheet = ({ lat, lng, zoom }) => ({
    lat: lat - (ABOVE_SHEET_PIXELS * metresPerPixel(lat, zoom)) / METRES_PER_DEGREE,
    lng,
    zoom,
});
