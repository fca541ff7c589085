import assert from "node:assert/strict";
import test from "node:test";
import { runCommand } from "../support/command.js";
import { testServer } from "../support/server.js";

const withCommand = async (t) => {
    const { env, diner } = await testServer(t);
    return {
        curator: (line, input) => runCommand(["curator", ...line.split(" ")], { env, input }),
        signIn: async (password) => (await diner.post("/auth/login", { username: "editor", password })).status,
    };
};

test("a curator is added, given a new password and removed while the server runs", async (t) => {
    const { curator, signIn } = await withCommand(t);
    await curator("add editor", "first password\r\n");
    assert.equal(await signIn("first password"), 200);
    assert.equal((await curator("list")).stdout, "editor\ntester\n");

    await curator("password editor", " second password");
    assert.deepEqual([await signIn("first password"), await signIn(" second password")], [401, 200]);

    await curator("remove editor");
    assert.equal(await signIn(" second password"), 401);
});

test("a mistake is one line on standard error, and exit code 1", async (t) => {
    const { curator } = await withCommand(t);
    const mistakes = [
        ["add editor", "short", "password: Use 8 to 200 characters"],
        ["add tester", "long enough", "There is already a curator named tester"],
        ["password nobody", "long enough", "There is no curator named nobody"],
    ];
    for (const [line, input, message] of mistakes) {
        assert.deepEqual(await curator(line, input), { code: 1, stdout: "", stderr: `foodmap: ${message}\n` });
    }
});
