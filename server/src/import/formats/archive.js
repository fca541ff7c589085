import yauzl from "yauzl";
import { problem } from "../../../../core/src/problems.js";
import { Refusal } from "../../errors.js";
import { FileError } from "../errors.js";
import { checkLimit } from "../limits.js";

const WORKBOOK_PART =
    /^xl\/(workbook|styles|sharedStrings|worksheets\/[^/]+|_rels\/workbook|worksheets\/_rels\/[^/]+)\.xml(\.rels)?$/i;
const LIST_FILE = /^(?!__MACOSX).*\.(kml|csv|tsv|json|geojson)$/i;

/** @param {Buffer} bytes */
export const isArchive = (bytes) => bytes.subarray(0, 4).equals(Buffer.from("PK\x03\x04"));

/** What `read` gives. When it fails, the file is refused as damaged. */
export const orDamaged = async (read) => {
    try {
        return await read();
    } catch (error) {
        if (error instanceof Refusal) throw error;
        throw new FileError(problem("archiveDamaged"));
    }
};

/**
 * The parts of a workbook, or the lists in a KMZ or zip file, by path. yauzl stops a part that grows past the size
 * that it declares, where fflate would inflate it to the end.
 * @param {Buffer} bytes
 * @returns {Promise<Record<string, Buffer>>}
 */
export const unpack = (bytes) =>
    orDamaged(async () => {
        const archive = await yauzl.fromBufferPromise(bytes);
        checkLimit("entries", archive.entryCount);
        const parts = {};
        let total = 0;
        for await (const entry of archive.eachEntry()) {
            if (!WORKBOOK_PART.test(entry.fileName) && !LIST_FILE.test(entry.fileName)) continue;
            checkLimit("unpackedBytes", (total += entry.uncompressedSize));
            parts[entry.fileName] = Buffer.concat(await (await archive.openReadStreamPromise(entry)).toArray());
        }
        return parts;
    });
