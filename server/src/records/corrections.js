import { inBatches } from "../db/batches.js";

// Which fields of a catalogue record a curator has set, so that an import leaves them alone. They are kept beside the
// record and not in it, since diners get the record. A place is never sent to diners, and carries its own.

const correctionsIn = async (query) => {
    const rows = await query.select(["id", "correctedFields"]).where("correctedFields", "!=", "[]").execute();
    return new Map(rows.map(({ id, correctedFields }) => [id, JSON.parse(correctedFields)]));
};

/**
 * The corrected fields of every record of a kind that has any, by id.
 * @param {import("kysely").Kysely} db
 * @param {string} kind One of `CATALOGUE_KINDS`
 * @returns {Promise<Map<string, string[]>>}
 */
export const allCorrections = (db, kind) => correctionsIn(db.selectFrom(kind));

/**
 * Adds to the fields that a curator has set on some records.
 * @param {import("kysely").Kysely} db
 * @param {string} kind One of `CATALOGUE_KINDS`
 * @param {string[]} ids
 * @param {string[]} fields
 */
export const noteCorrections = async (db, kind, ids, fields) => {
    for await (const batch of inBatches(fields.length > 0 ? ids : [])) {
        const earlier = await correctionsIn(db.selectFrom(kind).where("id", "in", batch));
        const idsByValue = new Map();
        for (const id of batch) {
            const value = JSON.stringify([...new Set([...(earlier.get(id) ?? []), ...fields])]);
            idsByValue.set(value, [...(idsByValue.get(value) ?? []), id]);
        }
        for (const [correctedFields, alike] of idsByValue) {
            await db.updateTable(kind).set({ correctedFields }).where("id", "in", alike).execute();
        }
    }
};
