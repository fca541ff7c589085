import { mkdir, rm, writeFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import sharp from "sharp";

export const ASSETS = fileURLToPath(new URL("../../app/assets/", import.meta.url));

/**
 * A square picture of some SVG shapes.
 * @param {number} side In the shapes' own units
 * @param {number} scale Pixels to a unit
 * @param {string} shapes
 */
export const drawSquare = (side, scale, shapes) =>
    sharp(
        Buffer.from(
            `<svg width="${side * scale}" height="${side * scale}" viewBox="0 0 ${side} ${side}">${shapes}</svg>`,
        ),
    );

const toIdentifier = (name) => name.replace(/[-_](.)/g, (_, letter) => letter.toUpperCase());

/**
 * Replaces a folder of assets with these pictures, and an `index.js` that gives each by its name.
 * @param {string} folder
 * @param {Record<string, (scale: number) => import("sharp").Sharp>} pictures
 * @param {number[]} scales
 */
export const writePictures = async (folder, pictures, scales) => {
    const dir = `${ASSETS}${folder}/`;
    await rm(dir, { recursive: true, force: true });
    await mkdir(dir, { recursive: true });
    const names = Object.keys(pictures).sort();
    for (const name of names) {
        for (const scale of scales) {
            const file = `${dir}${name}${scale === 1 ? "" : `@${scale}x`}.png`;
            await pictures[name](scale).png({ palette: true, dither: 0 }).toFile(file);
        }
    }
    const lines = [
        "// Written by `npm run draw`.",
        ...names.map((name) => `import ${toIdentifier(name)} from "./${name}.png";`),
        "",
        "export default {",
        ...names.map((name) =>
            name === toIdentifier(name) ? `    ${name},` : `    "${name}": ${toIdentifier(name)},`,
        ),
        "};\n",
    ];
    await writeFile(`${dir}index.js`, lines.join("\n"));
};
