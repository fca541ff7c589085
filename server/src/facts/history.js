import { inStoredOrder, sourceKey } from "./statements.js";

/**
 * @typedef {object} Fact One value of one field, from a statement that changed it or gave it a later date.
 * @property {unknown} value
 * @property {string} source
 * @property {import("./statements.js").Statement["sourceKind"]} sourceKind
 * @property {number | null} observedAt
 * @property {number} storedAt
 * @property {number} rank The time as of which it counts against other sources. 0 when nothing is known
 */

/** Whether two values of one field are equal. */
export const isSameValue = (a, b) =>
    a === b || (a instanceof Object && b instanceof Object && JSON.stringify(a) === JSON.stringify(b));

/** Whether both have dates, and the first's is earlier. */
export const isOlder = (a, b) => a.observedAt !== null && b.observedAt !== null && a.observedAt < b.observedAt;

const isRepeat = (value, observedAt, fact) =>
    isSameValue(value, fact.value) && (observedAt ?? 0) <= (fact.observedAt ?? 0);

/**
 * What the statements say about one field, in the order stored and without repeats.
 * @param {import("./statements.js").Statement[]} statements In the order stored
 * @param {keyof import("./statements.js").Said} field
 * @returns {Fact[]}
 */
export const listFacts = (statements, field) => {
    const facts = [];
    const latest = statements.length > 1 ? new Map() : undefined;
    for (const statement of statements) {
        const { said, source, sourceKind, observedAt, storedAt } = statement;
        const value = said[field];
        if (value === undefined) continue;
        const previous = latest?.get(sourceKey(statement));
        if (previous && isRepeat(value, observedAt, previous)) continue;
        // An export's row is stored only where someone edited it, so it is a change too.
        const isChange = previous || sourceKind === "export";
        const fact = { value, source, sourceKind, observedAt, storedAt, rank: observedAt ?? (isChange ? storedAt : 0) };
        facts.push(fact);
        if (!previous || !isOlder(fact, previous)) latest?.set(sourceKey(fact), fact);
    }
    return facts;
};

/**
 * The fact that each source stands by: its latest by date, else the last stored. In the order stored.
 * @param {Fact[]} facts
 */
export const latestBySource = (facts) => {
    if (facts.length < 2) return facts;
    const latest = new Map();
    for (const fact of facts) {
        const previous = latest.get(sourceKey(fact));
        if (!previous || !isOlder(fact, previous)) latest.set(sourceKey(fact), fact);
    }
    return [...latest.values()].sort(inStoredOrder);
};

const isNewValue = (value, statement, facts) => {
    const [latest] = latestBySource(facts);
    const known = latest && isOlder(statement, latest) ? facts : latest ? [latest] : [];
    return !known.some((fact) => isRepeat(value, statement.observedAt, fact));
};

/**
 * Whether a statement adds anything to its source's earlier ones about the place.
 * @param {import("./statements.js").Statement} statement
 * @param {import("./statements.js").Statement[]} earlier In the order stored
 */
export const saysAnythingNew = (statement, earlier) =>
    Object.entries(statement.said).some(
        ([field, value]) => value !== undefined && isNewValue(value, statement, listFacts(earlier, field)),
    );

/**
 * The statement by which a source dropped the place, unless it has listed it since.
 * @param {import("./statements.js").Statement[]} own One source's, in the order stored
 */
export const findVanishing = (own) => latestBySource(own).find(({ said }) => said.vanished);
