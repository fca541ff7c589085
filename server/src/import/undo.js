import { problem } from "../../../core/src/problems.js";
import { conflict, notFound } from "../errors.js";
import { removeStatementsOfImport } from "../facts/removeStatements.js";
import { Groups } from "../groups.js";
import { findSurvivors } from "../merge/survivors.js";
import { KINDS, pickFields } from "../records/kinds.js";
import { settleLatestEdition } from "../records/latestEdition.js";
import { findRecords } from "../records/read.js";
import { removeRecords } from "../records/remove.js";
import { saveRecords } from "../records/save.js";
import { write } from "../records/write.js";
import { addCreatedFirst, describeCreated } from "./history.js";
import { isCorrected } from "./plan/draft.js";

const findReferenced = async (db, kind, ids) => {
    const referenced = new Set();
    for (const [child, { references }] of Object.entries(KINDS)) {
        for (const field of Object.keys(references).filter((each) => references[each] === kind)) {
            const rows = await db
                .selectFrom(child)
                .select(`${field} as id`)
                .distinct()
                .where(field, "in", ids)
                .execute();
            for (const { id } of rows) referenced.add(id);
        }
    }
    return referenced;
};

/** For each of these restaurants that a later import from another source also lists, the first such import's id. */
const findLaterImports = async (db, ids, { number, source }) => {
    const rows = await db
        .selectFrom("restaurants")
        .innerJoin("placeFacts", "placeFacts.placeId", "restaurants.placeId")
        .innerJoin("imports", "imports.id", "placeFacts.importId")
        .select(["restaurants.id", "importId"])
        .where("restaurants.id", "in", ids)
        .where("imports.kind", "in", ["restaurants", "awards"])
        .where("imports.number", ">", number)
        .where("imports.source", "!=", source)
        .orderBy("imports.number", "desc")
        .execute();
    return new Map(rows.map(({ id, importId }) => [id, importId]));
};

// The later import would have made them itself, so they stay until it is undone.
const handOverRestaurants = async (db, created, undone) => {
    const laterImports = await findLaterImports(
        db,
        created.map(({ id }) => id),
        undone,
    );
    const byImport = new Groups();
    for (const content of created)
        if (laterImports.has(content.id)) byImport.add(laterImports.get(content.id), content);
    for (const [importId, contents] of byImport) await addCreatedFirst(db, importId, "restaurants", contents);
    return [...laterImports.keys()];
};

const removeCreated = async (writing, kind, created, undone) => {
    const { db } = writing;
    const contents = new Map(created.map((content) => [content.id, content]));
    const ids = [...contents.keys()];
    const needed = await findReferenced(db, kind, ids);
    if (kind === "restaurants") for (const id of await handOverRestaurants(db, created, undone)) needed.add(id);
    const records = await findRecords(db, kind, ids);
    // A record that a merge moved to another restaurant has not been edited.
    const survivors = await findSurvivors(
        db,
        created.flatMap(({ restaurantId }) => restaurantId ?? []),
    );
    const isAsCreated = (record) => {
        const [now, then] = [describeCreated(kind, record), contents.get(record.id)];
        const expected = { ...then, restaurantId: survivors.get(then.restaurantId) ?? then.restaurantId };
        return Object.keys({ ...now, ...then }).every((field) => now[field] === expected[field]);
    };
    const removedIds = records.filter((record) => isAsCreated(record) && !needed.has(record.id)).map(({ id }) => id);
    await removeRecords(writing, kind, removedIds);
    return { removed: removedIds.length, kept: records.length - removedIds.length };
};

const revertUpdated = async (writing, kind, updated) => {
    const changes = new Map(updated.map((change) => [change.id, change]));
    const reverted = (await findRecords(writing.db, kind, [...changes.keys()])).flatMap((record) => {
        const { before, after } = changes.get(record.id);
        const fields = Object.keys(after).filter(
            (field) => record[field] === after[field] && !isCorrected(record, field),
        );
        return fields.length > 0 ? { ...record, ...pickFields(before, fields) } : [];
    });
    await saveRecords(writing, kind, reverted);
    return { reverted: reverted.length, kept: changes.size - reverted.length };
};

const UNDO_ACTIONS = { created: removeCreated, updated: revertUpdated };

const undo = async (writing, importId) => {
    const { db, stamp } = writing;
    const found = await db.selectFrom("imports").selectAll().where("id", "=", importId).executeTakeFirst();
    if (!found) throw notFound(problem("noSuchImport"));
    if (found.undoneAt !== null) throw conflict("already_undone", problem("alreadyUndone"));
    const latest = await db.selectFrom("editions").select("id").where("isLatest", "=", 1).executeTakeFirst();

    const counts = { removed: 0, reverted: 0, kept: 0 };
    const add = (more) => Object.entries(more).forEach(([name, count]) => (counts[name] += count));
    const query = db.selectFrom("importChanges").selectAll().where("importId", "=", importId);
    let changedLatest = false;
    // Last first, so that a record's children go before it does.
    for (const row of await query.orderBy("position", "desc").execute()) {
        const changes = JSON.parse(row.changes);
        changedLatest ||= row.kind === "editions" && changes.some(({ id }) => id === latest?.id);
        add(await UNDO_ACTIONS[row.action](writing, row.kind, changes, found));
    }
    if (changedLatest && found.latestEditionId) await settleLatestEdition(writing, found.latestEditionId);
    add(await removeStatementsOfImport(writing, importId));

    await db.deleteFrom("importChanges").where("importId", "=", importId).execute();
    await db.updateTable("imports").set({ undoneAt: stamp }).where("id", "=", importId).execute();
    writing.hasChanges = true;
    return counts;
};

/**
 * Removes what an import added and said, and keeps what was edited or built on since.
 * @param {{ db: import("kysely").Kysely, clock: () => number }} context
 * @param {string} importId
 * @returns {Promise<{ removed: number, reverted: number, kept: number }>} Counts of records and places
 */
export const undoImport = (context, importId) => write(context, (writing) => undo(writing, importId));
