import { createHmac, randomUUID } from "node:crypto";
import { problem } from "../../../core/src/problems.js";
import { MINUTE_MS } from "../../../core/src/taipeiTime.js";
import { Refusal } from "../errors.js";

export const ATTEMPT_WINDOW_MS = 15 * MINUTE_MS;

/** Failures in one window. The first is the lowest, so that one stranger cannot lock a curator out everywhere. */
export const ATTEMPT_LIMITS = { nameFromAddress: 10, name: 50, address: 50 };

// People sometimes type their password as their name, and addresses are few enough to look up in a table.
const hashCaller = async (db, { name, address }) => {
    const { signInKey } = await db.selectFrom("installation").select("signInKey").executeTakeFirstOrThrow();
    const hash = (text) => createHmac("sha256", signInKey).update(text).digest("hex");
    return { nameHash: hash(name), ...(address !== undefined && { addressHash: hash(address) }) };
};

/**
 * Counts an attempt from its start, or refuses it. Call it under the write lock, so that parallel guesses cannot pass
 * a limit.
 * @param {import("kysely").Transaction} db
 * @param {{ name: string, address: string }} caller
 * @param {number} now Unix milliseconds
 * @returns {Promise<keyof typeof ATTEMPT_LIMITS | undefined>} The limit that this attempt reaches if it fails
 */
export const beginAttempt = async (db, caller, now) => {
    const hashes = await hashCaller(db, caller);
    await db
        .deleteFrom("signInAttempts")
        .where("attemptedAt", "<=", now - ATTEMPT_WINDOW_MS)
        .execute();
    const attempts = await db
        .selectFrom("signInAttempts")
        .select(["nameHash", "addressHash"])
        .where((eb) => eb.or(hashes))
        .execute();
    const forName = attempts.filter(({ nameHash }) => nameHash === hashes.nameHash);
    const fromAddress = ({ addressHash }) => addressHash === hashes.addressHash;
    const counts = {
        nameFromAddress: forName.filter(fromAddress).length,
        name: forName.length,
        address: attempts.filter(fromAddress).length,
    };
    const limitWithin = (more) => Object.keys(counts).find((limit) => counts[limit] + more >= ATTEMPT_LIMITS[limit]);
    if (limitWithin(0)) {
        const minutes = ATTEMPT_WINDOW_MS / MINUTE_MS;
        throw new Refusal(429, "too_many_attempts", problem("too_many_attempts", { minutes }));
    }
    await db
        .insertInto("signInAttempts")
        .values({ id: randomUUID(), ...hashes, attemptedAt: now })
        .execute();
    return limitWithin(1);
};

/**
 * Forgets the failed attempts for a name: from one address, or from all.
 * @param {import("kysely").Transaction} db
 * @param {{ name: string, address?: string }} caller
 */
export const clearAttempts = async (db, caller) => {
    const hashes = await hashCaller(db, caller);
    await db
        .deleteFrom("signInAttempts")
        .where((eb) => eb.and(hashes))
        .execute();
};
