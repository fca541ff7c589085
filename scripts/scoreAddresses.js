// How many of a list's addresses the loaded house numbers place, and how far from the list's own pins.
// Usage: DATA_DIR=… node scripts/scoreAddresses.js FILE [COUNTY]
import { readFile } from "node:fs/promises";
import { median } from "../bench/support/measure.js";
import { countyFromName } from "../core/src/counties.js";
import { isInTaiwan, metresBetween } from "../core/src/geo.js";
import { doorKey } from "../server/src/addresses/doorKey.js";
import { doorsNumbered } from "../server/src/addresses/doors.js";
import { geocode, metresFromAddress } from "../server/src/addresses/geocode.js";
import { readAddress } from "../server/src/addresses/readAddress.js";
import { withExistingDatabase } from "../server/src/cli/withDatabase.js";
import { readList } from "../server/src/import/readList.js";

const [file, countyName] = process.argv.slice(2);
const { items } = await readList("places", await readFile(file), {});
const rows = items
    .map(({ values }) => ({ ...values, hasPin: true }))
    .filter(({ address, counties }) => address && (!countyName || counties?.includes(countyFromName(countyName))));

const CLOSE_METRES = 200;

// This reads no street's name, so it also counts the doors that a better reading of addresses could find.
const explainMiss = async (db, row) => {
    if (!doorKey(row.address)) return "names no street and number";
    const { counties, numbers } = readAddress(row.address, row.counties);
    const streets = await db
        .selectFrom("streets")
        .innerJoin("addressLoads", "addressLoads.loadId", "streets.loadId")
        .select("doors")
        .where("state", "=", "current")
        .where((eb) => eb.or(counties.map((county) => eb("county", "=", county))))
        .where((eb) => eb.or(numbers.map((number) => eb("doors", "like", `%\n${number},%`))))
        .execute();
    const doors = streets.flatMap((street) => numbers.flatMap((number) => doorsNumbered(street.doors, number)));
    const isClose = doors.some((door) => metresBetween(door, row) <= CLOSE_METRES);
    return `${isClose ? "some" : "no"} door of its number within ${CLOSE_METRES} m of the list's pin`;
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
