import { nextChange } from "../../../core/src/status.js";
import { DAY_MS, MINUTE_MS } from "../../../core/src/taipeiTime.js";
import { inPages } from "../db/batches.js";
import { isReadable } from "../hours/parse.js";
import { pickFields } from "../records/kinds.js";
import { findRecords } from "../records/read.js";
import { wordsOf } from "../records/search.js";
import { listReports } from "../reports/store.js";
import { statusFromAnswer } from "./fromAnswer.js";

/** Why a restaurant is in the queue, the most urgent first. */
export const QUEUE_REASONS = ["reported", "conflict", "unknown", "old"];

const YEAR_MS = 365 * DAY_MS;
const HOURS_FIELDS = ["hours", "hoursUpdatedAt", "hoursStoredAt", "permanentlyClosed", "closure", "closedUntil"];

const selectShownRestaurants = (db) =>
    db.selectFrom(
        db
            .selectFrom("restaurants as r")
            .leftJoin("places as p", "p.placeId", "r.placeId")
            .select([
                "r.id",
                "r.name",
                "r.address",
                "r.county",
                "r.placeId",
                "r.searchText",
                "p.updatedAt",
                "p.reviews",
            ])
            .select((eb) =>
                eb
                    .exists(eb.selectFrom("awardEntries").select("id").whereRef("restaurantId", "=", "r.id"))
                    .as("isWinner"),
            )
            .where("r.syncedAt", "is not", null)
            .as("shown"),
    );

const readHours = (place, now, calendar) => {
    const status = statusFromAnswer({ ...place, fetchedAt: now }, now, calendar);
    const isUnknown = status.state === "unknown";
    const isOld = status.state !== "permanently_closed" && !(now - Date.parse(place.hoursUpdatedAt) < YEAR_MS);
    return {
        hasStatus: !isUnknown,
        // Readable hours with a doubtful moment, such as "until sold out", are not for a curator to mend.
        reason: isUnknown && !isReadable(place.hours) ? "unknown" : isOld ? "old" : undefined,
        from: now,
        until: Math.min(nextChange(status, now)?.at ?? Infinity, now + DAY_MS),
    };
};

/** Makes `read(place)` for one instant. Places with the same hours, dates and closure share one reading. */
const hoursReader = (now, calendar) => {
    const known = new Map();
    return (place) => {
        const facts = pickFields(place, HOURS_FIELDS);
        const key = JSON.stringify(facts);
        if (!known.has(key)) known.set(key, readHours(facts, now, calendar));
        return { ...known.get(key), updatedAt: Date.parse(place.updatedAt) };
    };
};

const NO_PLACE = { hasStatus: false, reason: "unknown" };
const FROM_PROVIDER = { hasStatus: true };

const share = (rows) => ({ total: rows.length, withStatus: rows.filter(({ hasStatus }) => hasStatus).length });

const byUrgency = (a, b) =>
    QUEUE_REASONS.indexOf(a.reason) - QUEUE_REASONS.indexOf(b.reason) ||
    b.isWinner - a.isWinner ||
    (a.name > b.name) - (a.name < b.name);

/**
 * Makes `list({q, reason, limit, offset})`: the restaurants that diners see whose hours need a curator, as
 * `{items, total, coverage}`. Within a reason, award winners come first.
 * @param {import("../app.js").Context & { places: import("../places/provider.js").Places, calendar: object }} context
 */
export const hoursQueue = ({ db, clock, currentVersion, places, calendar }) => {
    // Reading the texts is most of the work, so a place's reading is kept while it holds.
    const readings = new Map();
    let kept;

    const readPage = async (page, now, read) => {
        const isStale = ({ placeId, updatedAt }) => {
            const reading = readings.get(placeId);
            return (
                updatedAt !== null && !(reading?.updatedAt === updatedAt && reading.from <= now && now < reading.until)
            );
        };
        const stale = page.filter(isStale).map(({ placeId }) => placeId);
        for (const place of await findRecords(db, "places", stale)) {
            readings.set(place.placeId, read(place));
        }
        const provided = await places.findProvided(page.map(({ placeId }) => placeId));
        return page.map((row) => {
            const own = (row.updatedAt !== null && readings.get(row.placeId)) || NO_PLACE;
            const { hasStatus, reason } = provided.has(row.placeId) ? FROM_PROVIDER : own;
            return { ...row, hasStatus, reason: row.reviews ? "conflict" : reason };
        });
    };

    const readRestaurants = async () => {
        const { stamp, epoch } = await currentVersion();
        const now = clock();
        const key = `${epoch} ${stamp} ${Math.floor(now / MINUTE_MS)}`;
        if (kept?.key === key) return kept.rows;
        const [rows, read] = [[], hoursReader(now, calendar)];
        for await (const page of inPages(selectShownRestaurants(db).selectAll(), "id")) {
            rows.push(...(await readPage(page, now, read)));
        }
        kept = { key, rows };
        return rows;
    };

    const toItems = async (rows) => {
        if (rows.length === 0) return [];
        const placeIds = rows.map(({ placeId }) => placeId);
        const stored = new Map((await findRecords(db, "places", placeIds)).map((place) => [place.placeId, place]));
        const { items: reports } = await listReports(db, { placeIds });
        return rows.map(({ id, name, address, county, placeId, isWinner, reason }) => {
            const { hours = null, hoursUpdatedAt = null, reviews = [] } = stored.get(placeId) ?? {};
            const restaurant = { restaurantId: id, name, address, county, placeId, isWinner: Boolean(isWinner) };
            const ownReports = reports.filter((report) => report.placeId === placeId);
            return { ...restaurant, reason, hours, hoursUpdatedAt, reviews, reports: ownReports };
        });
    };

    return async ({ q, reason, limit, offset }) => {
        const restaurants = await readRestaurants();
        const reportedRows = await db.selectFrom("reports").select("placeId").distinct().execute();
        const reported = new Set(reportedRows.map(({ placeId }) => placeId));
        const words = wordsOf(q);
        const queued = restaurants
            .map((row) => (reported.has(row.placeId) ? { ...row, reason: "reported" } : row))
            .filter((row) => row.reason && row.reason === (reason ?? row.reason))
            .filter(({ searchText }) => words.every((word) => searchText.includes(word)))
            .sort(byUrgency);
        return {
            items: await toItems(queued.slice(offset, offset + limit)),
            total: queued.length,
            coverage: { pins: share(restaurants), winners: share(restaurants.filter(({ isWinner }) => isWinner)) },
        };
    };
};
