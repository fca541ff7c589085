import { CompiledQuery } from "kysely";
import { LRUCache } from "lru-cache";

// Building the SQL for 500 rows takes as long as running it, and every full batch of a table has the same.
const compiled = new LRUCache({ max: 100 });

const build = (db, table, rows, { key, replaced } = {}) => {
    const insert = db.insertInto(table).values(rows);
    if (!key) return insert;
    const takeNew = (eb) => Object.fromEntries(replaced.map((column) => [column, eb.ref(`excluded.${column}`)]));
    return insert.onConflict((conflict) => conflict.column(key).doUpdateSet(takeNew));
};

/**
 * Inserts one batch of rows.
 * @param {import("kysely").Kysely} db
 * @param {string} table
 * @param {object[]} rows All with the same columns in the same order, and none undefined
 * @param {{ key: string, replaced: string[] }} [upsert] The columns to replace in a row that has the same `key`
 */
export const insertRows = (db, table, rows, upsert) => {
    const shape = [
        db.getExecutor().adapter.constructor.name,
        table,
        rows.length,
        Object.keys(rows[0]),
        upsert?.replaced,
    ];
    const name = shape.join(" ");
    if (!compiled.has(name)) compiled.set(name, build(db, table, rows, upsert).compile().sql);
    const parameters = [];
    for (const row of rows) parameters.push(...Object.values(row));
    return db.executeQuery(CompiledQuery.raw(compiled.get(name), parameters));
};
