import { fork } from "node:child_process";
import { oneAtATime } from "../../../core/src/oneAtATime.js";
import { problem } from "../../../core/src/problems.js";
import { Refusal, tooLarge } from "../errors.js";

const JOB_PROCESS = new URL("./jobProcess.js", import.meta.url);
const MAX_HEAP_MB = 1536;
const TIME_LIMIT_MS = 10 * 60 * 1000;
const LOGGED_LENGTH = 2000;

const runInChild = (message) =>
    new Promise((resolve, reject) => {
        const child = fork(JOB_PROCESS, {
            execArgv: [`--max-old-space-size=${MAX_HEAP_MB}`],
            serialization: "advanced",
            stdio: ["ignore", "ignore", "pipe", "ipc"],
            timeout: TIME_LIMIT_MS,
            killSignal: "SIGKILL",
        });
        // All that is known of a job that cannot start, as when an upgrade is replacing its files.
        let stderrTail = "";
        child.stderr.setEncoding("utf8").on("data", (text) => (stderrTail = (stderrTail + text).slice(-LOGGED_LENGTH)));
        child.on("message", ({ result, failure }) => {
            if (!failure) return resolve(result);
            reject(failure.status ? Refusal.from(failure) : Object.assign(new Error(failure.message), failure));
        });
        child.on("error", reject);
        child.on("close", (code, signal) => {
            const overLimit = tooLarge(problem("jobTooLarge"));
            reject(signal ? overLimit : new Error(`The job ended with code ${code}: ${stderrTail}`));
        });
        child.send(message);
    });

/**
 * Makes `runJob(name, request)`, which runs an import or an export in a process of its own, one at a time. Parsing a
 * large file there stalls no request here, and whatever memory it takes is given back.
 * @param {import("../app.js").Context} context
 * @returns {(name: "import" | "export" | "previewVideo" | "publishVideo", request: unknown) => Promise<object>}
 */
export const jobRunner = ({ settings, clock }) => {
    const inTurn = oneAtATime();
    return (name, request) => inTurn(() => runInChild({ name, request, settings, now: clock() }));
};
