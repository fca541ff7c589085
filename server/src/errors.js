import { problemMessage } from "../../core/src/problems.js";

/** A refusal that its reader can act on: the API sends it as `{code, message, fields}`, and the command line prints it. */
export class Refusal extends Error {
    /**
     * @param {number} status The HTTP status
     * @param {string} code What the app translates by
     * @param {string} message
     * @param {Record<string, string>} [fields] A message for each field at fault
     */
    constructor(status, code, message, fields) {
        super(message);
        Object.assign(this, { status, code, fields });
    }
}

/**
 * A 422 whose message names the fields too.
 * @param {Record<string, string>} fields
 */
export const invalid = (fields) => {
    const reasons = Object.entries(fields).map(([name, message]) => `${name}: ${message}`);
    return new Refusal(422, "invalid", reasons.join("; "), fields);
};

/**
 * A 422 for one field.
 * @param {string} name
 * @param {string} problem A key of `PROBLEM_MESSAGES`
 */
export const invalidField = (name, problem) => invalid({ [name]: problemMessage({ problem }) });

/** A 404. */
export const notFound = (message = "Not found") => new Refusal(404, "not_found", message);

/** A 409. */
export const conflict = (code, message) => new Refusal(409, code, message);

/** A 413. */
export const tooLarge = (message) => new Refusal(413, "too_large", message);

/** A 503. */
export const unavailable = (message) => new Refusal(503, "unavailable", message);
