// Runs every suite, or those named: npm test -- server postgres
import { readdirSync } from "node:fs";
import { createRequire } from "node:module";
import { availableParallelism } from "node:os";
import path from "node:path";
import { setImmediate } from "node:timers/promises";
import { startPostgres } from "./postgres.js";
import { APP, fail, ROOT, runNode } from "./run.js";

const nodeTest = (dir, { env, concurrency = availableParallelism() } = {}) => {
    const files = readdirSync(path.join(ROOT, dir), { recursive: true })
        .filter((file) => file.endsWith(".test.js"))
        .map((file) => path.join(dir, file));
    const args = ["--test", "--test-reporter=spec", `--test-concurrency=${concurrency}`, ...files];
    return runNode(args, { env: { TEST_DATABASE_URL: undefined, ...env } });
};

const onPostgres = async () => {
    const { TEST_DATABASE_URL, CI } = process.env;
    const postgres = TEST_DATABASE_URL ? { url: TEST_DATABASE_URL } : await startPostgres();
    if (!postgres) {
        console.log("PostgreSQL was not found: install it, or set TEST_DATABASE_URL.");
        return CI === "true" ? false : undefined;
    }
    try {
        return nodeTest("server/test", { env: { TEST_DATABASE_URL: postgres.url } });
    } finally {
        postgres.stop?.();
    }
};

/** Each gives true when it passed, false when it failed, and undefined when it could not run. */
const SUITES = {
    core: () => nodeTest("core/test"),
    server: () => nodeTest("server/test"),
    postgres: onPostgres,
    domain: () => nodeTest("app/test/domain"),
    phone: () => runNode([createRequire(path.join(APP, "index.js")).resolve("jest/bin/jest")], { cwd: APP }),
    e2e: () => runNode(["scripts/build.js", "--if-changed"]) && nodeTest("e2e", { concurrency: 1 }),
};

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
const unknown = names.find((name) => !Object.hasOwn(SUITES, name));
if (unknown) fail(`There is no suite "${unknown}". Choose from: ${Object.keys(SUITES).join(", ")}`);

// Ctrl-C ends the running suite first, so that PostgreSQL is stopped before this script ends.
process.on("SIGINT", () => process.exit(130));

const summary = [];
for (const name of names) {
    console.log(`\n=== ${name}\n`);
    const passed = await SUITES[name]();
    summary.push(`${name.padEnd(10)}${{ true: "passed", false: "FAILED", undefined: "skipped" }[passed]}`);
    if (passed === false) process.exitCode = 1;
    await setImmediate();
}
console.log(`\n${summary.join("\n")}`);
