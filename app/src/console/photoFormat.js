import { STORED_IMAGE_SIDE } from "@foodmap/core/limits";

export const JPEG_QUALITY = 0.9;

/** Whether a type of image is a camera's, with no transparency for a JPEG to lose. */
export const isOpaque = (mimeType = "") => !/png|gif|webp|avif|svg/.test(mimeType);

/** The size at which the server would keep an image. */
export const fitStoredSide = ({ width, height }) => {
    const scale = Math.min(1, STORED_IMAGE_SIDE / Math.max(width, height));
    return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
};
