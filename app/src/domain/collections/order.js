/**
 * The positions of `keys` from the lowest key up, ties in their first order. Each key and its position share one
 * number, so the engine's own numeric sort does the work: a comparator costs ten times as much without a JIT.
 * @param {ArrayLike<number>} keys Whole numbers from 0, under 2^53 / `keys.length`
 */
export const ascendingOrder = (keys) => {
    const { length } = keys;
    const packed = new Float64Array(length);
    for (let at = 0; at < length; at++) packed[at] = keys[at] * length + at;
    packed.sort();
    const order = new Int32Array(length);
    for (let at = 0; at < length; at++) order[at] = packed[at] % length;
    return order;
};

/**
 * The entries of a list at the given positions.
 * @template Entry
 * @param {ArrayLike<Entry>} list
 * @param {ArrayLike<number>} positions
 * @returns {Entry[]}
 */
export const pick = (list, positions) => {
    const { length } = positions;
    const picked = new Array(length);
    for (let at = 0; at < length; at++) picked[at] = list[positions[at]];
    return picked;
};

/**
 * Orders ISO dates, months and instants from the newest, with missing ones last.
 * @param {string | null} a
 * @param {string | null} b
 */
export const newestFirst = (a, b) => Number((a ?? "") < (b ?? "")) - Number((a ?? "") > (b ?? ""));
