import { PostgresDialect } from "kysely";
import pg from "pg";
import { isOutage } from "./outage.js";

const CONNECT_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 60_000;

// Our bigints are counts and Unix milliseconds, which a Number holds exactly.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

// A lost connection fails its query and leaves the pool. Its error event, unheard, would end the process.
const ignore = () => {};

// A connection that timed out may still be inside its transaction, so it must never go back to the pool.
class Client extends pg.Client {
    query(text, values) {
        return super.query(text, values).catch((error) => {
            if (isOutage(error)) this.end().catch(ignore);
            throw error;
        });
    }
}

/**
 * The Kysely dialect for a PostgreSQL database.
 * @param {string} connectionString
 */
export const postgresDialect = (connectionString) => {
    const pool = new pg.Pool({
        connectionString,
        Client,
        types,
        keepAlive: true,
        connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
        query_timeout: QUERY_TIMEOUT_MS,
    });
    pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));
    return new PostgresDialect({ pool });
};
