// How many of a list's addresses the loaded house numbers place, and how far from the list's own pins.
// Usage: DATA_DIR=… node scripts/scoreAddresses.js FILE [COUNTY]
import { readFile } from "node:fs/promises";
import { median } from "../bench/support/measure.js";
import { countyFromName } from "../core/src/counties.js";
import { isInTaiwan, metresBetween } from "../core/src/geo.js";
import { doorKey } from "../server/src/addresses/doorKey.js";
import { geocode, metresFromAddress } from "../server/src/addresses/geocode.js";
import { readAddress } from "../server/src/addresses/readAddress.js";
import { readStreets } from "../server/src/addresses/store.js";
import { withExistingDatabase } from "../server/src/cli/withDatabase.js";
import { readList } from "../server/src/import/readList.js";

const [file, countyName] = process.argv.slice(2);
const { items } = await readList("places", await readFile(file), {});
const rows = items
    .map(({ values }) => ({ ...values, hasPin: true }))
    .filter(({ address, counties }) => address && (!countyName || counties?.includes(countyFromName(countyName))));

const explainMiss = async (db, row) => {
    if (!doorKey(row.address)) return "names no street and number";
    const { counties, districts, streetReadings } = readAddress(row.address, row.counties);
    const streets = streetReadings.length > 0 ? await readStreets(db, counties, streetReadings) : new Map();
    const isInDistrict = ({ district }) => districts.length === 0 || districts.some(({ code }) => code === district);
    return [...streets.values()].flat().some(isInDistrict)
        ? "number not in the data"
        : "street or hamlet not in the data";
};

await withExistingDatabase(async ({ db }) => {
    const found = await geocode(db, rows);
    const counts = { door: 0, near: 0 };
    for (const [index, row] of rows.entries()) {
        const outcome = found[index]?.precision ?? (await explainMiss(db, row));
        counts[outcome] = (counts[outcome] ?? 0) + 1;
    }
    const pairs = rows.map((row, index) => [row, found[index]]).filter(([row, spot]) => spot && isInTaiwan(row));
    console.table({
        addresses: rows.length,
        "placed, %": Number((((counts.door + counts.near) / rows.length) * 100).toFixed(1)),
        ...counts,
        "median metres from the list's pin": Math.round(median(pairs.map((pair) => metresBetween(...pair)))),
        "far from the list's pin": pairs.filter((pair) => metresFromAddress(...pair)).length,
    });
});
