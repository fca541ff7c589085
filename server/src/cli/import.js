import { statSync } from "node:fs";
import { Argument, Option } from "commander";
import { CUISINES } from "../../../core/src/enums.js";
import { fieldMessages } from "../../../core/src/records.js";
import { conflict, invalid } from "../errors.js";
import { fetchList } from "../import/fetchList.js";
import { IMPORT_KINDS, IMPORT_OPTIONS } from "../import/options.js";
import { REASON_HEADER } from "../import/refusedRows.js";
import { formatReport } from "../import/report.js";
import { checkOutputFile, readCsvHeaders, writeOutputFile } from "../outputFile.js";
import { withDatabase } from "./withDatabase.js";

const STAGES = { checking: "Checking rows", saving: "Saving records" };
const LOGGED_EVERY = 5000;

// A terminal gets one line that is rewritten, and a log gets a line now and then.
const showProgress = (stage, done, total) => {
    const line = `${STAGES[stage]}: ${done} of ${total}`;
    if (process.stderr.isTTY) process.stderr.write(`\r\x1b[K${done < total ? line : ""}`);
    else if (total > LOGGED_EVERY / 5 && (done === total || done % LOGGED_EVERY === 0)) console.error(line);
};

const isSameFile = (a, b) => {
    const [first, second] = [a, b].map((file) => statSync(file, { bigint: true, throwIfNoEntry: false }));
    return Boolean(first?.isFile()) && first.dev === second?.dev && first.ino === second.ino;
};

const checkRefusedFile = async (file, input) => {
    if (!/^https?:/i.test(input) && isSameFile(file, input)) {
        throw conflict("file_exists", `${file} is the list to import. Give --refused another name`);
    }
    await checkOutputFile(file, "a list of refused rows", async () =>
        (await readCsvHeaders(file)).includes(REASON_HEADER),
    );
};

const runImport = async (kind, location, { json, refused: refusedFile, ...given }) => {
    const { data: options, error } = IMPORT_OPTIONS.safeParse(given);
    if (error) throw invalid(fieldMessages(error.issues));
    if (refusedFile) await checkRefusedFile(refusedFile, location);
    const file = await fetchList(location);
    const { importFile } = await import("../import/importFile.js");
    const { refusedCsv, preview, ...summary } = await withDatabase((context) =>
        importFile(context, { kind, options, ...file }, showProgress),
    );
    console.log(
        json ? JSON.stringify(summary) : formatReport(summary, { kind, publish: options.publish, refusedFile }),
    );
    if (refusedFile && refusedCsv) await writeOutputFile(refusedFile, [[refusedCsv]]);
    if (summary.refused.length > 0 && preview.length === 0) process.exitCode = 1;
};

const addImportCommand = (program) =>
    program
        .command("import")
        .description("import a list: CSV, TSV, .xlsx, JSON, GeoJSON, KML or an Overpass answer")
        .addArgument(new Argument("<kind>", "what the rows are").choices(IMPORT_KINDS))
        .argument("<file-or-url>")
        .option("--publish", "publish what is imported")
        .option("--dry-run", "say what would happen, and write nothing")
        .option("--year <year>", "the edition, for awards")
        .option("--guide <name>", "whose awards they are, when two guides share a year")
        .option("--as-of <date>", "when the file's facts were true, as YYYY-MM-DD, for rows with no date")
        .option("--price <level>", "1 to 4, for rows that lack a price")
        .addOption(new Option("--cuisine <cuisine>", "for rows that lack one").choices(CUISINES))
        .option("--channel <name>", "for rows that lack one")
        .option("--column <field=header>", "the column that holds a field; may be repeated", (choice, all = []) => [
            ...all,
            choice,
        ])
        .option("--replace-categories", "let an award list change the categories of an edition's winners")
        .option("--encoding <name>", "such as big5, when it is not detected")
        .option("--sheet <name>", "the sheet of a workbook, when it is not the first list")
        .option("--source <name>", "whose ids the rows carry (default: the file's name)")
        .option("--refused <file>", "save the refused rows as CSV, to complete and import again")
        .option("--json", "print the summary as JSON")
        .action(runImport);

export default addImportCommand;
