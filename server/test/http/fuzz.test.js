import assert from "node:assert/strict";
import test from "node:test";
import fc from "fast-check";
import { issueToken } from "../../src/auth/tokens.js";
import { KINDS } from "../../src/records/kinds.js";
import { serverWithRoutes } from "../support/routes.js";

const SEED = Number(process.env.FUZZ_SEED ?? 20260304);
const REQUESTS_PER_ROUTE = Number(process.env.FUZZ_RUNS ?? 40);
// Long, since on a busy machine each export takes seconds to start its process.
const HANG_MS = 90_000;

const AWKWARD_TEXTS = [
    ...["", " ", "\0", "a\0b", "\ud800", "𩵚", "%", "_", "\\", "'", "..", "__proto__", "constructor", "ﷺ".repeat(80)],
    ...["x".repeat(5000), "0", "-1", "1e99", "1.5", "NaN", "true", "0000-01-01", "2026-02-30", "https://", "24小時"],
    ...["0000-01-01T00:00:00+23:59", "9999-12-31T23:59:59.999999-23:59", "00000000-0000-0000-0000-000000000000"],
];
const anyText = fc.oneof(fc.constantFrom(...AWKWARD_TEXTS), fc.string({ unit: "binary" }));
const anyValue = fc.oneof(
    { weight: 3, arbitrary: anyText },
    { weight: 1, arbitrary: fc.constantFrom(null, true, false, 0, -0, 1.5, 2 ** 31, 2 ** 53, -1e308, [], {}) },
    { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 3 }) },
    { weight: 1, arbitrary: fc.array(anyText, { maxLength: 3 }) },
);

const PART_HEAD = '--x\r\ncontent-disposition: form-data; name="file"; filename="a.csv"\r\n\r\n';
const anyRawBody = fc.record({
    type: fc.constantFrom(
        "application/json",
        "text/plain",
        "multipart/form-data",
        "multipart/form-data; boundary=x",
        ";",
    ),
    payload: fc
        .tuple(
            fc.constantFrom("", "{", '{"__proto__":{}}', "--x\r\n", PART_HEAD),
            anyText,
            fc.constantFrom("", "\r\n--x--"),
        )
        .map((pieces) => pieces.join("")),
});

const anyHeaders = fc.dictionary(
    fc.constantFrom("accept-encoding", "content-encoding", "if-none-match", "if-match", "range", "origin"),
    fc.oneof(fc.constantFrom("gzip", "br", "*", "bytes=9-1", "identity;q=0", "constructor"), fc.string()),
    { maxKeys: 2 },
);

const encode = (text) => encodeURIComponent(text.toWellFormed());

/** Requests to a route: mostly a good one with a field or two spoiled, since those get furthest. */
const requestsTo = ({ method, url, schema }, { bodies, parameters }) => {
    const namesIn = (part) => ["unexpected", ...Object.keys(schema?.[part]?.shape ?? {})];
    const spoiled = (part, values) => fc.dictionary(fc.constantFrom(...namesIn(part)), values, { maxKeys: 2 });
    const goodBody = bodies.findLast((body) => schema?.body?.safeParse(body).success);
    const asJson = (body) => ({ type: "application/json", payload: JSON.stringify(body) });
    const anyBody = fc.oneof(
        {
            weight: schema?.body ? 6 : 0,
            arbitrary: spoiled("body", anyValue).map((bad) => asJson({ ...goodBody, ...bad })),
        },
        { weight: 1, arbitrary: anyValue.map(asJson) },
        { weight: 2, arbitrary: anyRawBody },
    );
    const anyParameter = fc.oneof(
        { weight: 3, arbitrary: fc.constantFrom(...parameters) },
        { weight: 1, arbitrary: fc.oneof(anyText.map(encode), fc.constant("%E0%A4%A")) },
    );

    return fc
        .tuple(anyParameter, spoiled("querystring", anyText), anyHeaders, anyBody)
        .map(([parameter, query, headers, body]) => {
            const search = Object.entries(query).map(([name, value]) => `${name}=${encode(value)}`);
            const request = { method, url: `${url.replace(/:\w+|\*/, parameter)}?${search.join("&")}`, headers };
            if (method === "GET") return request;
            return { ...request, payload: body.payload, headers: { ...headers, "content-type": body.type } };
        });
};

const examplesFor = async ({ url }, { create, clock, urlOf }) => {
    const at = new Date(clock()).toISOString();
    const kind = Object.keys(KINDS).find((each) => url.startsWith(urlOf(each))) ?? "restaurants";
    const { id, updatedAt, ...fields } = await create(kind);
    const bodies = [
        { ids: [id], published: false },
        { events: [{ name: "launch", at }] },
        { placeIds: [fields.placeId] },
        { placeId: fields.placeId, kind: "gone" },
        { text: "11:00-21:00", at },
        { username: "tester", password: "a wrong password" },
        {
            videoUrl: "https://video.example/1",
            title: "T",
            channel: "C",
            description: "A\n台北市範例路1號",
            shops: [{ name: "A" }],
        },
        fields,
    ];
    return { bodies, parameters: url.includes(":id") ? [id ?? fields.placeId] : ["places", "awards", "a.webp"] };
};

test("no request gets a 500 or hangs, and every refusal has a code and a message", async (t) => {
    const server = await serverWithRoutes(t, { env: { RATE_LIMIT_PER_MINUTE: "0" } });
    const routes = server.routes.filter(({ method }) => method !== "HEAD" && method !== "OPTIONS");
    const statuses = new Set();

    for (const [index, route] of routes.entries()) {
        // Each import and export starts a process, and the import suite fuzzes the files themselves.
        const numRuns = Math.ceil(REQUESTS_PER_ROUTE / (/\/(import\/|export\/|video)/.test(route.url) ? 14 : 1));
        await t.test(`${route.method} ${route.url}`, { timeout: HANG_MS + numRuns * 1000 }, async () => {
            const authorization = `Bearer ${(await issueToken(server, "tester")).token}`;
            const requests = requestsTo(route, await examplesFor(route, server));
            for (const request of fc.sample(requests, { seed: SEED + index, numRuns })) {
                const reply = await server.app.inject({ ...request, headers: { ...request.headers, authorization } });
                const about = `${reply.statusCode} for ${JSON.stringify(request).slice(0, 1000)}`;
                statuses.add(reply.statusCode);
                assert.ok(reply.statusCode < 500, about);
                if (reply.statusCode < 400 || reply.headers["content-encoding"]) continue;
                const { code, message, fields, params, ...rest } = reply.json();
                assert.deepEqual(
                    [typeof code, typeof message, typeof params, rest],
                    ["string", "string", "object", {}],
                    about,
                );
            }
        });
    }
    for (const status of [200, 201, 204, 400, 404, 422]) assert.ok(statuses.has(status), `nothing gave ${status}`);
    assert.equal((await server.sync()).full, true);
});
