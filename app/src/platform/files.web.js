const DOWNLOAD_GRACE_MS = 60_000;

/**
 * Hands a file to the user, as a download.
 * @param {string} name
 * @param {string | Uint8Array} content
 * @param {"text/csv" | "application/json"} mimeType
 */
export const saveFile = async (name, content, mimeType) => {
    const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    Object.assign(document.createElement("a"), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
};

/**
 * The text of a file that the document picker gave.
 * @param {{ file: File }} asset
 */
export const readPickedFile = ({ file }) => file.text();
