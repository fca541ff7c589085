import * as z from "zod";
import { COUNTIES } from "./enums.js";
import { choice, failsWith, instant, orNull, text } from "./fields.js";
import { EVENT_BATCH_SIZE } from "./limits.js";

// Any short word passes, so that an app with a newer `eventNames.js` is not refused by an older server.
const word = z.string(failsWith("notWord", { max: 40 })).regex(/^[a-z][\w.-]{0,39}$/i);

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

/** A random id by which the server knows a batch of events, or a report, that is sent again. */
export const resendId = orNull(text(64));

/** The body of `POST /events`. */
export const eventBatchSchema = z.object({
    events: z
        .array(eventSchema, failsWith("notEvents"))
        .max(EVENT_BATCH_SIZE, failsWith("tooManyEvents", { max: EVENT_BATCH_SIZE })),
    id: resendId,
});
