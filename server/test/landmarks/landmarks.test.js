import assert from "node:assert/strict";
import test from "node:test";
import { readLandmarks } from "../../src/landmarks/readLandmarks.js";
import { saveLandmarks } from "../../src/landmarks/store.js";
import { fileHolding } from "../addresses/support.js";
import { runCommand } from "../support/command.js";
import { testServer } from "../support/server.js";

const STATIONS = [
    "system,id,name,nameEn,lat,lng",
    "RAIL,1,臺範,Taifan,25.0478,121.517",
    "METRO,A1,台範車站,Taifan Main Station,25.0463,121.5175",
    "METRO,B1,台範車站,Taifan Main Station,25.0465,121.518",
    "METRO,A2,市府,City Hall,25.041,121.565",
    "OTHER,C2,市府,,24.162,120.649",
].join("\n");

const SIGHTS = [
    "名稱,類別,座標",
    '河濱夜市,marketplace,"25.05, 121.577"',
    '舊山車站,museum,"24.39, 120.78"',
    '海上燈塔,,"0, 0"',
    ',,"25, 121"',
].join("\n");

const readText = (text) => readLandmarks(Buffer.from(text), {});
const summarise = ({ items }) => items.map(({ kind, name, nameEn }) => `${kind} ${name} ${nameEn}`).sort();

test("one station is one landmark, files add up, and a repeat changes nothing", async (t) => {
    const server = await testServer(t);
    const load = async (text, options) => saveLandmarks(server, (await readText(text)).landmarks, options);
    const fetchAll = async (headers) => server.diner.get("/landmarks", headers);
    assert.deepEqual((await fetchAll()).body, { items: [] });

    const { stdout } = await runCommand(["import", "landmarks", await fileHolding(t, STATIONS)], server);
    assert.match(stdout, /3 created/);
    await load(SIGHTS);
    const { body, headers } = await fetchAll();
    assert.deepEqual(summarise(body), [
        "night_market 河濱夜市 null",
        "sight 舊山車站 null",
        "station 台範車站 Taifan Main Station",
        "station 市府 City Hall",
        "station 市府 null",
    ]);
    assert.deepEqual(Object.keys(body.items[0]), ["id", "name", "nameEn", "kind", "lat", "lng"]);

    assert.deepEqual(await load(STATIONS), { created: 0, updated: 0, unchanged: 3, removed: 0 });
    assert.equal((await load(SIGHTS, { replace: true, dryRun: true })).removed, 3);
    await server.create("channels");
    assert.equal((await fetchAll({ "if-none-match": headers.etag })).status, 304);

    const moved = SIGHTS.replace("25.05,", "25.051,");
    assert.deepEqual(await load(moved, { replace: true }), { created: 0, updated: 1, unchanged: 1, removed: 3 });
    const market = (items) => items.find(({ kind }) => kind === "night_market");
    const { items } = (await fetchAll({ "if-none-match": headers.etag })).body;
    assert.deepEqual([items.length, market(items)], [2, { ...market(body.items), lat: 25.051 }]);
});

test("a row with no name or no spot in Taiwan is refused, and so is a list without those columns", async () => {
    const { refused } = await readText(SIGHTS);
    assert.deepEqual(
        refused.map(({ row }) => row),
        [4, 5],
    );
    await assert.rejects(readText("name,price\n麵,50"), /needs the columns name, lat and lng/);
});
