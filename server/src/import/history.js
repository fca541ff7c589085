import { SHARED_FIELDS } from "../facts/followPlaces.js";
import { KINDS } from "../records/kinds.js";

// These change without anyone editing the record's content.
const NOT_CONTENT = ["updatedAt", "createdAt", "statusChangedAt", "published", "isLatest", "publishesWithEdition"];
const LISTED_COLUMNS = ["id", "kind", "source", "credit", "created", "updated", "unchanged", "refused"];

const CONTENT_FIELDS = Object.fromEntries(
    Object.entries(KINDS).map(([kind, { fields }]) => [
        kind,
        fields.filter(
            (field) => !NOT_CONTENT.includes(field) && !(kind === "restaurants" && SHARED_FIELDS.includes(field)),
        ),
    ]),
);

/**
 * A record's own content, without blanks. An undo deletes a record that an import made only while this is the same.
 * @param {keyof typeof KINDS} kind
 * @param {object} record
 */
export const describeCreated = (kind, record) => {
    const content = {};
    for (const field of CONTENT_FIELDS[kind]) {
        const value = Array.isArray(record[field])
            ? record[field].filter((each) => each !== "published").join()
            : record[field];
        if (value) content[field] = value;
    }
    return content;
};

/**
 * A number that grows with every import and every undo.
 * @param {import("kysely").Kysely} db
 */
export const countImportEvents = async (db) => {
    const { made, undone } = await db
        .selectFrom("imports")
        .select(({ fn }) => [fn.countAll().as("made"), fn.count("undoneAt").as("undone")])
        .executeTakeFirstOrThrow();
    return made + undone;
};

/**
 * Adds an import to the list, and gives `recordChanges(kind, action, changes)` for what it then does to records.
 * @param {import("../records/write.js").Writing} writing
 * @param {object} row Its `id`, `kind`, `source`, `credit` and counts
 */
export const recordImport = async ({ db, stamp }, row) => {
    const latest = await db.selectFrom("editions").select("id").where("isLatest", "=", 1).executeTakeFirst();
    const number = await countImportEvents(db);
    await db
        .insertInto("imports")
        .values({ ...row, number, latestEditionId: latest?.id ?? null, createdAt: stamp })
        .execute();
    let position = 0;
    return (kind, action, changes) =>
        db
            .insertInto("importChanges")
            .values({ importId: row.id, position: position++, kind, action, changes: JSON.stringify(changes) })
            .execute();
};

/**
 * Counts records as the first that an import made, so that its undo removes them last.
 * @param {import("kysely").Kysely} db
 * @param {string} importId
 * @param {keyof typeof KINDS} kind
 * @param {object[]} contents From `describeCreated`
 */
export const addCreatedFirst = async (db, importId, kind, contents) => {
    const { first } = await db
        .selectFrom("importChanges")
        .select(db.fn.min("position").as("first"))
        .where("importId", "=", importId)
        .executeTakeFirstOrThrow();
    await db
        .insertInto("importChanges")
        .values({ importId, position: (first ?? 0) - 1, kind, action: "created", changes: JSON.stringify(contents) })
        .execute();
};

const toInstant = (ms) => (ms === null ? null : new Date(ms).toISOString());

/**
 * One page of imports as `{items, total}`, the last first.
 * @param {import("kysely").Kysely} db
 * @param {{ limit: number, offset: number }} page
 */
export const listImports = async (db, { limit, offset }) => {
    const { total } = await db.selectFrom("imports").select(db.fn.countAll().as("total")).executeTakeFirstOrThrow();
    const rows = await db
        .selectFrom("imports")
        .select([...LISTED_COLUMNS, "createdAt", "undoneAt"])
        .orderBy("number", "desc")
        .limit(limit)
        .offset(offset)
        .execute();
    const items = rows.map((row) => ({
        ...row,
        createdAt: toInstant(row.createdAt),
        undoneAt: toInstant(row.undoneAt),
    }));
    return { items, total };
};

/**
 * The open data sets that have been imported and not undone, which the app must credit.
 * @param {import("kysely").Kysely} db
 */
export const importedCredits = async (db) => {
    const rows = await db
        .selectFrom("imports")
        .select("credit")
        .distinct()
        .where("credit", "is not", null)
        .where("undoneAt", "is", null)
        .orderBy("credit")
        .execute();
    return rows.map(({ credit }) => credit);
};
