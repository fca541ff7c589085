import { packRecords } from "./columns";

const CHUNK_RECORDS = 2000;
// Android cannot read back a value of more than about 2 MB, and a character takes up to three bytes.
const CHUNK_CHARACTERS = 500_000;

/**
 * Divides a list into chunks, keeping each record in the chunk where it was. A chunk whose records are all the same
 * objects as before is returned as it is; any other has only `records`, and has to be written.
 * @param {{ records: object[] }[]} chunks How the list was last stored
 * @param {object[]} records
 */
export const regroup = (chunks, records) => {
    const unplaced = new Map(records.map((record) => [record.id, record]));
    const take = ({ id }) => {
        const record = unplaced.get(id);
        unplaced.delete(id);
        return record;
    };

    const groups = chunks.map((chunk) => {
        const current = chunk.records.map(take);
        const isSame = current.every((record, index) => record === chunk.records[index]);
        return isSame ? chunk : { records: current.filter(Boolean) };
    });

    let added = Array.from(unplaced.values());
    if (added.length > 0 && groups.at(-1)?.records.length < CHUNK_RECORDS) added = groups.pop().records.concat(added);
    for (let start = 0; start < added.length; start += CHUNK_RECORDS) {
        groups.push({ records: added.slice(start, start + CHUNK_RECORDS) });
    }
    return groups.filter((group) => group.records.length > 0);
};

/**
 * Packs records into one text, or into as many as it takes for each to be small enough.
 * @param {object[]} records
 * @returns {{ records: object[], text: string }[]}
 */
export const packToFit = (records) => {
    const text = packRecords(records);
    if (text.length <= CHUNK_CHARACTERS || records.length === 1) return [{ records, text }];
    const half = records.length >> 1;
    return [...packToFit(records.slice(0, half)), ...packToFit(records.slice(half))];
};
