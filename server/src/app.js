import compress from "@fastify/compress";
import cors from "@fastify/cors";
import multipart from "@fastify/multipart";
import rateLimit from "@fastify/rate-limit";
import swagger from "@fastify/swagger";
import Fastify, { LogController } from "fastify";
import { versionReader } from "./db/version.js";
import { notFound, Refusal } from "./errors.js";
import { requireTokens } from "./http/access.js";
import { replyWithError } from "./http/errorReplies.js";
import { OPEN_API } from "./http/openApi.js";
import { allowEmptyJson, MAX_BODY_BYTES, validatorCompiler } from "./http/validation.js";
import appLinkRoutes from "./routes/appLinks.js";
import authRoutes from "./routes/auth.js";
import catalogueRoutes from "./routes/catalogue.js";
import eventRoutes from "./routes/events.js";
import imageRoutes from "./routes/images.js";
import listRoutes from "./routes/lists.js";
import placeRoutes from "./routes/places.js";
import recordRoutes from "./routes/records.js";
import serviceRoutes from "./routes/service.js";
import streetRoutes from "./routes/streets.js";
import webRoutes from "./routes/web.js";

const UPLOAD_TIME_LIMIT_MS = 5 * 60 * 1000;

const ROUTES = [
    placeRoutes,
    serviceRoutes,
    authRoutes,
    catalogueRoutes,
    recordRoutes,
    eventRoutes,
    imageRoutes,
    listRoutes,
    streetRoutes,
    appLinkRoutes,
    webRoutes,
];

/**
 * @typedef {object} Context What every route module is given.
 * @property {import("kysely").Kysely} db
 * @property {ReturnType<typeof import("./settings.js").readSettings>} settings
 * @property {() => number} clock Unix milliseconds
 * @property {() => Promise<import("./db/version.js").Version>} currentVersion
 * @property {object} [provider] A `PlacesProvider`, in place of the one that the settings name
 * @property {string} [webRoot] The web build's folder
 */

/**
 * The whole API, not yet listening.
 * @param {Omit<Context, "currentVersion"> & { logStream?: import("node:stream").Writable }} options
 */
export const buildApp = async ({ clock = Date.now, logStream, ...options }) => {
    const { db, settings } = options;
    const context = { ...options, clock, currentVersion: versionReader(db) };
    const app = Fastify({
        logger: { level: settings.logLevel, stream: logStream },
        logController: new LogController({ disableRequestLogging: true }),
        trustProxy: settings.trustProxy,
        bodyLimit: MAX_BODY_BYTES,
        routerOptions: { maxParamLength: 4096 },
        requestTimeout: UPLOAD_TIME_LIMIT_MS,
        return503OnClosing: false,
        frameworkErrors: replyWithError,
    });
    allowEmptyJson(app);
    app.setValidatorCompiler(validatorCompiler);
    // Response schemas only describe: checking replies against them costs a quarter of the throughput.
    app.setSerializerCompiler(() => JSON.stringify);
    app.setErrorHandler(replyWithError);
    app.setNotFoundHandler((request, reply) => replyWithError(notFound(), request, reply));

    app.addHook("onRequest", (_request, reply, done) => {
        reply.header("x-content-type-options", "nosniff");
        done();
    });
    await app.register(cors, { methods: ["GET", "POST", "PUT", "DELETE"], exposedHeaders: ["Date"], maxAge: 7200 });
    await app.register(multipart);
    await app.register(compress, { globalDecompression: false });
    if (settings.rateLimitPerMinute > 0) {
        await app.register(rateLimit, {
            max: settings.rateLimitPerMinute,
            errorResponseBuilder: () => new Refusal(429, "rate_limited"),
        });
    }
    requireTokens(app, context);
    await app.register(swagger, OPEN_API);

    for (const routes of ROUTES) app.register(routes, context);
    return app;
};
