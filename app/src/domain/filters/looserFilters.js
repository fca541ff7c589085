import { itemsOf, select } from "./filters.js";

/**
 * @typedef {import("../catalogue/sources.js").Source} Source
 * @typedef {import("./filters.js").Filters} Filters
 */

const withoutGroups = (filters, groups) => ({ ...filters, ...Object.fromEntries(groups.map((group) => [group, []])) });

/**
 * @param {Source} source
 * @param {Filters} filters
 * @returns {Filters} With none of the source's groups chosen
 */
export const clearFilters = (source, filters) => withoutGroups(filters, source.groups);

/**
 * The filters less the groups that hide an item; the same object when none does.
 * @param {Source} source
 * @param {Filters} filters
 * @param {object} item One of the source's
 * @returns {Filters}
 */
export const filtersShowing = (source, filters, item) => {
    const hiding = source.groups.filter(
        (group) => !itemsOf(select(source, { [group]: filters[group] })).includes(item),
    );
    return hiding.length > 0 ? withoutGroups(filters, hiding) : filters;
};
