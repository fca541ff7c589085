import { followPlace, markStatusChanged } from "../facts/followPlaces.js";
import { resolvePlace } from "../facts/resolve.js";
import { insertStatements } from "../facts/statements.js";
import { findRecord, findRecords } from "../records/read.js";
import { storeRecords } from "../records/store.js";

const withoutUndoneImports = async (db, statements) => {
    const undone = await db.selectFrom("imports").select("id").where("undoneAt", "is not", null).execute();
    const standing = statements.filter(({ importId }) => !undone.some(({ id }) => id === importId));
    return resolvePlace(standing) ? standing : statements;
};

/** Restaurants from the bin, each in step with its place, which may have changed meanwhile. */
export const catchUpWithPlaces = async (db, restaurants) => {
    const places = await findRecords(
        db,
        "places",
        restaurants.map(({ placeId }) => placeId),
    );
    return restaurants.map((restaurant) => {
        const place = places.find(({ placeId }) => placeId === restaurant.placeId);
        const hasMoved = place && ["address", "lat", "lng"].some((field) => place[field] !== restaurant[field]);
        const before = hasMoved ? restaurant : place;
        return place ? { ...restaurant, ...followPlace(restaurant, before, place) } : restaurant;
    });
};

/**
 * Makes a deleted place again from what was said of it, with the dates that it was said on, and brings the
 * restaurants there into step.
 * @param {import("../records/write.js").Writing} writing
 * @param {import("../facts/statements.js").Statement[]} statements
 */
export const restorePlace = async (writing, statements) => {
    const { db } = writing;
    const standing = await withoutUndoneImports(db, statements);
    const place = resolvePlace(standing);
    if (await findRecord(db, "places", place.placeId)) return;
    await storeRecords(writing, "places", [place]);
    await insertStatements(db, standing);
    const restaurants = await findRecords(db, "restaurants", [place.placeId], "placeId");
    if (restaurants.length > 0) await storeRecords(writing, "restaurants", await catchUpWithPlaces(db, restaurants));
    await markStatusChanged(writing, [place.placeId]);
};
