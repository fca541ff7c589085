import { MAX_ZOOM, MIN_ZOOM } from "../../domain/geometry/projection";
import { sizes } from "../../theme/theme";

const TILE_SIZE = 256;
const RADIANS = Math.PI / 180;
const CLOSEST_FIT = 16;

export const ZOOM_STEP = 0.25;

// Web Mercator, in degrees of longitude.
const toNorthing = (lat) => Math.asinh(Math.tan(lat * RADIANS)) / RADIANS;
const toLatitude = (northing) => Math.atan(Math.sinh(northing * RADIANS)) / RADIANS;
const zoomShowing = (degrees, pixels) => Math.log2((360 * pixels) / (TILE_SIZE * degrees));

/**
 * A target as `{ lat, lng, zoom }`. Bounds get the closest zoom that leaves room for the markers on their edges.
 * @param {{ lat: number, lng: number, zoom: number } | { bounds: object }} target
 * @param {{ width: number, height: number }} size Of the map
 */
export const cameraFor = (target, { width, height }) => {
    if (!target.bounds) return target;
    const { west, south, east, north } = target.bounds;
    const [top, bottom] = [toNorthing(north), toNorthing(south)];
    const zoom = Math.min(
        zoomShowing(east - west, Math.max(1, width - sizes.target)),
        zoomShowing(top - bottom, Math.max(1, height - Math.min(3 * sizes.target, height / 3))),
        CLOSEST_FIT,
    );
    return {
        lat: toLatitude((top + bottom) / 2),
        lng: (west + east) / 2,
        zoom: Math.max(MIN_ZOOM, Math.floor(zoom / ZOOM_STEP) * ZOOM_STEP),
    };
};

/**
 * The react-native-maps region that a camera shows.
 * @param {{ lat: number, lng: number, zoom: number }} camera
 * @param {{ width: number, height: number }} size Of the map
 */
export const toRegion = ({ lat, lng, zoom }, { width, height }) => {
    const degreesPerPixel = 360 / (TILE_SIZE * 2 ** zoom);
    const reach = (height / 2) * degreesPerPixel;
    return {
        latitude: lat,
        longitude: lng,
        latitudeDelta: toLatitude(toNorthing(lat) + reach) - toLatitude(toNorthing(lat) - reach),
        longitudeDelta: width * degreesPerPixel,
    };
};

/**
 * A react-native-maps region as `{ lat, lng, zoom, bounds }`.
 * @param {{ latitude: number, longitude: number, latitudeDelta: number, longitudeDelta: number }} region
 * @param {{ width: number }} size Of the map
 */
export const toView = ({ latitude, longitude, latitudeDelta, longitudeDelta }, { width }) => {
    // A phone's map lands a hair off the zoom it was sent to, and 15.999 would be clustered as 15.
    const zoom = Math.round(zoomShowing(longitudeDelta, width) * 20) / 20;
    return {
        lat: latitude,
        lng: longitude,
        zoom: Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom)),
        bounds: {
            west: longitude - longitudeDelta / 2,
            east: longitude + longitudeDelta / 2,
            south: latitude - latitudeDelta / 2,
            north: latitude + latitudeDelta / 2,
        },
    };
};

/**
 * Where a place is on the map, in points from its top left corner.
 * @param {{ lat: number, lng: number }} place
 * @param {{ lat: number, lng: number, zoom: number }} camera
 * @param {{ width: number, height: number }} size Of the map
 */
export const toScreen = (place, { lat, lng, zoom }, { width, height }) => {
    const pixelsPerDegree = (TILE_SIZE * 2 ** zoom) / 360;
    return {
        x: width / 2 + (place.lng - lng) * pixelsPerDegree,
        y: height / 2 - (toNorthing(place.lat) - toNorthing(lat)) * pixelsPerDegree,
    };
};
