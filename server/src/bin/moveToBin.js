import { readStatements } from "../facts/statements.js";
import { KINDS } from "../records/kinds.js";
import { findRecords } from "../records/read.js";
import { CHILDREN, removeRecords } from "../records/remove.js";
import { findPlacedWinners } from "../winners/placed.js";
import { addItem } from "./store.js";

const findTitles = async (db, kind, records) => {
    if (kind !== "awardEntries") return records.map(({ name, title, videoTitle }) => name ?? title ?? videoTitle);
    const restaurants = await findRecords(
        db,
        "restaurants",
        records.map(({ restaurantId }) => restaurantId),
    );
    return restaurants.map(({ name }) => name);
};

/**
 * Deletes records with their children, and keeps them all as one item of the bin. Throws a `Refusal` while other
 * records need one.
 * @param {import("../records/write.js").Writing} writing
 * @param {keyof typeof KINDS} kind
 * @param {object[]} records At least one, and of places only one
 * @param {Partial<import("./store.js").BinContents>} [others] More to keep in the same item
 */
export const moveToBin = async (writing, kind, records, others = {}) => {
    const { db } = writing;
    const ids = records.map((record) => record[KINDS[kind].key]);
    const contents = { ...others, records: { ...others.records, [kind]: records } };
    for (const child of CHILDREN[kind] ?? []) {
        contents.records[child.kind] = await findRecords(db, child.kind, ids, child.field);
    }
    if (kind === "awardEntries") {
        contents.records.unplacedWinners = await findPlacedWinners(db, records);
        await removeRecords(
            writing,
            "unplacedWinners",
            contents.records.unplacedWinners.map(({ id }) => id),
        );
    }
    if (kind === "places") contents.statements = (await readStatements(db, ids)).of(ids[0]);
    await addItem(writing, { kind, titles: await findTitles(db, kind, records), contents });
    await removeRecords(writing, kind, ids);
};
