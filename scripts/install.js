// Installs the dependencies unless they are there already. It runs on a fresh clone, so it imports only Node's modules.
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { fail, NPM, ROOT, runNode } from "./run.js";

const packagesIn = (lockfile) => {
    const file = path.join(ROOT, lockfile);
    return existsSync(file) ? JSON.parse(readFileSync(file, "utf8")).packages : {};
};

const installed = packagesIn("node_modules/.package-lock.json");
const isCurrent = Object.entries(packagesIn("package-lock.json")).every(
    ([location, { version, optional, devOptional }]) =>
        location === "" || optional || devOptional || installed[location]?.version === version,
);

if (!isCurrent) {
    console.error("Installing dependencies. The first time takes a few minutes.");
    // The npm that runs this script hands its own options down, and these must not apply.
    const args = [NPM, "install", "--include=dev", "--no-save", "--no-global", "--no-dry-run"];
    const installs = runNode(args, { env: { FOODMAP_INSTALLING: "1" }, stdout: process.stderr });
    if (!installs) fail("The dependencies could not be installed.");
}
