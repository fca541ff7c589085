import PICTURES from "../../assets/cuisines";
import { CUISINE_LOOKS, TINTS } from "./cuisineLooks";

/**
 * One that only a newer server knows looks like "other".
 * @param {string} cuisine
 */
export const getCuisineLook = (cuisine) => CUISINE_LOOKS[cuisine] ?? CUISINE_LOOKS.other;

/**
 * A cuisine's picture, on a clear ground. It is sharp up to 96 points.
 * @param {string} cuisine
 * @returns {import("react-native").ImageSourcePropType}
 */
export const getCuisinePicture = (cuisine) => PICTURES[getCuisineLook(cuisine).emoji];

/**
 * The colour behind a cuisine's picture.
 * @param {string} cuisine
 * @param {boolean} isDark
 */
export const getCuisineTint = (cuisine, isDark) => TINTS[getCuisineLook(cuisine).tint][isDark ? "dark" : "light"];
