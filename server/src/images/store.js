import { createHash } from "node:crypto";
import { DAY_MS } from "../../../core/src/taipeiTime.js";
import { listBinnedImageUrls } from "../bin/store.js";
import { inBatches } from "../db/batches.js";
import { write } from "../records/write.js";

const ID_LENGTH = 32;
// Also in a full link: a curator may paste the address that the browser shows.
const ID_IN_URL = /\/images\/(\w+)\.webp/;

/** How long an upload is kept without a record. A draft in the console may be waiting to be saved with it. */
export const UNUSED_IMAGE_DAYS = 30;

const listImageUrls = async (db, kind) => {
    const rows = await db.selectFrom(kind).select("imageUrl").where("imageUrl", "like", "%/images/%").execute();
    return rows.map(({ imageUrl }) => imageUrl);
};

const dropUnusedImages = async (db, now) => {
    const uploadedBefore = now - UNUSED_IMAGE_DAYS * DAY_MS;
    const urls = [
        ...(await listImageUrls(db, "products")),
        ...(await listImageUrls(db, "restaurants")),
        ...(await listBinnedImageUrls(db, now)),
    ];
    const used = new Set(urls.map((url) => ID_IN_URL.exec(url)?.[1]));
    const images = await db.selectFrom("images").select("id").execute();
    for await (const ids of inBatches(images.map(({ id }) => id).filter((id) => !used.has(id)))) {
        await db.deleteFrom("images").where("id", "in", ids).where("createdAt", "<", uploadedBefore).execute();
    }
};

/**
 * Stores an image and gives its id, which comes from its bytes, so uploading it again only renews it.
 * Old uploads that no record uses, in the bin or out of it, are deleted to make room.
 * @param {{ db: import("kysely").Kysely, clock: () => number }} context
 * @param {Buffer} bytes
 */
export const saveImage = (context, bytes) =>
    write(context, async ({ db, sweepTime }) => {
        const id = createHash("sha256").update(bytes).digest("hex").slice(0, ID_LENGTH);
        const createdAt = context.clock();
        await db
            .insertInto("images")
            .values({ id, bytes, createdAt })
            .onConflict((stored) => stored.column("id").doUpdateSet({ createdAt }))
            .execute();
        await dropUnusedImages(db, sweepTime);
        return id;
    });

/** A stored image's bytes, or undefined. */
export const findImage = async (db, id) =>
    (await db.selectFrom("images").select("bytes").where("id", "=", id).executeTakeFirst())?.bytes;
