const DEFAULT_ROOT_SIZE = 16;

/**
 * A length that grows with the browser's text size.
 * @param {number} size
 * @param {number} [most] The largest factor that it may grow by
 */
export const scaleText = (size, most) => {
    const scaled = `${size / DEFAULT_ROOT_SIZE}rem`;
    return most ? `min(${scaled}, ${size * most}px)` : scaled;
};
