// The server on the local network, and Expo's development server. With --demo, it serves the sample catalogue.
import { spawn } from "node:child_process";
import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";
import { APP, EXPO, EXPO_ENV, fail, FOODMAP, ROOT } from "./run.js";

const PRIVATE_ADDRESS = /^(192\.168|10|172\.(1[6-9]|2\d|3[01]))\./;

const { values } = parseArgs({ options: { demo: { type: "boolean" } } });
const { PORT = "3000", HOST } = process.env;
const host =
    HOST ??
    Object.values(networkInterfaces())
        .flat()
        .find(({ address }) => PRIVATE_ADDRESS.test(address))?.address;
if (!host)
    fail("This computer is on no local network. Join the phone's Wi-Fi, or set HOST to this computer's address.");

const apiUrl = `http://${host}:${PORT}`;
console.log(`The app will use ${apiUrl}. If the phone cannot reach that address, set HOST to one that it can.`);

const start = (args, cwd, env, stdin) =>
    spawn(process.execPath, args, { cwd, env: { ...process.env, ...env }, stdio: [stdin, "inherit", "inherit"] });

const children = [
    start([FOODMAP, values.demo ? "demo" : "serve"], ROOT, { HOST: host, PORT }, "ignore"),
    start(
        [EXPO, "start"],
        APP,
        { ...EXPO_ENV, EXPO_PUBLIC_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host },
        "inherit",
    ),
];
const stopAll = () => children.forEach((child) => child.kill());
process.on("SIGTERM", stopAll);
for (const child of children) {
    child.on("exit", (code) => {
        process.exitCode ||= code;
        stopAll();
    });
}
