import path from "node:path";
import { COUNTY_LABELS } from "../../../core/src/labels.js";
import { invalid } from "../errors.js";
import { fetchList } from "../import/fetchList.js";
import { withDatabase } from "./withDatabase.js";

const MAX_REFUSALS_SHOWN = 20;
const DRY_RUN = "This was a dry run: nothing was written.";

const formatCount = (count) => count.toLocaleString("en-US");

// Commander hands a subcommand every option of `import`, and most of them mean nothing here.
const readOptions = (command, accepted) => {
    const stray = command.parent.options.find(
        (option) => option.attributeName() in command.parent.opts() && !accepted.includes(option.attributeName()),
    );
    if (stray) command.error(`error: 'import ${command.name()}' takes no option '${stray.long}'`);
    return command.optsWithGlobals();
};

// A terminal gets one line that is rewritten, and a log gets a line for each file.
const progressPrinter = (files) => (file, rows, isDone) => {
    const line = `[${files.indexOf(file) + 1}/${files.length}] ${path.basename(file)}: ${formatCount(rows)} rows`;
    if (process.stderr.isTTY) process.stderr.write(`\r\x1b[K${line}${isDone ? "\n" : ""}`);
    else if (isDone || rows % 250_000 === 0) console.error(line);
};

const runAddresses = async (given, _options, command) => {
    const { json, dryRun, encoding } = readOptions(command, ["json", "dryRun", "encoding"]);
    const files = [...new Set(given)];
    const { importAddresses } = await import("../addresses/importAddresses.js");
    const summary = await withDatabase((context) =>
        importAddresses(context, files, { dryRun, encoding, onProgress: progressPrinter(files) }),
    );
    const lines = [
        ...summary.counties.map(({ county, doors }) => `${COUNTY_LABELS[county].en}: ${formatCount(doors)} doors`),
        `${dryRun ? "Found" : "Loaded"} ${formatCount(summary.doors)} doors.`,
        summary.skipped > 0 &&
            `Skipped ${formatCount(summary.skipped)} rows with no number, or no spot in their district.`,
        dryRun && DRY_RUN,
    ];
    console.log(json ? JSON.stringify(summary) : lines.filter(Boolean).join("\n"));
    for (const { file, reason } of summary.failed) console.error(`foodmap: ${file} was not loaded. ${reason}`);
    if (summary.failed.length > 0) process.exitCode = 1;
};

const runLandmarks = async (location, _options, command) => {
    const options = readOptions(command, ["json", "dryRun", "encoding", "sheet"]);
    const { readLandmarks } = await import("../landmarks/readLandmarks.js");
    const { saveLandmarks } = await import("../landmarks/store.js");
    const { landmarks, refused } = await readLandmarks((await fetchList(location)).bytes, options);
    if (landmarks.length === 0) throw invalid({ file: `It holds no landmark. ${refused[0]?.reason ?? ""}`.trim() });

    const counts = await withDatabase((context) => saveLandmarks(context, landmarks, options));
    const { created, updated, unchanged, removed } = counts;
    const lines = [
        `Landmarks: ${created} created, ${updated} updated, ${unchanged} unchanged, ${removed} removed, ${refused.length} refused.`,
        ...refused.slice(0, MAX_REFUSALS_SHOWN).map(({ row, reason }) => `Row ${row}: ${reason}`),
        options.dryRun && DRY_RUN,
    ];
    console.log(options.json ? JSON.stringify({ ...counts, refused }) : lines.filter(Boolean).join("\n"));
};

/** Adds `addresses` and `landmarks` to the `import` command, which must be there already. */
const addGeographyImports = (program) => {
    const parent = program.commands.find((command) => command.name() === "import");
    parent
        .command("addresses")
        .description("load house numbers from CSV, plain, gzipped or zipped; takes --dry-run, --encoding and --json")
        .argument("<files...>")
        .action(runAddresses);
    parent
        .command("landmarks")
        .description("add stations, night markets and sights; takes --dry-run, --encoding, --sheet and --json")
        .argument("<file-or-url>")
        .option("--replace", "remove the landmarks that the file lacks")
        .action(runLandmarks);
};

export default addGeographyImports;
