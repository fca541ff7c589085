import { createRequire } from "node:module";
import { CUISINE_LOOKS } from "../../app/src/theme/cuisineLooks.js";
import { drawSquare, writePictures } from "./files.js";

const { icons, width } = createRequire(import.meta.url)("@iconify-json/fluent-emoji-flat/icons.json");
const PICTURE_PIXELS = 288;

export const EMOJI = Object.values(CUISINE_LOOKS).map(({ emoji }) => emoji);

/**
 * An emoji as SVG shapes, in the middle of a square.
 * @param {string} name
 * @param {number} size
 * @param {number} side Of the square
 */
export const emojiShapes = (name, size, side) =>
    `<g transform="translate(${(side - size) / 2} ${(side - size) / 2}) scale(${size / width})">${icons[name].body}</g>`;

export const drawCuisines = () => {
    const draw = (name) => () => drawSquare(PICTURE_PIXELS, 1, emojiShapes(name, PICTURE_PIXELS, PICTURE_PIXELS));
    return writePictures("cuisines", Object.fromEntries(EMOJI.map((name) => [name, draw(name)])), [1]);
};
