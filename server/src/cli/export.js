import { writeFile } from "node:fs/promises";
import { Argument } from "commander";
import { LIST_KINDS } from "../import/options.js";
import { withExistingDatabase } from "./withDatabase.js";

const runExport = async (kind, file) => {
    const { exportCsv } = await import("../export/exportCsv.js");
    const { count, csv } = await withExistingDatabase((context) => exportCsv(context, kind));
    await writeFile(file, csv);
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
