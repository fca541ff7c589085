import { createInterface } from "node:readline/promises";
import { text } from "node:stream/consumers";
import { invalid } from "../errors.js";

const askHidden = async (question) => {
    // With no output stream, readline still edits the line and shows none of it.
    const terminal = createInterface({ input: process.stdin, terminal: true });
    terminal.once("SIGINT", () => {
        terminal.close();
        process.kill(process.pid, "SIGINT");
    });
    process.stderr.write(question);
    try {
        return await terminal.question("");
    } finally {
        terminal.close();
        process.stderr.write("\n");
    }
};

/** A new password: typed twice and unseen at a terminal, else the first line of standard input. */
export const readPassword = async () => {
    if (!process.stdin.isTTY) return (await text(process.stdin)).split(/\r?\n/)[0];
    const password = await askHidden("Password: ");
    if ((await askHidden("Password again: ")) !== password) throw invalid({ password: "The two did not match" });
    return password;
};
