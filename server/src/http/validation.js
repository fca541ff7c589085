import { problem } from "../../../core/src/problems.js";
import { fieldProblems } from "../../../core/src/records.js";
import { invalid, tooLarge } from "../errors.js";

export const MAX_BODY_BYTES = 256 * 1024;
export const MAX_JSON_DEPTH = 8;
const MAX_REPORTED_FIELDS = 20;

const isDeeperThan = (value, depth) =>
    typeof value === "object" &&
    value !== null &&
    (depth === 0 || Object.values(value).some((child) => isDeeperThan(child, depth - 1)));

/**
 * Takes an empty JSON body as no body: many clients send the header with every request, a DELETE too.
 * @param {import("fastify").FastifyInstance} app
 */
export const allowEmptyJson = (app) => {
    const parse = app.getDefaultJsonParser("error", "error");
    app.addContentTypeParser("application/json", { parseAs: "string" }, (request, body, done) =>
        body === "" ? done(null) : parse(request, body, done),
    );
};

/** Fastify's validator for a route's Zod schemas. A failure is a 422 with a message for each field. */
export const validatorCompiler =
    ({ schema, httpPart }) =>
    (input) => {
        if (isDeeperThan(input, MAX_JSON_DEPTH)) {
            return { error: tooLarge(problem("requestTooDeep", { max: MAX_JSON_DEPTH })) };
        }
        const { data, error } = schema.safeParse(input);
        if (!error) return { value: data };
        const issues = error.issues
            .slice(0, MAX_REPORTED_FIELDS)
            .map(({ path, message }) => ({ path: path.length > 0 ? path : [httpPart], message }));
        return { error: invalid(fieldProblems(issues)) };
    };
