import * as z from "zod";
import { id, orNull } from "../../../core/src/fields.js";
import { placeId, RECORD_SCHEMAS } from "../../../core/src/records.js";
import { readPathId } from "../http/pathId.js";
import { forApi, KINDS } from "../records/kinds.js";
import { findCandidates } from "../winners/candidates.js";
import { findUnplaced, placeWinner } from "../winners/place.js";

const { name, address, lat, lng, county, priceLevel } = RECORD_SCHEMAS.restaurants.shape;

const CANDIDATE = z.object({
    restaurantId: id.nullable(),
    placeId,
    name,
    address,
    lat,
    lng,
    county: county.nullable(),
    district: z.object({ en: z.string(), zh: z.string() }).nullable(),
    likeness: z.number(),
});

const CANDIDATES = {
    tags: ["unplacedWinners"],
    summary: "The restaurants and places that this winner may be",
    response: { 200: z.object({ items: z.array(CANDIDATE) }) },
};

const PLACE = {
    tags: ["unplacedWinners"],
    summary: "Place this winner at a restaurant, a place or an address, which gives its award entry",
    body: z.object({
        restaurantId: orNull(id),
        placeId: orNull(placeId),
        address,
        lat: lat.optional(),
        lng: lng.optional(),
        priceLevel: orNull(priceLevel),
    }),
    response: { 200: KINDS.awardEntries.apiSchema },
};

const winnerRoutes = async (app, context) => {
    const { db } = context;

    app.get("/curator/unplaced-winners/:id/candidates", { schema: CANDIDATES }, async (request) => ({
        items: await findCandidates(db, await findUnplaced(db, readPathId(request))),
    }));

    app.post("/curator/unplaced-winners/:id/place", { schema: PLACE }, async (request) =>
        forApi("awardEntries", await placeWinner(context, readPathId(request), request.body)),
    );
};

export default winnerRoutes;
