import { execFileSync } from "node:child_process";
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { findProgram, freePort } from "./system.js";

// Debian keeps the server's programs off PATH.
const DEBIAN_VERSIONS = "/usr/lib/postgresql";

const findInitdb = () => {
    const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
    return findProgram(
        ["initdb"],
        versions.map((version) => path.join(DEBIAN_VERSIONS, version, "bin")),
    );
};

// PostgreSQL refuses to run as root.
const unprivilegedUser = () => {
    const id = (option) => Number(execFileSync("id", [option, "nobody"], { encoding: "utf8" }));
    return process.getuid?.() === 0 ? { uid: id("-u"), gid: id("-g") } : undefined;
};

/**
 * Starts a throwaway PostgreSQL on loopback, or gives undefined when none is installed.
 * @returns {Promise<{ url: string, stop: () => void } | undefined>}
 */
export const startPostgres = async () => {
    const initdb = findInitdb();
    if (!initdb) return undefined;

    const user = unprivilegedUser();
    // Root's own temporary folder may be closed to other users.
    const dir = mkdtempSync(path.join(user ? "/tmp" : tmpdir(), "foodmap-postgres-"));
    if (user) chownSync(dir, user.uid, user.gid);
    const run = (program, ...args) =>
        execFileSync(path.join(path.dirname(initdb), program), ["-D", dir, ...args], { ...user, cwd: dir });

    const port = await freePort();
    const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories= -c fsync=off`;
    run("initdb", "--username=postgres", "--auth=trust", "--encoding=UTF8", "--locale=C", "--no-sync");
    run("pg_ctl", "start", "--wait", "--log=server.log", `--options=${options}`);
    return {
        url: `postgres://postgres@127.0.0.1:${port}/postgres`,
        stop: () => {
            run("pg_ctl", "stop", "--wait", "--mode=immediate");
            rmSync(dir, { recursive: true, force: true });
        },
    };
};
