import assert from "node:assert/strict";
import { once } from "node:events";
import { Agent, request } from "node:http";
import { json } from "node:stream/consumers";
import { test } from "node:test";
import { spawnServer } from "../support/command.js";
import { httpClient } from "../support/http.js";
import { recordOf } from "../support/records.js";
import { testServer } from "../support/server.js";

test("SIGTERM finishes a write in flight, takes no new request, and exits with 0", async (t) => {
    const { env, token, sync } = await testServer(t, { clock: Date.now });
    const { url, child, ended } = await spawnServer(t, env);

    const write = request(`${url}/curator/restaurants`, {
        method: "POST",
        agent: new Agent({ keepAlive: true }),
        headers: { authorization: `Bearer ${token}`, "content-type": "application/json", expect: "100-continue" },
    });
    // The server has the request's headers, and waits for its body.
    await once(write, "continue");
    child.kill("SIGTERM");
    const isServing = () =>
        httpClient(url)
            .get("/health")
            .then(
                ({ status }) => status === 200,
                () => false,
            );
    while (await isServing());

    const [response] = await once(write.end(JSON.stringify(recordOf("restaurants"))), "response");
    assert.equal(response.statusCode, 201);
    const restaurant = await json(response);
    assert.equal((await ended).code, 0);
    assert.deepEqual((await sync()).restaurants, [restaurant]);
});
