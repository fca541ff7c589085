import { randomUUID } from "node:crypto";
import { inBatches } from "../db/batches.js";

/** The newest reports are kept: this many for a place, and in all. */
export const KEPT_REPORTS = { forPlace: 20, inAll: 5000 };

const keepNewest = (db, limit, scope = {}) => {
    const inScope = (eb) => eb.and(scope);
    const newestFirst = db.selectFrom("reports").select("number").where(inScope).orderBy("number", "desc");
    const firstDropped = newestFirst.limit(1).offset(limit);
    return db.deleteFrom("reports").where(inScope).where("number", "<=", firstDropped).execute();
};

const findShownPlaces = async (db, reports) => {
    const placeIds = reports.map(({ placeId }) => placeId);
    const query = db.selectFrom("restaurants").select("placeId").distinct().where("placeId", "in", placeIds);
    return new Set((await query.where("published", "=", 1).execute()).map(({ placeId }) => placeId));
};

/**
 * Stores diners' reports. One about a place with no published restaurant is dropped, and its sender is not told, since
 * that would reveal drafts.
 * @param {import("kysely").Kysely} db
 * @param {{ placeId: string, kind: string, text: string | null, reportedAt: number }[]} reports
 */
export const storeReports = async (db, reports) => {
    for await (const batch of inBatches(reports)) {
        const shown = await findShownPlaces(db, batch);
        if (shown.size === 0) continue;
        const { last } = await db.selectFrom("reports").select(db.fn.max("number").as("last")).executeTakeFirst();
        const rows = batch
            .filter(({ placeId }) => shown.has(placeId))
            .map((report, index) => ({ ...report, id: randomUUID(), number: last + index + 1 }));
        await db.insertInto("reports").values(rows).execute();
        for (const placeId of shown) await keepNewest(db, KEPT_REPORTS.forPlace, { placeId });
    }
    await keepNewest(db, KEPT_REPORTS.inAll);
};

const toReport = ({ number, reportedAt, ...fields }) => ({ ...fields, reportedAt: new Date(reportedAt).toISOString() });

/**
 * Reports, newest first, as `{items, total}`.
 * @param {import("kysely").Kysely} db
 * @param {{ placeIds?: string[], limit?: number, offset?: number }} query
 */
export const listReports = async (db, { placeIds, limit = KEPT_REPORTS.inAll, offset = 0 }) => {
    const all = db.selectFrom("reports").$if(Boolean(placeIds), (query) => query.where("placeId", "in", placeIds));
    const { total } = await all.select(db.fn.countAll().as("total")).executeTakeFirst();
    const rows = await all
        .selectAll()
        .select((eb) =>
            eb
                .selectFrom("restaurants")
                .select(eb.fn.min("name").as("name"))
                .whereRef("restaurants.placeId", "=", "reports.placeId")
                .as("restaurantName"),
        )
        .orderBy("number", "desc")
        .limit(limit)
        .offset(offset)
        .execute();
    return { items: rows.map(toReport), total };
};

/**
 * Deletes a place's reports, once a curator has looked into its hours.
 * @param {import("kysely").Kysely} db
 * @param {string} placeId
 */
export const clearReports = (db, placeId) => db.deleteFrom("reports").where("placeId", "=", placeId).execute();
