import { CATEGORY_LABELS } from "../../../../core/src/labels.js";
import { wordKey } from "../cells/plain.js";
import { quoted, RowRefusal } from "../errors.js";
import { correctedFieldsOf } from "./draft.js";
import { checkStaysUnseen, publishing } from "./publishing.js";
import { stageRestaurant } from "./stageRestaurant.js";

const seatOf = ({ editionId, restaurantId }) => `${editionId} ${restaurantId}`;
const categoryOf = ({ category, categoryLabel }) => categoryLabel ?? CATEGORY_LABELS[category].en;

const findEdition = ({ draft }, year, title) => {
    const ofYear = [...draft.records.editions.values()].filter((edition) => edition.year === year);
    const titled = ofYear.find((edition) => edition.title === title);
    // A file may hold two editions of one year. Otherwise a year's only edition is the one, whatever it is called now.
    if (titled || ofYear.every((edition) => title && !edition.updatedAt)) return titled;
    if (ofYear.length === 1) return ofYear[0];
    const titles = ofYear.map((edition) => quoted(edition.title)).join(", ");
    throw new RowRefusal(`${year} has several editions: ${titles}. Name one in an editionTitle column.`);
};

const stageEdition = (plan, { year = plan.options.year, editionTitle, editionPublished }) => {
    const { draft } = plan;
    if (!year) throw new RowRefusal("The year is missing. Fill it in, or give a year for the file (--year).");
    const stored = findEdition(plan, year, editionTitle);
    const published = publishing(plan, editionPublished);
    return stored
        ? draft.update("editions", stored, { published })
        : draft.create("editions", { year, title: editionTitle ?? String(year), published: Boolean(published) });
};

/**
 * Makes the function that stages a row of award winners: its edition, place, restaurant and entry.
 * @param {import("./plan.js").Plan} plan
 */
export const awardStager = (plan) => {
    const { draft } = plan;
    const entries = [...draft.records.awardEntries.values()];
    const seats = new Map(entries.map((entry) => [seatOf(entry), { entry }]));
    const labels = new Map(entries.map(({ categoryLabel }) => [wordKey(categoryLabel ?? ""), categoryLabel]));
    // Each label is a filter value, so "Bib Gourmand" and "bib gourmand" must not become two.
    const usualSpelling = (label) => (label && wordKey(label) && labels.get(wordKey(label))) || label;

    const stageEntry = (item, seat, { entry: stored, number } = {}) => {
        const { category, categoryLabel: label, dish } = item.values;
        const categoryLabel = stored?.categoryLabel === label ? label : usualSpelling(label);
        const fields = { ...seat, category, categoryLabel, dish };
        if (!stored) return draft.create("awardEntries", { ...fields, category: category ?? "other" });
        const differs = category && categoryOf(fields) !== categoryOf(stored);
        if (number && differs) {
            throw new RowRefusal(
                `Row ${number} already has it as ${quoted(categoryOf(stored))}, and an edition lists a restaurant once.`,
            );
        }
        if (number) {
            item.warnings.push(`It is the same winner as row ${number}.`);
            return stored;
        }
        // A category and its label are one choice.
        if (differs && correctedFieldsOf(stored).some((field) => field.startsWith("category"))) {
            item.warnings.push("Kept what a curator set: category.");
            return draft.update("awardEntries", stored, { dish });
        }
        if (differs)
            item.warnings.push(
                `Its category was ${quoted(categoryOf(stored))}, and an edition lists a restaurant once.`,
            );
        return draft.update("awardEntries", stored, fields);
    };

    return (item) => {
        const edition = stageEdition(plan, item.values);
        const { restaurant } = stageRestaurant(plan, item);
        const seat = { editionId: edition.id, restaurantId: restaurant.id };
        const taken = seats.get(seatOf(seat));
        const entry = stageEntry(item, seat, taken);
        if (!taken) checkStaysUnseen(plan, { edition, restaurant });
        item.detail = `${edition.year} ${categoryOf(entry)} · ${item.detail}`;
        draft.whenKept(() => {
            seats.set(seatOf(seat), { entry, number: taken?.number ?? item.number });
            if (entry.categoryLabel) labels.set(wordKey(entry.categoryLabel), entry.categoryLabel);
        });
    };
};
