import { createRequire } from "node:module";
import sharp from "sharp";
import { MARKER_COLORS, nameImage, STATUS_LOOKS } from "../../app/src/map/canvas/markerLooks.js";
import { MARKER_SIZES } from "../../app/src/map/domain/markerSizes.js";
import { light } from "../../app/src/theme/light.js";
import { sizes } from "../../app/src/theme/theme.js";
import { EMOJI, emojiShapes } from "./cuisines.js";
import { drawSquare, writePictures } from "./files.js";

const require = createRequire(import.meta.url);
const ICONS = "@expo/vector-icons/build/vendor/react-native-vector-icons";
const GLYPHS = require(`${ICONS}/glyphmaps/Ionicons.json`);
const fontfile = require.resolve(`${ICONS}/Fonts/Ionicons.ttf`);

const { edge, winner, saved } = MARKER_COLORS;
const SIDES = { ring: sizes.target + 2, dot: 24, halo: 52 };

const circle = (x, y, diameter, fill) => `<circle cx="${x}" cy="${y}" r="${diameter / 2}" fill="${fill}"/>`;

const drawGlyph = async (icon) => {
    const text = `<span foreground="${edge}">${String.fromCodePoint(GLYPHS[icon])}</span>`;
    const png = await sharp({ text: { text, font: "Ionicons 96px", fontfile, rgba: true } })
        .png()
        .toBuffer();
    return [icon, `data:image/png;base64,${png.toString("base64")}`];
};

const badgeIcons = ["heart", ...Object.values(STATUS_LOOKS).flatMap(({ badge }) => badge?.icon ?? [])];
const glyphs = Object.fromEntries(await Promise.all(badgeIcons.map(drawGlyph)));

const badgeShapes = (x, y, diameter, { icon, fill }) => {
    const side = diameter / 2;
    const glyph = `<image x="${x - side / 2}" y="${y - side / 2}" width="${side}" height="${side}" href="${glyphs[icon]}"/>`;
    return circle(x, y, diameter, edge) + circle(x, y, diameter * 0.82, fill) + glyph;
};

const ringShapes = ({ status, isWinner, isSaved }) => {
    const { ring, ground, badge, isHollow } = STATUS_LOOKS[status];
    const middle = SIDES.ring / 2;
    const outer = MARKER_SIZES.pin - (isWinner ? 0 : 2);
    return [
        circle(middle, middle + 1, outer + 1, "rgba(0,0,0,0.2)"),
        circle(middle, middle, outer, isWinner ? winner : edge),
        circle(middle, middle, isHollow ? 32 : 34, ring),
        circle(middle, middle, 28, ground),
        badge ? badgeShapes(middle + 14, middle - 14, 16, badge) : "",
        isSaved ? badgeShapes(middle - 14, middle - 14, 16, { icon: "heart", fill: saved }) : "",
    ];
};

const dotShapes = ({ status, isWinner, isSaved }) => {
    const { ring, fill, shape, isHollow } = STATUS_LOOKS[status];
    const middle = SIDES.dot / 2;
    const layer = (size, color, down = 0) => {
        if (shape === "round") return circle(middle, middle + down, size, color);
        const [side, turn] = shape === "square" ? [size - 2, 0] : [size - 3, 45];
        const place = `translate(${middle} ${middle + down}) rotate(${turn})`;
        return `<rect x="${-side / 2}" y="${-side / 2}" width="${side}" height="${side}" rx="2" fill="${color}" transform="${place}"/>`;
    };
    const { dot } = MARKER_SIZES;
    return [
        layer(dot + 1, "rgba(0,0,0,0.25)", 0.5),
        layer(dot, isWinner ? winner : edge),
        isWinner ? layer(dot - 4, edge) : "",
        layer(dot - 4 + (isHollow ? 2 : 0) - (isWinner ? 2 : 0), ring),
        isHollow ? layer(dot - 7, fill) : "",
        status === "closing" ? layer(5, light.colors.warningDot) : "",
        isSaved ? badgeShapes(middle - 6.5, middle - 6.5, 11, { icon: "heart", fill: saved }) : "",
    ];
};

/** Draws a phone's markers. A full pin is a ring with a cuisine's picture over it, so that few images make them all. */
export const drawPins = () => {
    const draw = (side, shapes) => (scale) => drawSquare(side, scale, shapes.join(""));
    const pictures = { halo: draw(SIDES.halo, [circle("50%", "50%", SIDES.halo, light.colors.selectionHalo)]) };
    for (const name of EMOJI) {
        pictures[name] = draw(MARKER_SIZES.picture, [emojiShapes(name, MARKER_SIZES.picture, MARKER_SIZES.picture)]);
    }
    for (const status of Object.keys(STATUS_LOOKS)) {
        for (const isWinner of [false, true]) {
            for (const isSaved of [false, true]) {
                const look = { status, isWinner, isSaved };
                pictures[nameImage({ ...look, isDot: false })] = draw(SIDES.ring, ringShapes(look));
                pictures[nameImage({ ...look, isDot: true })] = draw(SIDES.dot, dotShapes(look));
            }
        }
    }
    return writePictures("pins", pictures, [1, 2, 3]);
};
