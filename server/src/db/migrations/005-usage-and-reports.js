import { randomBytes } from "node:crypto";
import { sql } from "kysely";

const required = (column) => column.notNull();

const countEventsByDay = async (db) => {
    await db.schema
        .createTable("eventCounts")
        .addColumn("day", "integer", required)
        .addColumn("name", "text", required)
        .addColumn("properties", "text", required)
        .addColumn("count", "bigint", required)
        .addPrimaryKeyConstraint("eventCounts_key", ["day", "name", "properties"])
        .execute();
    // Days are Taipei's, counted from 1970-01-01.
    await sql`insert into "eventCounts"
        select ("at" + 28800000) / 86400000, name, properties, count(*) from events group by 1, 2, 3`.execute(db);
    await db.schema.dropTable("events").execute();
};

const addReports = async (db) => {
    await db.schema
        .createTable("reports")
        .addColumn("id", "text", (column) => column.notNull().primaryKey())
        .addColumn("number", "bigint", required)
        .addColumn("placeId", "text", required)
        .addColumn("kind", "text", required)
        .addColumn("text", "text")
        .addColumn("reportedAt", "bigint", required)
        .execute();
    await db.schema.createIndex("reports_placeId").on("reports").columns(["placeId", "number"]).execute();
    await db.schema.createIndex("reports_number").on("reports").column("number").execute();
};

const addReceipts = async (db) => {
    await db.schema
        .createTable("receipts")
        .addColumn("id", "text", (column) => column.notNull().primaryKey())
        .addColumn("number", "bigint", required)
        .execute();
    await db.schema.createIndex("receipts_number").on("receipts").column("number").execute();
};

const addInstallation = async (db) => {
    await db.schema
        .createTable("installation")
        .addColumn("signInKey", "text", required)
        .addColumn("healthProbe", "text")
        .execute();
    await db
        .insertInto("installation")
        .values({ signInKey: randomBytes(32).toString("hex") })
        .execute();
    // These were hashed without a key.
    await db.deleteFrom("signInAttempts").execute();
};

/** Turns usage events into daily counts, and adds diners' reports, the sign-in key and the last jump of the clock. */
export const up = async (db) => {
    await countEventsByDay(db);
    await addReports(db);
    await addReceipts(db);
    await addInstallation(db);
    for (const name of ["jumpedFrom", "jumpedTo"]) {
        await db.schema.alterTable("syncClock").addColumn(name, "bigint").execute();
    }
};
