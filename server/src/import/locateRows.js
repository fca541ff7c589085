import { problem } from "../../../core/src/problems.js";
import { geocode, hasHouseNumbers, metresFromAddress, placesPin } from "../addresses/geocode.js";

/**
 * Gives each row that has an address and no spot the spot of its door, and points out a pin that is far from its own.
 * @param {import("kysely").Kysely} db
 * @param {import("./readList.js").List} file
 * @returns {Promise<{ geocoded: number, needsHouseNumbers: boolean }>} With whether loading them could place more rows
 */
export const locateRows = async (db, { items, isExport }) => {
    // An export's pins were checked when they came in.
    const rows = items.filter(({ values }) => values?.address && !(isExport && values.lat !== undefined));
    const queries = rows.map(({ values: { address, counties, countyHints = [], lat } }) => ({
        address,
        counties: counties.length > 0 ? counties : countyHints,
        hasPin: lat !== undefined,
    }));
    const results = await geocode(db, queries);
    let [geocoded, unplaced] = [0, 0];
    rows.forEach(({ values, warnings }, index) => {
        const found = results[index];
        if (values.lat !== undefined) {
            const metres = metresFromAddress(values, found);
            if (metres) warnings.push(problem("pinFarFromAddress", { metres: metres.toLocaleString("en") }));
        } else if (placesPin(found)) {
            Object.assign(values, { lat: found.lat, lng: found.lng, isGeocoded: true });
            geocoded += 1;
        } else {
            unplaced += 1;
        }
    });
    return { geocoded, needsHouseNumbers: unplaced > 0 && !(await hasHouseNumbers(db)) };
};
