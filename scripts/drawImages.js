// Draws the app's icon and the phone's pin images from the theme. Run it after changing either: npm run draw
import { mkdir } from "node:fs/promises";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { PIN_LOOKS } from "../app/src/map/canvas/markerLooks.js";
import { light } from "../app/src/theme/light.js";
import { fontSizes, sizes } from "../app/src/theme/theme.js";

const { colors, gradients } = light;

const require = createRequire(import.meta.url);
const ICONS = "@expo/vector-icons/build/vendor/react-native-vector-icons";
const GLYPHS = require(`${ICONS}/glyphmaps/Ionicons.json`);
const fontfile = require.resolve(`${ICONS}/Fonts/Ionicons.ttf`);
const ASSETS = fileURLToPath(new URL("../app/assets/", import.meta.url));

const svg = (side, scale, shapes) =>
    sharp(
        Buffer.from(
            `<svg width="${side * scale}" height="${side * scale}" viewBox="0 0 ${side} ${side}">${shapes}</svg>`,
        ),
    );

const glyph = async (icon, color, pixels) => {
    const text = `<span foreground="${color}">${String.fromCodePoint(GLYPHS[icon])}</span>`;
    const drawn = sharp({ text: { text, font: `Ionicons ${pixels}px`, fontfile, rgba: true } });
    return { input: await drawn.png().toBuffer() };
};

const disc = (x, y, diameter, fill, border) =>
    `<circle cx="${x}" cy="${y}" r="${(diameter - sizes.pinBorder) / 2}" fill="${fill}" stroke="${border}" stroke-width="${sizes.pinBorder}"/>`;

const drawPins = async (scale) => {
    const fileOf = (name) => `${ASSETS}pins/${name}${scale === 1 ? "" : `@${scale}x`}.png`;
    const middle = sizes.target / 2;
    const corner = sizes.pin / 2 - sizes.pinDot / 3;
    for (const [name, { fill, border, ink, icon, dot }] of Object.entries(PIN_LOOKS)) {
        const shapes = [
            `<circle cx="${middle}" cy="${middle + 1}" r="${sizes.pin / 2 + 0.5}" opacity="0.2"/>`,
            disc(middle, middle, sizes.pin, fill, border),
            dot ? disc(middle + corner, middle - corner, sizes.pinDot, dot, colors.surface) : "",
        ];
        await svg(sizes.target, scale, shapes.join(""))
            .composite([await glyph(icon, ink, fontSizes.subtitle * scale)])
            .toFile(fileOf(name));
    }
    await svg(sizes.header, scale, `<circle cx="50%" cy="50%" r="50%" fill="${colors.selectionHalo}"/>`).toFile(
        fileOf("halo"),
    );
};

// A map pin that holds a bowl and chopsticks, inside the area that Android's masks leave whole.
const MARK = `
    <path d="M50 77C42 67 30 57 30 44a20 20 0 0 1 40 0c0 13-12 23-20 33z" fill="${colors.surface}"/>
    <path d="M38 44h24a12 11 0 0 1-7.5 10v2h-9v-2A12 11 0 0 1 38 44z" fill="${colors.action}"/>
    <path d="M47 41.500l10-9.500M51 41.500l10-6" stroke="${colors.heading}" stroke-width="1.6" stroke-linecap="round"/>`;

const [from, to] = gradients.behindText;
const ICON = `
    <linearGradient id="ground" y2="1"><stop stop-color="${from}"/><stop offset="1" stop-color="${to}"/></linearGradient>
    <rect width="100" height="100" fill="url(#ground)"/>
    <g transform="translate(-17.5 -18) scale(1.35)">${MARK}</g>`;

await mkdir(`${ASSETS}pins`, { recursive: true });
for (const scale of [1, 2, 3]) await drawPins(scale);
await svg(100, 10.24, MARK).toFile(`${ASSETS}mark.png`);
await svg(100, 10.24, ICON).removeAlpha().toFile(`${ASSETS}icon.png`);
