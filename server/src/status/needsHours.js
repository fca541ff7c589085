import { nextChange } from "../../../core/src/status.js";
import { DAY_MS, MINUTE_MS } from "../../../core/src/taipeiTime.js";
import { inPages } from "../db/batches.js";
import { statusOf } from "../hours/evaluate.js";
import { parseHours } from "../hours/parse.js";
import { wordsOf } from "../records/search.js";

const selectCandidates = (db) =>
    db.selectFrom(
        db
            .selectFrom("restaurants as r")
            .leftJoin("places as p", "p.placeId", "r.placeId")
            .select(["r.id", "r.name", "r.address", "r.placeId", "r.searchText", "p.hours", "p.permanentlyClosed"])
            .select((eb) =>
                eb.exists(eb.selectFrom("awardEntries").select("id").whereRef("restaurantId", "=", "r.id")).as("won"),
            )
            .where("r.published", "=", 1)
            .as("candidates"),
    );

const readHours = (text, now, calendar) => {
    const status = statusOf(parseHours(text), now, calendar);
    return { isUnknown: status.state === "unknown", from: now, until: nextChange(status, now)?.at ?? now + DAY_MS };
};

// Reading the texts is most of the work, so each reading is carried over from the last list while it holds.
const findUnknown = async (db, now, calendar, earlier) => {
    const readings = new Map();
    const isUnknown = (text) => {
        const known = readings.get(text) ?? earlier?.get(text);
        const reading = known && known.from <= now && now < known.until ? known : readHours(text, now, calendar);
        readings.set(text, reading);
        return reading.isUnknown;
    };
    const rows = [];
    for await (const page of inPages(selectCandidates(db).selectAll(), "id")) {
        rows.push(...page.filter(({ hours, permanentlyClosed }) => !permanentlyClosed && isUnknown(hours)));
    }
    return { readings, rows: rows.sort((a, b) => b.won - a.won || (a.name > b.name) - (a.name < b.name)) };
};

const toItem = ({ id, name, address, placeId, won }) => ({
    restaurantId: id,
    name,
    address,
    placeId,
    isWinner: Boolean(won),
});

/**
 * Makes `list({q, limit, offset})`: the published restaurants whose status is unknown now, award winners first.
 * It is empty with an outside provider, whose hours a curator cannot change.
 * @param {import("../app.js").Context & { places: import("../places/provider.js").Places, calendar: object }} context
 */
export const needsHoursList = ({ db, clock, currentVersion, places, calendar }) => {
    let kept;

    return async ({ q, limit, offset }) => {
        if (!places.isDirectory) return { items: [], total: 0 };
        const { stamp, epoch } = await currentVersion();
        const now = clock();
        const key = `${epoch} ${stamp} ${Math.floor(now / MINUTE_MS)}`;
        if (kept?.key !== key) kept = { key, ...(await findUnknown(db, now, calendar, kept?.readings)) };

        const words = wordsOf(q);
        const matching = kept.rows.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
        return { items: matching.slice(offset, offset + limit).map(toItem), total: matching.length };
    };
};
