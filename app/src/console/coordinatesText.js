/**
 * A point as the coordinates field shows it.
 * @param {{ lat: number, lng: number }} point
 */
export const coordinatesText = ({ lat, lng }) => `${lat}, ${lng}`;
