import { invalidField } from "../errors.js";
import { nameKey } from "../places/names.js";
import { allRecords } from "./read.js";

// A list names these records, so two of one name could not be told apart in a file.
const NAMED_KINDS = {
    channels: { field: "name", code: "nameTaken", toKey: ({ name }) => nameKey(name) },
    editions: {
        field: "title",
        code: "titleTaken",
        toKey: ({ year, guide, title }) => [year, nameKey(guide ?? ""), nameKey(title)].join("\n"),
    },
};

/**
 * Refuses a channel or an edition that takes another's name. Twins that are already stored can still be edited.
 * @param {import("kysely").Kysely} db
 * @param {string} kind
 * @param {object} record
 */
export const checkNameIsFree = async (db, kind, record) => {
    if (!NAMED_KINDS[kind]) return;
    const { field, code, toKey } = NAMED_KINDS[kind];
    const key = toKey(record);
    const holders = (await allRecords(db, kind)).filter((other) => toKey(other) === key);
    if (holders.length > 0 && !holders.some(({ id }) => id === record.id)) throw invalidField(field, code);
};
