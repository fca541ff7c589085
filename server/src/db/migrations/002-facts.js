import { crc32 } from "node:zlib";

const PAGE_SIZE = 500;
const UNNAMED_SOURCE = "1.0.0";
const PAUSE_PREFIX = /^暫停營業(?:\s*\n\s*|$)/;
// An import stamped its rows within this long of the time that it gave to undated hours.
const LONGEST_IMPORT_MS = 15 * 60 * 1000;

// Each fact, and the columns whose checksums were in a source's digest, in this order.
const COLUMNS = {
    name: ["name"],
    address: ["address"],
    spot: ["lat", "lng"],
    phone: ["phone"],
    hours: ["hours"],
    closure: ["permanentlyClosed"],
};
const DIGESTED = Object.values(COLUMNS).flat();
const SHARED_GROUPS = [["name"], ["address"], ["lat", "lng"], ["phone"]];

const required = (definition) => definition.notNull();
const primaryKey = (definition) => definition.notNull().primaryKey();
const childOf = (target) => (definition) => definition.notNull().references(target).onDelete("cascade");

const NEW_COLUMNS = [
    ["places", "closure", "text"],
    ["places", "closedUntil", "text"],
    ["places", "hoursStoredAt", "bigint"],
    ["places", "statedCounty", "text"],
    ["places", "reviews", "text"],
    ["restaurants", "statusChangedAt", "bigint"],
];

const NEW_TABLES = {
    placeFacts: [
        ["placeId", "text", childOf("places.placeId")],
        ["source", "text", required],
        ["sourceKind", "text", required],
        ["said", "text", required],
        ["rowKeys", "text", required],
        ["observedAt", "bigint"],
        ["storedAt", "bigint", required],
        ["importId", "text"],
    ],
    imports: [
        ["id", "text", primaryKey],
        ["number", "integer", required],
        ["kind", "text", required],
        ["source", "text", required],
        ["credit", "text"],
        ["created", "integer", required],
        ["updated", "integer", required],
        ["unchanged", "integer", required],
        ["refused", "integer", required],
        ["latestEditionId", "text"],
        ["createdAt", "bigint", required],
        ["undoneAt", "bigint"],
    ],
    importChanges: [
        ["importId", "text", childOf("imports.id")],
        ["position", "integer", required],
        ["kind", "text", required],
        ["action", "text", required],
        ["changes", "text", required],
    ],
};

const NEW_INDEXES = [
    ["placeFacts", "placeId"],
    ["importChanges", "importId"],
];

const decodeName = (name) => {
    try {
        return decodeURIComponent(name)
            .normalize()
            .replace(/ ?\(\d+\)$/, "")
            .replace(/\p{Other}/gu, "");
    } catch {
        return name;
    }
};

// A source's dates are whole seconds, and an import's own time is close to its stamp.
const hasOwnDate = ({ hoursUpdatedAt: date, updatedAt }) =>
    date !== null && date % 1000 === 0 && !(date <= updatedAt && updatedAt - date < LONGEST_IMPORT_MS);

const readPlace = (place) => {
    const isPaused = PAUSE_PREFIX.test(place.hours ?? "");
    const state = place.permanentlyClosed ? "permanent" : isPaused ? "temporary" : "open";
    const said = {
        name: place.name,
        address: place.address,
        spot: { lat: place.lat, lng: place.lng },
        phone: place.phone,
        hours: place.hours?.replace(PAUSE_PREFIX, "") || null,
        closure: { state },
    };
    // A pause was part of the hours, so it came from whoever gave those.
    const columns = state === "temporary" ? { ...COLUMNS, closure: ["hours"] } : COLUMNS;
    const correctedColumns = JSON.parse(place.correctedFields);
    const isCorrected = (field) => columns[field].some((column) => correctedColumns.includes(column));
    const corrected = Object.keys(said).filter(isCorrected);
    const imported = Object.keys(said).filter(
        (field) => !isCorrected(field) && said[field] && !(field === "closure" && state === "open"),
    );
    return { said, state, columns, corrected, imported };
};

const wasSaidBy = ({ digest }, place, columns) =>
    columns.every((column) => {
        const value = column === "permanentlyClosed" ? Boolean(place[column]) : place[column];
        return digest?.split(" ")[DIGESTED.indexOf(column)] === crc32(String(value)).toString(36);
    });

const convertPlace = (place, links) => {
    const { placeId, updatedAt } = place;
    const { said, state, columns, corrected, imported } = readPlace(place);
    const sourceDate = hasOwnDate(place) ? place.hoursUpdatedAt : null;
    const curatorDate = corrected.includes("hours") || corrected.includes("closure") ? place.hoursUpdatedAt : null;
    const storedAt = Math.max(place.hoursUpdatedAt ?? 0, updatedAt);

    const sources = new Map();
    const findSource = (name) => sources.get(name) ?? sources.set(name, { fields: new Set(), rowKeys: [] }).get(name);
    const unclaimed = new Set(imported);
    for (const link of links) {
        const { fields, rowKeys } = findSource(decodeName(link.source) || UNNAMED_SOURCE);
        rowKeys.push(link.sourceId);
        for (const field of Object.keys(said).filter((each) => wasSaidBy(link, place, columns[each]))) {
            if (!imported.includes(field) && !corrected.includes(field)) continue;
            fields.add(field);
            unclaimed.delete(field);
        }
    }
    for (const field of unclaimed) findSource(UNNAMED_SOURCE).fields.add(field);

    const toRow = (source, sourceKind, fields, observedAt, rowKeys = []) => ({
        placeId,
        source,
        sourceKind,
        said: JSON.stringify(Object.fromEntries([...fields].map((field) => [field, said[field]]))),
        rowKeys: rowKeys.join("\n"),
        observedAt,
        storedAt,
    });
    // 1.0.0 dated only the hours and the closure.
    const toRows = ([source, { fields, rowKeys }]) => {
        const dated = [...fields].filter((field) => sourceDate && ["hours", "closure"].includes(field));
        const undated = [...fields].filter((field) => !dated.includes(field));
        return [
            toRow(source, "list", undated, null, rowKeys),
            dated.length > 0 && toRow(source, "list", dated, sourceDate),
        ];
    };
    const curators = corrected.length > 0 && toRow("curator", "curator", corrected, curatorDate ?? updatedAt);
    const hoursDate = corrected.includes("hours") ? curators.observedAt : sourceDate;
    return {
        facts: [...[...sources].flatMap(toRows), curators].filter(Boolean),
        resolved: {
            hours: said.hours,
            hoursUpdatedAt: said.hours && hoursDate,
            hoursStoredAt: said.hours && storedAt,
            closure: state === "temporary" ? state : null,
            correctedFields: JSON.stringify(corrected),
        },
    };
};

async function* readPages(db, table, key) {
    const query = db.selectFrom(table).selectAll().orderBy(key).limit(PAGE_SIZE);
    for (let rows = await query.execute(); rows.length > 0;) {
        yield rows;
        rows = await query.where(key, ">", rows.at(-1)[key]).execute();
    }
}

const selectByPlace = (db, table, rows) =>
    db
        .selectFrom(table)
        .selectAll()
        .where(
            "placeId",
            "in",
            rows.map(({ placeId }) => placeId),
        )
        .execute();

const replaceRows = (db, table, key, rows, columns) =>
    db
        .insertInto(table)
        .values(rows)
        .onConflict((conflict) =>
            conflict
                .column(key)
                .doUpdateSet((eb) => Object.fromEntries(columns.map((name) => [name, eb.ref(`excluded.${name}`)]))),
        )
        .execute();

const convertPlaces = async (db) => {
    for await (const places of readPages(db, "places", "placeId")) {
        const links = new Map(places.map(({ placeId }) => [placeId, []]));
        for (const link of await selectByPlace(db, "placeSources", places)) links.get(link.placeId).push(link);
        const converted = places.map((place) => convertPlace(place, links.get(place.placeId)));
        const rows = places.map((place, index) => ({ ...place, ...converted[index].resolved }));
        await replaceRows(db, "places", "placeId", rows, Object.keys(converted[0].resolved));
        const facts = converted.flatMap((each) => each.facts);
        while (facts.length > 0) await db.insertInto("placeFacts").values(facts.splice(0, PAGE_SIZE)).execute();
    }
};

// A value that equals its place's is not set apart, and any other is, unless it is a blank that nobody chose.
const listSetApart = (restaurant, place) => {
    const corrected = JSON.parse(restaurant.correctedFields);
    const isApart = (field) =>
        restaurant[field] !== place?.[field] && (Boolean(restaurant[field]) || corrected.includes(field));
    const others = corrected.filter((field) => !SHARED_GROUPS.flat().includes(field));
    return [...others, ...SHARED_GROUPS.filter((group) => group.some(isApart)).flat()];
};

const convertRestaurants = async (db) => {
    for await (const restaurants of readPages(db, "restaurants", "id")) {
        const places = new Map((await selectByPlace(db, "places", restaurants)).map((place) => [place.placeId, place]));
        const rows = restaurants.map((restaurant) => ({
            ...restaurant,
            correctedFields: JSON.stringify(listSetApart(restaurant, places.get(restaurant.placeId))),
        }));
        await replaceRows(db, "restaurants", "id", rows, ["correctedFields"]);
    }
};

/** Turns each place, its corrections and its sources' digests into facts, and adds the record of imports. */
export const up = async (db) => {
    for (const [table, ...column] of NEW_COLUMNS)
        await db.schema
            .alterTable(table)
            .addColumn(...column)
            .execute();
    for (const [name, columns] of Object.entries(NEW_TABLES)) {
        await columns.reduce((table, column) => table.addColumn(...column), db.schema.createTable(name)).execute();
    }
    await convertPlaces(db);
    await convertRestaurants(db);
    for (const [table, column] of NEW_INDEXES) {
        await db.schema.createIndex(`${table}_${column}`).on(table).column(column).execute();
    }
    await db.schema.dropTable("placeSources").execute();
};
