const FIRST_LETTER = 0x100;
const letters = new Map();

const letterOf = (kind) => {
    if (!letters.has(kind)) letters.set(kind, String.fromCharCode(FIRST_LETTER + letters.size));
    return letters.get(kind);
};

const compile = (pattern, names) =>
    pattern
        .replace(/\((?!\?)/g, "(?:")
        .replace(/[a-z]+/gi, (name) => (name in names ? `(?:${compile(names[name], names)})` : letterOf(name)))
        .replace(/\s/g, "");

/**
 * Makes one pass of the grammar. A pattern is a regular expression whose letters are token kinds,
 * such as `days comma? closed`. Going left to right, the first production that fits replaces its
 * tokens with what it builds; a token that none fits, or whose production returns null, is kept.
 * Every repeat in a pattern has a bound or cannot fail, which keeps the pass linear.
 * @param {Record<string, string>} names Patterns that other patterns use by name
 * @param {[string, (tokens: object[], previous?: object, next?: object) => object | object[] | null][]} productions
 * @returns {(tokens: import("../tokenize.js").Token[]) => import("../tokenize.js").Token[]}
 */
export const rewriter = (names, productions) => {
    const search = new RegExp(productions.map(([pattern]) => `(${compile(pattern, names)})`).join("|"), "g");
    return (tokens) => {
        let kinds = "";
        for (const { kind } of tokens) kinds += letterOf(kind);
        const rewritten = [];
        let done = 0;
        search.lastIndex = 0;
        for (let match; (match = search.exec(kinds));) {
            const [from, to] = [match.index, search.lastIndex];
            const [, build] = productions[match.indexOf(match[0], 1) - 1];
            const built = build(tokens.slice(from, to), tokens[from - 1], tokens[to]);
            if (built === null) {
                search.lastIndex = from + 1;
                continue;
            }
            while (done < from) rewritten.push(tokens[done++]);
            for (const meaning of Array.isArray(built) ? built : [built]) {
                rewritten.push({ kind: meaning.kind, start: tokens[from].start, end: tokens[to - 1].end, meaning });
            }
            done = to;
        }
        return done === 0 ? tokens : rewritten.concat(tokens.slice(done));
    };
};

/** The meanings of the tokens of the given kinds. */
export const allIn = (tokens, ...kinds) =>
    tokens.filter(({ kind }) => kinds.includes(kind)).map(({ meaning }) => meaning);

/** The meaning of the first token of the given kinds, if any. */
export const firstIn = (tokens, ...kinds) => tokens.find(({ kind }) => kinds.includes(kind))?.meaning;

/** Whether two tokens have nothing between them, not even a space. */
export const areJoined = (first, second) => first !== undefined && first.end === second?.start;
