// Sets of a source's rows, 32 to a word, so that combining filters takes a thirty-second of the steps.

/** @param {number} size How many rows the source has */
export const noRows = (size) => new Int32Array((size + 31) >> 5);

/**
 * @param {Int32Array} set Changed in place
 * @param {number} row
 */
export const addRow = (set, row) => {
    set[row >> 5] |= 1 << row;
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
