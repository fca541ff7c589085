/**
 * A picked file as `FormData` takes it. It is a copy, since a browser refuses to send a file that has since been edited.
 * @param {{ file: File }} asset
 */
export const formPartOf = async ({ file }) => new File([await file.arrayBuffer()], file.name, { type: file.type });
