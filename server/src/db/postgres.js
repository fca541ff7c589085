import { CompiledQuery, PostgresDialect, PostgresDriver } from "kysely";
import pg from "pg";
import { oneAtATime } from "../../../core/src/oneAtATime.js";
import { isOutage } from "./outage.js";

const CONNECT_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 60_000;
const WRITER_SILENCE_MS = 30_000;
const HEARTBEATS_IN_A_SILENCE = 6;

// Our bigints are counts and Unix milliseconds, which a Number holds exactly.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

// A lost connection fails its query and leaves the pool. Its error event, unheard, would end the process.
const ignore = () => {};

// A connection that timed out may still be inside its transaction, so it must never go back to the pool.
class Client extends pg.Client {
    #inTurn = oneAtATime();

    query(text, values) {
        return this.#inTurn(() => super.query(text, values)).catch((error) => {
            if (isOutage(error)) this.end().catch(ignore);
            throw error;
        });
    }
}

// A writer holds the lock that all others wait for. If its machine vanishes, the connection can stay open for hours,
// so PostgreSQL is told to end a write that goes silent, and one that is only busy, such as an import, keeps talking.
class Driver extends PostgresDriver {
    #silenceMs;
    #heartbeats = new WeakMap();

    constructor(pool, silenceMs) {
        super({ pool });
        this.#silenceMs = silenceMs;
    }

    async beginTransaction(connection, settings) {
        await super.beginTransaction(connection, settings);
        if (settings.accessMode === "read only") return;
        const run = (sql) => connection.executeQuery(CompiledQuery.raw(sql));
        await run(`set local idle_in_transaction_session_timeout = ${this.#silenceMs}`);
        const beat = () => run("select 1").catch(ignore);
        this.#heartbeats.set(connection, setInterval(beat, this.#silenceMs / HEARTBEATS_IN_A_SILENCE));
    }

    releaseConnection(connection) {
        clearInterval(this.#heartbeats.get(connection));
        return super.releaseConnection(connection);
    }
}

// pg checks the certificate under these modes too, so an address that works in psql would fail here.
const UNVERIFIED_MODE = /[?&]sslmode=(prefer|require|verify-ca)(&|$)/;

/**
 * A connection string in which `sslmode` means what it does to psql.
 * @param {string} url
 */
export const withPsqlSslModes = (url) =>
    UNVERIFIED_MODE.test(url) && !url.includes("uselibpqcompat=") ? `${url}&uselibpqcompat=true` : url;

/**
 * The Kysely dialect for a PostgreSQL database.
 * @param {string} connectionString
 * @param {number} [writerSilenceMs] How long a write may go unheard before PostgreSQL rolls it back
 */
export const postgresDialect = (connectionString, writerSilenceMs = WRITER_SILENCE_MS) => {
    const pool = new pg.Pool({
        connectionString: withPsqlSslModes(connectionString),
        Client,
        types,
        keepAlive: true,
        connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
        query_timeout: QUERY_TIMEOUT_MS,
    });
    pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));
    return Object.assign(new PostgresDialect({ pool }), { createDriver: () => new Driver(pool, writerSilenceMs) });
};
