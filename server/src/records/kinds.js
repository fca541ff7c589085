import * as z from "zod";
import { flag, instant } from "../../../core/src/fields.js";
import { foldText } from "../../../core/src/text.js";
import { RECORD_SCHEMAS } from "../../../core/src/records.js";

const FLAGS = new Set([
    "published",
    "isLatest",
    "permanentlyClosed",
    "restaurantPublished",
    "awardOnly",
    "publishesWithEdition",
    "hiddenUntilUsed",
]);
const INSTANTS = new Set(["updatedAt", "createdAt", "hoursUpdatedAt", "hoursStoredAt", "statusChangedAt"]);
const LISTS = new Set(["correctedFields", "otherNames"]);

// What a curator may leave out, or never sends, and a reply always has.
const ALWAYS_SHOWN = {
    updatedAt: instant,
    createdAt: instant,
    hoursUpdatedAt: instant.nullable(),
    statusChangedAt: instant.nullable(),
    isLatest: flag,
    awardOnly: flag.nullable(),
    otherNames: z.array(z.string()),
};

const describe = (kind, { key = "id", serverFields = [], privateFields = [], references = {}, ...options }) => {
    const { shape } = RECORD_SCHEMAS[kind];
    const apiFields = [...Object.keys(shape), ...serverFields];
    const shownAs = (field) => (field === key ? z.string() : (ALWAYS_SHOWN[field] ?? shape[field]));
    return {
        key,
        fields: [...apiFields, ...privateFields],
        apiFields,
        dinerFields: apiFields,
        apiSchema: z.object(Object.fromEntries(apiFields.map((field) => [field, shownAs(field)]))),
        references,
        keptFields: [],
        isPublishable: "published" in shape,
        ...options,
    };
};

/**
 * How each kind of record is stored, in the table of the same name.
 * - `references` maps a field to the kind that it points at.
 * - `serverFields` are shown and never sent, and `privateFields` are neither. `dinerFields` go into the catalogue.
 * - `keptFields` stay as they are when a `PUT` leaves them out.
 * - `correctedFields` names what a curator set, which an import leaves alone.
 */
export const KINDS = {
    channels: describe("channels", {
        serverFields: ["createdAt"],
        privateFields: ["hiddenUntilUsed"],
        keptFields: ["hiddenUntilUsed"],
        searched: ["name"],
    }),
    restaurants: describe("restaurants", {
        serverFields: ["otherNames", "statusChangedAt"],
        privateFields: ["correctedFields", "publishesWithEdition"],
        keptFields: ["nameEn", "imageUrl", "awardOnly", "otherNames", "publishesWithEdition"],
        searched: ["name", "address", "nameEn", "otherNames"],
    }),
    recommendations: describe("recommendations", {
        privateFields: ["correctedFields"],
        keptFields: ["startSeconds"],
        references: { restaurantId: "restaurants", channelId: "channels" },
        searched: ["videoTitle", "dish"],
    }),
    editions: describe("editions", {
        privateFields: ["correctedFields"],
        keptFields: ["guide"],
        searched: ["year", "title", "guide"],
    }),
    awardEntries: describe("awardEntries", {
        privateFields: ["correctedFields"],
        references: { editionId: "editions", restaurantId: "restaurants" },
        searched: ["categoryLabel", "dish"],
    }),
    unplacedWinners: describe("unplacedWinners", {
        // Once placed, it stays as the record of which restaurant the list's name means.
        privateFields: ["restaurantId"],
        keptFields: ["restaurantId"],
        dinerFields: ["id", "editionId", "name", "county", "category", "categoryLabel"],
        references: { editionId: "editions" },
        searched: ["name", "address", "categoryLabel", "dish"],
    }),
    products: describe("products", {
        serverFields: ["createdAt"],
        privateFields: ["correctedFields"],
        references: { channelId: "channels" },
        searched: ["name", "releaseMonth"],
    }),
    places: describe("places", {
        key: "placeId",
        serverFields: ["hoursUpdatedAt"],
        privateFields: ["correctedFields", "hoursStoredAt", "statedCounty", "reviews"],
        keptFields: ["closure", "closedUntil"],
        searched: ["name", "address"],
    }),
};

/** The kinds that diners sync, each after those that it refers to. */
export const SYNCED_KINDS = Object.keys(KINDS).filter((kind) => kind !== "places");

const toColumn = (field, value) => {
    if (field === "awardOnly" && value === null) return null;
    if (field === "reviews") return value?.length > 0 ? JSON.stringify(value) : null;
    if (FLAGS.has(field)) return Number(value ?? false);
    if (LISTS.has(field)) return JSON.stringify(value ?? []);
    if (value == null) return null;
    return INSTANTS.has(field) ? Date.parse(value) : value;
};

const fromColumn = (field, value) => {
    if (field === "reviews") return value ? JSON.parse(value) : [];
    if (value === null) return null;
    if (FLAGS.has(field)) return value === 1;
    if (LISTS.has(field)) return JSON.parse(value);
    return INSTANTS.has(field) ? new Date(value).toISOString() : value;
};

/** A record as its table holds it. */
export const toRow = (kind, record) => {
    const { fields, searched } = KINDS[kind];
    const row = { searchText: foldText(searched.flatMap((field) => record[field] ?? "").join("\n")) };
    for (const field of fields) row[field] = toColumn(field, record[field]);
    return row;
};

/** A row as a record. */
export const toRecord = (kind, row, fields = KINDS[kind].fields) => {
    const record = {};
    for (const field of fields) record[field] = fromColumn(field, row[field]);
    return record;
};

/** Those of a record's fields that are named. */
export const pickFields = (record, fields) => Object.fromEntries(fields.map((field) => [field, record[field]]));

/** A record as the API shows it. */
export const forApi = (kind, record) => pickFields(record, KINDS[kind].apiFields);
