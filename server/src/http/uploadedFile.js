import { invalid, invalidField, tooLarge } from "../errors.js";

const MEGABYTE = 1024 * 1024;
// Room for the boundaries and headers around the file.
const FORM_OVERHEAD_BYTES = 64 * 1024;

const readFile = async (request, maxBytes) => {
    const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 };
    const part = await request.file({ limits });
    return part && { bytes: await part.toBuffer(), filename: part.filename };
};

/**
 * The one file of a multipart request, as `{bytes, filename}`. A missing, broken or oversized one is a `Refusal`.
 * @param {import("fastify").FastifyRequest} request
 * @param {number} maxBytes
 */
export const uploadedFile = async (request, maxBytes) => {
    const overLimit = () => tooLarge(`The file must be at most ${maxBytes / MEGABYTE} MB`);
    if (Number(request.headers["content-length"]) > maxBytes + FORM_OVERHEAD_BYTES) throw overLimit();
    if (!request.isMultipart()) throw invalidField("file", "required");

    const file = await readFile(request, maxBytes).catch((error) => {
        throw error.code === "FST_REQ_FILE_TOO_LARGE" ? overLimit() : invalid({ file: "The upload is damaged" });
    });
    if (!file) throw invalidField("file", "required");
    return file;
};
