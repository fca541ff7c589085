import { randomUUID } from "node:crypto";
import { SqliteAdapter } from "kysely";

// Instants are Unix milliseconds and flags are 0 or 1, so that both databases hold and return the same values.
const column =
    (type, build = (definition) => definition.notNull()) =>
    (table, name) =>
        table.addColumn(name, type, build);
const optional = (type) => column(type, (definition) => definition);
const reference = (target, onDelete = "no action") =>
    column("text", (definition) => definition.notNull().references(target).onDelete(onDelete));

const key = column("text", (definition) => definition.notNull().primaryKey());
const text = column("text");
const integer = column("integer");
const flag = column("smallint");
const instant = column("bigint");
const coordinate = column("double precision");

// `syncedAt` is when diners last had something to fetch, and null while the record is hidden from them.
const synced = {
    id: key,
    searchText: text,
    updatedAt: instant,
    syncedAt: optional("bigint"),
    correctedFields: column("text", (definition) => definition.notNull().defaultTo("[]")),
};
const located = { name: text, address: text, lat: coordinate, lng: coordinate, phone: optional("text") };

const tables = (binary) => ({
    syncClock: { stamp: instant, epoch: text },
    removals: { kind: text, id: text, removedAt: instant },
    channels: { ...synced, name: text, videoPlatformUrl: optional("text"), createdAt: instant },
    restaurants: {
        ...synced,
        ...located,
        placeId: text,
        county: text,
        cuisine: text,
        priceLevel: integer,
        published: flag,
    },
    recommendations: {
        ...synced,
        restaurantId: reference("restaurants.id"),
        channelId: reference("channels.id"),
        videoTitle: text,
        videoUrl: text,
        videoDate: optional("text"),
        dish: optional("text"),
    },
    editions: { ...synced, year: integer, title: text, isLatest: flag, published: flag },
    awardEntries: {
        ...synced,
        editionId: reference("editions.id"),
        restaurantId: reference("restaurants.id"),
        category: text,
        categoryLabel: optional("text"),
        dish: optional("text"),
    },
    products: {
        ...synced,
        name: text,
        chain: text,
        priceTwd: optional("integer"),
        imageUrl: optional("text"),
        channelId: reference("channels.id"),
        releaseMonth: text,
        quote: text,
        videoUrl: text,
        published: flag,
    },
    places: {
        placeId: key,
        ...located,
        hours: optional("text"),
        permanentlyClosed: flag,
        hoursUpdatedAt: optional("bigint"),
        correctedFields: text,
        searchText: text,
        updatedAt: instant,
    },
    placeSources: {
        source: text,
        sourceId: text,
        placeId: reference("places.placeId", "cascade"),
        digest: optional("text"),
    },
    images: { id: key, bytes: column(binary), createdAt: instant },
    curators: { name: key, passwordHash: text, createdAt: instant },
    tokens: { tokenHash: key, curator: reference("curators.name", "cascade"), expiresAt: instant },
    signInAttempts: { id: key, nameHash: text, addressHash: text, attemptedAt: instant },
    events: { name: text, at: instant, properties: text },
});

const SYNCED_TABLES = ["channels", "restaurants", "recommendations", "editions", "awardEntries", "products"];

const UNIQUE_INDEXES = [
    ["removals", "kind", "id"],
    ["awardEntries", "editionId", "restaurantId"],
    ["placeSources", "source", "sourceId"],
];

const INDEXES = [
    ...SYNCED_TABLES.flatMap((table) => [
        [table, "updatedAt", "id"],
        [table, "syncedAt"],
    ]),
    ["removals", "removedAt"],
    ["restaurants", "placeId"],
    ["restaurants", "lat"],
    ["recommendations", "restaurantId"],
    ["recommendations", "channelId"],
    ["awardEntries", "restaurantId"],
    ["products", "channelId"],
    ["places", "updatedAt", "placeId"],
    ["placeSources", "placeId"],
    ["events", "at"],
];

const index = (db, [table, ...columns]) =>
    db.schema
        .createIndex([table, ...columns].join("_"))
        .on(table)
        .columns(columns);

/** Creates every table. */
export const up = async (db) => {
    const binary = db.getExecutor().adapter instanceof SqliteAdapter ? "blob" : "bytea";
    for (const [name, columns] of Object.entries(tables(binary))) {
        await Object.entries(columns)
            .reduce((table, [columnName, add]) => add(table, columnName), db.schema.createTable(name))
            .execute();
    }
    for (const columns of UNIQUE_INDEXES) await index(db, columns).unique().execute();
    for (const columns of INDEXES) await index(db, columns).execute();
    await db.insertInto("syncClock").values({ stamp: 0, epoch: randomUUID() }).execute();
};
