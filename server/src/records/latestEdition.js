import { inBatches } from "../db/batches.js";
import { allRecords } from "./read.js";
import { storeRecords } from "./store.js";

const newestFirst = (a, b) => b.year - a.year || b.updatedAt.localeCompare(a.updatedAt);

/**
 * The edition that is being published with a year newer than the latest's, and so takes the flag. A curator who both
 * makes and publishes an edition by hand sets the flag by hand.
 * @param {object[]} stored Every edition, before the write
 * @param {object[]} written
 * @param {boolean} isImport
 */
export const newlyPublishedYear = (stored, written, isImport) => {
    const latestYear = stored.find(({ isLatest }) => isLatest)?.year ?? 0;
    const wasPublished = ({ id }) => stored.some((edition) => edition.id === id && edition.published);
    return written
        .filter((edition) => edition.published && !wasPublished(edition))
        .filter((edition) => isImport || !edition.correctedFields?.includes("year"))
        .sort((a, b) => b.year - a.year)
        .find(({ year }) => year > latestYear);
};

/**
 * Makes exactly one published edition the latest: the chosen one, else the one that is, else the newest.
 * @param {import("./write.js").Writing} writing
 * @param {string} [chosenId]
 */
export const settleLatestEdition = async (writing, chosenId) => {
    const editions = await allRecords(writing.db, "editions");
    const published = editions.filter((edition) => edition.published).sort(newestFirst);
    const latest =
        published.find(({ id }) => id === chosenId) ?? published.find(({ isLatest }) => isLatest) ?? published[0];

    const flipped = editions
        .filter((edition) => edition.isLatest !== (edition === latest))
        .map((edition) => ({ ...edition, isLatest: !edition.isLatest }));
    for await (const batch of inBatches(flipped)) await storeRecords(writing, "editions", batch);
};
