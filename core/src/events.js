import * as z from "zod";
import { COUNTIES } from "./enums.js";
import { choice, instant } from "./fields.js";
import { EVENT_BATCH_SIZE } from "./limits.js";

// Any short word passes, so that an app with a newer `eventNames.js` is not refused by an older server.
const word = z.string("Must be a word of at most 40 letters, digits or _ . -").regex(/^[a-z][\w.-]{0,39}$/i);

/** One usage event. Properties that are not named here are dropped. */
export const eventSchema = z.object({
    name: word,
    at: instant,
    platform: word.optional(),
    screen: word.optional(),
    mode: word.optional(),
    group: word.optional(),
    kind: word.optional(),
    county: choice(COUNTIES).optional(),
});

/** The body of `POST /events`. */
export const eventBatchSchema = z.object({
    events: z
        .array(eventSchema, "Must be a list of events")
        .max(EVENT_BATCH_SIZE, `Send at most ${EVENT_BATCH_SIZE} events`),
});
