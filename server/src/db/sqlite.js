import { statSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";
import Database from "better-sqlite3";
import { SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from "kysely";
import { LRUCache } from "lru-cache";

// Kysely's own driver has one connection and waits for locks on the event loop, so an import would stall every read.
// This one gives each transaction a connection of its own, and waits for locks with a timer.

const LOCK_WAIT_MS = 60_000;
const MAX_RETRY_DELAY_MS = 25;
const MAX_IDLE_HANDLES = 2;
const KEPT_WAL_BYTES = 8 * 1024 * 1024;
const CACHED_STATEMENTS = { max: 200, maxSize: 200_000, sizeCalculation: (_statement, sql) => sql.length };

const whenUnlocked = async (action) => {
    const deadline = performance.now() + LOCK_WAIT_MS;
    for (let delay = 1; ; delay = Math.min(delay * 2, MAX_RETRY_DELAY_MS)) {
        try {
            return action();
        } catch (error) {
            if (!error.code?.startsWith("SQLITE_BUSY") || performance.now() > deadline) throw error;
            await sleep(delay);
        }
    }
};

// The library's own row objects are hash tables. Copies of one blank row share a shape, and are quicker to make and read.
const readRows = (statement, parameters) => {
    const lists = statement.raw().all(parameters);
    const columns = lists.length > 0 ? statement.columns().map(({ name }) => name) : [];
    const blank = Object.fromEntries(columns.map((column) => [column, null]));
    return lists.map((values) => {
        const row = { ...blank };
        for (let index = 0; index < columns.length; index++) row[columns[index]] = values[index];
        return row;
    });
};

const openHandle = async (file) => {
    const database = new Database(file, { timeout: 0 });
    // Without FULL, WAL mode can lose an acknowledged commit to a power cut.
    await whenUnlocked(() => database.exec("pragma journal_mode = WAL; pragma synchronous = FULL"));
    // A statement that writes many rows keeps a journal of the pages that it touches, which would otherwise be a file.
    database.exec("pragma temp_store = MEMORY");
    database.exec(`pragma journal_size_limit = ${KEPT_WAL_BYTES}`);
    const statements = new LRUCache({ ...CACHED_STATEMENTS, memoMethod: (sql) => database.prepare(sql) });

    const run = (sql, parameters = []) =>
        whenUnlocked(() => {
            const statement = statements.memo(sql);
            if (statement.reader) return { rows: readRows(statement, parameters) };
            return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
        });
    return { database, run };
};

class SqliteDriver {
    #file;
    #shared;
    #idle = [];

    constructor(file) {
        this.#file = file;
    }

    async init() {
        this.#shared = await openHandle(this.#file);
    }

    async acquireConnection() {
        const connection = {
            handle: this.#shared,
            executeQuery: ({ sql, parameters }) => connection.handle.run(sql, parameters),
        };
        return connection;
    }

    async beginTransaction(connection, { accessMode }) {
        connection.handle = this.#idle.pop() ?? (await openHandle(this.#file));
        await connection.handle.run(accessMode === "read only" ? "begin" : "begin immediate");
    }

    async commitTransaction({ handle }) {
        await handle.run("commit");
    }

    async rollbackTransaction({ handle }) {
        // After some failures, such as a full disk, SQLite has already rolled back.
        if (handle.database.inTransaction) await handle.run("rollback");
    }

    async releaseConnection({ handle }) {
        if (handle === this.#shared) return;
        if (this.#idle.length < MAX_IDLE_HANDLES && this.#shared.database.open) this.#idle.push(handle);
        else handle.database.close();
    }

    async destroy() {
        for (const { database } of this.#idle.splice(0)) database.close();
        const { database } = this.#shared;
        // The size limit applies only at a later write, so a large import would leave its log beside an idle server.
        const walBytes = statSync(`${this.#file}-wal`, { throwIfNoEntry: false })?.size;
        try {
            if (walBytes > KEPT_WAL_BYTES) database.pragma("wal_checkpoint(TRUNCATE)");
        } finally {
            database.close();
        }
    }
}

class TransactionalAdapter extends SqliteAdapter {
    // Kysely would otherwise leave a failed migration half applied.
    get supportsTransactionalDdl() {
        return true;
    }
}

/**
 * The Kysely dialect for a SQLite file.
 * @param {string} file
 */
export const sqliteDialect = (file) => ({
    createDriver: () => new SqliteDriver(file),
    createAdapter: () => new TransactionalAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
});
