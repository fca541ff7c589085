import * as z from "zod";
import { instant, text } from "../../../core/src/fields.js";
import { MAX_HOURS_LENGTH } from "../../../core/src/limits.js";
import { placeId } from "../../../core/src/records.js";
import { confirmHours, listPlaceFacts, saveCuratorHours } from "../facts/curator.js";
import { FACT_FIELDS } from "../facts/resolve.js";
import { readPathId } from "../http/pathId.js";
import { existingRecord } from "../records/edits.js";
import { forApi, KINDS } from "../records/kinds.js";
import { write } from "../records/write.js";

const FACT = z.object({
    source: z.string(),
    sourceKind: z.string(),
    field: z.enum(FACT_FIELDS),
    value: z.unknown(),
    observedAt: instant.nullable(),
    storedAt: instant,
    isInUse: z.boolean(),
});

const FACTS = {
    tags: ["places"],
    summary: "Who said what about a place, the last stored first, and why it needs a curator",
    response: { 200: z.object({ items: z.array(FACT), reviews: z.array(z.looseObject({ reason: z.string() })) }) },
};

const CONFIRM = {
    tags: ["places"],
    summary: "Say that a place's hours are still right, as of now",
    response: { 200: KINDS.places.apiSchema },
};

const HOURS = {
    tags: ["places"],
    summary: "Set a place's hours alone, as of now",
    body: z.object({ hours: text(MAX_HOURS_LENGTH) }),
    response: { 200: KINDS.places.apiSchema },
};

const factRoutes = async (app, context) => {
    app.get("/curator/places/:id/facts", { schema: FACTS }, async (request) => {
        const place = await existingRecord(context.db, "places", readPathId(request, placeId));
        return { items: await listPlaceFacts(context.db, place), reviews: place.reviews };
    });

    app.post("/curator/places/:id/confirm-hours", { schema: CONFIRM }, async (request) => {
        const id = readPathId(request, placeId);
        return forApi("places", await write(context, (writing) => confirmHours(writing, id)));
    });

    app.put("/curator/places/:id/hours", { schema: HOURS }, async (request) => {
        const id = readPathId(request, placeId);
        return forApi("places", await write(context, (writing) => saveCuratorHours(writing, id, request.body)));
    });
};

export default factRoutes;
