import { writeCsv } from "../../../src/import/formats/csv.js";
import { importFile } from "../../../src/import/importFile.js";
import { allRecords } from "../../../src/records/read.js";
import { testServer } from "../../support/server.js";

/** A spot in Taipei, or one some metres north of it. */
export const spot = (metresNorth = 0) => ({ lat: Number((25.04 + metresNorth / 111_195).toFixed(6)), lng: 121.54 });

/** CSV with a column for each key of the rows. */
export const csvOf = (rows) => {
    const headers = [...new Set(rows.flatMap(Object.keys))];
    return writeCsv([headers, ...rows.map((row) => headers.map((header) => row[header]))]);
};

/** A summary's counts, without those that are zero. */
export const countsOf = ({ created, updated, unchanged, refused }) =>
    Object.fromEntries(Object.entries({ created, updated, unchanged, refused: refused.length }).filter(([, n]) => n));

/** Only the fields of `record` that `expected` has, to compare the two. */
export const like = (record, expected) => Object.fromEntries(Object.keys(expected).map((key) => [key, record[key]]));

/**
 * A test server, with `run(kind, content, options)` to import rows, text or bytes, and `all(kind)` to read records.
 * @param {import("node:test").TestContext} t
 */
export const testImporter = async (t, serverOptions) => {
    const server = await testServer(t, serverOptions);
    const run = (kind, content, { fileName = "list.csv", ...options } = {}) => {
        const bytes = Buffer.from(Array.isArray(content) ? csvOf(content) : content);
        return importFile(server, { kind, bytes, fileName, options });
    };
    const all = async (kind) =>
        (await allRecords(server.db, kind)).sort((a, b) => (a.name > b.name) - (a.name < b.name));
    const statusAt = async (placeId) => (await server.diner.post("/status", { placeIds: [placeId] })).body[0];
    return { ...server, run, all, statusAt };
};
