const DEFAULT_ROOT_SIZE = 16;

/**
 * A length that grows with the browser's text size.
 * @param {number} size
 */
export const scaleText = (size) => `${size / DEFAULT_ROOT_SIZE}rem`;
