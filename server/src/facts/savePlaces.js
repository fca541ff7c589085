import { inBatches } from "../db/batches.js";
import { Groups } from "../groups.js";
import { findRecords } from "../records/read.js";
import { storeRecords } from "../records/store.js";
import { followPlace, markStatusChanged } from "./followPlaces.js";
import { isSameValue } from "./history.js";
import { pruneRefreshes } from "./pruneRefreshes.js";
import { resolvePlace } from "./resolve.js";
import { insertStatements, readStatements } from "./statements.js";

const STATUS_FIELDS = ["hours", "hoursUpdatedAt", "permanentlyClosed", "closure", "closedUntil"];

const differIn = (fields, before, after) => fields.some((field) => !isSameValue(before[field], after[field]));

const hasNewStatus = (before, after) =>
    before ? differIn(STATUS_FIELDS, before, after) : STATUS_FIELDS.some((field) => after[field]);

const updateRestaurants = async (writing, changes) => {
    const restaurants = await findRecords(writing.db, "restaurants", [...changes.keys()], "placeId");
    const moved = [];
    const newStatusIds = new Set();
    for (const restaurant of restaurants) {
        const { before, after } = changes.get(restaurant.placeId);
        const fields = followPlace(restaurant, before, after);
        if (Object.keys(fields).length > 0) moved.push({ ...restaurant, ...fields });
        if (hasNewStatus(before, after)) newStatusIds.add(after.placeId);
    }
    for await (const batch of inBatches(moved)) await storeRecords(writing, "restaurants", batch);
    await markStatusChanged(writing, [...newStatusIds]);
};

const storeResolved = async (writing, placeIds, findStatements) => {
    const stored = new Map((await findRecords(writing.db, "places", placeIds)).map((place) => [place.placeId, place]));
    const changes = new Map();
    for (const placeId of placeIds) {
        const [before, after] = [stored.get(placeId), resolvePlace(findStatements(placeId))];
        if (!before || differIn(Object.keys(after), before, after)) changes.set(placeId, { before, after });
    }
    if (changes.size === 0) return;
    const places = [...changes.values()].map(({ after }) => after);
    await storeRecords(writing, "places", places);
    await updateRestaurants(writing, changes);
};

/**
 * Resolves places again, after statements about them were moved or deleted, and brings their restaurants into step.
 * @param {import("../records/write.js").Writing} writing
 * @param {string[]} placeIds Each still with a name and a spot among its statements
 */
export const resolvePlaces = async (writing, placeIds) => {
    for await (const batch of inBatches(placeIds)) {
        const statements = await readStatements(writing.db, batch);
        await storeResolved(writing, batch, (placeId) => statements.of(placeId));
    }
};

/**
 * Stores statements, makes or changes their places, and brings the restaurants there into step.
 * @param {import("../records/write.js").Writing} writing
 * @param {Omit<import("./statements.js").Statement, "storedAt">[]} statements
 * @param {(places: number) => void} [onSaved]
 */
export const addStatements = async (writing, statements, onSaved = () => {}) => {
    const added = new Groups();
    for (const statement of statements)
        added.add(statement.placeId, Object.assign(statement, { storedAt: writing.stamp }));
    // In the order of their ids, a batch touches a few pages of each index and not hundreds.
    for await (const placeIds of inBatches([...added.keys()].sort())) {
        const earlier = await readStatements(writing.db, placeIds);
        await storeResolved(writing, placeIds, (placeId) => [...earlier.of(placeId), ...added.of(placeId)]);
        await insertStatements(
            writing.db,
            placeIds.flatMap((placeId) => added.of(placeId)),
        );
        await pruneRefreshes(writing, earlier.values());
        writing.hasChanges = true;
        onSaved(placeIds.length);
    }
};
