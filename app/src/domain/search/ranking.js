import { metresBetween } from "@foodmap/core/geo";
import { ascendingOrder, pick } from "../collections/order.js";
import { POINTS } from "./recordTables.js";

/**
 * @typedef {import("./matchRows.js").Matches} Matches
 * @typedef {{ lat: number, lng: number }} Point
 */

// Rows sort by one number, the score that they lack and then the tie-break, and it has to stay exact.
const MAX_SCORE = 1023;
const MAX_TIE = 2 ** 22 - 1;
const NOT_AT_START = 256;

const sortRecords = (records, rows, readScore, readTie) => {
    const keys = rows.map((row) => (MAX_SCORE - readScore(row)) * (MAX_TIE + 1) + Math.min(readTie(row), MAX_TIE));
    return pick(records, pick(rows, ascendingOrder(keys)));
};

const measureFrom = (point, records) => (row) => Math.round(metresBetween(point, records[row]));

/**
 * The best matches first. Equal ones go from the nearest, or else from the shortest name that starts like the query.
 * @param {import("./matchRows.js").Table} table
 * @param {Matches} matches
 * @param {import("./query.js").Query} query
 * @param {Point} [position]
 */
export const rankByScore = ({ records, names }, { rows, scores }, query, position) => {
    const opening = query.text.slice(0, 2);
    const measureName = (row) => (names.startsWith(row, opening) ? 0 : NOT_AT_START) + names.lengthAt(row);
    return sortRecords(records, rows, (row) => scores[row], position ? measureFrom(position, records) : measureName);
};

/**
 * The nearest to a landmark first. Any true match will do there, so only those by address or video title come after.
 * @param {import("./matchRows.js").Table} table
 * @param {Matches} matches
 * @param {number} length How many characters were matched
 * @param {Point} origin
 */
export const rankFrom = ({ records }, { rows, scores }, length, origin) => {
    const isTrueMatch = (row) => Number(scores[row] > POINTS.address * length);
    return sortRecords(records, rows, isTrueMatch, measureFrom(origin, records));
};

const WALK_METRES = 1500;
const WALK_DEGREES = WALK_METRES / 100_000;

/**
 * The restaurants within a walk of a point, from the nearest.
 * @param {object[]} restaurants
 * @param {Point} point
 */
export const listWithinWalk = (restaurants, point) => {
    const [south, north] = [point.lat - WALK_DEGREES, point.lat + WALK_DEGREES];
    const near = restaurants.filter(
        (one) => one.lat > south && one.lat < north && metresBetween(point, one) < WALK_METRES,
    );
    return pick(near, ascendingOrder(near.map((one) => Math.round(metresBetween(point, one)))));
};

const SAME_CITY_METRES = 25_000;

/**
 * Orders places that share a name: first those with something to eat, then those in the diner's city, then the busiest.
 * @param {import("./places.js").Place[]} places
 * @param {object[]} restaurants
 * @param {Point} [position]
 */
export const rankNamesakes = (places, restaurants, position) => {
    if (places.length < 2) return places;
    const weigh = (place) => {
        const count = listWithinWalk(restaurants, place).length;
        const isLocal = Boolean(position) && metresBetween(position, place) < SAME_CITY_METRES;
        return (Number(count > 0) * 2 + Number(isLocal)) * (restaurants.length + 1) + count;
    };
    const weights = new Map(places.map((place) => [place, weigh(place)]));
    return [...places].sort((a, b) => weights.get(b) - weights.get(a));
};
