import { oncePer } from "../collections/memo.js";

/** A list's records by their `id`. */
export const recordsById = oncePer((records) => {
    const byId = new Map();
    records.forEach((record) => byId.set(record.id, record));
    return byId;
});

/** Recommendations or award entries, by their `restaurantId`. */
export const recordsByRestaurant = oncePer((records) => {
    const byRestaurant = new Map();
    records.forEach((record) => {
        const siblings = byRestaurant.get(record.restaurantId);
        if (siblings) siblings.push(record);
        else byRestaurant.set(record.restaurantId, [record]);
    });
    return byRestaurant;
});

/** The positions of a list's records, by their `id`. */
export const rowsById = oncePer((records) => {
    const rows = new Map();
    for (let row = 0, { length } = records; row < length; row++) rows.set(records[row].id, row);
    return rows;
});

/**
 * One field of every record.
 * @param {object[]} records
 * @param {string} field
 */
export const columnOf = (records, field) => records.map((record) => record[field]);
