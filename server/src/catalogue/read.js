import { CATALOGUE_KINDS } from "../../../core/src/enums.js";
import { inBatches, inPages } from "../db/batches.js";
import { KINDS, toRecord } from "../records/kinds.js";

/** Past this many changes, the full reply, which is already made, costs the server less than a delta. */
export const MAX_DELTA_SIZE = 10_000;

const emptyLists = () => Object.fromEntries(CATALOGUE_KINDS.map((kind) => [kind, []]));

const headOf = ({ stamp, epoch }, full) => ({ cursor: new Date(stamp).toISOString(), epoch, full });

/**
 * The reply for a diner who has everything.
 * @param {import("../db/version.js").Version} version
 */
export const emptyDelta = (version) => ({ ...headOf(version, false), ...emptyLists(), deleted: emptyLists() });

const membersOf = (value) => JSON.stringify(value).slice(1, -1);

async function* replyText(head, pagesOf, deleted) {
    yield `{${membersOf(head)}`;
    for (const kind of CATALOGUE_KINDS) {
        yield `,"${kind}":[`;
        let separator = "";
        for await (const rows of pagesOf(kind)) {
            yield separator + membersOf(rows.map((row) => toRecord(kind, row, KINDS[kind].apiFields)));
            separator = ",";
        }
        yield "]";
    }
    yield `,${membersOf({ deleted })}}`;
}

const selectRecords = (snapshot, kind) => snapshot.selectFrom(kind).select(KINDS[kind].apiFields);

/**
 * The JSON of everything that diners see, in pieces.
 * @param {import("kysely").Transaction} snapshot
 * @param {import("../db/version.js").Version} version The snapshot's
 */
export const fullText = (snapshot, version) => {
    const pagesOf = (kind) => inPages(selectRecords(snapshot, kind).where("syncedAt", "is not", null), "id");
    return replyText(headOf(version, true), pagesOf, emptyLists());
};

/**
 * The JSON of what changed for diners after `since`, in pieces, or null when that is over `MAX_DELTA_SIZE`.
 * @param {import("kysely").Transaction} snapshot
 * @param {import("../db/version.js").Version} version The snapshot's
 * @param {number} since Unix milliseconds
 */
export const deltaText = async (snapshot, version, since) => {
    let room = MAX_DELTA_SIZE;
    const changedIn = async (table, stampColumn, columns) => {
        const query = snapshot.selectFrom(table).select(columns).where(stampColumn, ">", since);
        const rows = await query.limit(Math.max(room + 1, 0)).execute();
        room -= rows.length;
        return rows;
    };

    const deleted = emptyLists();
    for (const { kind, id } of await changedIn("removals", "removedAt", ["kind", "id"])) deleted[kind].push(id);
    const changed = {};
    for (const kind of CATALOGUE_KINDS) changed[kind] = await changedIn(kind, "syncedAt", ["id"]);
    if (room < 0) return null;

    async function* pagesOf(kind) {
        for await (const ids of inBatches(changed[kind].map(({ id }) => id))) {
            yield await selectRecords(snapshot, kind).where("id", "in", ids).execute();
        }
    }
    return replyText(headOf(version, false), pagesOf, deleted);
};
