import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/**
 * A picked file as `FormData` takes it.
 * @param {{ uri: string, name?: string, fileName?: string, mimeType?: string }} asset
 */
export const formPartOf = async ({ uri, name, fileName, mimeType }) => ({
    uri,
    name: name ?? fileName ?? "file",
    type: mimeType ?? "application/octet-stream",
});

/**
 * Hands a CSV file to the user, through the share sheet.
 * @param {string} name
 * @param {string | Uint8Array} content
 */
export const saveCsv = async (name, content) => {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
};
