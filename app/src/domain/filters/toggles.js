import { oncePer } from "../collections/memo.js";

// A toggle is a filter group with one value, `true`: "saved", say. What passes it depends on the diner.

const toFacet = oncePer((passes) => ({
    values: (items) => items.map(() => true),
    rows: (items) => items.map((item, row) => (passes(item) ? row : undefined)),
    compare: () => 0,
}));

/**
 * A source with some toggles before its own groups.
 * @param {import("../catalogue/sources.js").Source} source
 * @param {Record<string, (item: object) => boolean>} toggles By group
 * @returns {import("../catalogue/sources.js").Source}
 */
export const withToggles = (source, toggles) => {
    const names = Object.keys(toggles);
    return {
        ...source,
        facets: { ...source.facets, ...Object.fromEntries(names.map((name) => [name, toFacet(toggles[name])])) },
        groups: [...names, ...source.groups],
        toggles: names,
    };
};
