// Draws the app's icon, the cuisines' pictures and the phone's pins. Run it after changing their look: npm run draw
import { light } from "../app/src/theme/light.js";
import { drawCuisines } from "./images/cuisines.js";
import { ASSETS, drawSquare } from "./images/files.js";
import { drawPins } from "./images/pins.js";

const { colors, gradients } = light;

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

await drawCuisines();
await drawPins();
await drawSquare(100, 10.24, MARK).toFile(`${ASSETS}mark.png`);
await drawSquare(100, 10.24, ICON).removeAlpha().toFile(`${ASSETS}icon.png`);
