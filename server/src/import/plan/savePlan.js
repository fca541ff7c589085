import { inBatches } from "../../db/batches.js";
import { addStatements, resolvePlaces } from "../../facts/savePlaces.js";
import { UNNAMED_SOURCE } from "../../facts/statements.js";
import { KINDS, pickFields } from "../../records/kinds.js";
import { findRecords } from "../../records/read.js";
import { saveRecords } from "../../records/save.js";
import { describeCreated, recordImport } from "../history.js";
import { isCorrected } from "./draft.js";
import { readSource } from "./rowFacts.js";
import { listSavedTogether } from "./saveRefreshes.js";

const adoptUnnamed = async (writing, plan) => {
    for await (const placeIds of inBatches(plan.directory.adoptedIds)) {
        await writing.db
            .updateTable("placeFacts")
            .set(readSource(plan, {}))
            .where("placeId", "in", placeIds)
            .where("source", "=", UNNAMED_SOURCE)
            .execute();
        await resolvePlaces(writing, placeIds);
    }
};

const applyPatches = async (writing, kind, patches, ids) => {
    const [records, changes] = [[], []];
    for (const stored of await findRecords(writing.db, kind, ids)) {
        const fields = Object.keys(patches.get(stored.id)).filter((field) => !isCorrected(stored, field));
        const after = pickFields(patches.get(stored.id), fields);
        // Publishing a winner also clears this flag, which an undo must set again.
        if (after.published && stored.publishesWithEdition) after.publishesWithEdition = false;
        records.push({ ...stored, ...after });
        changes.push({ id: stored.id, before: pickFields(stored, Object.keys(after)), after });
    }
    await saveRecords(writing, kind, records, { isImport: true });
    return changes;
};

/**
 * Writes what a plan changed, parents first, with the record of the import that an undo needs.
 * @param {import("../../records/write.js").Writing} writing
 * @param {import("./plan.js").Plan} plan
 * @param {object} details For the list of imports: its `credit` and its counts
 * @param {(done: number, total: number) => void} onProgress
 */
export const savePlan = async (writing, plan, details, onProgress) => {
    const { draft } = plan;
    const kinds = Object.keys(KINDS).filter((kind) => kind in draft.records);
    const statements = listSavedTogether(plan);
    const placeCount = new Set(statements.map(({ placeId }) => placeId)).size;
    const total = kinds.reduce((sum, kind) => sum + draft.createdIds[kind].size + draft.patches[kind].size, placeCount);
    let done = 0;
    const advance = (count) => onProgress((done += count), total);

    const recordChanges = await recordImport(writing, {
        id: plan.importId,
        kind: plan.kind,
        source: plan.source,
        ...details,
    });
    await adoptUnnamed(writing, plan);
    await addStatements(writing, statements, advance);
    for (const kind of kinds) {
        // Sorted for the same reason as in `saveRecords`, which sees only one batch.
        for await (const ids of inBatches([...draft.createdIds[kind]].sort())) {
            const records = ids.map((id) => draft.records[kind].get(id));
            await saveRecords(writing, kind, records, { isImport: true });
            await recordChanges(
                kind,
                "created",
                records.map((record) => describeCreated(kind, record)),
            );
            advance(ids.length);
        }
        for await (const ids of inBatches([...draft.patches[kind].keys()])) {
            await recordChanges(kind, "updated", await applyPatches(writing, kind, draft.patches[kind], ids));
            advance(ids.length);
        }
    }
};
