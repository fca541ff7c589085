import { Refusal } from "../errors.js";
import { write } from "../records/write.js";
import { beginAttempt, clearAttempts } from "./attempts.js";
import { curatorName } from "./curators.js";
import { DECOY_HASH, isPasswordOf } from "./passwords.js";
import { issueToken } from "./tokens.js";

const badCredentials = () => new Refusal(401, "bad_credentials");

/**
 * Checks a password, and gives `{token, expiresAt}`.
 * @param {{ db: import("kysely").Kysely, clock: () => number }} context
 * @param {{ username: string, password: string, address: string }} attempt
 * @param {import("fastify").FastifyBaseLogger} log
 */
export const signIn = async (context, { username, password, address }, log) => {
    const name = curatorName(username);
    const limitReached = await write(context, ({ db }) => beginAttempt(db, { name, address }, context.clock()));

    const curator = await context.db.selectFrom("curators").selectAll().where("name", "=", name).executeTakeFirst();
    const isRight = await isPasswordOf(password, curator?.passwordHash ?? DECOY_HASH);
    if (!curator || !isRight) {
        // A name that is no curator's may be a mistyped password, so it stays out of the log.
        if (limitReached)
            log.warn({ curator: curator?.name, limit: limitReached }, "Sign-in is locked after too many failures");
        throw badCredentials();
    }

    return write(context, async ({ db }) => {
        // Locks the curator's row, so that a password changed while this one was being checked still ends the token.
        const { passwordHash } = curator;
        const { numUpdatedRows } = await db
            .updateTable("curators")
            .set({ passwordHash })
            .where((eb) => eb.and({ name, passwordHash }))
            .executeTakeFirst();
        if (!numUpdatedRows) throw badCredentials();
        await clearAttempts(db, { name, address });
        return issueToken({ db, clock: context.clock }, name);
    });
};
