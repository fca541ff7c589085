import { randomUUID } from "node:crypto";
import { createWriteStream, existsSync, rmSync, statSync } from "node:fs";
import { open, rename } from "node:fs/promises";
import { constants } from "node:os";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import { conflict, notFound } from "./errors.js";

const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"];
const HEADER_BYTES = 64 * 1024;

/**
 * Refuses to go on unless `file` is new, empty, or of the kind that the command writes. Call it before the work.
 * @param {string} file
 * @param {string} kind As a message names it: "a foodmap backup"
 * @param {(file: string) => Promise<boolean>} isOfKind
 */
export const checkOutputFile = async (file, kind, isOfKind) => {
    if (!existsSync(path.dirname(file))) throw notFound(`There is no folder ${path.dirname(file)}`);
    const stats = statSync(file, { throwIfNoEntry: false });
    // A pipe or a device, such as /dev/stdout, holds nothing to lose.
    if (!stats || stats.isFIFO() || stats.isCharacterDevice()) return;
    // A running server's write-ahead log is often empty.
    const isUnused = stats.size === 0 && !file.endsWith("-wal");
    if (stats.isFile() && (isUnused || (await isOfKind(file)))) return;
    throw conflict("file_exists", `${file} exists and is not ${kind}. Choose another name`);
};

/**
 * The headers of a CSV file that foodmap wrote.
 * @param {string} file
 */
export const readCsvHeaders = async (file) => {
    const handle = await open(file);
    const { buffer, bytesRead } = await handle.read(Buffer.alloc(HEADER_BYTES)).finally(() => handle.close());
    return new TextDecoder().decode(buffer.subarray(0, bytesRead)).split(/\r?\n/, 1)[0].split(",");
};

/**
 * Writes a file that takes its name only once it is whole and on the disk. A failure or Ctrl-C leaves nothing behind.
 * @param {string} file
 * @param {Parameters<typeof pipeline>} streams What `pipeline` takes before its destination
 * @param {{ mode?: number }} [options]
 */
export const writeOutputFile = async (file, streams, { mode } = {}) => {
    if (statSync(file, { throwIfNoEntry: false })?.isFile() === false) {
        return pipeline(...streams, createWriteStream(file));
    }
    const partial = `${file}.${randomUUID()}.partial`;
    const removePartial = () => rmSync(partial, { force: true });
    const stop = (signal) => {
        removePartial();
        process.exit(128 + constants.signals[signal]);
    };
    for (const signal of STOP_SIGNALS) process.on(signal, stop);
    try {
        await pipeline(...streams, createWriteStream(partial, { mode, flush: true }));
        await rename(partial, file);
    } finally {
        for (const signal of STOP_SIGNALS) process.off(signal, stop);
        removePartial();
    }
};
