import { holderOf } from "../auth/tokens.js";
import { promptly } from "../db/outage.js";
import { Refusal } from "../errors.js";

/** The `config` of a route that needs no token. */
export const PUBLIC = { isPublic: true };

/** The token in a request's Authorization header, if it has one. */
export const bearerTokenOf = (request) => /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];

/**
 * Makes every route that is added from now on need a curator's token, before its body is read, unless it is `PUBLIC`.
 * @param {import("fastify").FastifyInstance} app
 * @param {import("../app.js").Context} context
 */
export const requireTokens = (app, context) => {
    const checkToken = async (request, reply) => {
        reply.header("cache-control", "no-store");
        const token = bearerTokenOf(request);
        if (token && (await promptly(holderOf(context, token)))) return;
        reply.header("www-authenticate", "Bearer");
        throw new Refusal(401, "unauthorized");
    };

    app.addHook("onRoute", (route) => {
        if (route.config?.isPublic) return;
        route.onRequest = [route.onRequest ?? [], checkToken].flat();
        route.schema = { ...route.schema, security: [{ curator: [] }] };
    });
};
