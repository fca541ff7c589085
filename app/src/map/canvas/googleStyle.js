import { oncePer } from "../../domain/collections/memo";

const paint = (featureType, elementType, color) => ({ featureType, elementType, stylers: [{ color }] });

// Google's own shops would be mistaken for our pins.
const WITHOUT_SHOPS = [{ featureType: "poi.business", stylers: [{ visibility: "off" }] }];

/**
 * The style of Android's map in a theme. Its `userInterfaceStyle` is read only once, when the map is made, so it could
 * not follow the device into the dark.
 * @type {(theme: ReturnType<import("../../theme/useTheme").useTheme>) => object[]}
 */
export const getGoogleStyle = oncePer(({ name, colors }) =>
    name === "light"
        ? WITHOUT_SHOPS
        : [
              paint("all", "geometry", colors.land),
              paint("all", "labels.text.fill", colors.mapLabel),
              paint("all", "labels.text.stroke", colors.land),
              paint("poi.park", "geometry", colors.park),
              paint("road", "geometry", colors.road),
              paint("road.arterial", "geometry", colors.mainRoad),
              paint("road.highway", "geometry", colors.mainRoad),
              paint("transit.line", "geometry", colors.countyBorder),
              paint("water", "geometry", colors.sea),
              ...WITHOUT_SHOPS,
          ],
);
