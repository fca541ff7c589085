import { problem } from "../../../core/src/problems.js";
import { invalidField, tooLarge } from "../errors.js";

const MEGABYTE = 1024 * 1024;
// Room for the boundaries and headers around the file.
const FORM_OVERHEAD_BYTES = 64 * 1024;

const readFile = async (request, maxBytes) => {
    const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 };
    const part = await request.file({ limits, throwFileSizeLimit: false });
    return part && { bytes: await part.toBuffer(), filename: part.filename, isCut: part.file.truncated };
};

/**
 * The one file of a multipart request, as `{bytes, filename}`. A missing, broken or oversized one is a `Refusal`.
 * @param {import("fastify").FastifyRequest} request
 * @param {number} maxBytes
 */
export const uploadedFile = async (request, maxBytes) => {
    const overLimit = () => tooLarge(problem("uploadTooLarge", { megabytes: maxBytes / MEGABYTE }));
    if (Number(request.headers["content-length"]) > maxBytes + FORM_OVERHEAD_BYTES) throw overLimit();
    if (!request.isMultipart()) throw invalidField("file", "required");

    const file = await readFile(request, maxBytes).catch(() => {
        throw invalidField("file", "uploadDamaged");
    });
    if (!file) throw invalidField("file", "required");
    // The plugin's own check misses a cut that falls between two chunks, and would pass on half a file.
    if (file.isCut) throw overLimit();
    return { bytes: file.bytes, filename: file.filename };
};
