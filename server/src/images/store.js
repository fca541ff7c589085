import { createHash } from "node:crypto";

const ID_LENGTH = 32;

/** Stores an image and gives its id, which comes from its bytes: uploading it again stores nothing. */
export const saveImage = async ({ db, clock }, bytes) => {
    const id = createHash("sha256").update(bytes).digest("hex").slice(0, ID_LENGTH);
    await db
        .insertInto("images")
        .values({ id, bytes, createdAt: clock() })
        .onConflict((stored) => stored.doNothing())
        .execute();
    return id;
};

/** A stored image's bytes, or undefined. */
export const findImage = async (db, id) =>
    (await db.selectFrom("images").select("bytes").where("id", "=", id).executeTakeFirst())?.bytes;
