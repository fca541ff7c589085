import * as z from "zod";
import { eventBatchSchema } from "../../../core/src/events.js";
import { dayOf } from "../../../core/src/taipeiTime.js";
import { countEvents, toEventRows } from "../events/store.js";
import { PUBLIC } from "../http/access.js";

const EVENTS = { summary: "Count usage events", body: eventBatchSchema, response: { 204: z.null() } };

const eventRoutes = async (app, { inbox, clock }) => {
    app.post("/events", { config: PUBLIC, schema: EVENTS }, async ({ body: { events, id } }, reply) => {
        await inbox.accept(countEvents, toEventRows(events, dayOf(clock())), id && `events ${id}`);
        return reply.code(204).send();
    });
};

export default eventRoutes;
