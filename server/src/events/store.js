import { EVENT_PROPERTIES } from "../../../core/src/eventNames.js";
import { DAY_MS } from "../../../core/src/taipeiTime.js";

export const RETENTION_DAYS = 90;

/** Anyone can send events, so a sum tells apart only this many combinations of name and properties. */
export const MAX_COMBINATIONS = 500;
const THE_REST = "(other)";

const declaredProperties = (name) => (Object.hasOwn(EVENT_PROPERTIES, name) ? EVENT_PROPERTIES[name] : []);

const oldestKept = (clock) => clock() - RETENTION_DAYS * DAY_MS;

/** Deletes the events that are past `RETENTION_DAYS`. */
export const dropOldEvents = ({ db, clock }) => db.deleteFrom("events").where("at", "<", oldestKept(clock)).execute();

/**
 * Stores events, with only the properties declared for their names and nothing about who sent them.
 * @param {{ db: import("kysely").Kysely, clock: () => number }} context
 * @param {{ name: string, at: string }[]} events As `eventSchema` gives them
 */
export const recordEvents = async ({ db, clock }, events) => {
    const rows = events
        // A phone whose clock is ahead must not make an event outlive its days.
        .map(({ name, at, ...rest }) => ({
            name,
            at: Math.min(Date.parse(at), clock()),
            properties: JSON.stringify(rest, declaredProperties(name)),
        }))
        .filter(({ at }) => at >= oldestKept(clock));
    if (rows.length > 0) await db.insertInto("events").values(rows).execute();
    await dropOldEvents({ db, clock });
};

/**
 * Sums the last `days` of events, commonest first.
 * @returns {Promise<{ name: string, count: number, by: Record<string, Record<string, number>> }[]>} `by` counts each
 *     value of each property
 */
export const sumEvents = async ({ db, clock }, days = RETENTION_DAYS) => {
    const groups = await db
        .selectFrom("events")
        .select(["name", "properties", db.fn.countAll().as("count")])
        .select((eb) => eb.cast(eb.fn.sum(eb.fn.countAll()).over(), "bigint").as("total"))
        .where("at", ">=", clock() - days * DAY_MS)
        .groupBy(["name", "properties"])
        .orderBy("count", "desc")
        .limit(MAX_COMBINATIONS)
        .execute();
    const leftOut = groups.reduce((rest, { count }) => rest - count, groups[0]?.total ?? 0);
    if (leftOut > 0) groups.push({ name: THE_REST, properties: "{}", count: leftOut });

    const sums = new Map();
    for (const { name, properties, count } of groups) {
        if (!sums.has(name)) sums.set(name, { name, count: 0, by: {} });
        const sum = sums.get(name);
        sum.count += count;
        for (const [property, value] of Object.entries(JSON.parse(properties))) {
            const counts = (sum.by[property] ??= Object.create(null));
            counts[value] = (counts[value] ?? 0) + count;
        }
    }
    return [...sums.values()].sort((a, b) => b.count - a.count);
};
