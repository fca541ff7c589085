import * as z from "zod";
import { id } from "../../../core/src/fields.js";
import { readPathId } from "../http/pathId.js";
import { LIST_QUERY } from "../http/queries.js";
import { mergeRestaurants } from "../merge/mergeRestaurants.js";
import { twinsList } from "../merge/twinsList.js";
import { forApi, KINDS } from "../records/kinds.js";
import { write } from "../records/write.js";

const RESTAURANT = KINDS.restaurants.apiSchema;
const PAIR = z.object({ restaurants: z.array(RESTAURANT.loose()), likeness: z.number(), metres: z.int() });

const TWINS = {
    tags: ["restaurants"],
    summary: "Pairs of restaurants at one door or within 30 m, the likeliest twins first",
    querystring: LIST_QUERY,
    response: { 200: z.object({ items: z.array(PAIR), total: z.int() }) },
};

const MERGE = {
    tags: ["restaurants"],
    summary: "Merge this restaurant into another, which is the reply",
    body: z.object({ into: id }),
    response: { 200: RESTAURANT },
};

const mergeRoutes = async (app, context) => {
    const listTwins = twinsList(context);

    app.get("/curator/restaurant-twins", { schema: TWINS }, ({ query }) => listTwins(query));

    app.post("/curator/restaurants/:id/merge", { schema: MERGE }, async (request) => {
        const merge = (writing) => mergeRestaurants(writing, readPathId(request), request.body.into);
        return forApi("restaurants", await write(context, merge));
    });
};

export default mergeRoutes;
