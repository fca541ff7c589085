import { problem, toMessages } from "../../core/src/problems.js";

/**
 * @typedef {import("../../core/src/problems.js").Problem | string} Reason A problem, or a plain sentence where only the
 *     command line shows it.
 */

const toProblem = (reason, code) => (typeof reason === "string" ? { code, params: {}, message: reason } : reason);

const mapValues = (object, map) => Object.fromEntries(Object.entries(object).map(([key, value]) => [key, map(value)]));

const toFieldProblems = (fields) => mapValues(fields, (reason) => toProblem(reason, "notValid"));

/** A refusal that its reader can act on: the API sends its `toJSON()`, and the command line prints its message. */
export class Refusal extends Error {
    /**
     * @param {number} status The HTTP status
     * @param {string} code
     * @param {Reason} [reason] The problem of the same code, unless given. A narrower one is named in `params.cause`
     * @param {Record<string, Reason>} [fields] For each field at fault
     */
    constructor(status, code, reason = problem(code), fields = undefined) {
        const { code: cause, params, message } = toProblem(reason, code);
        super(message);
        Object.assign(this, { status, code, params: { ...params, ...(cause !== code && { cause }) } });
        if (!fields) return;
        const problems = toFieldProblems(fields);
        this.fields = toMessages(problems);
        this.params.fields = mapValues(problems, (each) => ({ code: each.code, params: each.params }));
    }

    /** A refusal that came from another process, as its status and its JSON. */
    static from({ status, code, message, fields, params }) {
        return Object.assign(new Refusal(status, code, message), { fields, params });
    }

    toJSON() {
        const { code, message, fields, params } = this;
        return { code, message, fields, params };
    }
}

/**
 * A 422 whose message names the fields too.
 * @param {Record<string, Reason>} fields
 */
export const invalid = (fields) => {
    const reasons = Object.entries(toFieldProblems(fields)).map(([name, { message }]) => `${name}: ${message}`);
    return new Refusal(422, "invalid", reasons.join("; "), fields);
};

/**
 * A 422 for one field.
 * @param {string} name
 * @param {string} code A key of `PROBLEM_MESSAGES`
 * @param {object} [params]
 */
export const invalidField = (name, code, params) => invalid({ [name]: problem(code, params) });

/** A 404. @param {Reason} [reason] */
export const notFound = (reason) => new Refusal(404, "not_found", reason);

/** The 404 for an id that no record has. */
export const noSuchRecord = () => notFound(problem("noSuchRecord"));

/** A 409. @param {string} code @param {Reason} [reason] */
export const conflict = (code, reason) => new Refusal(409, code, reason);

/** A 413. @param {Reason} reason */
export const tooLarge = (reason) => new Refusal(413, "too_large", reason);

/** A 503. @param {Reason} reason */
export const unavailable = (reason) => new Refusal(503, "unavailable", reason);
