import { spawnSync } from "node:child_process";
import path from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));
export const APP = path.join(ROOT, "app");
export const WEB_BUILD = path.join(APP, "dist");
export const EXPO = path.join(ROOT, "node_modules/expo/bin/cli");
export const NPM = process.env.npm_execpath;
export const FOODMAP = path.join(ROOT, "server/bin/foodmap.js");

/** Keeps Expo's command line from calling its makers' servers. */
export const EXPO_ENV = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

/**
 * Runs Node on the terminal, and tells whether it succeeded.
 * @param {string[]} args
 * @param {{ cwd?: string, env?: Record<string, string>, stdout?: object }} [options] `env` is added to this process's own
 */
export const runNode = (args, { cwd = ROOT, env, stdout = "inherit" } = {}) =>
    spawnSync(process.execPath, args, { cwd, env: { ...process.env, ...env }, stdio: ["inherit", stdout, "inherit"] })
        .status === 0;

/** Ends the script with a message. */
export const fail = (message) => {
    console.error(message);
    process.exit(1);
};
