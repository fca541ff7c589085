// Follows the library's FileSystemFile.kt.
import { codedError, phone } from "../support/phone";

export const Paths = { cache: "file:///cache" };

export class File {
    constructor(...parts) {
        this.uri = parts.join("/");
    }

    create({ overwrite = false } = {}) {
        if (this.uri in phone.files && !overwrite) throw codedError("ERR_UNABLE_TO_CREATE");
        phone.files[this.uri] = "";
    }

    write(content) {
        phone.files[this.uri] = content;
    }

    async text() {
        return Buffer.from(phone.files[this.uri]).toString();
    }
}
