import assert from "node:assert/strict";
import test from "node:test";
import * as z from "zod";
import { KINDS } from "../../src/records/kinds.js";
import { testServer } from "../support/server.js";

test("real replies fit the OpenAPI description", async (t) => {
    const { curator, create, urlOf } = await testServer(t);
    const { paths } = (await curator.get("/openapi.json")).body;
    const assertFits = async (method, path, url = path, payload = undefined) => {
        const { status, body } = await curator[method](url, payload);
        const { responses } = paths[path][method];
        const { schema } = (responses[status] ?? responses.default).content["application/json"];
        assert.equal(z.fromJSONSchema(schema).safeParse(body).error, undefined, `${method} ${url}`);
    };

    for (const kind of Object.keys(KINDS)) {
        await assertFits("get", `${urlOf(kind)}/{id}`, urlOf(kind, await create(kind)));
        await assertFits("get", urlOf(kind));
        await assertFits("post", urlOf(kind), urlOf(kind), {});
    }
    const { placeId } = await create("restaurants", { placeId: (await create("places")).placeId });
    await assertFits("post", "/status", "/status", { placeIds: [placeId, "no such place"] });
    await assertFits("post", "/curator/hours-preview", "/curator/hours-preview", { text: "11:00-14:00" });
    await assertFits("get", "/catalogue");
});

test("an upload is described as a form with a file", async (t) => {
    const { paths } = (await (await testServer(t)).diner.get("/openapi.json")).body;
    for (const path of ["/curator/images", "/curator/import/awards"]) {
        assert.deepEqual(paths[path].post.requestBody.content["multipart/form-data"].schema.required, ["file"]);
    }
});
