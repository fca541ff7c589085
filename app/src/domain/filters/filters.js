import { both, either, noRows, rowsOf, setsOf, sizeOf } from "../collections/bits.js";
import { oncePer } from "../collections/memo.js";
import { pick } from "../collections/order.js";

/**
 * @typedef {import("../catalogue/sources.js").Source} Source
 * @typedef {Record<string, (string | number)[]>} Filters The values chosen in each group
 * @typedef {{ source: Source, rows: number[], count: number }} Selection Some of a source's rows, ascending
 */

const createSelection = (source, rows) => ({ source, rows, count: rows.length });

const everything = oncePer((source) =>
    createSelection(
        source,
        source.items.map((_, row) => row),
    ),
);

const indexGroup = (source, group) => {
    const { items, facets } = source;
    const { values, rows } = facets[group];
    return setsOf(values(items), rows?.(items) ?? everything(source).rows, items.length);
};

// Kept by the items, which a source shares with its copy that has toggles.
const indexedFacets = oncePer(() => new WeakMap());

const setsByValue = (source, group) => {
    const [indexed, facet] = [indexedFacets(source.items), source.facets[group]];
    if (!indexed.has(facet)) indexed.set(facet, indexGroup(source, group));
    return indexed.get(facet);
};

const activeGroups = (source, filters) => source.groups.filter((group) => filters[group]?.length > 0);

/** The set of rows that pass, or undefined when nothing is chosen. */
const passing = (source, filters) => {
    const none = noRows(source.items.length);
    const sets = activeGroups(source, filters).map((group) =>
        filters[group].map((value) => setsByValue(source, group).get(value) ?? none).reduce(either),
    );
    return sets.length > 0 ? sets.reduce(both) : undefined;
};

const clearing = (filters, group) => ({ ...filters, [group]: [] });

/**
 * The items that have one of the chosen values in every group that has any.
 * @param {Source} source
 * @param {Filters} filters
 * @returns {Selection}
 */
export const select = (source, filters) => {
    const set = passing(source, filters);
    return set ? createSelection(source, rowsOf(set)) : everything(source);
};

/** @param {Selection} selection */
export const itemsOf = ({ source, rows }) => pick(source.items, rows);

/**
 * A selection less some items; the same selection when it has none of them.
 * @param {Selection} selection
 * @param {(item: object) => boolean} isUnwanted
 * @returns {Selection}
 */
export const without = (selection, isUnwanted) => {
    const { source, rows } = selection;
    const kept = rows.filter((row) => !isUnwanted(source.items[row]));
    return kept.length === rows.length ? selection : createSelection(source, kept);
};

/**
 * The values that a source's items have in a group, in the order that they are shown.
 * @param {Source} source
 * @param {string} group
 */
export const valuesOf = (source, group) => [...setsByValue(source, group).keys()].sort(source.facets[group].compare);

/**
 * For each group and value, how many items would match if it were the only choice in its group.
 * @param {Source} source
 * @param {Filters} filters
 * @returns {Record<string, Record<string, number>>}
 */
export const countValues = (source, filters) => {
    const countGroup = (group) => {
        const others = passing(source, clearing(filters, group));
        const counts = Object.fromEntries((filters[group] ?? []).map((value) => [value, 0]));
        setsByValue(source, group).forEach((set, value) => {
            counts[value] = sizeOf(others ? both(set, others) : set);
        });
        return counts;
    };
    return Object.fromEntries(source.groups.map((group) => [group, countGroup(group)]));
};

/**
 * The group whose removal brings back the most, or undefined when removing any one brings back nothing.
 * @param {Source} source
 * @param {Filters} filters
 * @returns {{ group: string, count: number, filters: Filters } | undefined}
 */
export const bestRemoval = (source, filters) => {
    const countNow = select(source, filters).count;
    return activeGroups(source, filters)
        .map((group) => {
            const rest = clearing(filters, group);
            return { group, count: select(source, rest).count, filters: rest };
        })
        .filter(({ count }) => count > countNow)
        .sort((a, b) => b.count - a.count)[0];
};

/**
 * @param {Filters} filters
 * @param {string} group
 * @param {string | number} value
 * @returns {Filters}
 */
export const toggleValue = (filters, group, value) => {
    const chosen = filters[group] ?? [];
    return { ...filters, [group]: chosen.includes(value) ? chosen.filter((one) => one !== value) : [...chosen, value] };
};
