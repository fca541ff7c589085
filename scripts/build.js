import { cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";
import { precompress } from "./precompress.js";
import { APP, EXPO, EXPO_ENV, fail, runNode } from "./run.js";

const { values } = parseArgs({ options: { out: { type: "string", default: path.join(APP, "dist") } } });
const out = path.resolve(values.out);

// A failed build must leave the last one in place.
const staging = await mkdtemp(path.join(tmpdir(), "foodmap-web-"));
const exported = runNode([EXPO, "export", "--platform", "web", "--output-dir", staging], { cwd: APP, env: EXPO_ENV });
if (exported) {
    await precompress(staging);
    await rm(out, { recursive: true, force: true });
    await cp(staging, out, { recursive: true });
}
await rm(staging, { recursive: true, force: true });
if (!exported) fail("The web build failed.");
console.log(`The web app is in ${out}`);
