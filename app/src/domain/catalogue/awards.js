import { foldText } from "@foodmap/core/text";
import { oncePer, untilChanged } from "../collections/memo.js";
import { categoryOf } from "./sources.js";

// Years are compared within one guide. Editions that name no guide are one guide together.
const readGuide = ({ guide }) => foldText(guide ?? "");

const indexYears = untilChanged((editions, awardEntries, unplacedWinners) => {
    const byGuide = new Map();
    const byEdition = new Map();
    for (const edition of editions) {
        const guide = readGuide(edition);
        if (!byGuide.has(guide)) byGuide.set(guide, new Map());
        const years = byGuide.get(guide);
        if (!years.has(edition.year)) years.set(edition.year, { ids: new Set(), unplaced: new Map() });
        byEdition.set(edition.id, years.get(edition.year));
    }
    awardEntries.forEach(({ editionId, restaurantId }) => byEdition.get(editionId)?.ids.add(restaurantId));
    unplacedWinners.forEach(({ editionId, name, county }) => {
        const unplaced = byEdition.get(editionId)?.unplaced;
        unplaced?.set(name, [...(unplaced.get(name) ?? []), county]);
    });
    return byGuide;
});

const listYears = ({ editions, awardEntries, unplacedWinners }, edition) =>
    indexYears(editions, awardEntries, unplacedWinners).get(readGuide(edition));

/** A winner that had no place that year is known by its name and county. */
const hasWon = (year, { id, name, county }) =>
    year.ids.has(id) || (year.unplaced.get(name)?.some((other) => !other || !county || other === county) ?? false);

/**
 * Gives the test for a winner that the guide's edition before did not have, or undefined in a guide's first year.
 * @param {object} catalogue
 * @param {object} edition
 * @returns {((winner: object) => boolean) | undefined}
 */
export const createNewWinnerTest = (catalogue, edition) => {
    const years = listYears(catalogue, edition);
    const before = years.get(Math.max(...[...years.keys()].filter((year) => year < edition.year)));
    return before && ((winner) => !hasWon(before, winner));
};

/**
 * How many years in a row a restaurant has won in one guide, up to an edition.
 * @param {object} catalogue
 * @param {object} restaurant
 * @param {object} edition
 */
export const countYearsInARow = (catalogue, restaurant, edition) => {
    const years = listYears(catalogue, edition);
    let count = 0;
    while (years.has(edition.year - count) && hasWon(years.get(edition.year - count), restaurant)) count++;
    return count;
};

/**
 * An edition as its guide and year, such as "Bowl Awards 2027".
 * @param {{ guide?: string | null, title: string, year: number }} edition
 */
export const nameEdition = ({ guide, title, year }) => {
    const name = guide ?? title;
    return name.includes(year) ? name : `${name} ${year}`;
};

/** The categories that curators have defined, in a fixed order. */
export const listCustomCategories = oncePer((awardEntries) =>
    [...new Set(awardEntries.filter(({ categoryLabel }) => categoryLabel).map(categoryOf))].sort(),
);

/**
 * An edition's winners with no place that pass the filters. Their price and hours are unknown, and none can be saved.
 * @param {object} catalogue
 * @param {object} edition
 * @param {import("../filters/filters.js").Filters} filters
 */
export const listUnplacedWinners = (catalogue, edition, filters) => {
    const isChosen = (group) => filters[group]?.length > 0;
    const passes = (group, value) => !isChosen(group) || filters[group].includes(value);
    if (isChosen("price") || isChosen("saved")) return [];

    const isNew = isChosen("newThisYear") && createNewWinnerTest(catalogue, edition);
    return catalogue.unplacedWinners.filter(
        (winner) =>
            winner.editionId === edition.id &&
            passes("category", categoryOf(winner)) &&
            passes("county", winner.county) &&
            (!isNew || isNew(winner)),
    );
};
