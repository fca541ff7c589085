import * as z from "zod";
import { CUISINES, PRICE_LEVELS } from "../../../core/src/enums.js";
import { choice, date, failsWith, text, wholeIn } from "../../../core/src/fields.js";
import { dayOfIsoDate, startOfDay } from "../../../core/src/taipeiTime.js";
import { numeric, optionalParameter } from "../http/queries.js";

/** What can be imported and exported. */
export const LIST_KINDS = ["places", "restaurants", "awards", "products"];

/** What can be imported: those, and videos, which bring restaurants. */
export const IMPORT_KINDS = [...LIST_KINDS, "videos"];

/** A switch, as a boolean or as the word for one. */
export const switchedOn = z.union([z.boolean(), z.stringbool()], failsWith("notBoolean")).default(false);
const optional = (schema) => optionalParameter(schema.optional());

// "name=招牌", once or several times, becomes `{ name: "招牌" }`.
const chosenColumns = z
    .preprocess((value) => [value].flat(), z.array(text(200).regex(/^\w+=/, failsWith("notColumnChoice"))).max(100))
    .transform((choices) => Object.fromEntries(choices.map((each) => each.match(/^(\w+)=(.*)$/s).slice(1))));

/**
 * The options of an import, from the command line or a query.
 * @typedef {z.infer<typeof IMPORT_OPTIONS>} ImportOptions
 */
export const IMPORT_OPTIONS = z.object({
    dryRun: optionalParameter(switchedOn),
    publish: optionalParameter(switchedOn),
    year: numeric(wholeIn(1900, 2200).optional()),
    price: numeric(wholeIn(PRICE_LEVELS[0], PRICE_LEVELS.at(-1)).optional()),
    cuisine: optional(choice(CUISINES)),
    channel: optional(text(60)),
    guide: optional(text(60)),
    asOf: optional(
        date
            .transform((day) => startOfDay(dayOfIsoDate(day)))
            .refine((start) => start <= Date.now(), failsWith("dateInFuture")),
    ),
    replaceCategories: optionalParameter(switchedOn),
    column: optional(chosenColumns),
    encoding: optional(text(40)),
    sheet: optional(text(200)),
    source: optional(text(200)),
});
