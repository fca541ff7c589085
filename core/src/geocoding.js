import { metresBetween } from "./geo.js";

/**
 * @typedef {object} Geocoded Where an address is.
 * @property {number} lat
 * @property {number} lng
 * @property {"door" | "near" | "area"} precision Its own door, beside its neighbours, or its village or district's middle
 */

// A mall or a farm has one door, and its shops lie around it.
const FAR_FROM_DOOR_METRES = 300;

/**
 * Whether a result is exact enough to place a pin.
 * @param {Geocoded | null} [found]
 */
export const placesPin = (found) => found?.precision === "door" || found?.precision === "near";

/**
 * How far a pin is from its address, when that is far enough to point out. Otherwise null.
 * @param {{ lat: number, lng: number }} pin
 * @param {Geocoded | null} [found]
 */
export const metresFromAddress = (pin, found) => {
    const metres = placesPin(found) ? metresBetween(pin, found) : 0;
    return metres > FAR_FROM_DOOR_METRES ? Math.round(metres / 10) * 10 : null;
};
