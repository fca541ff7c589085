import { inBatches } from "../db/batches.js";
import { insertRows } from "../db/insertRows.js";
import { Groups } from "../groups.js";

/**
 * @typedef {object} Said What a source said of a place. A field is left out where the source was silent.
 * @property {string} [name]
 * @property {string} [address]
 * @property {{ lat: number, lng: number }} [spot]
 * @property {string} [county] The spot's, where the address does not give it
 * @property {string | null} [phone] Only a curator can say null, here and in `hours`
 * @property {string | null} [hours]
 * @property {{ state: "open" | "temporary" | "moved" | "permanent", until?: string }} [closure]
 * @property {true} [vanished] The source no longer lists the place
 * @property {true} [checked] A curator found the place right as it is
 */

/**
 * @typedef {object} Statement A row of `placeFacts`: all that one source said of one place at one time.
 * @property {string} placeId
 * @property {string} source
 * @property {"curator" | "list" | "export" | "awards" | "video" | "undone"} sourceKind
 * @property {Said} said
 * @property {number | null} observedAt The source's own date in Unix milliseconds, or null when it gave none
 * @property {number} storedAt
 * @property {string | null} [importId]
 * @property {string[]} [rowKeys] How the source's rows for this place are known again
 */

/** The source of what curators say. */
export const CURATOR = { source: "curator", sourceKind: "curator" };

/** The source of what release 1.0.0 imported from rows without ids, whose file it did not record. */
export const UNNAMED_SOURCE = "1.0.0";

/** What tells a statement's source from every other. */
export const sourceKey = ({ source, sourceKind }) => `${sourceKind} ${source}`;

/** Sorts statements as they were stored. */
export const inStoredOrder = (a, b) => a.storedAt - b.storedAt || (a.source > b.source) - (a.source < b.source);

/** A row of `placeFacts` as a `Statement`. */
export const toStatement = ({ placeId, source, sourceKind, said, rowKeys, observedAt, storedAt, importId }) => ({
    placeId,
    source,
    sourceKind,
    said: JSON.parse(said),
    rowKeys: rowKeys ? rowKeys.split("\n") : [],
    observedAt,
    storedAt,
    importId,
});

/** A `Statement` as its table holds it. */
const toStatementRow = ({ placeId, source, sourceKind, said, rowKeys = [], observedAt, storedAt, importId }) => ({
    placeId,
    source,
    sourceKind,
    said: JSON.stringify(said),
    rowKeys: rowKeys.join("\n"),
    observedAt,
    storedAt,
    importId: importId ?? null,
});

/**
 * The statements about some places, by `placeId`.
 * @param {import("kysely").Kysely} db
 * @param {string[]} placeIds
 */
export const readStatements = async (db, placeIds) => {
    const byPlace = new Groups();
    for await (const batch of inBatches(placeIds)) {
        const rows = await db.selectFrom("placeFacts").selectAll().where("placeId", "in", batch).execute();
        for (const row of rows) byPlace.add(row.placeId, toStatement(row));
    }
    return byPlace;
};

/**
 * Stores statements as they are. Their places must exist, and are not resolved again.
 * @param {import("kysely").Kysely} db
 * @param {Statement[]} statements
 */
export const insertStatements = async (db, statements) => {
    for await (const batch of inBatches(statements)) await insertRows(db, "placeFacts", batch.map(toStatementRow));
};
