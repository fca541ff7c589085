import { unescape } from "node:querystring";

const MAX_SOURCE_LENGTH = 200;

/**
 * The source that a file's name or address stands for. "list (2).csv" is a second download of "list.csv", and a phone
 * sends a name percent-encoded.
 * @param {string} fileName
 */
export const nameSource = (fileName) =>
    unescape(fileName)
        .normalize()
        .replace(/( ?\(\d+\))?\.\w+$/, "")
        .slice(0, MAX_SOURCE_LENGTH)
        .replace(/\p{Other}/gu, "") || "upload";
