const DOWNLOAD_GRACE_MS = 60_000;

/**
 * A picked file as `FormData` takes it. It is a copy, since a browser refuses to send a file that has since been edited.
 * @param {{ file: File }} asset
 */
export const formPartOf = async ({ file }) => new File([await file.arrayBuffer()], file.name, { type: file.type });

/**
 * Hands a CSV file to the user, as a download.
 * @param {string} name
 * @param {string | Uint8Array} content
 */
export const saveCsv = async (name, content) => {
    const href = URL.createObjectURL(new Blob([content], { type: "text/csv" }));
    Object.assign(document.createElement("a"), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
};
