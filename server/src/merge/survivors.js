import { inBatches } from "../db/batches.js";

// The table `merges` maps each merged restaurant straight to the one that stands for it now.

/** The id that each of these restaurants was merged into, for those that were. */
export const findSurvivors = async (db, ids) => {
    const survivors = new Map();
    for await (const batch of inBatches(ids)) {
        const rows = await db.selectFrom("merges").selectAll().where("id", "in", batch).execute();
        for (const { id, intoId } of rows) survivors.set(id, intoId);
    }
    return survivors;
};

/** Records a merge, and gives the ids that had been merged into the loser, which now follow it. */
export const recordMerge = async (db, id, intoId) => {
    await db.deleteFrom("merges").where("id", "in", [id, intoId]).execute();
    const earlier = await db.updateTable("merges").set({ intoId }).where("intoId", "=", id).returning("id").execute();
    await db.insertInto("merges").values({ id, intoId }).execute();
    return earlier.map((row) => row.id);
};

/** Reverses `recordMerge`. */
export const forgetMerge = async (db, id, earlierIds) => {
    await db.deleteFrom("merges").where("id", "=", id).execute();
    for await (const ids of inBatches(earlierIds)) {
        await db.updateTable("merges").set({ intoId: id }).where("id", "in", ids).execute();
    }
};
