/**
 * Random choices that are the same for the same seed.
 * @param {number} seed
 */
export const seededRandom = (seed) => {
    let state = seed;
    // A counter, scrambled by MurmurHash3's finaliser.
    const word = () => {
        state = (state + 0x9e3779b9) | 0;
        const once = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
        const twice = Math.imul(once ^ (once >>> 13), 0xc2b2ae35);
        return (twice ^ (twice >>> 16)) >>> 0;
    };
    const fraction = () => word() / 2 ** 32;
    const below = (limit) => Math.floor(fraction() * limit);
    const hex = () => word().toString(16).padStart(8, "0");

    return {
        fraction,
        below,
        chance: (share) => fraction() < share,
        pick: (values) => values[below(values.length)],
        /** One of some items, each as likely as its `weight`. */
        weighted: (items) => {
            let left = fraction() * items.reduce((sum, { weight }) => sum + weight, 0);
            return items.find(({ weight }) => (left -= weight) < 0);
        },
        uuid: () => (hex() + hex() + hex() + hex()).replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12})/, "$1-$2-4$3-8$4-$5"),
    };
};
