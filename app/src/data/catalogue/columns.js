// Records are stored a field at a time. Field names are then written once, and so is a value that many records share,
// which takes more than half off the text.

const packColumn = (column) => {
    const positions = new Map();
    const picks = column.map((value) => positions.get(value) ?? positions.set(value, positions.size).size - 1);
    return positions.size * 2 < column.length ? { values: Array.from(positions.keys()), picks } : { values: column };
};

/**
 * Flat records as compact text. A field that only some of them have reads back as null in the others.
 * @param {object[]} records
 */
export const packRecords = (records) => {
    const fields = Object.keys(Object.assign({}, ...records));
    const columns = fields.map((field) => ({ field, ...packColumn(records.map((record) => record[field] ?? null)) }));
    return JSON.stringify({ count: records.length, columns });
};

/**
 * The records that `packRecords` was given.
 * @param {string} text
 */
export const unpackRecords = (text) => {
    const { count, columns } = JSON.parse(text);
    // Copies of a parsed object have one compact shape from the start, and so are the quickest to fill in.
    const blank = JSON.parse(JSON.stringify(Object.fromEntries(columns.map(({ field }) => [field, null]))));
    const records = new Array(count);
    for (let row = 0; row < count; row++) {
        const record = (records[row] = { ...blank });
        for (let at = 0; at < columns.length; at++) {
            const { field, values, picks } = columns[at];
            record[field] = values[picks ? picks[row] : row];
        }
    }
    return records;
};
