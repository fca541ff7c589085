import { inBatches } from "../../db/batches.js";
import { saveRecords } from "../../records/save.js";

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
        // Sorted for the same reason as in `saveRecords`, which sees only one batch.
        for await (const ids of inBatches([...changed].sort())) {
            const batch = ids.map((id) => records[kind].get(id));
            await saveRecords(writing, kind, batch, { isImport: true });
            onProgress((done += ids.length), total);
        }
    }
    await sources.save(writing.db);
};
