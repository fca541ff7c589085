import { nameKey } from "../../places/names.js";
import { excerpt } from "../errors.js";
import { refusal } from "./problems.js";
import { decidePublished } from "./publishing.js";

const findEdition = ({ draft, isExport }, { editionId, year, title, guide }) => {
    const { editions } = draft.records;
    if (editions.get(editionId)?.year === year) return editions.get(editionId);
    const isNew = ({ id }) => draft.createdIds.editions.has(id);
    // An export tells two editions of one name apart by their ids.
    const ofYear = [...editions.values()].filter((edition) => edition.year === year && !(editionId && isNew(edition)));
    const ofGuide = ofYear.filter((edition) => nameKey(edition.guide ?? "") === nameKey(guide ?? ""));
    const candidates = guide || isExport || ofGuide.length > 0 ? ofGuide : ofYear;
    const titled = [...candidates, ...ofYear.filter((edition) => !guide || !edition.guide)].find(
        (edition) => edition.title === (title ?? (guide && `${guide} ${year}`)),
    );
    // A file may hold two editions of one year. Otherwise a guide's only edition is the one, whatever it is called now.
    if (titled || candidates.every((edition) => title && isNew(edition))) return titled;
    if (candidates.length === 1) return candidates[0];
    throw refusal("severalEditions", { year, titles: candidates.map((edition) => `"${excerpt(edition.title)}"`) });
};

/**
 * Stages the edition that an award row is in, and gives it as it will be.
 * @param {import("./plan.js").Plan} plan
 * @param {import("../rows.js").Item} item
 */
export const stageEdition = (plan, item) => {
    const { draft, options } = plan;
    const {
        year = options.year,
        guide = options.guide,
        editionId,
        editionTitle: title,
        editionPublished,
    } = item.values;
    if (!year) throw refusal("rowYearMissing");
    const stored = findEdition(plan, { editionId, year, title, guide });
    const published = decidePublished(plan, item, { cell: editionPublished, stored });
    if (stored) return draft.update("editions", stored, { published, guide: stored.guide ?? guide });
    return draft.create("editions", {
        id: draft.records.editions.has(editionId) ? undefined : editionId,
        year,
        guide,
        title: title ?? (guide ? `${guide} ${year}` : String(year)),
        published: Boolean(published),
    });
};
