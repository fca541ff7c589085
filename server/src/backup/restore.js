import { randomUUID } from "node:crypto";
import { mkdir, writeFile } from "node:fs/promises";
import { ownHolidaysFile } from "../hours/calendar.js";
import { withdrawEverything } from "../records/visibility.js";
import { write } from "../records/write.js";
import { readHeader, readPages } from "./file.js";
import { EMPTIED_TABLES, KEPT_TABLES } from "./tables.js";
import { withUpgradedBackup } from "./upgrade.js";

/**
 * Reads a backup to its end, and gives when it was made and its number of rows by table. Throws when it is damaged.
 * @param {string} file
 */
export const checkBackup = async (file) => {
    const { createdAt } = await readHeader(file);
    const counts = {};
    for await (const { table, rows } of readPages(file)) counts[table] = (counts[table] ?? 0) + rows.length;
    return { createdAt, counts };
};

/** Whether a restore would replace anything. */
export const holdsData = async (db) => {
    for (const { name } of KEPT_TABLES) {
        if (await db.selectFrom(name).selectAll().limit(1).executeTakeFirst()) return true;
    }
    return false;
};

const replaceTables = async (writing, { stamp, pages }) => {
    const { db } = writing;
    for (const name of [...EMPTIED_TABLES, ...KEPT_TABLES.map((table) => table.name).reverse()]) {
        await db.deleteFrom(name).execute();
    }
    for await (const { table, rows } of pages) await db.insertInto(table).values(rows).execute();
    await db.updateTable("syncClock").set({ epoch: randomUUID() }).execute();
    // The backup's machine may have had a faster clock, and a row stamped after the cursor would be missed.
    writing.stamp = Math.max(writing.stamp, stamp);
    writing.hasChanges = true;
    await withdrawEverything(writing);
};

const restoreHolidays = async ({ dataDir }, { holidays }) => {
    if (holidays === null) return;
    await mkdir(dataDir, { recursive: true });
    await writeFile(ownHolidaysFile(dataDir), holidays, "base64");
};

/**
 * Replaces everything with a backup of this or any earlier release, in one transaction. The new epoch makes servers and
 * phones drop their copies.
 * @param {{ db: import("kysely").Kysely, settings: { dataDir: string }, clock: () => number }} context
 * @param {string} file
 */
export const restore = async (context, file) => {
    const header = await readHeader(file);
    await withUpgradedBackup(file, header, (backup) =>
        write(context, async (writing) => {
            await replaceTables(writing, backup);
            await restoreHolidays(context.settings, header);
        }),
    );
};
