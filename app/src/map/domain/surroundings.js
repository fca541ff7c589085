import { TAIWAN_BOUNDS } from "@foodmap/core/geo";
import { boundsOf, itemsIn } from "./area.js";

/**
 * @typedef {import("../../domain/filters/filters.js").Selection} Selection
 * @typedef {{ lat: number, lng: number, zoom: number }} Camera
 */

const NEARBY_DEGREES = 0.03;
const ENOUGH_CHOICES = 12;
// From the middle of a small phone's map to a pin at its edge.
const REACH_PIXELS = { across: 145, along: 220 };
const [FURTHEST_ZOOM, CLOSEST_ZOOM, ROUGH_ZOOM] = [13, 16, 12];
const ABOVE_SHEET_PIXELS = 80;
// The share of the map, from its top, that the pin's sheet and the buttons over it leave clear.
const CLEAR_SHARE = 0.45;
const EDGE_SHARE = 0.1;

// At zoom 0. Each zoom halves them.
const LNG_PER_PIXEL = 360 / 256;
const latPerPixel = (lat) => LNG_PER_PIXEL * Math.cos((lat * Math.PI) / 180);

const closestZoomShowing = (centre, { lat, lng }) => {
    const across = (REACH_PIXELS.across * LNG_PER_PIXEL) / Math.abs(lng - centre.lng);
    const along = (REACH_PIXELS.along * latPerPixel(lat)) / Math.abs(lat - centre.lat);
    return Math.log2(Math.min(across, along, 2 ** CLOSEST_ZOOM));
};

const zoomsShowingNearby = (selection, { lat, lng }) =>
    itemsIn(selection, {
        west: lng - NEARBY_DEGREES,
        east: lng + NEARBY_DEGREES,
        south: lat - NEARBY_DEGREES,
        north: lat + NEARBY_DEGREES,
    }).map((item) => closestZoomShowing({ lat, lng }, item));

/**
 * The camera on a point that shows a dozen choices: a few streets in a city, a whole town in the country.
 * @param {Selection} selection
 * @param {{ lat: number, lng: number }} point
 * @returns {Camera}
 */
export const cameraAround = (selection, { lat, lng }) => {
    const zooms = zoomsShowingNearby(selection, { lat, lng }).sort((a, b) => b - a);
    const zoom = Math.floor(zooms.slice(0, ENOUGH_CHOICES).at(-1) ?? FURTHEST_ZOOM);
    return { lat, lng, zoom: Math.max(FURTHEST_ZOOM, zoom) };
};

/**
 * @param {Selection} selection
 * @param {{ position: { lat: number, lng: number }, isApproximate: boolean }} location
 * @returns {Camera}
 */
export const aroundDiner = (selection, { position, isApproximate }) =>
    isApproximate ? { ...position, zoom: ROUGH_ZOOM } : cameraAround(selection, position);

/**
 * Where a map starts: on the diner, unless the counties that were chosen last time have nothing in sight of there.
 * @param {Selection} selection
 * @param {import("../../domain/filters/filters.js").Filters} filters
 * @param {{ position?: { lat: number, lng: number } | null, isApproximate?: boolean }} location
 * @returns {Camera | { bounds: object }}
 */
export const chooseStart = (selection, { county = [] }, location) => {
    const { position } = location;
    const counties = county.length > 0 && boundsOf(selection);
    if (!position) return { bounds: counties || TAIWAN_BOUNDS };
    const isFar = counties && !zoomsShowingNearby(selection, position).some((zoom) => zoom >= FURTHEST_ZOOM);
    return isFar ? { bounds: counties } : aroundDiner(selection, location);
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

/**
 * The move that brings a chosen pin out from under its sheet or from past the edge, if it needs one.
 * @param {{ lat: number, lng: number }} place
 * @param {Camera & { bounds: import("./area.js").Bounds }} view
 * @returns {Camera | undefined}
 */
export const keepInSight = ({ lat, lng }, { bounds: { north, south, west, east }, ...camera }) => {
    const [down, across] = [(north - lat) / (north - south), (lng - west) / (east - west)];
    const isBetweenSides = across > EDGE_SHARE && across < 1 - EDGE_SHARE;
    if (isBetweenSides && down > EDGE_SHARE / 2 && down < CLEAR_SHARE) return undefined;
    return clearOfSheet({ lat, lng: isBetweenSides ? camera.lng : lng, zoom: camera.zoom });
};
