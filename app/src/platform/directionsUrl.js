import { Platform } from "react-native";

// Android reads the label from between brackets, and encodeURIComponent leaves brackets as they are.
const label = (name) => encodeURIComponent(name).replaceAll("(", "%28").replaceAll(")", "%29");

/**
 * A link to the device's maps app. It leads to the coordinates, since a search by name can find another branch.
 * @param {{ lat: number, lng: number, name: string }} place
 */
export const directionsUrl = ({ lat, lng, name }) =>
    Platform.OS === "ios" ? `maps://?daddr=${lat},${lng}` : `geo:0,0?q=${lat},${lng}(${label(name)})`;
