import { createHash } from "node:crypto";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { ROOT } from "./run.js";

const INPUTS = ["app", "core/src", "scripts", "package-lock.json"];
const NOT_INPUTS = /^(\..*|node_modules|dist|test|android|ios)$/;

const filesUnder = (location) =>
    statSync(path.join(ROOT, location)).isFile()
        ? [location]
        : readdirSync(path.join(ROOT, location))
              .filter((name) => !NOT_INPUTS.test(name))
              .sort()
              .flatMap((name) => filesUnder(`${location}/${name}`));

/** A hash of everything that the web build is made from. */
export const inputsHash = () => {
    const hash = createHash("sha256");
    for (const file of INPUTS.flatMap(filesUnder)) hash.update(file).update(readFileSync(path.join(ROOT, file)));
    return hash.digest("hex");
};
