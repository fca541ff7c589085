import { setTimeout as sleep } from "node:timers/promises";
import { BATCH_SIZE, inBatches } from "../../db/batches.js";
import { addStatements } from "../../facts/savePlaces.js";
import { write } from "../../records/write.js";

// Long enough for a writer in another process, which polls SQLite's lock, to take it.
const PAUSE_MS = 30;
const BATCHES_BETWEEN_PAUSES = 2;

// Saving a later date for every place of a large source at once would hold other writers up.
const listDeferred = ({ directory: { refreshes } }) => (refreshes.length > BATCH_SIZE ? refreshes : []);

/** The statements that are saved in the import's own write. */
export const listSavedTogether = (plan) => {
    const { added, refreshes } = plan.directory;
    return listDeferred(plan).length > 0 ? added : [...added, ...refreshes];
};

const saveBatch = async (writing, importId, statements) => {
    const { db } = writing;
    const imported = await db.selectFrom("imports").select("undoneAt").where("id", "=", importId).executeTakeFirst();
    if (imported?.undoneAt !== null) return;
    const placeIds = statements.map(({ placeId }) => placeId);
    const places = await db.selectFrom("places").select("placeId").where("placeId", "in", placeIds).execute();
    const remaining = new Set(places.map(({ placeId }) => placeId));
    await addStatements(
        writing,
        statements.filter(({ placeId }) => remaining.has(placeId)),
    );
};

/**
 * Saves the other statements, which change only a date, in short writes after the import's own. If it is interrupted, some
 * hours keep their earlier date until the next import.
 * @param {Parameters<typeof write>[0]} context
 * @param {import("./plan.js").Plan} plan Already saved
 * @param {(done: number, total: number) => void} onProgress
 */
export const saveRefreshes = async (context, plan, onProgress) => {
    const refreshes = listDeferred(plan);
    let done = 0;
    for await (const batch of inBatches(refreshes.toSorted((a, b) => (a.placeId < b.placeId ? -1 : 1)))) {
        if (done % (BATCH_SIZE * BATCHES_BETWEEN_PAUSES) === 0) await sleep(PAUSE_MS);
        await write(context, (writing) => saveBatch(writing, plan.importId, batch));
        onProgress((done += batch.length), refreshes.length);
    }
};
