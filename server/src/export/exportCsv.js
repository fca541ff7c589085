import { inSnapshot } from "../db/batches.js";
import { writeCsv } from "../import/formats/csv.js";
import { TABLES } from "./tables.js";

const compare = (a = "", b = "") => (a > b) - (a < b);

// The same records give the same file, whatever database they are in.
const inOrder = (a, b) =>
    compare(b.year, a.year) ||
    compare(a.name, b.name) ||
    compare(a.address, b.address) ||
    compare(a.placeId, b.placeId) ||
    compare(a.videoUrl, b.videoUrl);

/**
 * Every record of a kind, published or not, as CSV that imports back unchanged.
 * @param {{ db: import("kysely").Kysely }} context
 * @param {keyof typeof TABLES} kind
 */
export const exportCsv = async ({ db }, kind) => {
    const { columns, read } = TABLES[kind];
    const rows = (await inSnapshot(db, read)).sort(inOrder);
    return { count: rows.length, csv: writeCsv([columns, ...rows.map((row) => columns.map((column) => row[column]))]) };
};
