import { isOutage } from "../db/outage.js";
import { Refusal } from "../errors.js";
import { FileError } from "../import/errors.js";
import { doorReader } from "./doorRows.js";
import { DoorBuffer } from "./DoorBuffer.js";
import { openCsvFiles } from "./openCsvFiles.js";
import { abandonLoad, addStreets, deleteDiscardedLoads, finishLoad, startLoad } from "./store.js";

const MAX_DOORS_HELD = 50_000;
const ROWS_BETWEEN_REPORTS = 50_000;

const readFile = async (file, { encoding, buffer, save, onProgress }) => {
    let [rows, skipped] = [0, 0];
    for await (const table of openCsvFiles(file, encoding)) {
        let readDoor;
        for await (const cells of table) {
            if (!readDoor) {
                readDoor = doorReader(cells);
                continue;
            }
            const door = readDoor(cells);
            if (door) buffer.add(door);
            else skipped += 1;
            if (++rows % ROWS_BETWEEN_REPORTS === 0) onProgress(file, rows);
            if (buffer.size >= MAX_DOORS_HELD) await save();
        }
    }
    if (skipped * 2 >= rows) {
        throw new FileError(`Only ${rows - skipped} of its ${rows} rows are doors with a district and a spot in it.`);
    }
    await save();
    onProgress(file, rows, true);
    return skipped;
};

/**
 * Loads house numbers. Each county in the files replaces what was loaded for it, once all the files have been read, so
 * a county may come in several. A county that a faulty file touched stays as it was.
 * @param {import("../app.js").Context} context
 * @param {string[]} files
 * @param {{ encoding?: string, dryRun?: boolean, onProgress?: (file: string, rows: number, isDone?: boolean) => void }} [options]
 * @returns {Promise<{ doors: number, skipped: number, counties: { county: string, doors: number }[],
 *     failed: { file: string, reason: string }[] }>}
 */
export const importAddresses = async (context, files, { encoding, dryRun, onProgress = () => {} } = {}) => {
    const counties = new Map();
    const spoilt = new Set();
    const failed = [];
    let skipped = 0;

    for (const file of files) {
        const buffer = new DoorBuffer();
        const save = async () => {
            for (const { county, streets, count } of buffer.drain()) {
                if (!counties.has(county)) {
                    counties.set(county, { county, doors: 0, load: dryRun ? null : await startLoad(context, county) });
                }
                const entry = counties.get(county);
                entry.doors += count;
                if (!dryRun) await addStreets(context, entry.load, streets);
            }
        };
        try {
            skipped += await readFile(file, { encoding, buffer, save, onProgress });
        } catch (error) {
            if (isOutage(error)) throw error;
            failed.push({
                file,
                reason: error instanceof Refusal ? error.message : `It cannot be read: ${error.message}`,
            });
            for (const county of buffer.countiesSeen) spoilt.add(county);
        }
    }

    if (!dryRun) {
        for (const { county, load } of counties.values())
            await (spoilt.has(county) ? abandonLoad : finishLoad)(context, load);
        await deleteDiscardedLoads(context);
    }
    const loaded = [...counties.values()].filter(({ county }) => !spoilt.has(county));
    return {
        doors: loaded.reduce((sum, { doors }) => sum + doors, 0),
        skipped,
        counties: loaded.map(({ county, doors }) => ({ county, doors })),
        failed,
    };
};
