import { randomUUID } from "node:crypto";
import { noSuchRecord } from "../errors.js";
import { findRecord, findRecords } from "../records/read.js";
import { storeRecords } from "../records/store.js";
import { clearReports } from "../reports/store.js";
import { BLANK, pickDiffering, toSaid } from "./fields.js";
import { isSameValue, latestBySource, listFacts } from "./history.js";
import { FACT_FIELDS } from "./resolve.js";
import { addStatements } from "./savePlaces.js";
import { CURATOR, inStoredOrder, readStatements } from "./statements.js";

/**
 * Stores what a curator says of a place, as of now, and gives the place.
 * @param {import("../records/write.js").Writing} writing
 * @param {string} placeId
 * @param {import("./statements.js").Said} said
 */
const addCuratorStatement = async (writing, placeId, said) => {
    if (Object.keys(said).length > 0) {
        await addStatements(writing, [{ ...CURATOR, placeId, said, observedAt: writing.stamp }]);
    }
    if (["hours", "closure", "checked"].some((field) => field in said)) await clearReports(writing.db, placeId);
    return findRecord(writing.db, "places", placeId);
};

// A restaurant that had no place held every value as its own. It keeps only those that the new place would lose.
const attachRestaurants = async (writing, place) => {
    const restaurants = await findRecords(writing.db, "restaurants", [place.placeId], "placeId");
    if (restaurants.length === 0) return;
    const follows = (restaurant, field) =>
        ["lat", "lng", "county"].includes(field) ||
        (field === "address" && place.address !== "") ||
        restaurant[field] === place[field];
    const attach = (restaurant) => ({
        ...restaurant,
        correctedFields: restaurant.correctedFields.filter((field) => !follows(restaurant, field)),
    });
    await storeRecords(writing, "restaurants", restaurants.map(attach));
};

/**
 * Saves a place's form: the fields that the curator filled in or changed become theirs.
 * @param {import("../records/write.js").Writing} writing
 * @param {object} input It has passed its schema
 * @param {object} [stored] The place that the form began from
 */
export const saveCuratorPlace = async (writing, input, stored) => {
    const placeId = input.placeId ?? randomUUID();
    if (!stored) await attachRestaurants(writing, { ...input, placeId });
    return addCuratorStatement(writing, placeId, pickDiffering(toSaid(input), stored ? toSaid(stored) : BLANK));
};

const findOrMakePlace = async (writing, placeId) => {
    const place = await findRecord(writing.db, "places", placeId);
    if (place) return place;
    const [restaurant] = await findRecords(writing.db, "restaurants", [placeId], "placeId");
    if (!restaurant) throw noSuchRecord();
    return saveCuratorPlace(writing, restaurant);
};

/**
 * Dates a place's hours as of now, and takes it out of review. Throws a 404 when no place or restaurant has the id.
 * @param {import("../records/write.js").Writing} writing
 * @param {string} placeId
 */
export const confirmHours = async (writing, placeId) => {
    const { hours } = await findOrMakePlace(writing, placeId);
    return addCuratorStatement(writing, placeId, { ...(hours && { hours }), checked: true });
};

/**
 * Sets a place's hours or closure, and takes it out of review. Throws a 404 when no place or restaurant has the id.
 * @param {import("../records/write.js").Writing} writing
 * @param {string} placeId
 * @param {{ hours?: string | null, permanentlyClosed?: boolean, closure?: string | null, closedUntil?: string | null }} fields
 */
export const saveCuratorHours = async (writing, placeId, fields) => {
    const place = await findOrMakePlace(writing, placeId);
    const changed = pickDiffering(toSaid({ ...place, ...fields }), toSaid(place));
    return addCuratorStatement(writing, placeId, {
        ...changed,
        ...(fields.hours && { hours: fields.hours }),
        checked: true,
    });
};

const toInstant = (ms) => (ms === null ? null : new Date(ms).toISOString());

/**
 * Who said what about a place, the last stored first.
 * @param {import("kysely").Kysely} db
 * @param {object} place
 */
export const listPlaceFacts = async (db, place) => {
    const { placeId } = place;
    const statements = (await readStatements(db, [placeId])).of(placeId).sort(inStoredOrder);
    const resolved = toSaid(place);
    const listField = (field) => {
        const facts = listFacts(statements, field);
        const current = new Set(latestBySource(facts));
        const isInUse = (fact) => current.has(fact) && isSameValue(fact.value, resolved[field]);
        return facts.map((fact) => ({ ...fact, field, isInUse: isInUse(fact) }));
    };
    return FACT_FIELDS.flatMap(listField)
        .sort((a, b) => b.storedAt - a.storedAt)
        .map(({ source, sourceKind, field, value, observedAt, storedAt, isInUse }) => ({
            source,
            sourceKind,
            field,
            value,
            observedAt: toInstant(observedAt),
            storedAt: toInstant(storedAt),
            isInUse,
        }));
};
