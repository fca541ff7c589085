import * as z from "zod";
import { inBatches } from "../db/batches.js";
import { markStatusChanged } from "../facts/followPlaces.js";

/**
 * @typedef {object} Link What is known of one of our places at the operator's provider.
 * @property {string} placeId Ours
 * @property {(typeof LINK_STATES)[number]} state `declined` is a curator's word that no result is this place
 * @property {string | null} providerPlaceId When `linked`
 * @property {import("./linking/matchResults.js").Candidate[]} candidates The result that was linked, or those in doubt
 * @property {number} checkedAt
 */

export const LINK_STATES = ["unsure", "linked", "notFound", "declined"];

const UUID = z.guid();

/** A `providerLinks` row as a `Link`. */
export const toLink = (row) => ({ ...row, candidates: JSON.parse(row.candidates ?? "[]") });

/**
 * The links of some places, by placeId.
 * @param {import("kysely").Kysely} db
 * @param {string[]} placeIds
 * @returns {Promise<Map<string, Link>>}
 */
export const findLinks = async (db, placeIds) => {
    const links = new Map();
    for await (const batch of inBatches(placeIds)) {
        const rows = await db.selectFrom("providerLinks").selectAll().where("placeId", "in", batch).execute();
        for (const row of rows) links.set(row.placeId, toLink(row));
    }
    return links;
};

/**
 * The id under which the provider may know a place, or undefined. A restaurant that was made from a provider's result
 * holds that id as its own and needs no link. The directory's own ids are UUIDs.
 * @param {string} placeId
 * @param {object | undefined} place Its record in the directory
 * @param {Link | undefined} link
 */
export const idAtProvider = (placeId, place, link) => {
    if (link?.state === "linked") return link.providerPlaceId;
    if (link?.state === "declined") return undefined;
    return place && UUID.safeParse(placeId).success ? undefined : placeId;
};

/**
 * Stores a place's link, or with null forgets it. Diners are told when their status will come from elsewhere.
 * @param {import("../records/write.js").Writing} writing
 * @param {string} placeId
 * @param {Pick<Link, "state"> & Partial<Link> | null} link
 */
export const saveLink = async (writing, placeId, link) => {
    const { db, stamp } = writing;
    const { state, providerPlaceId = null, candidates = [] } = link ?? {};
    const old = await db.deleteFrom("providerLinks").where("placeId", "=", placeId).returningAll().executeTakeFirst();
    if (link) {
        const row = { placeId, state, providerPlaceId, candidates: JSON.stringify(candidates), checkedAt: stamp };
        await db.insertInto("providerLinks").values(row).execute();
    }
    const wasDeclined = old?.state === "declined";
    const hasChanged = (old?.providerPlaceId ?? null) !== providerPlaceId || wasDeclined !== (state === "declined");
    if (hasChanged) await markStatusChanged(writing, [placeId]);
};

/**
 * Our placeIds for those of a provider's results that are linked, by the provider's id.
 * @param {import("kysely").Kysely} db
 * @param {{ placeId: string }[]} results
 * @returns {Promise<Map<string, string>>}
 */
export const findLinkedPlaceIds = async (db, results) => {
    const ourIds = new Map();
    for await (const batch of inBatches(results.map(({ placeId }) => placeId))) {
        const rows = await db
            .selectFrom("providerLinks")
            .select(["placeId", "providerPlaceId"])
            .where("providerPlaceId", "in", batch)
            .execute();
        for (const { placeId, providerPlaceId } of rows) ourIds.set(providerPlaceId, placeId);
    }
    return ourIds;
};
