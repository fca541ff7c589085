import { problem } from "../../../core/src/problems.js";
import { unavailable } from "../errors.js";

const PROMPT_REPLY_MS = 5000;

const OUTAGE_CODES = new RegExp(
    [
        "^(ECONN|ETIMEDOUT|EPIPE|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)",
        // PostgreSQL: connection, sign-in, resources, shutdown, no such database, closed to connections, a standby,
        // a write ended for its silence.
        "^((08|28|53|57)[0-9A-Z]{3}|3D000|55000|25006|25P03)$",
        "^SQLITE_(BUSY|IOERR|FULL|CANTOPEN|READONLY)",
    ].join("|"),
);

// pg gives these no code.
const OUTAGE_MESSAGES = /^(Connection terminated|timeout exceeded when|Query read timeout|Client .* not queryable)/;

/**
 * Whether a query failed because the database cannot be used now, and not through a fault of ours.
 * @param {Error & { code?: string }} error
 */
export const isOutage = (error) => OUTAGE_CODES.test(error.code) || OUTAGE_MESSAGES.test(error.message);

/** The 503 for an outage. */
export const databaseUnavailable = () => unavailable(problem("databaseUnavailable"));

/**
 * The result of a query that waits for no lock, or a 503 before the app gives up: a database that has gone silent
 * raises no error for a long time.
 * @template T
 * @param {Promise<T>} query
 * @returns {Promise<T>}
 */
export const promptly = (query) =>
    new Promise((resolve, reject) => {
        const timer = setTimeout(() => reject(databaseUnavailable()), PROMPT_REPLY_MS);
        query.then(resolve, reject).finally(() => clearTimeout(timer));
    });
