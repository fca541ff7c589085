// Follows the library's DocumentPickerModule.kt. The picker closes with `{ name, content, size? }`, or with nothing.
import { codedError, phone, showDialog } from "../support/phone";

export const getDocumentAsync = async (options) => {
    if (phone.dialog?.name === "documents") throw codedError("ERR_PICKING_IN_PROGRESS");
    const file = await showDialog("documents", options);
    if (!file) return { canceled: true, assets: null };

    const { name, content = "", size = Buffer.byteLength(content), mimeType } = file;
    const uri = "file:///cache/DocumentPicker/copy";
    phone.files[uri] = content;
    return { canceled: false, assets: [{ uri, name, size, mimeType }] };
};
