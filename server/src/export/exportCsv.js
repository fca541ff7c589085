import { inBatches, inSnapshot } from "../db/batches.js";
import { writeCsv } from "../import/formats/csv.js";
import { TABLES } from "./tables.js";

// The same records give the same file, whatever database they are in.
const ORDER = ["video", "position", "year", "name", "address", "placeId", "productId", "county", "editionId"];

const readCell = (records, column) => records.find((record) => record && column in record)?.[column];

const inOrder = (a, b) => {
    for (const column of ORDER) {
        const [first, second] = [readCell(a, column) ?? "", readCell(b, column) ?? ""];
        if (first !== second) return first < second ? -1 : 1;
    }
    return 0;
};

/**
 * Every record of a kind, published or not, as CSV that imports back unchanged.
 * @param {{ db: import("kysely").Kysely }} context
 * @param {keyof typeof TABLES} kind
 */
export const exportCsv = async ({ db }, kind) => {
    const { columns, read } = TABLES[kind];
    const rows = (await inSnapshot(db, read)).sort(inOrder);
    const pieces = [writeCsv([columns])];
    for await (const batch of inBatches(rows)) {
        const cells = batch.map((records) => columns.map((column) => readCell(records, column)));
        pieces.push(writeCsv(cells, { isContinued: true }));
    }
    return { count: rows.length, csv: pieces.join("") };
};
