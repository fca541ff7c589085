import { CATEGORY_LABELS } from "../../../../core/src/labels.js";
import { UNNAMED_SOURCE } from "../../facts/statements.js";
import { wordKey } from "../cells/plain.js";
import { excerpt } from "../errors.js";
import { isCorrected } from "./draft.js";
import { stageEdition } from "./editions.js";
import { refusal, warn, warnOfCuratorFields } from "./problems.js";
import { stageRestaurant } from "./stageRestaurant.js";
import { unplacedStager } from "./unplacedWinners.js";

const identifyEntry = ({ editionId, restaurantId }) => `${editionId} ${restaurantId}`;
const labelCategory = ({ category, categoryLabel }) =>
    categoryLabel ? { en: excerpt(categoryLabel), zh: excerpt(categoryLabel) } : CATEGORY_LABELS[category];

// A list may correct itself. Any other would overwrite another guide's categories.
const mayReplaceCategory = ({ options, isExport, directory, source }, { placeId, rowKey }) =>
    options.replaceCategories ||
    isExport ||
    directory
        .listStatements(placeId)
        .some((each) => each.source === source || (each.source === UNNAMED_SOURCE && each.rowKeys.includes(rowKey)));

// A draft edition changes nothing that a diner sees.
const isShownToDiners = ({ restaurantsAt, draft }, placeId) =>
    restaurantsAt
        .of(placeId)
        .some((id) => !draft.createdIds.restaurants.has(id) && draft.records.restaurants.get(id).published);

/**
 * Makes the function that stages a row of award winners: its edition, and its place, restaurant and entry, or else an
 * unplaced winner.
 * @param {import("./plan.js").Plan} plan
 */
export const awardStager = (plan) => {
    const { draft, options } = plan;
    const unplaced = unplacedStager(plan);
    const entries = new Map([...draft.records.awardEntries.values()].map((entry) => [identifyEntry(entry), { entry }]));
    const winners = [...draft.records.awardEntries.values(), ...draft.records.unplacedWinners.values()];
    const labels = new Map(winners.map(({ categoryLabel }) => [wordKey(categoryLabel ?? ""), categoryLabel]));
    // Each label is a filter value, so "Bib Gourmand" and "bib gourmand" must not become two.
    const respell = (label) => (label && wordKey(label) && labels.get(wordKey(label))) || label;

    const updateEntry = (item, edition, { entry: stored, row }) => {
        const { category, categoryLabel: label, dish } = item.values;
        const fields = { category, categoryLabel: stored.categoryLabel === label ? label : respell(label), dish };
        const differs = category && labelCategory(fields).en !== labelCategory(stored).en;
        if (row && differs) throw refusal("sameWinnerOtherCategory", { row, category: labelCategory(stored) });
        if (row) {
            warn(item, "sameWinner", { row });
            return stored;
        }
        // A category and its label are one choice.
        if (differs && (isCorrected(stored, "category") || isCorrected(stored, "categoryLabel"))) {
            warnOfCuratorFields(item, ["category"]);
            return draft.update("awardEntries", stored, { dish });
        }
        if (differs) warn(item, "categoryReplaced", { category: labelCategory(stored) });
        if (differs && !mayReplaceCategory(plan, item))
            plan.categoryClashes.push({ edition: edition.title, name: item.name });
        return draft.update("awardEntries", stored, fields);
    };

    const stageEntry = (item, edition, restaurant) => {
        const { category = "other", categoryLabel, dish } = item.values;
        const ids = { editionId: edition.id, restaurantId: restaurant.id };
        const listed = entries.get(identifyEntry(ids));
        // An entry has no flag of its own: it shows as soon as its edition and its restaurant do.
        if (!listed && !options.publish && edition.published && restaurant.published) throw refusal("winnerWouldShow");
        const entry = listed
            ? updateEntry(item, edition, listed)
            : draft.create("awardEntries", { ...ids, category, categoryLabel: respell(categoryLabel), dish });
        draft.whenKept(() => entries.set(identifyEntry(ids), { entry, row: listed?.row ?? item.number }));
        return entry;
    };

    const stageWinner = (item, edition) => {
        const placed = item.values.lat === undefined && !item.values.placeId && unplaced.findRestaurant(edition, item);
        if (placed) {
            Object.assign(item, { placeId: placed.placeId, restaurantId: placed.id, detail: placed.address });
            return stageEntry(item, edition, placed);
        }
        const { category, categoryLabel, hours, closure, priceLevel } = item.values;
        if (!item.placeId) return unplaced.stage(edition, item, { category, categoryLabel: respell(categoryLabel) });

        const isLeftAlone = !edition.published && !plan.isExport && isShownToDiners(plan, item.placeId);
        const { restaurant } = stageRestaurant(plan, item, { isLeftAlone });
        if (isLeftAlone && (hours || closure || (priceLevel ?? restaurant.priceLevel) !== restaurant.priceLevel)) {
            warn(item, "keptFromDraft");
        }
        unplaced.markPlaced(edition, item, restaurant);
        return stageEntry(item, edition, restaurant);
    };

    return (item) => {
        const edition = stageEdition(plan, item);
        const winner = stageWinner(item, edition);
        item.detail = [`${edition.year} ${labelCategory(winner).en}`, item.detail].filter(Boolean).join(" · ");
        if (winner.categoryLabel) draft.whenKept(() => labels.set(wordKey(winner.categoryLabel), winner.categoryLabel));
    };
};
