import { createHash, randomBytes } from "node:crypto";

const TOKEN_LIFETIME_MS = 12 * 60 * 60 * 1000;

/** The form in which a secret is stored. */
export const digestOf = (secret) => createHash("sha256").update(secret).digest("hex");

/** Makes a token for a curator, and gives `{token, expiresAt}`. Only its hash is kept. */
export const issueToken = async ({ db, clock }, curator) => {
    const token = randomBytes(32).toString("base64url");
    const now = clock();
    const expiresAt = now + TOKEN_LIFETIME_MS;
    await db.deleteFrom("tokens").where("expiresAt", "<=", now).execute();
    await db
        .insertInto("tokens")
        .values({ tokenHash: digestOf(token), curator, expiresAt })
        .execute();
    return { token, expiresAt: new Date(expiresAt).toISOString() };
};

/** The name of the curator who holds this token, or undefined when it has ended. */
export const holderOf = async ({ db, clock }, token) => {
    const row = await db
        .selectFrom("tokens")
        .select("curator")
        .where("tokenHash", "=", digestOf(token))
        .where("expiresAt", ">", clock())
        .executeTakeFirst();
    return row?.curator;
};

/** Ends a token. */
export const endToken = (db, token) => db.deleteFrom("tokens").where("tokenHash", "=", digestOf(token)).execute();
