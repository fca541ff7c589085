import { CATALOGUE_KINDS } from "@foodmap/core/enums";

/** The six lists, with nothing in them. */
export const EMPTY_CATALOGUE = Object.fromEntries(CATALOGUE_KINDS.map((kind) => [kind, []]));

/**
 * Whether a reply of `GET /catalogue` has news of a kind.
 * @param {object} reply
 * @param {string} kind
 */
export const touches = (reply, kind) => reply.full || reply[kind].length > 0 || reply.deleted[kind].length > 0;

const mergeList = (records, changed, deletedIds) => {
    const byId = new Map();
    for (const record of records) byId.set(record.id, record);
    for (const id of deletedIds) byId.delete(id);
    for (const record of changed) byId.set(record.id, record);
    return changed.length === 0 && byId.size === records.length ? records : Array.from(byId.values());
};

/**
 * The catalogue after a reply of `GET /catalogue`. Nothing is changed in place, and whatever the reply leaves alone
 * (a record, a list or the whole catalogue) keeps its identity, so that indexes and stored chunks can be reused.
 * @param {Record<string, object[]>} catalogue
 * @param {object} reply
 */
export const mergeCatalogue = (catalogue, reply) => {
    const merged = { ...catalogue };
    for (const kind of CATALOGUE_KINDS.filter((each) => touches(reply, each))) {
        merged[kind] = reply.full ? reply[kind] : mergeList(catalogue[kind], reply[kind], reply.deleted[kind]);
    }
    return CATALOGUE_KINDS.every((kind) => merged[kind] === catalogue[kind]) ? catalogue : merged;
};
