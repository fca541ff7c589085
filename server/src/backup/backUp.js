import { existsSync, readFileSync } from "node:fs";
import { inSnapshot } from "../db/batches.js";
import { selectVersion } from "../db/version.js";
import { ownHolidaysFile } from "../hours/calendar.js";
import { VERSION } from "../release.js";
import { writeBackupFile } from "./file.js";
import { KEPT_TABLES, pagesOf } from "./tables.js";

/**
 * Writes everything to one file, as it stood at one instant, and gives the number of rows from each table.
 * @param {{ db: import("kysely").Kysely, settings: { dataDir: string }, clock: () => number }} context
 * @param {string} file
 */
export const backUp = ({ db, settings, clock }, file) =>
    inSnapshot(db, async (snapshot) => {
        const counts = {};
        async function* pages() {
            for (const table of KEPT_TABLES) {
                for await (const rows of pagesOf(snapshot, table)) {
                    counts[table.name] = (counts[table.name] ?? 0) + rows.length;
                    yield { table: table.name, rows };
                }
            }
        }
        const { stamp } = await selectVersion(snapshot).executeTakeFirstOrThrow();
        const holidaysFile = ownHolidaysFile(settings.dataDir);
        const holidays = existsSync(holidaysFile) ? readFileSync(holidaysFile, "base64") : null;
        const createdAt = new Date(clock()).toISOString();
        await writeBackupFile(file, { release: VERSION, createdAt, stamp, holidays }, pages());
        return counts;
    });
