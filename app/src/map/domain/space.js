// Boxes are filed by the horizontal bands that they cross, so that a test looks only at its neighbours.
const BAND_BITS = 5;

/** The room that is taken on a screen. Boxes are in points from a corner, and may start a little before it. */
export const createSpace = () => {
    const bands = [];
    return {
        /** @param {unknown} owner Is not in its own way */
        take: (owner, left, top, right, bottom) => {
            const box = { owner, left, top, right, bottom };
            for (let band = top < 0 ? 0 : top >> BAND_BITS, last = bottom >> BAND_BITS; band <= last; band++) {
                (bands[band] ??= []).push(box);
            }
        },

        isFree: (owner, left, top, right, bottom) => {
            for (let band = top < 0 ? 0 : top >> BAND_BITS, last = bottom >> BAND_BITS; band <= last; band++) {
                const boxes = bands[band];
                if (boxes === undefined) continue;
                for (let at = boxes.length - 1; at >= 0; at--) {
                    const box = boxes[at];
                    if (box.left >= right || box.right <= left || box.top >= bottom || box.bottom <= top) continue;
                    if (box.owner !== owner) return false;
                }
            }
            return true;
        },
    };
};
