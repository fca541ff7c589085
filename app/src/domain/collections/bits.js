// Sets of a source's rows, 32 to a word, so that combining filters takes a thirty-second of the steps.

/** @param {number} size How many rows the source has */
export const noRows = (size) => new Int32Array((size + 31) >> 5);

/**
 * For each value, the set of the rows that have it.
 * @template Value
 * @param {Value[]} values
 * @param {(number | undefined)[]} rows The row that has each of `values`, if any
 * @param {number} size How many rows the source has
 * @returns {Map<Value, Int32Array>}
 */
export const setsOf = (values, rows, size) => {
    const sets = new Map();
    for (let at = 0, { length } = values; at < length; at++) {
        const row = rows[at];
        if (row === undefined) continue;
        let set = sets.get(values[at]);
        if (set === undefined) sets.set(values[at], (set = noRows(size)));
        set[row >> 5] |= 1 << row;
    }
    return sets;
};

/**
 * @param {Int32Array} a
 * @param {Int32Array} b
 */
export const either = (a, b) => {
    const set = a.slice();
    for (let word = set.length - 1; word >= 0; word--) set[word] |= b[word];
    return set;
};

/**
 * @param {Int32Array} a
 * @param {Int32Array} b
 */
export const both = (a, b) => {
    const set = a.slice();
    for (let word = set.length - 1; word >= 0; word--) set[word] &= b[word];
    return set;
};

/** @param {Int32Array} set */
export const sizeOf = (set) => {
    let size = 0;
    for (let word = set.length - 1; word >= 0; word--) {
        for (let bits = set[word]; bits !== 0; bits &= bits - 1) size++;
    }
    return size;
};

/**
 * The rows in a set, ascending.
 * @param {Int32Array} set
 */
export const rowsOf = (set) => {
    const { clz32 } = Math;
    const rows = [];
    let count = 0;
    for (let word = 0, { length } = set; word < length; word++) {
        const lastRow = word * 32 + 31;
        for (let bits = set[word]; bits !== 0; bits &= bits - 1) rows[count++] = lastRow - clz32(bits & -bits);
    }
    return rows;
};
