import { fitStoredSide, isOpaque, JPEG_QUALITY } from "./photoFormat";

/**
 * A picked photo as `FormData` takes it: no larger than the server keeps, and in a format that the server reads.
 * Not expo-image-manipulator, whose full-size canvas Safari on a phone refuses past 16 megapixels.
 * @param {import("expo-image-picker").ImagePickerAsset} asset
 */
export const shrinkPhoto = async ({ file }) => {
    const original = await createImageBitmap(file);
    const canvas = Object.assign(document.createElement("canvas"), fitStoredSide(original));
    const context = Object.assign(canvas.getContext("2d"), { imageSmoothingQuality: "high" });
    context.drawImage(original, 0, 0, canvas.width, canvas.height);
    original.close();
    const type = isOpaque(file.type) ? "image/jpeg" : "image/png";
    return new Promise((resolve) => canvas.toBlob(resolve, type, JPEG_QUALITY));
};
