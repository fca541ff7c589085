import { readdirSync, readFileSync, statSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { APP, ROOT } from "./run.js";

/**
 * @typedef {object} Job One Node process.
 * @property {string} name
 * @property {string[]} args
 * @property {string} [cwd]
 * @property {Record<string, string>} [env]
 */

const DATABASE_SUPPORT = path.join(ROOT, "server/test/support/database.js");

// The fault tests are short files that start many servers.
const guessDuration = (file) => statSync(file).size * (path.basename(path.dirname(file)) === "faults" ? 10 : 1);

/** Longest first, since a long file that starts last would leave the other cores idle. */
const listTestFiles = (dir) =>
    readdirSync(path.join(ROOT, dir), { recursive: true })
        .filter((file) => file.endsWith(".test.js"))
        .map((file) => path.join(ROOT, dir, file))
        .sort((a, b) => guessDuration(b) - guessDuration(a));

const usesDatabase = (file) =>
    file === DATABASE_SUPPORT ||
    [...readFileSync(file, "utf8").matchAll(/ from "(\.[^"]+)"/g)]
        .map(([, imported]) => path.resolve(path.dirname(file), imported))
        .some((imported) => imported.startsWith(path.join(ROOT, "server/test")) && usesDatabase(imported));

const fileJob = (file, databaseUrl) => ({
    name: path.relative(ROOT, file) + (databaseUrl ? " on PostgreSQL" : ""),
    args: ["--test-reporter=spec", file],
    env: { TEST_DATABASE_URL: databaseUrl },
});

/** A job for each test file under a folder. */
export const fileJobs = (dir) => listTestFiles(dir).map((file) => fileJob(file));

/** The server's tests that use a database, on PostgreSQL. */
export const postgresJobs = (url) =>
    listTestFiles("server/test")
        .filter(usesDatabase)
        .map((file) => fileJob(file, url));

const JEST = createRequire(path.join(APP, "index.js")).resolve("jest/bin/jest");

/**
 * One job for both presets, so that each file is compiled once. Rendering makes much short-lived garbage, which a larger
 * young heap collects faster.
 */
export const phoneJobs = () => [
    { name: "app/test/phone and app/test/node", args: ["--max-semi-space-size=64", JEST, "-i"], cwd: APP },
];

/** What the browser tests wait for. */
export const WEB_BUILD_JOB = { name: "the web build", args: ["scripts/build.js", "--if-changed"] };
