import diagnostics from "node:diagnostics_channel";
import { testServer } from "./server.js";

/** A `testServer` with `routes`: every route that it registered, as Fastify's `onRoute` hook sees them. */
export const serverWithRoutes = async (t, options) => {
    const routes = [];
    const listen = ({ fastify }) => fastify.addHook("onRoute", (route) => void routes.push(route));
    diagnostics.subscribe("fastify.initialization", listen);
    try {
        const server = await testServer(t, options);
        await server.app.ready();
        return { ...server, routes };
    } finally {
        diagnostics.unsubscribe("fastify.initialization", listen);
    }
};
