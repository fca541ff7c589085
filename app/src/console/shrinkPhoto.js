import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { fitStoredSide, isOpaque, JPEG_QUALITY } from "./photoFormat";

/**
 * A picked photo as `FormData` takes it: no larger than the server keeps, and in a format that the server reads.
 * @param {import("expo-image-picker").ImagePickerAsset} asset
 */
export const shrinkPhoto = async ({ uri, mimeType }) => {
    const format = isOpaque(mimeType) ? SaveFormat.JPEG : SaveFormat.PNG;
    const context = ImageManipulator.manipulate(uri);
    // The picker's own width and height can be swapped, or 0.
    const original = await context.renderAsync();
    const shrunk = await context.resize(fitStoredSide(original)).renderAsync();
    const saved = await shrunk.saveAsync({ format, compress: JPEG_QUALITY });
    for (const held of [context, original, shrunk]) held.release();
    return { uri: saved.uri, name: `photo.${format}`, type: `image/${format}` };
};
