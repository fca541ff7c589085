import { Argument } from "commander";
import { LIST_KINDS } from "../import/options.js";
import { checkOutputFile, readCsvHeaders, writeOutputFile } from "../outputFile.js";
import { withExistingDatabase } from "./withDatabase.js";

// An earlier release wrote fewer columns, and always these.
const TELLING_COLUMNS = {
    places: ["permanentlyClosed", "hoursUpdatedAt", "placeId"],
    restaurants: ["permanentlyClosed", "videoUrl", "restaurantId"],
    awards: ["permanentlyClosed", "editionPublished", "restaurantId"],
    products: ["releaseMonth", "channelUrl", "productId"],
};

const isExportOf = async (kind, file) => {
    const { TABLES } = await import("../export/tables.js");
    const headers = await readCsvHeaders(file);
    const isKnown = (header) => TABLES[kind].columns.includes(header);
    return headers.every(isKnown) && TELLING_COLUMNS[kind].every((column) => headers.includes(column));
};

const runExport = async (kind, file) => {
    const { exportCsv } = await import("../export/exportCsv.js");
    const { count, csv } = await withExistingDatabase(async (context) => {
        await checkOutputFile(file, `an export of ${kind}`, () => isExportOf(kind, file));
        return exportCsv(context, kind);
    });
    await writeOutputFile(file, [[csv]]);
    console.log(`Wrote ${count.toLocaleString("en")} ${count === 1 ? "row" : "rows"} to ${file}`);
};

const addExportCommand = (program) =>
    program
        .command("export")
        .description("write a list as CSV that Excel opens, and that imports back unchanged")
        .addArgument(new Argument("<kind>", "what to export").choices(LIST_KINDS))
        .argument("<file>")
        .action(runExport);

export default addExportCommand;
