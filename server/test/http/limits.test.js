import assert from "node:assert/strict";
import { once } from "node:events";
import http from "node:http";
import { Readable } from "node:stream";
import test from "node:test";
import { setImmediate as nextTurn } from "node:timers/promises";
import sharp from "sharp";
import { MAX_IMAGE_BYTES } from "../../../core/src/limits.js";
import { MAX_BODY_BYTES, MAX_JSON_DEPTH } from "../../src/http/validation.js";
import { MAX_IMAGE_PIXELS } from "../../src/images/resize.js";
import { spawnServer } from "../support/command.js";
import { testServer, upload } from "../support/server.js";

const JSON_TYPE = { "content-type": "application/json" };
const FORM_TYPE = { "content-type": "multipart/form-data; boundary=x" };
const nested = (depth) => "[".repeat(depth) + "]".repeat(depth);

/** The status of a request that announces a body and never sends it. */
const statusOfAnnounced = async (url, headers, length) => {
    const request = http.request(url, { method: "POST", headers: { ...headers, "content-length": length } });
    request.flushHeaders();
    const [response] = await once(request, "response");
    request.destroy();
    return response.statusCode;
};

test("a server with a small heap refuses input past each limit, and carries on", async (t) => {
    const { env, token } = await testServer(t, { clock: Date.now });
    const { url } = await spawnServer(t, { ...env, NODE_OPTIONS: "--max-old-space-size=96" });
    const signedIn = { authorization: `Bearer ${token}` };
    const refusal = async (path, body, headers = JSON_TYPE) => {
        const response = await fetch(url + path, { method: "POST", body, headers });
        return `${response.status} ${(await response.json()).message}`;
    };

    assert.equal(await statusOfAnnounced(`${url}/events`, JSON_TYPE, MAX_BODY_BYTES + 1), 413);
    assert.equal(await statusOfAnnounced(`${url}/curator/images`, { ...FORM_TYPE, ...signedIn }, 2 ** 32), 413);
    assert.equal(await statusOfAnnounced(`${url}/curator/images`, FORM_TYPE, MAX_IMAGE_BYTES), 401);

    for (const depth of [MAX_JSON_DEPTH, MAX_BODY_BYTES / 2 - 100]) {
        assert.match(await refusal("/events", `{"events": [], "extra": ${nested(depth)}}`), /^413 JSON may nest/);
    }
    const crowded = `{"events": [${"{},".repeat(MAX_BODY_BYTES / 3 - 100)}{}]}`;
    assert.match(await refusal("/events", crowded), /^422 .{1,1000}$/);

    const side = Math.ceil(Math.sqrt(MAX_IMAGE_PIXELS)) + 1;
    const vast = await sharp({ create: { width: side, height: side, channels: 3, background: "white" } })
        .jpeg({ optimiseCoding: false })
        .toBuffer();
    assert.match(await refusal("/curator/images", upload(vast, "vast.jpg"), signedIn), /^413 .* 65 megapixels/);
    const heavy = upload(Buffer.alloc(MAX_IMAGE_BYTES + 1), "heavy.jpg");
    assert.match(await refusal("/curator/images", heavy, signedIn), /^413 .* 10 MB/);

    assert.equal((await fetch(`${url}/health`)).status, 200);
});

test("a file is refused, not cut short, when its limit falls between two chunks", async (t) => {
    const { curator } = await testServer(t);
    async function* form() {
        yield '--x\r\ncontent-disposition: form-data; name="file"; filename="a.png"\r\n\r\n';
        yield Buffer.alloc(MAX_IMAGE_BYTES);
        await nextTurn();
        yield "and more\r\n--x--\r\n";
    }
    assert.equal((await curator.post("/curator/images", Readable.from(form()), FORM_TYPE)).status, 413);
});

test("an address past the rate limit is told when to retry, and cannot pose as another", async (t) => {
    const { app } = await testServer(t, { env: { RATE_LIMIT_PER_MINUTE: "3" } });
    const get = (url, remoteAddress, forwardedFor = "") =>
        app.inject({ url, remoteAddress, headers: { "x-forwarded-for": forwardedFor } });
    for (const url of ["/catalogue", "/config", "/catalogue"])
        assert.equal((await get(url, "192.0.2.1")).statusCode, 200);

    const refused = await get("/catalogue", "192.0.2.1", "192.0.2.7");
    assert.deepEqual([refused.statusCode, refused.json().code], [429, "rate_limited"]);
    assert.ok(Number(refused.headers["retry-after"]) > 0);
    // Through a proxy on this machine, each caller has their own limit.
    assert.equal((await get("/catalogue", "127.0.0.1", "192.0.2.7, 192.0.2.1")).statusCode, 429);
    assert.equal((await get("/catalogue", "127.0.0.1", "192.0.2.7")).statusCode, 200);
    assert.equal((await get("/health", "192.0.2.1")).statusCode, 200);
});

test("300 diners who launch the app behind one address are not limited", async (t) => {
    const { diner, sync } = await testServer(t);
    const launch = async () => {
        await sync(await sync());
        for (const batch of ["a", "b", "c"])
            assert.equal((await diner.post("/status", { placeIds: [batch] })).status, 200);
        assert.equal((await diner.post("/events", { events: [] })).status, 204);
    };
    await Promise.all(Array.from({ length: 300 }, launch));
});
