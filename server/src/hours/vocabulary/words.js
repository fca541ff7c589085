const expand = (phrase) => {
    const choice = /\{([^{}]*)\}/.exec(phrase);
    if (!choice) return [phrase];
    return choice[1].split("|").flatMap((option) => expand(phrase.replace(choice[0], option)));
};

/**
 * Vocabulary entries of one kind. Phrases are parted by commas, and `{a|b|}` is a choice, so `{公|店}休` is two words.
 * They are written as the tokenizer folds text: in lower case, with half-width marks, and with 週 for 周.
 * @param {string} kind
 * @param {string} phrases
 * @param {object} [meaning] Copied to the token. `notBefore` is a sticky pattern that rules the word out.
 */
export const words = (kind, phrases, meaning = {}) =>
    phrases
        .trim()
        .split(/\s*,\s+/)
        .flatMap(expand)
        .map((word) => ({ word, kind, ...meaning }));

/**
 * Vocabulary entries for one-character marks.
 * @param {string} kind
 * @param {string} characters
 * @param {object} [meaning]
 */
export const marks = (kind, characters, meaning = {}) => [...characters].map((word) => ({ word, kind, ...meaning }));
