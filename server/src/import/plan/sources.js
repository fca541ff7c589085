import { crc32 } from "node:zlib";
import { inBatches } from "../../db/batches.js";
import { wordKey } from "../cells/plain.js";
import { Groups } from "../groups.js";

const DIGESTED = ["name", "address", "lat", "lng", "phone", "hours", "permanentlyClosed"];
const MAX_ID_LENGTH = 200;
// Rows without ids share this source. Their name and spot are their id, which finds a place that was since corrected.
const NO_SOURCE = "";

const digestOf = (fields) => DIGESTED.map((field) => crc32(String(fields[field])).toString(36));

/**
 * The fields in which a row differs from what its source said last time.
 * @param {{ digest: string | null }} link
 * @param {object} fields
 */
export const fieldsChangedSince = (link, fields) => {
    const [before, now] = [link.digest?.split(" ") ?? [], digestOf(fields)];
    return DIGESTED.filter((_, index) => before[index] !== now[index]);
};

/** Which place each source's rows are, and a digest of what they last said. */
export class Sources {
    #byId = new Groups();
    #changed = new Set();
    #seen = new Set();
    #name;
    #sharedIds = new Set();

    /**
     * @param {import("kysely").Kysely} db
     * @param {string} name This file's source
     * @param {object[]} rows The values of its rows
     */
    static async load(db, name, rows) {
        const sources = new Sources();
        sources.#name = name;
        for (const link of await db.selectFrom("placeSources").selectAll().execute()) {
            sources.#byId.add(link.sourceId, link);
        }
        // An id that the file gives to two shops identifies neither.
        const firstWith = new Map();
        for (const row of rows) {
            const first = firstWith.get(row.sourceId) ?? firstWith.set(row.sourceId, row).get(row.sourceId);
            if (first.key !== row.key || (row.lat && first.lat && row.lat !== first.lat))
                sources.#sharedIds.add(row.sourceId);
        }
        return sources;
    }

    /** The source and id that a row goes by. */
    identify({ sourceId, key, lat, lng, counties, address }) {
        const isUsable = sourceId?.length <= MAX_ID_LENGTH && !/\p{Other}/u.test(sourceId);
        if (isUsable && !this.#sharedIds.has(sourceId)) return { source: this.#name, sourceId };
        const where = lat === undefined ? `${counties} ${crc32(wordKey(address ?? ""))}` : `${lat},${lng}`;
        return { source: NO_SOURCE, sourceId: `${key.replace(/\p{Other}/gu, "")} ${where}` };
    }

    /** The link with this source and id, and those with the same id from other sources. */
    linksOf({ source, sourceId }) {
        const links = this.#byId.of(sourceId);
        const own = links.find((link) => link.source === source);
        return { own, others: links.filter((link) => link !== own) };
    }

    /** Notes which place a row is, and what it said. Of a file's rows with one id, the first counts. */
    remember(identity, placeId, fields) {
        let link = this.linksOf(identity).own;
        if (!link) this.#byId.add(identity.sourceId, (link = { ...identity }));
        if (this.#seen.has(link)) return;
        this.#seen.add(link);
        const digest = digestOf(fields).join(" ");
        if (link.placeId !== placeId || link.digest !== digest)
            this.#changed.add(Object.assign(link, { placeId, digest }));
    }

    /** @param {import("kysely").Kysely} db */
    async save(db) {
        const replace = (eb) => ({ placeId: eb.ref("excluded.placeId"), digest: eb.ref("excluded.digest") });
        for await (const links of inBatches([...this.#changed])) {
            await db
                .insertInto("placeSources")
                .values(links)
                .onConflict((conflict) => conflict.columns(["source", "sourceId"]).doUpdateSet(replace))
                .execute();
        }
    }
}
