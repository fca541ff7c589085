import * as z from "zod";
import { inBatches } from "../db/batches.js";
import { markStatusChanged } from "../facts/followPlaces.js";
import { findRecord } from "../records/read.js";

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
            .innerJoin("restaurants", "restaurants.placeId", "providerLinks.placeId")
            .select(["restaurants.placeId", "providerPlaceId"])
            .where("providerPlaceId", "in", batch)
            .execute();
        for (const { placeId, providerPlaceId } of rows) ourIds.set(providerPlaceId, placeId);
    }
    return ourIds;
};

/**
 * Gives the survivor of a merge the other place's tie to the provider, unless it has one of its own.
 * @param {import("../records/write.js").Writing} writing
 * @param {string} fromPlaceId
 * @param {string} toPlaceId
 */
export const inheritLink = async (writing, fromPlaceId, toPlaceId) => {
    const links = await findLinks(writing.db, [fromPlaceId, toPlaceId]);
    const findId = async (placeId) =>
        idAtProvider(placeId, await findRecord(writing.db, "places", placeId), links.get(placeId));
    const providerPlaceId = await findId(fromPlaceId);
    if (!providerPlaceId || links.get(toPlaceId)?.state === "declined" || (await findId(toPlaceId))) return;
    await saveLink(writing, toPlaceId, { ...links.get(fromPlaceId), state: "linked", providerPlaceId });
};

/**
 * Reverses `inheritLink`, unless the link has been set again since.
 * @param {import("../records/write.js").Writing} writing
 * @param {string} placeId The survivor's
 * @param {number} mergedAt The merge's stamp
 */
export const dropInheritedLink = async (writing, placeId, mergedAt) => {
    const link = (await findLinks(writing.db, [placeId])).get(placeId);
    if (link?.state === "linked" && link.checkedAt === mergedAt) await saveLink(writing, placeId, null);
};
