import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const APPLE_TYPES = { "text/csv": "public.comma-separated-values-text", "application/json": "public.json" };

/**
 * Hands a file to the user, through the share sheet.
 * @param {string} name
 * @param {string | Uint8Array} content
 * @param {"text/csv" | "application/json"} mimeType
 */
export const saveFile = async (name, content, mimeType) => {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, UTI: APPLE_TYPES[mimeType] }).catch((error) => {
        // The second tap of a double tap.
        if (error.code !== "ERR_SHARING_IN_PROGRESS") throw error;
    });
};

/**
 * The text of a file that the document picker gave.
 * @param {{ uri: string }} asset
 */
export const readPickedFile = ({ uri }) => new File(uri).text();
