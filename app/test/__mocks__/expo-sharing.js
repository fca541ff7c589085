// Follows the library's SharingModule.kt, which resolves alike whether or not the file was sent.
import { codedError, phone, showDialog } from "../support/phone";

export const shareAsync = async (uri, options) => {
    if (phone.dialog?.name === "share") throw codedError("ERR_SHARING_IN_PROGRESS");
    if (!(uri in phone.files)) throw codedError("ERR_SHARING_INVALID_ARGS");
    await showDialog("share", { uri, ...options });
};
