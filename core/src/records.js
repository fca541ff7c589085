import * as z from "zod";
import { AWARD_CATEGORIES, CHAINS, COUNTIES, CUISINES, PAUSES, PRICE_LEVELS } from "./enums.js";
import * as field from "./fields.js";
import { TAIWAN_BOUNDS } from "./geo.js";
import { MAX_HOURS_LENGTH } from "./limits.js";
import { toMessages } from "./problems.js";

const { choice, flag, httpsUrl, id, orKept, orNull, text } = field;

export const placeId = text(255);

const MAX_VIDEO_SECONDS = 24 * 60 * 60;

const name = text(80);
const dish = orNull(text(200));
const phone = orNull(field.phone);
const address = z.preprocess((value) => value ?? "", field.optionalText(300)).default("");
const lat = field.numberIn(TAIWAN_BOUNDS.south, TAIWAN_BOUNDS.north);
const lng = field.numberIn(TAIWAN_BOUNDS.west, TAIWAN_BOUNDS.east);

// The server makes `id` when none is given. `updatedAt` is the version that an edit started from.
const updatedAt = field.instant.nullish();
const record = (shape) => z.object({ id: id.nullish(), ...shape, updatedAt });

const category = choice(AWARD_CATEGORIES);
const categoryLabel = orNull(text(40));
const priceLevel = field.wholeIn(PRICE_LEVELS[0], PRICE_LEVELS.at(-1));
const hours = orNull(text(MAX_HOURS_LENGTH));

const withLabelRule = (schema) =>
    schema.refine((winner) => winner.category === "other" || winner.categoryLabel === null, {
        path: ["categoryLabel"],
        ...field.failsWith("labelNeedsOther"),
    });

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
        priceLevel,
        phone,
        nameEn: orKept(name),
        imageUrl: orKept(field.imageUrl),
        // Null when its maker did not say. It is then off the Restaurants map only while it has an entry.
        awardOnly: flag.nullish(),
        published: flag.default(false),
    }),
    recommendations: record({
        restaurantId: id,
        channelId: id,
        videoTitle: text(200),
        videoUrl: httpsUrl,
        videoDate: orNull(field.date),
        dish,
        startSeconds: orKept(field.wholeIn(0, MAX_VIDEO_SECONDS)),
    }),
    editions: record({
        year: field.wholeIn(1900, 2200),
        title: text(80),
        guide: orKept(text(60)),
        isLatest: flag.optional(),
        published: flag.default(true),
    }),
    awardEntries: withLabelRule(record({ editionId: id, restaurantId: id, category, categoryLabel, dish })),
    unplacedWinners: withLabelRule(
        record({
            editionId: id,
            name,
            county: orNull(choice(COUNTIES)),
            category,
            categoryLabel,
            dish,
            address,
            cuisine: orNull(choice(CUISINES)),
            priceLevel: orNull(priceLevel),
            phone,
            hours,
        }),
    ),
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
        hours,
        permanentlyClosed: flag.default(false),
        closure: orKept(choice(PAUSES)),
        closedUntil: orKept(field.date),
        updatedAt,
    }),
};

/**
 * The first problem of each field.
 * @param {{ path: PropertyKey[], message: string }[]} issues A Zod error's issues
 * @returns {Record<string, import("./problems.js").Problem>}
 */
export const fieldProblems = (issues) => {
    const problems = {};
    for (const issue of issues) problems[issue.path.join(".")] ??= field.readProblem(issue);
    return problems;
};

/** The first English message of each field, from a Zod error's issues. */
export const fieldMessages = (issues) => toMessages(fieldProblems(issues));

/**
 * Checks a record, and gives either `{ value }` in its stored form, or `{ problems, fields }`: by field, each problem
 * and its English message.
 * @param {keyof typeof RECORD_SCHEMAS} kind
 * @param {unknown} input
 */
export const checkRecord = (kind, input) => {
    const { data, error } = RECORD_SCHEMAS[kind].safeParse(input);
    if (!error) return { value: data };
    const problems = fieldProblems(error.issues);
    return { problems, fields: toMessages(problems) };
};
