import { createReadStream } from "node:fs";
import { pipeline } from "node:stream";
import { buffer } from "node:stream/consumers";
import { createGunzip } from "node:zlib";
import { parse } from "csv-parse";
import iconv from "iconv-lite";
import yauzl from "yauzl";
import { FileError } from "../import/errors.js";
import { isArchive } from "../import/formats/archive.js";
import { detectEncoding } from "../import/formats/text.js";

const SAMPLE_BYTES = 16 * 1024;
const CSV = { relax_column_count: true, relax_quotes: true, skip_empty_lines: true, max_record_size: 10_000 };

// A failure anywhere in the chain is thrown to whoever reads its last stream.
const chain = (...streams) => pipeline(...streams, () => {});

const isGzip = (bytes) => bytes[0] === 0x1f && bytes[1] === 0x8b;

const readStart = async (stream) => {
    const chunks = [];
    for await (const chunk of stream) {
        chunks.push(chunk);
        if (Buffer.concat(chunks).length >= SAMPLE_BYTES) break;
    }
    return Buffer.concat(chunks);
};

const readRows = async (openBytes, encoding) => {
    const name = detectEncoding(await readStart(await openBytes()), encoding);
    return chain(await openBytes(), iconv.decodeStream(name), parse(CSV));
};

/**
 * The rows of a CSV file, gzipped or not, or of each CSV file in a zip. They are streamed, so any size fits in memory.
 * @param {string} file
 * @param {string} [encoding]
 * @returns {AsyncGenerator<AsyncIterable<string[]>>}
 */
export async function* openCsvFiles(file, encoding) {
    const start = await buffer(createReadStream(file, { end: 3 }));
    if (!isArchive(start)) {
        const openPlain = () => createReadStream(file);
        yield await readRows(isGzip(start) ? () => chain(openPlain(), createGunzip()) : openPlain, encoding);
        return;
    }
    const archive = await yauzl.openPromise(file);
    let count = 0;
    for await (const entry of archive.eachEntry()) {
        if (!/^(?!__MACOSX).*\.csv$/i.test(entry.fileName)) continue;
        count += 1;
        yield await readRows(() => archive.openReadStreamPromise(entry), encoding);
    }
    if (count === 0) throw new FileError("The zip file holds no CSV file.");
}
