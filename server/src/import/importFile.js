import { inSnapshot } from "../db/batches.js";
import { loadCalendar } from "../hours/calendar.js";
import { write } from "../records/write.js";
import { planImport } from "./plan/plan.js";
import { savePlan } from "./plan/savePlan.js";
import { readList } from "./readList.js";
import { refusedRowsCsv } from "./refusedRows.js";
import { summarise } from "./summary.js";

const MAX_SOURCE_LENGTH = 200;

// "list (2).csv" is a second download of "list.csv".
const sourceOf = (fileName) =>
    fileName
        .slice(0, MAX_SOURCE_LENGTH)
        .replace(/( ?\(\d+\))?\.\w+$/, "")
        .replace(/\p{Other}/gu, "") || "upload";

/**
 * Imports a list in one transaction: the good rows go in, and each bad row is named with its reason.
 * Throws a `Refusal` when the file as a whole cannot be read.
 * @param {{ db: import("kysely").Kysely, settings: { dataDir: string }, clock: () => number }} context
 * @param {object} request
 * @param {"places" | "restaurants" | "awards" | "products"} request.kind
 * @param {Buffer} request.bytes
 * @param {string} request.fileName Or the URL. It names the source of the rows' ids
 * @param {import("./options.js").ImportOptions} request.options
 * @param {(stage: "checking" | "saving", done: number, total: number) => void} [onProgress]
 */
export const importFile = async (context, { kind, bytes, fileName, options }, onProgress = () => {}) => {
    const calendar = loadCalendar(context.settings.dataDir);
    const file = await readList(kind, bytes, options, context.clock());
    const source = options.source ?? file.table.source ?? sourceOf(fileName);
    const request = { kind, items: file.items, source, options, now: context.clock() };
    const makePlan = (db) => planImport(db, request, onProgress.bind(null, "checking"));

    const plan = options.dryRun
        ? await inSnapshot(context.db, makePlan)
        : await write(context, async (writing) => {
              const made = await makePlan(writing.db);
              await savePlan(writing, made, onProgress.bind(null, "saving"));
              return made;
          });
    return { ...summarise(file, plan, calendar), refusedCsv: refusedRowsCsv(kind, file) };
};
