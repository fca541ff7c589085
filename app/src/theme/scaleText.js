/**
 * A length that grows with the reader's text size. A phone scales font sizes by itself.
 * @param {number} size
 */
export const scaleText = (size) => size;
