import assert from "node:assert/strict";
import test from "node:test";
import { MAX_REPORT_LENGTH } from "../../../core/src/reports.js";
import { KEPT_REPORTS, storeReports } from "../../src/reports/store.js";
import { REPORTS_PER_MINUTE } from "../../src/routes/reports.js";
import { testServer } from "../support/server.js";

const withRestaurant = async (t) => {
    const server = await testServer(t);
    const { placeId } = await server.create("restaurants", { name: "巷口麵攤" });
    const report = async (fields) => (await server.diner.post("/reports", { placeId, kind: "gone", ...fields })).status;
    const reports = async (query = "") => (await server.curator.get(`/curator/reports${query}`)).body;
    return { ...server, placeId, report, reports };
};

test("a report reaches curators once, holds nothing about its sender, and changes nothing for diners", async (t) => {
    const { placeId, report, reports, sync, clock, diner } = await withRestaurant(t);
    const seenByDiners = async () => [await sync(), (await diner.post("/status", { placeIds: [placeId] })).body];
    const before = await seenByDiners();
    const sent = { id: "r1", kind: "was_closed", text: "鐵門拉下來了", lat: 25, device: "mine" };
    assert.deepEqual([await report(sent), await report(sent)], [204, 204]);

    const { items, total } = await reports();
    const reportedAt = new Date(clock()).toISOString();
    const expected = { placeId, kind: "was_closed", text: "鐵門拉下來了", reportedAt, restaurantName: "巷口麵攤" };
    assert.deepEqual([items, total], [[{ id: items[0].id, ...expected }], 1]);
    assert.notEqual(items[0].id, "r1");
    assert.deepEqual(await seenByDiners(), before);
});

test("a report about a draft or an unknown place gets the same answer, and is not kept", async (t) => {
    const { create, report, reports } = await withRestaurant(t);
    const draft = await create("restaurants", { published: false });
    assert.deepEqual([await report({ placeId: draft.placeId }), await report({ placeId: "nowhere" })], [204, 204]);
    assert.equal((await reports()).total, 0);
});

test("reports are limited in kind, size and rate", async (t) => {
    const { report, diner } = await withRestaurant(t);
    assert.equal(await report({ kind: "too_salty" }), 422);
    assert.equal(await report({ text: "長".repeat(MAX_REPORT_LENGTH + 1) }), 422);
    const statuses = await Promise.all(Array.from({ length: REPORTS_PER_MINUTE - 1 }, () => report()));
    assert.deepEqual(
        [statuses.filter((status) => status === 204).length, statuses.at(-1)],
        [REPORTS_PER_MINUTE - 2, 429],
    );
    assert.equal((await diner.get("/catalogue")).status, 200);
});

test("the newest reports are kept, for a place and in all", async (t) => {
    const { db, placeId, reports } = await withRestaurant(t);
    const older = Array.from({ length: KEPT_REPORTS.inAll }, (_, index) => ({
        id: `older${index}`,
        number: index + 1,
        placeId: `place${index}`,
        kind: "gone",
        reportedAt: 0,
    }));
    await db.insertInto("reports").values(older).execute();
    const length = KEPT_REPORTS.forPlace + 5;
    await storeReports(
        db,
        Array.from({ length }, (_, index) => ({ placeId, kind: "gone", text: `${index}`, reportedAt: 0 })),
    );

    const { items, total } = await reports(`?placeId=${placeId}`);
    assert.deepEqual([total, items[0].text, items.at(-1).text], [KEPT_REPORTS.forPlace, `${length - 1}`, "5"]);
    assert.equal((await reports()).total, KEPT_REPORTS.inAll);
    assert.equal((await reports("?placeId=place0")).total, 0);
});
