import { normalizeIP } from "@fastify/rate-limit";
import * as z from "zod";
import { instant, text, verbatimText } from "../../../core/src/fields.js";
import { MAX_NAME_LENGTH, MAX_PASSWORD_LENGTH } from "../auth/curators.js";
import { signIn } from "../auth/signIn.js";
import { endToken } from "../auth/tokens.js";
import { bearerTokenOf, PUBLIC } from "../http/access.js";

const LOGIN = {
    summary: "Sign in, for 12 hours",
    body: z.object({ username: text(MAX_NAME_LENGTH), password: verbatimText(MAX_PASSWORD_LENGTH) }),
    response: { 200: z.object({ token: z.string(), expiresAt: instant }) },
};

const LOGOUT = { summary: "End this token", response: { 204: z.null() } };

const authRoutes = async (app, context) => {
    app.post("/auth/login", { config: PUBLIC, schema: LOGIN }, (request, reply) => {
        reply.header("cache-control", "no-store");
        return signIn(context, { ...request.body, address: normalizeIP(request.ip) }, request.log);
    });

    app.post("/auth/logout", { schema: LOGOUT }, async (request, reply) => {
        await endToken(context.db, bearerTokenOf(request));
        return reply.code(204).send();
    });
};

export default authRoutes;
