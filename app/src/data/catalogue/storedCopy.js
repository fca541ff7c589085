import { DEVICE_KINDS } from "../../domain/catalogue/mergeCatalogue";
import { packToFit, regroup } from "./chunks";
import { unpackRecords } from "./columns";

// Format 1 is laid out the same way, but lacks the kinds and fields that came after release 1.0.0.
const FORMAT = 2;
const READABLE_FORMATS = [1, FORMAT];

const describe = (chunks) => chunks.map(({ key, length }) => ({ key, length }));

/**
 * The catalogue in the device's storage: chunks that are never overwritten, and one manifest that names them.
 * A save writes the new chunks, then the manifest, and only then removes the old ones. Wherever it stops,
 * the manifest names a whole catalogue. Calls must not overlap.
 * @param {typeof import("../storage").storage} storage
 * @param {{ manifestKey?: string, kinds?: string[] }} [options] To keep other lists the same way
 */
export const createStoredCopy = (storage, { manifestKey = "catalogue", kinds = DEVICE_KINDS } = {}) => {
    const chunkPrefix = `${manifestKey}/`;
    const eachKind = (readValue) => Object.fromEntries(kinds.map((kind) => [kind, readValue(kind)]));
    let manifestText = null;
    /** By kind, `{ key, length }` for each chunk, with its `records` once it has been read or written. */
    let chunksByKind = eachKind(() => []);
    /** By kind, the list that those chunks hold. */
    let lists = {};

    const readChunk = async ({ key, length }) => {
        const text = await storage.getItem(key);
        if (text?.length !== length) throw new Error(`The stored chunk ${key} is damaged`);
        return { key, length, records: unpackRecords(text) };
    };

    const writeList = async (oldChunks, records, newKey) => {
        const chunks = [];
        for (const group of regroup(oldChunks, records)) {
            if (group.key) chunks.push(group);
            for (const part of group.key ? [] : packToFit(group.records)) {
                const key = newKey();
                await storage.setItem(key, part.text);
                chunks.push({ key, length: part.text.length, records: part.records });
            }
        }
        return chunks;
    };

    const removeUnusedChunks = async () => {
        const used = new Set(Object.values(chunksByKind).flatMap((chunks) => chunks.map(({ key }) => key)));
        const unused = (await storage.getAllKeys()).filter((key) => key.startsWith(chunkPrefix) && !used.has(key));
        if (unused.length > 0) await storage.multiRemove(unused);
    };

    const write = async (catalogue, version, isFull) => {
        const saveId = Math.random().toString(36).slice(2);
        let written = 0;
        const newKey = () => `${chunkPrefix}${saveId}/${written++}`;

        const next = { ...chunksByKind };
        for (const [kind, records] of Object.entries(catalogue)) {
            if (records !== lists[kind]) next[kind] = await writeList(isFull ? [] : next[kind], records, newKey);
        }
        const text = JSON.stringify({ format: FORMAT, ...version, chunks: eachKind((kind) => describe(next[kind])) });
        await storage.setItem(manifestKey, text);
        [manifestText, chunksByKind, lists] = [text, next, { ...lists, ...catalogue }];
    };

    /**
     * Resolves to the stored `{ cursor, epoch }`, with `isOutdated` when no delta can complete the copy.
     * Rejects when there is no copy that this release can read.
     */
    const open = async () => {
        manifestText = await storage.getItem(manifestKey);
        const { format, cursor, epoch, chunks } = JSON.parse(manifestText);
        if (!READABLE_FORMATS.includes(format)) throw new Error(`The stored catalogue has format ${format}`);
        chunksByKind = eachKind((kind) => describe(format === FORMAT ? chunks[kind] : (chunks[kind] ?? [])));
        return format === FORMAT ? { cursor, epoch } : { cursor, epoch, isOutdated: true };
    };

    /** Resolves to the records of one kind. Rejects when they are damaged. */
    const read = async (kind) => {
        chunksByKind[kind] = await Promise.all(chunksByKind[kind].map(readChunk));
        lists[kind] = [].concat(...chunksByKind[kind].map(({ records }) => records));
        return lists[kind];
    };

    /**
     * Stores what has changed. When this rejects, the copy is as it was.
     * @param {Record<string, object[]>} catalogue Every kind, or for a delta just those that have been read
     * @param {{ cursor: unknown, epoch: unknown }} version
     * @param {boolean} isFull Whether to replace the copy without relying on any part of it
     */
    const save = async (catalogue, version, isFull) => {
        // Another browser tab has saved since. Its copy is whole, and the next launch syncs on from there.
        if (!isFull && (await storage.getItem(manifestKey)) !== manifestText) return;
        try {
            await write(catalogue, version, isFull);
        } finally {
            // After a failure too, to give the space back to saved items.
            await removeUnusedChunks();
        }
    };

    return { open, read, save };
};
