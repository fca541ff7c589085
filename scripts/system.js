import { once } from "node:events";
import { existsSync } from "node:fs";
import { createServer } from "node:net";
import path from "node:path";

/**
 * The full path of the first of some programs that is on PATH or in `otherDirs`.
 * @param {string[]} names
 * @param {string[]} [otherDirs]
 */
export const findProgram = (names, otherDirs = []) =>
    [...process.env.PATH.split(path.delimiter), ...otherDirs]
        .flatMap((dir) => names.map((name) => path.join(dir, name)))
        .find(existsSync);

/** A loopback port that nothing listens on. */
export const freePort = async () => {
    const server = createServer().listen(0, "127.0.0.1");
    await once(server, "listening");
    const { port } = server.address();
    await once(server.close(), "close");
    return port;
};
