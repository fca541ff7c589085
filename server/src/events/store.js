import { EVENT_PROPERTIES } from "../../../core/src/eventNames.js";
import { dayOf } from "../../../core/src/taipeiTime.js";
import { inBatches } from "../db/batches.js";

export const RETENTION_DAYS = 90;

/** Anyone can send events, so a day and a sum tell apart only this many combinations of name and properties. */
export const MAX_COMBINATIONS = 500;
const THE_REST = { name: "(other)", properties: "{}" };

const declaredProperties = (name) => (Object.hasOwn(EVENT_PROPERTIES, name) ? EVENT_PROPERTIES[name] : []);

const countKey = ({ day, name, properties }) => `${day} ${name} ${properties}`;

/**
 * Events as they are counted: by day, with only the properties declared for their names.
 * @param {{ name: string, at: string }[]} events As `eventSchema` gives them
 * @param {number} today
 */
export const toEventRows = (events, today) =>
    events
        .map(({ name, at, ...rest }) => ({
            // A phone's clock may be ahead.
            day: Math.min(dayOf(Date.parse(at)), today),
            name,
            properties: JSON.stringify(rest, declaredProperties(name)),
        }))
        .filter(({ day }) => day > today - RETENTION_DAYS);

const tallyWithinLimit = (rows, stored) => {
    const keysByDay = new Map(rows.map(({ day }) => [day, new Set()]));
    for (const row of stored) keysByDay.get(row.day).add(countKey(row));

    const counts = new Map();
    for (const given of rows) {
        const keys = keysByDay.get(given.day);
        const row = keys.has(countKey(given)) || keys.size < MAX_COMBINATIONS ? given : { ...given, ...THE_REST };
        const key = countKey(row);
        keys.add(key);
        counts.set(key, { ...row, count: (counts.get(key)?.count ?? 0) + 1 });
    }
    // In one order, so that two instances cannot deadlock.
    return [...counts.keys()].sort().map((key) => counts.get(key));
};

// Days are counted by their rows and not by the calendar, so a clock that jumps ahead deletes no more than one.
const dropOldDays = (db, latestDay) => {
    const days = db.selectFrom("eventCounts").select("day").distinct().where("day", "<=", latestDay);
    const firstDropped = days.orderBy("day", "desc").limit(1).offset(RETENTION_DAYS);
    return db.deleteFrom("eventCounts").where("day", "<=", firstDropped).execute();
};

/**
 * Adds events to their days' counts.
 * @param {import("kysely").Kysely} db
 * @param {ReturnType<typeof toEventRows>} rows
 */
export const countEvents = async (db, rows) => {
    if (rows.length === 0) return;
    const days = [...new Set(rows.map(({ day }) => day))];
    const stored = await db.selectFrom("eventCounts").selectAll().where("day", "in", days).execute();
    for await (const counts of inBatches(tallyWithinLimit(rows, stored))) {
        await db
            .insertInto("eventCounts")
            .values(counts)
            .onConflict((counted) =>
                counted
                    .columns(["day", "name", "properties"])
                    .doUpdateSet((eb) => ({ count: eb("eventCounts.count", "+", eb.ref("excluded.count")) })),
            )
            .execute();
    }
    if (new Set(stored.map(({ day }) => day)).size < days.length) await dropOldDays(db, Math.max(...days));
};

/**
 * Sums the events of today and the days before it, commonest first.
 * @returns {Promise<{ name: string, count: number, by: Record<string, Record<string, number>> }[]>} `by` counts each
 *     value of each property
 */
export const sumEvents = async ({ db, clock }, days = RETENTION_DAYS) => {
    const today = dayOf(clock());
    const groups = await db
        .selectFrom("eventCounts")
        .select((eb) => ["name", "properties", eb.cast(eb.fn.sum("count"), "bigint").as("total")])
        .where((eb) => eb.between("day", today - days + 1, today))
        .groupBy(["name", "properties"])
        .orderBy("total", "desc")
        .execute();

    const sums = new Map();
    for (const [index, group] of groups.entries()) {
        const { name, properties } = index < MAX_COMBINATIONS ? group : THE_REST;
        if (!sums.has(name)) sums.set(name, { name, count: 0, by: {} });
        const sum = sums.get(name);
        sum.count += group.total;
        for (const [property, value] of Object.entries(JSON.parse(properties))) {
            const counts = (sum.by[property] ??= Object.create(null));
            counts[value] = (counts[value] ?? 0) + group.total;
        }
    }
    return [...sums.values()].sort((a, b) => b.count - a.count);
};
