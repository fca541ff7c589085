import { inBatches } from "../db/batches.js";
import { KINDS } from "./kinds.js";

// Every change in what diners see is recorded here: `syncedAt` for a record to fetch, a `removals` row for one to drop.
// Only a record that they could see is ever removed, so one that was never published leaves no trace.

const isShown = (kind) => (eb) => {
    const { isPublishable, shownWith, references } = KINDS[kind];
    const parentIsPublished = (field) =>
        eb.exists(
            eb
                .selectFrom(`${references[field]} as parent`)
                .select("parent.id")
                .whereRef("parent.id", "=", `${kind}.${field}`)
                .where("parent.published", "=", 1),
        );
    return eb.and([...(isPublishable ? [eb("published", "=", 1)] : []), ...shownWith.map(parentIsPublished)]);
};

const selectIds = async (db, kind, ...conditions) => {
    const query = conditions.reduce((narrowed, condition) => narrowed.where(condition), db.selectFrom(kind));
    return (await query.select("id").execute()).map(({ id }) => id);
};

// Written so that no index on `syncedAt` fits: SQLite would choose it, and scan the table for every batch.
const isSynced = (eb) => eb(eb.fn.coalesce("syncedAt", eb.lit(0)), ">", eb.lit(0));

const show = async ({ db, stamp }, kind, ...conditions) => {
    for await (const ids of inBatches(await selectIds(db, kind, ...conditions))) {
        await db.updateTable(kind).set({ syncedAt: stamp }).where("id", "in", ids).execute();
        await db.deleteFrom("removals").where("kind", "=", kind).where("id", "in", ids).execute();
    }
};

/**
 * Tells diners to drop the records that meet the conditions, where they could see them.
 * @param {import("./write.js").Writing} writing
 * @param {string} kind
 * @param {...import("kysely").ExpressionOrFactory} conditions
 */
export const withdraw = async ({ db, stamp }, kind, ...conditions) => {
    for await (const ids of inBatches(await selectIds(db, kind, isSynced, ...conditions))) {
        await db.updateTable(kind).set({ syncedAt: null }).where("id", "in", ids).execute();
        await db
            .insertInto("removals")
            .values(ids.map((id) => ({ kind, id, removedAt: stamp })))
            .execute();
    }
};

const not = (condition) => (eb) => eb.not(eb.parens(condition(eb)));

/**
 * Brings what diners see into line with records that were just written, and with their children.
 * A child keeps its `updatedAt`, so publishing a restaurant does not make an open form of its recommendation stale.
 * @param {import("./write.js").Writing} writing
 * @param {string} kind
 * @param {string[]} ids One batch
 */
export const syncVisibility = async (writing, kind, ids) => {
    const written = (eb) => eb("id", "in", ids);
    await withdraw(writing, kind, written, not(isShown(kind)));
    await show(writing, kind, written, isShown(kind));

    for (const [child, { shownWith, references }] of Object.entries(KINDS)) {
        const field = shownWith.find((name) => references[name] === kind);
        if (!field) continue;
        const belongs = (eb) => eb(field, "in", ids);
        await withdraw(writing, child, belongs, not(isShown(child)));
        await show(writing, child, belongs, not(isSynced), isShown(child));
    }
};

/** The `kind` of a removal that stands for every record. */
export const EVERYTHING = "everything";

/**
 * Tells diners to drop all that they hold. Unlike a new epoch, it also reaches a caller who sends only `since`.
 * @param {import("./write.js").Writing} writing
 */
export const withdrawEverything = ({ db, stamp }) =>
    db.insertInto("removals").values({ kind: EVERYTHING, id: "", removedAt: stamp }).execute();
