import { existsSync, readdirSync, readFileSync } from "node:fs";
import { cp, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";
import { inputsHash } from "./buildInputs.js";
import { precompress } from "./precompress.js";
import { APP, EXPO, EXPO_ENV, fail, runNode, WEB_BUILD } from "./run.js";
import { writeServiceWorker } from "./serviceWorker.js";
import { writeVillages } from "./villages.js";

const { values } = parseArgs({
    options: {
        out: { type: "string", default: WEB_BUILD },
        "if-changed": { type: "boolean" },
    },
});
const out = path.resolve(values.out);
const stamp = path.join(out, ".inputs");
const hash = inputsHash();

if (values["if-changed"] && existsSync(stamp) && readFileSync(stamp, "utf8") === hash) process.exit();
if (existsSync(out) && readdirSync(out).length > 0 && !existsSync(path.join(out, "_expo"))) {
    fail(`${out} holds other files than a web build, and building would delete them. Choose another folder.`);
}

// The web app calls only the server that sent it, whatever address has been set for the phone builds.
const env = { ...EXPO_ENV, EXPO_NO_DOTENV: "1", EXPO_PUBLIC_API_URL: "" };

// A failed build must leave the last one in place.
const staging = await mkdtemp(path.join(tmpdir(), "foodmap-web-"));
const exported = runNode([EXPO, "export", "--platform", "web", "--output-dir", staging], {
    cwd: APP,
    env,
    stdout: process.stderr,
});
if (exported) {
    await writeServiceWorker(staging);
    await precompress(staging);
    // Each is small, and there are too many to compress in good time.
    await writeVillages(staging);
    await rm(out, { recursive: true, force: true });
    await cp(staging, out, { recursive: true });
    await writeFile(stamp, hash);
}
await rm(staging, { recursive: true, force: true });
if (!exported) fail("The web build failed.");
// Standard output stays empty, since scripts read the name that `npm pack` prints there.
console.error(`The web app is in ${out}`);
