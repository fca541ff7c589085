import { STATUS_TTL_MS } from "../../../core/src/limits.js";
import { placeId as placeIdSchema } from "../../../core/src/records.js";
import { nextChange } from "../../../core/src/status.js";
import { dayOf, startOfDay } from "../../../core/src/taipeiTime.js";
import { batchCache } from "./batchCache.js";
import { statusFromAnswer } from "./fromAnswer.js";

const CACHE_BYTES = 64 * 1024 * 1024;
const ENTRY_OVERHEAD_BYTES = 300;
const OPEN = Buffer.from("[");

const publishedAmong = async (db, placeIds) => {
    // What could never have been stored, such as a NUL, would make PostgreSQL refuse the whole query.
    const storable = placeIds.filter((placeId) => placeIdSchema.safeParse(placeId).data === placeId);
    if (storable.length === 0) return [];
    const rows = await db
        .selectFrom("restaurants")
        .select("placeId")
        .distinct()
        .where("placeId", "in", storable)
        .where("published", "=", 1)
        .execute();
    return rows.map(({ placeId }) => placeId);
};

/** A status as it is sent, with a comma after it, and the time for which those bytes stay true. */
const entryOf = (answer, now, calendar) => {
    const status = statusFromAnswer(answer, now, calendar);
    const midnight = startOfDay(dayOf(now) + 1);
    return {
        bytes: Buffer.from(`${JSON.stringify(status)},`),
        madeAt: now,
        expiresAt: Math.min(answer.fetchedAt + STATUS_TTL_MS, nextChange(status, now)?.at ?? Infinity, midnight),
    };
};

/**
 * Makes `replyFor(placeIds)`, which gives the body of a `POST /status` reply. Each status is serialised once, and all
 * are dropped after any write, so a correction or an unpublishing counts at once, whichever process made it.
 * @param {import("../app.js").Context & { places: import("../places/provider.js").Places, calendar: object }} context
 * @returns {(placeIds: string[]) => Promise<Buffer | string>}
 */
export const statusReplies = ({ db, clock, currentVersion, places, calendar }) => {
    const load = async (placeIds) => {
        const published = await publishedAmong(db, placeIds);
        const answers = new Map((await places.hours(published)).map((answer) => [answer.placeId, answer]));
        const now = clock();
        return placeIds.map((placeId) => entryOf(answers.get(placeId) ?? { placeId, fetchedAt: now }, now, calendar));
    };
    const sizeOf = ({ bytes }) => bytes.length + ENTRY_OVERHEAD_BYTES;
    let cache;

    return async (placeIds) => {
        const { stamp, epoch } = await currentVersion();
        if (placeIds.length === 0) return "[]";
        if (cache?.stamp !== stamp || cache.epoch !== epoch) {
            cache = { stamp, epoch, entriesOf: batchCache({ load, clock, maxSize: CACHE_BYTES, sizeOf }) };
        }
        const body = Buffer.concat([OPEN, ...(await cache.entriesOf(placeIds)).map(({ bytes }) => bytes)]);
        body.write("]", body.length - 1);
        return body;
    };
};
