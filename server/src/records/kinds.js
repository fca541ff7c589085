import * as z from "zod";
import { flag, instant } from "../../../core/src/fields.js";
import { foldText } from "../../../core/src/text.js";
import { RECORD_SCHEMAS } from "../../../core/src/records.js";

const FLAGS = new Set(["published", "isLatest", "permanentlyClosed", "restaurantPublished"]);
const INSTANTS = new Set(["updatedAt", "createdAt", "hoursUpdatedAt"]);

// What a curator may leave out, or never sends, and a reply always has.
const ALWAYS_SHOWN = { updatedAt: instant, createdAt: instant, hoursUpdatedAt: instant.nullable(), isLatest: flag };

const describe = (kind, { key = "id", serverFields = [], references = {}, shownWith = [], searched }) => {
    const { shape } = RECORD_SCHEMAS[kind];
    const fields = [...Object.keys(shape), ...serverFields];
    const apiFields = fields.filter((field) => field !== "correctedFields");
    const shownAs = (field) => (field === key ? z.string() : (ALWAYS_SHOWN[field] ?? shape[field]));
    const apiSchema = z.object(Object.fromEntries(apiFields.map((field) => [field, shownAs(field)])));
    return { key, fields, apiFields, apiSchema, references, shownWith, searched, isPublishable: "published" in shape };
};

/**
 * How each kind of record is stored, in the table of the same name. `references` maps a field to the kind that it
 * points at, and diners see a record only while those in `shownWith` point at published ones.
 * `correctedFields` names what a curator set, which an import leaves alone. The API never shows it.
 */
export const KINDS = {
    channels: describe("channels", { serverFields: ["createdAt"], searched: ["name"] }),
    restaurants: describe("restaurants", { serverFields: ["correctedFields"], searched: ["name", "address"] }),
    recommendations: describe("recommendations", {
        serverFields: ["correctedFields"],
        references: { restaurantId: "restaurants", channelId: "channels" },
        shownWith: ["restaurantId"],
        searched: ["videoTitle", "dish"],
    }),
    editions: describe("editions", { serverFields: ["correctedFields"], searched: ["year", "title"] }),
    awardEntries: describe("awardEntries", {
        serverFields: ["correctedFields"],
        references: { editionId: "editions", restaurantId: "restaurants" },
        shownWith: ["editionId", "restaurantId"],
        searched: ["categoryLabel", "dish"],
    }),
    products: describe("products", {
        serverFields: ["correctedFields"],
        references: { channelId: "channels" },
        searched: ["name", "releaseMonth"],
    }),
    places: describe("places", {
        key: "placeId",
        serverFields: ["hoursUpdatedAt", "correctedFields"],
        searched: ["name", "address"],
    }),
};

const toColumn = (field, value) => {
    if (FLAGS.has(field)) return Number(value ?? false);
    if (field === "correctedFields") return JSON.stringify(value ?? []);
    if (value == null) return null;
    return INSTANTS.has(field) ? Date.parse(value) : value;
};

const fromColumn = (field, value) => {
    if (FLAGS.has(field)) return value === 1;
    if (field === "correctedFields") return JSON.parse(value);
    return value !== null && INSTANTS.has(field) ? new Date(value).toISOString() : value;
};

/** A record as its table holds it. */
export const toRow = (kind, record) => {
    const { fields, searched } = KINDS[kind];
    const row = { searchText: foldText(searched.map((field) => record[field] ?? "").join("\n")) };
    for (const field of fields) row[field] = toColumn(field, record[field]);
    return row;
};

/** A row as a record. */
export const toRecord = (kind, row, fields = KINDS[kind].fields) => {
    const record = {};
    for (const field of fields) record[field] = fromColumn(field, row[field]);
    return record;
};

/** A record as the API shows it. */
export const forApi = ({ correctedFields, ...record }) => record;
