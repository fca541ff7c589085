import { IN_WORD, SEPARATOR } from "./folding.js";

// A hit's text is looked up from the first text of its block of 2^5 characters.
const BLOCK_BITS = 5;

/**
 * Many texts as one folded string. The engine scans that faster than JavaScript can build an index of it.
 * @param {import("./folding.js").Folded} folded
 */
export const createColumn = ({ text, joins }) => {
    const starts = [0];
    const firstInBlock = new Int32Array((text.length >> BLOCK_BITS) + 1);
    for (let end = text.indexOf(SEPARATOR), block = 0; end !== -1; end = text.indexOf(SEPARATOR, end + 1)) {
        while (block << BLOCK_BITS <= end) firstInBlock[block++] = starts.length - 1;
        starts.push(end + 1);
    }

    return {
        /**
         * The positions of the texts that have a folded word. Letters and numbers match only from their start.
         * @param {string} word
         */
        find: (word) => {
            const found = [];
            let hit = text.indexOf(word);
            while (hit !== -1) {
                let next = hit + 1;
                if (joins[hit] !== IN_WORD) {
                    let at = firstInBlock[hit >> BLOCK_BITS];
                    while (starts[at + 1] <= hit) at++;
                    found.push(at);
                    next = starts[at + 1];
                }
                hit = text.indexOf(word, next);
            }
            return found;
        },
        lengthAt: (at) => starts[at + 1] - starts[at] - 1,
        startsWith: (at, word) => text.startsWith(word, starts[at]),
    };
};

/** @typedef {ReturnType<typeof createColumn>} Column */
