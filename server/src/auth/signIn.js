import { randomUUID } from "node:crypto";
import { problem } from "../../../core/src/problems.js";
import { Refusal } from "../errors.js";
import { write } from "../records/write.js";
import { curatorName } from "./curators.js";
import { DECOY_HASH, isPasswordOf } from "./passwords.js";
import { digestOf, issueToken } from "./tokens.js";

export const ATTEMPT_WINDOW_MS = 15 * 60 * 1000;

/** Failures in one window. The first is the lowest, so that one stranger cannot lock a curator out everywhere. */
export const ATTEMPT_LIMITS = { nameFromAddress: 10, name: 50, address: 50 };

const badCredentials = () => new Refusal(401, "bad_credentials");

// An attempt counts from its start, under the write lock, so that parallel guesses cannot pass the limit.
const beginAttempt = (context, { nameHash, addressHash }) =>
    write(context, async ({ db }) => {
        const now = context.clock();
        await db
            .deleteFrom("signInAttempts")
            .where("attemptedAt", "<=", now - ATTEMPT_WINDOW_MS)
            .execute();
        const attempts = await db
            .selectFrom("signInAttempts")
            .select(["nameHash", "addressHash"])
            .where((eb) => eb.or({ nameHash, addressHash }))
            .execute();
        const forName = attempts.filter((attempt) => attempt.nameHash === nameHash);
        const fromAddress = (attempt) => attempt.addressHash === addressHash;
        if (
            forName.filter(fromAddress).length >= ATTEMPT_LIMITS.nameFromAddress ||
            forName.length >= ATTEMPT_LIMITS.name ||
            attempts.filter(fromAddress).length >= ATTEMPT_LIMITS.address
        ) {
            throw new Refusal(429, "too_many_attempts", problem("too_many_attempts", { minutes: 15 }));
        }
        await db
            .insertInto("signInAttempts")
            .values({ id: randomUUID(), nameHash, addressHash, attemptedAt: now })
            .execute();
    });

/**
 * Checks a password, and gives `{token, expiresAt}`.
 * @param {{ db: import("kysely").Kysely, clock: () => number }} context
 * @param {{ username: string, password: string, address: string }} attempt
 */
export const signIn = async (context, { username, password, address }) => {
    const name = curatorName(username);
    // Hashed, since people sometimes type their password as their name.
    const caller = { nameHash: digestOf(name), addressHash: digestOf(address) };
    await beginAttempt(context, caller);

    const curator = await context.db.selectFrom("curators").selectAll().where("name", "=", name).executeTakeFirst();
    const isRight = await isPasswordOf(password, curator?.passwordHash ?? DECOY_HASH);
    if (!curator || !isRight) throw badCredentials();

    return write(context, async ({ db }) => {
        // Locks the curator's row, so that a password changed while this one was being checked still ends the token.
        const { passwordHash } = curator;
        const { numUpdatedRows } = await db
            .updateTable("curators")
            .set({ passwordHash })
            .where((eb) => eb.and({ name, passwordHash }))
            .executeTakeFirst();
        if (!numUpdatedRows) throw badCredentials();
        await db
            .deleteFrom("signInAttempts")
            .where((eb) => eb.and(caller))
            .execute();
        return issueToken({ db, clock: context.clock }, name);
    });
};
