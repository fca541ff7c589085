import { problem } from "../../../core/src/problems.js";
import { databaseUnavailable, isOutage } from "../db/outage.js";
import { notFound, Refusal, tooLarge } from "../errors.js";

const asRefusal = (error) => {
    if (error instanceof Refusal) return error;
    if (error.statusCode === 404) return notFound();
    if (error.statusCode === 413) return tooLarge(problem("requestTooLarge"));
    // Fastify and its plugins mark what the caller got wrong, such as broken JSON.
    if (error.statusCode >= 400 && error.statusCode < 500)
        return new Refusal(error.statusCode, "invalid", error.message);
    if (isOutage(error)) return databaseUnavailable();
    return new Refusal(500, "internal");
};

/** Answers any error as `{code, message, fields?, params}`. The cause of a failure goes only to the log. */
export const replyWithError = (error, request, reply) => {
    const refusal = asRefusal(error);
    const { status, message } = refusal;
    if (status >= 500) {
        // Not the error itself: a driver's may carry a query's values or the connection's password.
        const cause = { code: error.code, message: error.message, stack: status === 500 ? error.stack : undefined };
        request.log.error({ method: request.method, route: request.routeOptions.url, cause }, message);
    }
    reply.code(status).header("cache-control", "no-store").type("application/json").send(refusal.toJSON());
};
