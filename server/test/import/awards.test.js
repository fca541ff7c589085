import assert from "node:assert/strict";
import { test } from "node:test";
import { splitName, namesAgree } from "../../src/places/names.js";
import { countsOf, spot, testImporter } from "./support/importer.js";

const PUBLISH = { year: 2026, price: 2, publish: true };
const HOURS = "11:00-20:00";
const winner = (name, fields) => ({ name, ...spot(), category: "小吃", ...fields });

test("names agree across languages and branch suffixes, and not across shops", () => {
    const agree = ([a, b]) => namesAgree(splitName(a), splitName(b));
    const same = [
        ["月光軒 Moon House Dining", "月光軒"],
        ["月光軒 Moonlight", "Moonlight Restaurant"],
        ["阿明鹹粥", "阿明鹹粥 西門店"],
        ["阿明鹹粥", "阿明鹹粥西門店"],
        ["阿明鹹粥(總店)", "阿明鹹粥-總店"],
        ["台北範例大飯店 月光樓", "月光樓"],
        ["山園", "山園餐廳"],
    ];
    const different = [
        ["阿明鹹粥 西門店", "阿明鹹粥 東門店"],
        ["阿明 鹹粥", "阿明 豆花"],
        ["阿明鹹粥", "阿明豆花"],
        ["台北範例大飯店 月光樓", "台北範例大飯店 星光廳"],
        ["台北範例大飯店 月光樓", "台北範例大飯店"],
        ["月光 日本料理", "日本料理"],
        ["月光 Cafe", "星光 Cafe"],
        ["月光 牛肉麵", "牛肉麵"],
        ["Moonlight Steak", "Moonlight Tea"],
    ];
    assert.deepEqual(
        same.filter((pair) => !agree(pair)),
        [],
    );
    assert.deepEqual(different.filter(agree), []);
});

test("a list makes its edition and entries, unseen until it is published", async (t) => {
    const { run, sync } = await testImporter(t);
    const rows = [
        winner("A", { dish: "肉圓", hours: HOURS }),
        winner("B", { category: "Bib Gourmand" }),
        winner("C", { category: "bib gourmand" }),
    ];
    assert.deepEqual(countsOf(await run("awards", rows, { year: 2026, price: 2 })), { created: 3 });
    assert.deepEqual((await sync()).editions, []);

    const summary = await run("awards", rows, PUBLISH);
    const { awardEntries } = await sync();
    assert.deepEqual(
        awardEntries.map(({ category, categoryLabel, dish }) => `${category} ${categoryLabel} ${dish}`).sort(),
        ["other Bib Gourmand null", "other Bib Gourmand null", "snack null 肉圓"],
    );
    assert.deepEqual(summary.coverage.winners, { published: 3, withStatus: 1 });
    assert.deepEqual(countsOf(await run("awards", rows, PUBLISH)), { unchanged: 3 });
    await assert.rejects(run("awards", rows), /year of the awards is missing/);
});

test("only a newer year that is published becomes the latest", async (t) => {
    const { run, all, create, update } = await testImporter(t);
    const latest = async () => (await all("editions")).find(({ isLatest }) => isLatest).year;
    const latestAfter = async (year, publish) => {
        await run("awards", [winner("A")], { ...PUBLISH, year, publish });
        return latest();
    };
    assert.equal(await latestAfter(2025, true), 2025);
    assert.equal(await latestAfter(2024, true), 2025);
    assert.equal(await latestAfter(2026, false), 2025);
    assert.equal(await latestAfter(2026, true), 2026);
    assert.equal(await latestAfter(2027, false), 2026);
    await update(
        "editions",
        (await all("editions")).find(({ year }) => year === 2027),
        { published: true },
    );
    assert.equal(await latest(), 2027);
    await create("editions", { year: 2028, published: false });
    assert.equal(await latestAfter(2028, true), 2028);
});

test("a winner is linked to the restaurant or place that we have when the name agrees and it is close by", async (t) => {
    const { run, all } = await testImporter(t);
    await run("restaurants", [{ name: "月光軒", ...spot(), price: 4, hours: HOURS }]);
    await run("places", [
        { name: "阿明鹹粥", ...spot(), hours: HOURS },
        { name: "山園", ...spot(), hours: HOURS },
    ]);
    const rows = [winner("月光軒 Moonlight", spot(60)), winner("阿明鹹粥 西門店"), winner("山園餐廳", spot(400))];
    const summary = await run("awards", rows, PUBLISH);
    assert.deepEqual([summary.linked, summary.coverage.winners.withStatus], [2, 2]);
    assert.deepEqual(
        (await all("restaurants")).map(({ name, priceLevel }) => `${name} ${priceLevel}`),
        ["山園餐廳 2", "月光軒 4", "阿明鹹粥 西門店 2"],
    );
});

test("a winner that could be two places close by is refused with both", async (t) => {
    const { run } = await testImporter(t);
    await run("places", [
        { name: "阿明鹹粥 一店", ...spot(20) },
        { name: "阿明鹹粥 二店", ...spot(40) },
    ]);
    assert.match((await run("awards", [winner("阿明鹹粥")], PUBLISH)).refused[0].reason, /一店.*二店/);
});

test("a county and a name are linked when exactly one fits, and refused rows can be completed and imported", async (t) => {
    const { run, all } = await testImporter(t);
    const tainan = { lat: 22.99, lng: 120.2 };
    const places = [
        ["獨家肉圓", spot()],
        ["獨家肉圓", tainan],
        ["老牌米糕", spot()],
        ["老牌米糕 二店", spot(900)],
    ];
    await run(
        "places",
        places.map(([name, point]) => ({ name, ...point, hours: HOURS })),
    );
    const rows = [
        ["台北市", "獨家肉圓"],
        ["台北市", "老牌米糕"],
        ["台北市", "沒聽過"],
        ["", "獨家肉圓"],
    ];
    const { refused, refusedCsv, created } = await run(
        "awards",
        rows.map(([縣市, 店名]) => ({ 縣市, 店名 })),
        PUBLISH,
    );
    assert.equal(created, 1);
    assert.deepEqual(
        refused.map(({ row }) => row),
        [3, 4, 5],
    );
    assert.match(refused[0].reason, /"老牌米糕".*"老牌米糕 二店"/);

    const { placeId } = (await all("places")).find(({ name }) => name === "老牌米糕");
    const completed = refusedCsv
        .replace("老牌米糕,", `老牌米糕,${placeId}`)
        .replace("沒聽過,,,,", "沒聽過,,25.05,121.52,");
    const second = await run("awards", completed, PUBLISH);
    assert.deepEqual(countsOf(second), { created: 2, refused: 1 });
    assert.deepEqual(second.coverage.winners, { published: 3, withStatus: 2 });
    assert.equal(second.refusedCsv.split("\r\n")[0], refusedCsv.split("\r\n")[0]);
});

test("waiting winners get their hours from a later import of places, and keep their names", async (t) => {
    const { run, all } = await testImporter(t);
    await run("awards", [winner("月光軒 Moonlight"), winner("阿明鹹粥")], PUBLISH);
    const places = (hours) =>
        ["月光軒", "阿明鹹粥總店", "阿明豆花"].map((name, n) => ({ id: `n/${n}`, name, ...spot(30), hours }));
    const summary = await run("places", places(HOURS));
    assert.deepEqual(countsOf(summary), { updated: 2, created: 1 });
    assert.deepEqual(summary.coverage.winners, { published: 2, withStatus: 2 });
    assert.deepEqual(countsOf(await run("places", places("09:00-10:00"))), { updated: 3 });
    assert.deepEqual(
        (await all("restaurants")).map(({ name }) => name),
        ["月光軒 Moonlight", "阿明鹹粥"],
    );
});

test("an edition lists a restaurant once, and keeps the category that a curator chose", async (t) => {
    const { run, all, update } = await testImporter(t);
    const summary = await run("awards", [winner("A"), winner("A"), winner("A", { category: "甜點" })], PUBLISH);
    assert.deepEqual(countsOf(summary), { created: 1, unchanged: 1, refused: 1 });
    await update("awardEntries", (await all("awardEntries"))[0], { category: "bowl" });
    assert.deepEqual(countsOf(await run("awards", [winner("A", { category: "Selected" })], PUBLISH)), { unchanged: 1 });
});
