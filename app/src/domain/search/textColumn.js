// Many texts as one folded string. Folding and scanning it are then single calls into the engine, which is several
// times faster than a call for each text.
import { foldText } from "@foodmap/core/text";

// No stored text has this character, and folding leaves it alone.
const SEPARATOR = "\0";

/**
 * A query's words, folded.
 * @param {string} query
 */
export const wordsOf = (query) => foldText(query).replaceAll(SEPARATOR, " ").split(/\s+/).filter(Boolean);

/**
 * Gives a function that reports each text that has a folded word: its position in `texts`, whether the word starts it,
 * and whether the word is all of it.
 * @param {string[]} texts
 * @returns {(word: string, report: (at: number, isStart: boolean, isWhole: boolean) => void) => void}
 */
export const textColumn = (texts) => {
    const folded = foldText(texts.join(SEPARATOR)) + SEPARATOR;
    const { length } = texts;
    const starts = new Int32Array(length + 1);
    for (let at = 1, start = 0; at <= length; at++) starts[at] = start = folded.indexOf(SEPARATOR, start) + 1;

    return (word, report) => {
        let next = 0;
        for (let hit = folded.indexOf(word); hit !== -1 && next < length; hit = folded.indexOf(word, starts[next])) {
            while (starts[next] <= hit) next++;
            const isStart = hit === starts[next - 1];
            report(next - 1, isStart, isStart && hit + word.length + 1 === starts[next]);
        }
    };
};
