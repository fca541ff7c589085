/**
 * A picked file as `FormData` takes it.
 * @param {{ uri: string, name?: string, fileName?: string, mimeType?: string }} asset
 */
export const formPartOf = async ({ uri, name, fileName, mimeType }) => ({
    uri,
    name: name ?? fileName ?? "file",
    type: mimeType ?? "application/octet-stream",
});
