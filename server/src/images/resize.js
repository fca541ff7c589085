import { STORED_IMAGE_SIDE } from "../../../core/src/limits.js";
import { oneAtATime } from "../../../core/src/oneAtATime.js";
import { problem } from "../../../core/src/problems.js";
import { invalidField, tooLarge } from "../errors.js";

export const MAX_IMAGE_PIXELS = 65_000_000;
// A progressive image, a GIF or an AVIF is held whole while it is decoded. The others pass through in strips.
const HELD_FORMATS = {
    progressive: { maxPixels: 13_000_000, code: "progressiveTooLarge" },
    gif: { maxPixels: 4_000_000, code: "formatTooLarge", name: "GIF" },
    heif: { maxPixels: 4_000_000, code: "formatTooLarge", name: "AVIF" },
};
const MAX_SIDE = 16_000;
const TIME_LIMIT_SECONDS = 20;

// Photographs only. An SVG is a document that can refer to other files, so it is never parsed.
const LOADERS = ["Jpeg", "Png", "Webp", "Nsgif", "Heif"].map((format) => `VipsForeignLoad${format}Buffer`);

const loadSharp = async () => {
    const { default: sharp } = await import("sharp");
    sharp.cache(false);
    sharp.block({ operation: ["VipsForeignLoad"] });
    sharp.unblock({ operation: LOADERS });
    return sharp;
};

const notImage = () => {
    throw invalidField("file", "notImage");
};

const checkImage = ({ width, height, format, compression, isProgressive }) => {
    if (compression === "hevc") throw invalidField("file", "heicImage");
    if (width * height > MAX_IMAGE_PIXELS || Math.max(width, height) > MAX_SIDE) {
        throw tooLarge(problem("imageTooLarge", { megapixels: MAX_IMAGE_PIXELS / 1_000_000, side: MAX_SIDE }));
    }
    const held = HELD_FORMATS[format] ?? (isProgressive && HELD_FORMATS.progressive);
    if (held && width * height > held.maxPixels) {
        throw tooLarge(problem(held.code, { format: held.name, megapixels: held.maxPixels / 1_000_000 }));
    }
};

const resize = async (bytes) => {
    if (bytes.length === 0) notImage();
    // Loaded at the first upload: most servers never need its memory.
    const sharp = await loadSharp();
    checkImage(await sharp(bytes, { limitInputPixels: false }).metadata().catch(notImage));
    return sharp(bytes, { autoOrient: true, failOn: "error" })
        .resize(STORED_IMAGE_SIDE, STORED_IMAGE_SIDE, { fit: "inside", withoutEnlargement: true })
        .webp()
        .timeout({ seconds: TIME_LIMIT_SECONDS })
        .toBuffer()
        .catch(notImage);
};

const inQueue = oneAtATime();

/**
 * An uploaded image as an upright WebP with no metadata. One is decoded at a time, which bounds the memory.
 * @param {Buffer} bytes
 * @returns {Promise<Buffer>}
 */
export const resizeImage = (bytes) => inQueue(() => resize(bytes));
