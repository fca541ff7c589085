const required = (definition) => definition.notNull();
const primaryKey = (definition) => definition.notNull().primaryKey();
const startingAs = (value) => (definition) => definition.notNull().defaultTo(value);

const NEW_COLUMNS = [
    ["channels", "hiddenUntilUsed", "smallint", startingAs(0)],
    ["restaurants", "nameEn", "text"],
    ["restaurants", "imageUrl", "text"],
    ["restaurants", "otherNames", "text", startingAs("[]")],
    ["restaurants", "awardOnly", "smallint", (definition) => definition.defaultTo(0)],
    ["restaurants", "publishesWithEdition", "smallint", startingAs(0)],
    ["recommendations", "startSeconds", "integer"],
    ["editions", "guide", "text"],
    ["products", "createdAt", "bigint"],
];

const NEW_TABLES = {
    unplacedWinners: [
        ["id", "text", primaryKey],
        ["searchText", "text", required],
        ["updatedAt", "bigint", required],
        ["syncedAt", "bigint"],
        ["editionId", "text", (definition) => definition.notNull().references("editions.id")],
        ["name", "text", required],
        ["county", "text"],
        ["category", "text", required],
        ["categoryLabel", "text"],
        ["dish", "text"],
        ["address", "text", required],
        ["cuisine", "text"],
        ["priceLevel", "integer"],
        ["phone", "text"],
        ["hours", "text"],
        ["restaurantId", "text"],
    ],
    merges: [
        ["id", "text", primaryKey],
        ["intoId", "text", required],
    ],
    bin: [
        ["id", "text", primaryKey],
        ["kind", "text", required],
        ["title", "text", required],
        ["recordCount", "integer", required],
        ["searchText", "text", required],
        ["contents", "text", required],
        ["deletedAt", "bigint", required],
    ],
};

const NEW_INDEXES = [
    ["unplacedWinners", "editionId"],
    ["unplacedWinners", "syncedAt"],
    ["merges", "intoId"],
    ["bin", "deletedAt"],
];

const childrenIn = (eb, table) =>
    eb.selectFrom(table).select(`${table}.id`).whereRef(`${table}.restaurantId`, "=", "restaurants.id");

const hasPublishedEntry = (eb) =>
    eb.exists(
        childrenIn(eb, "awardEntries")
            .innerJoin("editions", "editions.id", "awardEntries.editionId")
            .where("editions.published", "=", 1),
    );

/** Marks 1.0.0's restaurants that have an award entry and no recommendation, and tells phones what that changes. */
const markAwardOnly = async (db) => {
    const { numUpdatedRows } = await db
        .updateTable("restaurants")
        .set({ awardOnly: 1 })
        .where((eb) => eb.exists(childrenIn(eb, "awardEntries")))
        .where((eb) => eb.not(eb.exists(childrenIn(eb, "recommendations"))))
        .executeTakeFirst();
    if (numUpdatedRows === 0n) return;

    const winners = db.updateTable("restaurants").where("awardOnly", "=", 1);
    // A curator who made a restaurant set its cuisine and its county, and one who unpublished it set `published`.
    const wasSet = (eb, field) => eb("correctedFields", "like", `%"${field}"%`);
    await winners
        .set({ publishesWithEdition: 1 })
        .where("published", "=", 0)
        .where((eb) => eb.not(eb.or([wasSet(eb, "published"), eb.and([wasSet(eb, "cuisine"), wasSet(eb, "county")])])))
        .execute();

    const { stamp } = await db
        .updateTable("syncClock")
        .set((eb) => ({ stamp: eb("stamp", "+", 1) }))
        .returning("stamp")
        .executeTakeFirstOrThrow();
    const isSynced = (eb) => eb("syncedAt", "is not", null);
    await winners.set({ syncedAt: stamp }).where(isSynced).execute();

    const isNowHidden = (eb) => eb.and([eb("awardOnly", "=", 1), isSynced(eb), eb.not(hasPublishedEntry(eb))]);
    const hidden = db.selectFrom("restaurants").where(isNowHidden);
    await db
        .insertInto("removals")
        .columns(["kind", "id", "removedAt"])
        .expression(hidden.select((eb) => [eb.val("restaurants").as("kind"), "id", "syncedAt"]))
        .execute();
    await winners.set({ syncedAt: null }).where(isNowHidden).execute();
};

/** Adds the records' new fields, unplaced winners, merges and the bin. */
export const up = async (db) => {
    for (const [table, ...column] of NEW_COLUMNS)
        await db.schema
            .alterTable(table)
            .addColumn(...column)
            .execute();
    for (const [name, columns] of Object.entries(NEW_TABLES)) {
        await columns.reduce((table, column) => table.addColumn(...column), db.schema.createTable(name)).execute();
    }
    for (const [table, column] of NEW_INDEXES) {
        await db.schema.createIndex(`${table}_${column}`).on(table).column(column).execute();
    }
    await db
        .updateTable("products")
        .set((eb) => ({ createdAt: eb.ref("updatedAt") }))
        .execute();
    await markAwardOnly(db);
};
