import { buildApp } from "./app.js";
import { openDatabase } from "./db/open.js";

const IDLE_CHECK_MS = 100;
const SHUTDOWN_GRACE_MS = 25_000;

const shutDown = (app) => {
    // A kept-alive connection whose request was in flight would otherwise hold the server open once it is answered.
    setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS).unref();
    setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
    return app.close();
};

/**
 * Opens the database and listens. SIGTERM or SIGINT lets the requests in flight finish, then closes both.
 * @param {Omit<Parameters<typeof buildApp>[0], "db">} options
 * @returns {Promise<{ app: import("fastify").FastifyInstance, db: import("kysely").Kysely, url: string }>}
 */
export const startServer = async (options) => {
    const { host, port } = options.settings;
    const db = await openDatabase(options.settings);
    try {
        const app = await buildApp({ ...options, db });
        app.addHook("onClose", () => db.destroy());
        const url = await app.listen({ host, port });
        for (const signal of ["SIGTERM", "SIGINT"]) process.once(signal, () => shutDown(app));
        return { app, db, url };
    } catch (error) {
        await db.destroy();
        throw error;
    }
};
