import { useDistance } from "./useDistance";

/**
 * The walk or the distance from the diner to a place. Null without a position.
 * @param {{ lat: number, lng: number }} place
 */
export const useDistanceText = (place) => useDistance(place)?.text ?? null;
