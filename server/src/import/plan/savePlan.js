import { inBatches } from "../../db/batches.js";
import { saveRecords } from "../../records/save.js";

// A newer year becomes the latest when it is published. Any other keeps or lacks the flag as before.
const withLatest = (changed, editions) => {
    const latestYear = [...editions.values()].find(({ isLatest }) => isLatest)?.year ?? 0;
    const newestYear = Math.max(latestYear, ...changed.filter(({ published }) => published).map(({ year }) => year));
    const isNewer = ({ published, year }) => published && year === newestYear && year > latestYear;
    return changed.map((edition) => ({ ...edition, isLatest: isNewer(edition) || undefined }));
};

/**
 * Writes what a plan changed, parents first.
 * @param {import("../../records/write.js").Writing} writing
 * @param {import("./plan.js").Plan} plan
 * @param {(done: number, total: number) => void} onProgress
 */
export const savePlan = async (writing, { draft: { records, changedIds }, sources }, onProgress) => {
    const total = Object.values(changedIds).reduce((sum, ids) => sum + ids.size, 0);
    let done = 0;
    for (const [kind, changed] of Object.entries(changedIds)) {
        for await (const ids of inBatches([...changed])) {
            const batch = ids.map((id) => records[kind].get(id));
            await saveRecords(writing, kind, kind === "editions" ? withLatest(batch, records.editions) : batch);
            onProgress((done += ids.length), total);
        }
    }
    await sources.save(writing.db);
};
