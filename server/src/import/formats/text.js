import iconv from "iconv-lite";
import jschardet from "jschardet";
import { problem } from "../../../../core/src/problems.js";
import { excerpt, FileError } from "../errors.js";

const ENCODINGS = ["utf-8", "utf-8-sig", "big5hkscs", "utf-16", "utf-16-le", "utf-16-be"];

/**
 * The name of a file's encoding.
 * @param {Buffer} bytes
 * @param {string} [encoding] Detected among UTF-8, Big5 and UTF-16 when left out
 */
export const detectEncoding = (bytes, encoding) => {
    const name = encoding ?? jschardet.detect(bytes, { includeEncodings: ENCODINGS }).encoding?.replace(/-sig$/i, "");
    if (!name) throw new FileError(problem("unknownText"));
    if (!iconv.encodingExists(name)) throw new FileError(problem("unknownEncoding", { value: excerpt(name) }));
    return name;
};

/**
 * A file's text.
 * @param {Buffer} bytes
 * @param {string} [encoding] Detected when left out
 */
export const decodeText = (bytes, encoding) => iconv.decode(bytes, detectEncoding(bytes, encoding));
