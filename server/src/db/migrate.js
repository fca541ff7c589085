import { DEFAULT_MIGRATION_TABLE, Migrator } from "kysely";
import { unavailable } from "../errors.js";
import * as initial from "./migrations/001-initial.js";
import * as facts from "./migrations/002-facts.js";
import * as records from "./migrations/003-records.js";
import * as geography from "./migrations/004-geography.js";
import * as usageAndReports from "./migrations/005-usage-and-reports.js";

/** Applied in the order of their names. One that has been released is never edited. */
export const MIGRATIONS = {
    "001-initial": initial,
    "002-facts": facts,
    "003-records": records,
    "004-geography": geography,
    "005-usage-and-reports": usageAndReports,
};

const appliedMigrations = async (db) => {
    const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
    if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return [];
    const rows = await db.selectFrom(DEFAULT_MIGRATION_TABLE).select("name").execute();
    return rows.map(({ name }) => name);
};

/**
 * Applies the missing migrations, all or none, under a lock. Refuses a database that a newer release has migrated.
 * @param {import("kysely").Kysely} db
 */
export const migrate = async (db, migrations = MIGRATIONS) => {
    const applied = await appliedMigrations(db);
    if (applied.some((name) => !Object.hasOwn(migrations, name))) {
        throw unavailable("This database is from a newer release of foodmap, and was left untouched. Upgrade foodmap");
    }
    // Skipping the lock lets a server start while an import is writing.
    if (applied.length === Object.keys(migrations).length) return;

    const { error } = await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateToLatest();
    if (error) throw error;
};
