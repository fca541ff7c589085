// A video without chapter times has only the order of its description. Its recommendations keep that order in their
// ids, which share a random start and end with their position.
const POSITION_DIGITS = 6;

/**
 * What the ids of one series share.
 * @param {string} id
 */
export const readSeries = (id) => id.slice(0, -POSITION_DIGITS);

/**
 * A UUID that sorts at a position among those made from the same one.
 * @param {string} uuid
 * @param {number} position
 */
export const makeOrderedId = (uuid, position) =>
    readSeries(uuid) + position.toString(16).padStart(POSITION_DIGITS, "0");
