import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { inBatches } from "./batches.js";
import { databaseUnavailable, isOutage } from "./outage.js";

/** How many of the latest ids are remembered, so that a resend is not stored twice. */
export const KEPT_RECEIPTS = 50_000;

const MAX_WAITING = 20_000;
const REPLY_WITHIN_MS = 1000;
// Leaves the write lock free for curators between turns.
const PAUSE_MS = 25;
const RETRY_MS = 1000;
const CLOSING_MS = 10_000;

const takeUnseen = async (db, messages) => {
    const { last } = await db.selectFrom("receipts").select(db.fn.max("number").as("last")).executeTakeFirst();
    const ids = [...new Set(messages.map(({ id }) => id))];
    const unseen = new Set();
    for await (const receipts of inBatches(ids.map((id, index) => ({ id, number: last + index + 1 })))) {
        const insert = db.insertInto("receipts").values(receipts);
        const added = await insert
            .onConflict((seen) => seen.doNothing())
            .returning("id")
            .execute();
        for (const { id } of added) unseen.add(id);
    }
    await db
        .deleteFrom("receipts")
        .where("number", "<=", last + ids.length - KEPT_RECEIPTS)
        .execute();
    return messages.filter(({ id }) => unseen.delete(id));
};

const storeAll = (db, messages) =>
    db.transaction().execute(async (transaction) => {
        const unseen = await takeUnseen(transaction, messages);
        for (const store of new Set(unseen.map((message) => message.store))) {
            const own = unseen.filter((message) => message.store === store);
            await store(
                transaction,
                own.flatMap(({ rows }) => rows),
            );
        }
    });

/**
 * What diners send waits here for one writer, which stores all that has arrived in one transaction. While an import
 * holds the lock, senders are answered after `REPLY_WITHIN_MS`, and their rows are stored when it ends.
 * @param {import("kysely").Kysely} db
 * @param {import("fastify").FastifyBaseLogger} log
 */
export const openInbox = (db, log) => {
    let waiting = [];
    let writer = null;
    let isClosed = false;

    const writeWaiting = async () => {
        const messages = waiting.slice();
        try {
            await storeAll(db, messages);
            for (const { resolve } of messages) resolve();
            waiting = waiting.slice(messages.length);
            return PAUSE_MS;
        } catch (error) {
            log.warn(`Events and reports could not be stored: ${error.message}`);
            for (const { reject } of messages) reject(error);
            // A sender who is told of the failure sends again.
            const kept = messages.filter(({ isAnswered }) => isAnswered && isOutage(error));
            waiting = [...kept, ...waiting.slice(messages.length)];
            return RETRY_MS;
        }
    };

    const drain = async () => {
        while (waiting.length > 0 && !isClosed) await sleep(await writeWaiting());
        writer = null;
    };

    return {
        /**
         * @param {(db: import("kysely").Transaction, rows: object[]) => Promise<void>} store
         * @param {object[]} rows
         * @param {string} [id] The sender's. Rows that come again under it are dropped
         */
        accept: (store, rows, id) => {
            if (waiting.length >= MAX_WAITING) throw databaseUnavailable();
            const message = { id: id ?? randomUUID(), store, rows, isAnswered: false };
            const stored = new Promise((resolve, reject) => Object.assign(message, { resolve, reject }));
            const timer = setTimeout(() => {
                message.isAnswered = true;
                message.resolve();
            }, REPLY_WITHIN_MS);
            waiting.push(message);
            writer ??= drain();
            return stored.finally(() => clearTimeout(timer));
        },

        /** Waits a while for what has been accepted to be stored. */
        close: async () => {
            await Promise.race([writer, sleep(CLOSING_MS, null, { ref: false })]);
            isClosed = true;
        },
    };
};
