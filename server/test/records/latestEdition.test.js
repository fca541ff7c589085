import assert from "node:assert/strict";
import test from "node:test";
import { recordOf } from "../support/records.js";
import { testServer } from "../support/server.js";

const withEditions = async (t, years) => {
    const server = await testServer(t);
    const editions = {};
    for (const year of years) editions[year] = await server.create("editions", { year });
    const latestYears = async () => {
        const { items } = (await server.curator.get("/curator/editions")).body;
        return items.filter(({ isLatest }) => isLatest).map(({ year }) => year);
    };
    return { ...server, editions, latestYears };
};

test("the first edition is the latest until another is set", async (t) => {
    const { editions, latestYears, create, update, sync } = await withEditions(t, [2024, 2025]);
    assert.deepEqual(await latestYears(), [2024]);

    const before = await sync();
    assert.equal((await update("editions", editions[2025], { isLatest: true })).isLatest, true);
    const flags = (await sync(before)).editions.map(({ year, isLatest }) => `${year} ${isLatest}`);
    assert.deepEqual(flags.sort(), ["2024 false", "2025 true"]);

    await create("editions", { year: 2023, isLatest: true });
    assert.deepEqual(await latestYears(), [2023]);
});

test("deleting or unpublishing the latest passes the flag to the newest published year", async (t) => {
    const { editions, latestYears, curator, create, update, urlOf } = await withEditions(t, [2023, 2025, 2024]);
    await create("editions", { year: 2026, published: false });

    await curator.delete(urlOf("editions", editions[2023]));
    assert.deepEqual(await latestYears(), [2025]);
    await update("editions", editions[2025], { published: false });
    assert.deepEqual(await latestYears(), [2024]);
    await curator.post("/curator/editions/publish", { ids: [editions[2024].id], published: false });
    assert.deepEqual(await latestYears(), []);
    await curator.post("/curator/editions/publish", { ids: [editions[2024].id, editions[2025].id], published: true });
    assert.deepEqual(await latestYears(), [2025]);
});

test("the flag cannot be cleared, or given to an unpublished edition", async (t) => {
    const { editions, latestYears, curator, urlOf } = await withEditions(t, [2024, 2025]);
    const url = urlOf("editions", editions[2024]);

    const cleared = await curator.put(url, { ...editions[2024], isLatest: false });
    assert.deepEqual(
        [cleared.status, cleared.body.fields],
        [422, { isLatest: "Make another edition the latest instead" }],
    );
    const hidden = await curator.post(urlOf("editions"), recordOf("editions", { isLatest: true, published: false }));
    assert.deepEqual(hidden.body.fields, { isLatest: "Only a published edition can be the latest" });

    assert.equal((await curator.put(url, { year: 2024, title: "Says nothing of the flag" })).status, 200);
    assert.deepEqual(await latestYears(), [2024]);
});
