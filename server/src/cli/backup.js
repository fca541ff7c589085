import { statSync } from "node:fs";
import { createInterface } from "node:readline";
import { backUp } from "../backup/backUp.js";
import { readHeader } from "../backup/file.js";
import { checkBackup, holdsData, restore } from "../backup/restore.js";
import { conflict, notFound } from "../errors.js";
import { checkOutputFile } from "../outputFile.js";
import { withDatabase, withExistingDatabase } from "./withDatabase.js";

const contents = (counts) =>
    Object.entries(counts)
        .map(([table, count]) => `${table}: ${count}`)
        .join(", ") || "nothing";

const isConfirmed = async (question) => {
    process.stderr.write(`${question} [y/N] `);
    const terminal = createInterface({ input: process.stdin, terminal: false });
    const { value = "" } = await terminal[Symbol.asyncIterator]().next();
    terminal.close();
    return /^y(es)?$/i.test(value.trim());
};

const isBackup = (file) => readHeader(file).then(Boolean, () => false);

const backupAction = async (file) => {
    await checkOutputFile(file, "a foodmap backup", isBackup);
    const counts = await withExistingDatabase((context) => backUp(context, file));
    console.log(`Backed up to ${file} (${contents(counts)})`);
};

const restoreAction = async (file, { yes }) => {
    if (!statSync(file, { throwIfNoEntry: false })?.isFile()) throw notFound(`There is no file ${file}`);
    const { createdAt, counts } = await checkBackup(file);
    await withDatabase(async (context) => {
        const question = `Replace everything in the database with the backup of ${createdAt} (${contents(counts)})?`;
        if (!yes && (await holdsData(context.db)) && !(await isConfirmed(question))) {
            throw conflict("cancelled", "Nothing was changed. Answer y, or pass --yes, to restore");
        }
        await restore(context, file);
    });
    console.log(`Restored the backup of ${createdAt} (${contents(counts)}). Curators must sign in again`);
};

const addBackupCommands = (program) => {
    program
        .command("backup <file>")
        .description("write everything to one file, also while serving")
        .action(backupAction);
    program
        .command("restore <file>")
        .description("replace everything with a backup, made on either database")
        .option("--yes", "do not ask first")
        .action(restoreAction);
};

export default addBackupCommands;
