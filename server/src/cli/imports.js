import { clockText, dayOf, isoDateOf, minuteOf } from "../../../core/src/taipeiTime.js";
import { withExistingDatabase } from "./withDatabase.js";

const LISTED = 100;

const inTaipei = (instant) => `${isoDateOf(dayOf(Date.parse(instant)))} ${clockText(minuteOf(Date.parse(instant)))}`;

const describe = ({ id, createdAt, kind, source, created, updated, refused, undoneAt }) =>
    `${id}  ${inTaipei(createdAt)}  ${kind} from ${source.replace(/\p{Other}/gu, "")}: ` +
    `${created} created, ${updated} updated, ${refused} refused${undoneAt ? " (undone)" : ""}`;

const list = async ({ json }) => {
    const { listImports } = await import("../import/history.js");
    const page = await withExistingDatabase(({ db }) => listImports(db, { limit: LISTED, offset: 0 }));
    console.log(json ? JSON.stringify(page) : page.items.map(describe).join("\n") || "Nothing has been imported");
};

const undo = async (importId, { json }) => {
    const { undoImport } = await import("../import/undo.js");
    const counts = await withExistingDatabase((context) => undoImport(context, importId));
    const { removed, reverted, kept } = counts;
    const sentence = `Undone: ${removed} removed, ${reverted} put back, ${kept} kept for what was edited or added since`;
    console.log(json ? JSON.stringify(counts) : sentence);
};

const addImportsCommand = (program) => {
    const imports = program.command("imports").description("list imports, or undo one");
    imports.command("list").description(`the last ${LISTED} imports`).option("--json", "print JSON").action(list);
    imports
        .command("undo <id>")
        .description("remove what an import added and said, and keep later edits")
        .option("--json", "print the counts as JSON")
        .action(undo);
};

export default addImportsCommand;
