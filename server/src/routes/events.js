import * as z from "zod";
import { eventBatchSchema } from "../../../core/src/events.js";
import { MINUTE_MS } from "../../../core/src/taipeiTime.js";
import { dropOldEvents, recordEvents } from "../events/store.js";
import { PUBLIC } from "../http/access.js";

const SWEEP_INTERVAL_MS = 60 * MINUTE_MS;

const EVENTS = { summary: "Record usage events", body: eventBatchSchema, response: { 204: z.null() } };

const eventRoutes = async (app, context) => {
    app.post("/events", { config: PUBLIC, schema: EVENTS }, async (request, reply) => {
        await recordEvents(context, request.body.events);
        return reply.code(204).send();
    });

    // Old events go even when no new ones come.
    const sweep = () => dropOldEvents(context).catch(({ message }) => app.log.warn(`Old events remain: ${message}`));
    const timer = setInterval(sweep, SWEEP_INTERVAL_MS).unref();
    app.addHook("onClose", async () => clearInterval(timer));
};

export default eventRoutes;
