import * as z from "zod";
import { AWARD_CATEGORIES, CHAINS, COUNTIES, CUISINES, PRICE_LEVELS } from "./enums.js";
import * as field from "./fields.js";
import { TAIWAN_BOUNDS } from "./geo.js";
import { MAX_HOURS_LENGTH } from "./limits.js";

const { choice, flag, httpsUrl, id, orNull, text } = field;

export const placeId = text(255);

const name = text(80);
const dish = orNull(text(200));
const phone = orNull(field.phone);
const address = z.preprocess((value) => value ?? "", field.optionalText(300)).default("");
const lat = field.numberIn(TAIWAN_BOUNDS.south, TAIWAN_BOUNDS.north);
const lng = field.numberIn(TAIWAN_BOUNDS.west, TAIWAN_BOUNDS.east);

// The server makes `id` when none is given. `updatedAt` is the version that an edit started from.
const updatedAt = field.instant.nullish();
const record = (shape) => z.object({ id: id.nullish(), ...shape, updatedAt });

/** What a curator may send for each kind of record. One schema serves the form, the route and the importer. */
export const RECORD_SCHEMAS = {
    channels: record({ name: text(60), videoPlatformUrl: orNull(httpsUrl) }),
    restaurants: record({
        name,
        placeId,
        lat,
        lng,
        address,
        county: choice(COUNTIES),
        cuisine: choice(CUISINES),
        priceLevel: field.wholeIn(PRICE_LEVELS[0], PRICE_LEVELS.at(-1)),
        phone,
        published: flag.default(false),
    }),
    recommendations: record({
        restaurantId: id,
        channelId: id,
        videoTitle: text(200),
        videoUrl: httpsUrl,
        videoDate: orNull(field.date),
        dish,
    }),
    editions: record({
        year: field.wholeIn(1900, 2200),
        title: text(80),
        isLatest: flag.optional(),
        published: flag.default(true),
    }),
    awardEntries: record({
        editionId: id,
        restaurantId: id,
        category: choice(AWARD_CATEGORIES),
        categoryLabel: orNull(text(40)),
        dish,
    }).refine((entry) => entry.category === "other" || entry.categoryLabel === null, {
        path: ["categoryLabel"],
        ...field.failsWith("labelNeedsOther"),
    }),
    products: record({
        name,
        chain: choice(CHAINS),
        priceTwd: orNull(field.wholeIn(0, 1_000_000)),
        imageUrl: orNull(field.imageUrl),
        channelId: id,
        releaseMonth: field.month,
        quote: field.verbatimText(500),
        videoUrl: httpsUrl,
        published: flag.default(false),
    }),
    places: z.object({
        placeId: placeId.nullish(),
        name,
        address,
        lat,
        lng,
        phone,
        hours: orNull(text(MAX_HOURS_LENGTH)),
        permanentlyClosed: flag.default(false),
        updatedAt,
    }),
};

/**
 * The first message for each field, as an error's `fields` holds them.
 * @param {{ path: PropertyKey[], message: string }[]} issues A Zod error's issues
 */
export const fieldMessages = (issues) => {
    const messages = {};
    for (const { path, message } of issues) messages[path.join(".")] ??= message;
    return messages;
};

/**
 * Checks a record, and gives either `{ value }` in its stored form or `{ fields }` with the messages.
 * @param {keyof typeof RECORD_SCHEMAS} kind
 * @param {unknown} input
 */
export const checkRecord = (kind, input) => {
    const { data, error } = RECORD_SCHEMAS[kind].safeParse(input);
    return error ? { fields: fieldMessages(error.issues) } : { value: data };
};
