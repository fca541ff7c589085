import { readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";

const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|ico|webmanifest)$/;
const ENCODERS = { br: promisify(brotliCompress), gz: (bytes) => promisify(gzip)(bytes, { level: 9 }) };

/**
 * Writes a `.br` and a `.gz` copy beside each text file, for the server to send as they are.
 * @param {string} dir
 */
export const precompress = async (dir) => {
    const names = (await readdir(dir, { recursive: true })).filter((name) => COMPRESSIBLE.test(name));
    await Promise.all(
        names.flatMap((name) =>
            Object.entries(ENCODERS).map(async ([extension, encode]) => {
                const file = path.join(dir, name);
                await writeFile(`${file}.${extension}`, await encode(await readFile(file)));
            }),
        ),
    );
};
