import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import path from "node:path";
import { Refusal } from "../errors.js";
import { VERSION } from "../release.js";
import { FileError } from "./errors.js";
import { checkLimit } from "./limits.js";

// An Overpass query for a whole city can take minutes.
const DOWNLOAD_TIME_LIMIT_MS = 5 * 60 * 1000;

// A pipe and a compressed reply have no size to ask for, so the limit is checked as the bytes arrive.
const readBounded = async (stream) => {
    const chunks = [];
    let size = 0;
    for await (const chunk of stream) {
        checkLimit("bytes", (size += chunk.length));
        chunks.push(chunk);
    }
    return Buffer.concat(chunks);
};

const download = async (address) => {
    const url = new URL(address);
    const reply = await fetch(url, {
        headers: { "user-agent": `food-map-guide/${VERSION}` },
        signal: AbortSignal.timeout(DOWNLOAD_TIME_LIMIT_MS),
    });
    if (!reply.ok || !reply.body) throw new FileError(`${url.host} answered with status ${reply.status}.`);
    // The query is left out of the source's name, since it may hold a key.
    return { bytes: await readBounded(reply.body), fileName: url.host + url.pathname };
};

const readFromDisk = async (file) => {
    checkLimit("bytes", (await stat(file)).size);
    return { bytes: await readBounded(createReadStream(file)), fileName: path.basename(file) };
};

/**
 * The `{bytes, fileName}` of a file or an http(s) address. Only the command line may call this: no route fetches.
 * @param {string} location
 */
export const fetchList = async (location) => {
    const isUrl = /^https?:\/\//i.test(location);
    try {
        return await (isUrl ? download(location) : readFromDisk(location));
    } catch (error) {
        if (error instanceof Refusal) throw error;
        const cause =
            error.code === "ENOENT" ? "there is no such file" : (error.cause?.code ?? error.code ?? error.name);
        throw new FileError(isUrl ? `The download failed (${cause}).` : `Cannot read ${location}: ${cause}.`);
    }
};
