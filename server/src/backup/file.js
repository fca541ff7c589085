// A backup is gzipped JSON lines: a header, then `{table, rows}` for each page, then `{end: true}`.
// Gzip's checksum shows damage, and the last line shows that the writer finished.
import { open } from "node:fs/promises";
import { createGunzip, createGzip } from "node:zlib";
import { writeOutputFile } from "../outputFile.js";
import { MIGRATIONS } from "../db/migrate.js";
import { Refusal } from "../errors.js";
import { EMPTIED_TABLES, KEPT_TABLES } from "./tables.js";

const FORMAT = "foodmap-backup";

const mapBytes = ({ table, rows }, convert) => ({
    table,
    rows: table === "images" ? rows.map((row) => ({ ...row, bytes: convert(row.bytes) })) : rows,
});

const refusal = (file, reason) => new Refusal(422, "invalid", `${file} ${reason}. Nothing was changed`);

/** The refusal of a file that cannot be restored. */
export const damaged = (file) => refusal(file, "is damaged, or is not a foodmap backup");

/** Whether a backup with this header has today's tables. */
export const isCurrent = ({ migrations }) => Object.keys(MIGRATIONS).every((name) => migrations.includes(name));

// An older backup may hold a table that has since been renamed or dropped.
const mayHold = (header, table) =>
    isCurrent(header) ? KEPT_TABLES.some(({ name }) => name === table) : !EMPTIED_TABLES.includes(table);

/**
 * Writes a backup that only its owner can read.
 * @param {string} file
 * @param {object} header
 * @param {AsyncIterable<{ table: string, rows: object[] }>} pages
 */
export const writeBackupFile = async (file, header, pages) => {
    async function* lines() {
        yield `${JSON.stringify({ format: FORMAT, migrations: Object.keys(MIGRATIONS), ...header })}\n`;
        for await (const page of pages)
            yield `${JSON.stringify(mapBytes(page, (bytes) => bytes.toString("base64")))}\n`;
        yield `${JSON.stringify({ end: true })}\n`;
    }
    await writeOutputFile(file, [lines, createGzip()], { mode: 0o600 });
};

// Not readline, which also ends a line at U+2028, and a quote may hold that.
async function* entriesIn(file) {
    const source = (await open(file)).createReadStream();
    const text = createGunzip().setEncoding("utf8");
    source.on("error", (error) => text.destroy(error)).pipe(text);
    try {
        let rest = "";
        for await (const chunk of text) {
            const [first, ...others] = chunk.split("\n");
            const lines = [rest + first, ...others];
            rest = lines.pop();
            for (const line of lines) yield JSON.parse(line);
        }
    } catch (error) {
        throw error.syscall ? error : damaged(file);
    } finally {
        source.destroy();
    }
}

/**
 * A backup's header. Throws a `Refusal` for any other file, and for a backup made by a newer release.
 * @param {string} file
 */
export const readHeader = async (file) => {
    for await (const header of entriesIn(file)) {
        if (header?.format !== FORMAT || !Array.isArray(header.migrations)) break;
        if (header.migrations.every((name) => Object.hasOwn(MIGRATIONS, name))) return header;
        throw refusal(file, `is from a newer release of foodmap (${header.release})`);
    }
    throw damaged(file);
};

/**
 * A backup's pages of rows. Throws a `Refusal` on reaching damage, which may be after the last page.
 * @param {string} file
 */
export async function* readPages(file) {
    const header = await readHeader(file);
    let last;
    for await (last of entriesIn(file)) {
        if (last?.format || last?.end) continue;
        if (!Array.isArray(last?.rows) || !mayHold(header, last.table)) throw damaged(file);
        yield mapBytes(last, (base64) => Buffer.from(base64, "base64"));
    }
    if (!last?.end) throw damaged(file);
}
