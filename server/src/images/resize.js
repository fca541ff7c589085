import { oneAtATime } from "../../../core/src/oneAtATime.js";
import { problem } from "../../../core/src/problems.js";
import { invalidField, tooLarge } from "../errors.js";

export const MAX_IMAGE_PIXELS = 40_000_000;
// A progressive image, a GIF or an AVIF is held whole while it is decoded. The others pass through in strips.
const MAX_HELD_PIXELS = { progressive: 13_000_000, gif: 4_000_000, heif: 4_000_000 };
const MAX_SIDE = 16_000;
const STORED_IMAGE_SIDE = 1200;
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

const checkSize = ({ width, height, format, isProgressive }) => {
    const maxPixels = MAX_HELD_PIXELS[format] ?? (isProgressive ? MAX_HELD_PIXELS.progressive : MAX_IMAGE_PIXELS);
    if (width * height > maxPixels || Math.max(width, height) > MAX_SIDE) {
        throw tooLarge(problem("imageTooLarge", { megapixels: maxPixels / 1_000_000, side: MAX_SIDE }));
    }
};

const resize = async (bytes) => {
    if (bytes.length === 0) notImage();
    // Loaded at the first upload: most servers never need its memory.
    const sharp = await loadSharp();
    checkSize(await sharp(bytes, { limitInputPixels: false }).metadata().catch(notImage));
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
