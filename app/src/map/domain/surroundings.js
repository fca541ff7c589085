import { TAIWAN_BOUNDS } from "@foodmap/core/geo";
import { findBounds, itemsIn, nearestTo } from "./area.js";

/**
 * @typedef {import("../../domain/filters/filters.js").Selection} Selection
 * @typedef {{ lat: number, lng: number, zoom: number }} Camera
 * @typedef {Camera & { bounds: import("./area.js").Bounds }} View
 */

const NEARBY_DEGREES = 0.03;
const ENOUGH_CHOICES = 12;
// From the middle of a small phone's map to a pin at its edge.
const REACH_PIXELS = { across: 145, along: 220 };
const [FURTHEST_ZOOM, CLOSEST_ZOOM, ROUGH_ZOOM] = [13, 16, 12];
const WHOLE_CITY_ZOOM = 11;
const ABOVE_SHEET_PIXELS = 80;
// On a map that is shorter than this, the sheet reaches past the middle.
const SHORT_MAP_PIXELS = 560;
// A tall pin's sheet, the buttons over it, and the pin's name.
const COVERED_PIXELS = 370;
const EDGE_PIXELS = 40;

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
 * `cameraAround` a place that the diner picked, drawn back to take in the nearest result if that is in the same city.
 * @param {Selection} selection
 * @param {{ lat: number, lng: number }} place
 * @returns {Camera}
 */
export const cameraAtPlace = (selection, place) => {
    const camera = cameraAround(selection, place);
    const nearest = nearestTo(selection, place);
    const zoom = nearest ? Math.floor(closestZoomShowing(place, nearest)) : camera.zoom;
    return zoom >= WHOLE_CITY_ZOOM && zoom < camera.zoom ? { ...camera, zoom } : camera;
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
    const counties = county.length > 0 && findBounds(selection);
    if (!position) return { bounds: counties || TAIWAN_BOUNDS };
    const isFar = counties && !zoomsShowingNearby(selection, position).some((zoom) => zoom >= FURTHEST_ZOOM);
    return isFar ? { bounds: counties } : aroundDiner(selection, location);
};

const measureHeight = ({ bounds, lat, zoom }) => ((bounds.north - bounds.south) * 2 ** zoom) / latPerPixel(lat);

/**
 * A camera that puts its point above the middle of the map, clear of the pin's sheet.
 * @param {Camera} camera
 * @param {View | null} [view] Any view of that map, which tells how tall it is
 * @returns {Camera}
 */
export const clearOfSheet = ({ lat, lng, zoom }, view) => {
    const height = view ? measureHeight(view) : Infinity;
    const lift = Math.min(ABOVE_SHEET_PIXELS + Math.max(0, SHORT_MAP_PIXELS - height) / 2, height / 2 - EDGE_PIXELS);
    return { lat: lat - (lift * latPerPixel(lat)) / 2 ** zoom, lng, zoom };
};

/**
 * The move that brings a chosen pin out from under its sheet or from the edge, if it needs one.
 * @param {{ lat: number, lng: number }} place
 * @param {View} view
 * @returns {Camera | undefined}
 */
export const keepInSight = ({ lat, lng }, view) => {
    const { bounds, zoom } = view;
    const fromTop = ((bounds.north - lat) * 2 ** zoom) / latPerPixel(lat);
    const fromSide = (Math.min(lng - bounds.west, bounds.east - lng) * 2 ** zoom) / LNG_PER_PIXEL;
    const isBetweenSides = fromSide > EDGE_PIXELS;
    if (isBetweenSides && fromTop > EDGE_PIXELS / 2 && fromTop < measureHeight(view) - COVERED_PIXELS) return undefined;
    return clearOfSheet({ lat, lng: isBetweenSides ? view.lng : lng, zoom }, view);
};
