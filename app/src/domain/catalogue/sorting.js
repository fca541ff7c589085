import { metresBetween } from "@foodmap/core/geo";
import { dayOfIsoDate } from "@foodmap/core/taipeiTime";
import { itemsOf } from "../filters/filters.js";
import { columnOf, recordsByRestaurant } from "./lookups.js";
import { oncePer } from "../collections/memo.js";
import { ascendingOrder, pick } from "../collections/order.js";

// Hermes on iOS keeps one byte of each character under `ignorePunctuation`, so punctuation is taken out here.
const { compare: collate } = new Intl.Collator("zh-Hant-TW");
const stripPunctuation = (name) => name.replace(/[\p{P}\s]/gu, "");

/**
 * Orders two names as a reader in Taiwan expects.
 * @param {string} a
 * @param {string} b
 */
export const compareNames = (a, b) => collate(stripPunctuation(a), stripPunctuation(b));

// On Android each comparison is a call into Java. So a source's names are ranked once, whatever the filter, and a plain
// sort goes first, which leaves the collator about half as much to do.
const nameRanks = oncePer((items) => {
    const names = columnOf(items, "name").map(stripPunctuation);
    const ranks = new Map();
    [...new Set(names)]
        .sort()
        .sort(collate)
        .forEach((name, rank) => ranks.set(name, rank));
    return names.map((name) => ranks.get(name));
});

/**
 * A distance as a whole number to sort by: under 2^32, even from the far side of the world.
 * @param {{ lat: number, lng: number }} position
 * @param {{ lat: number, lng: number }} item
 */
export const centimetresBetween = (position, item) => Math.round(metresBetween(position, item) * 100);

const nearestFirst = (items, position) =>
    pick(items, ascendingOrder(items.map((item) => centimetresBetween(position, item))));

/**
 * A selection's restaurants from the nearest.
 * @param {import("../filters/filters.js").Selection} selection
 * @param {{ lat: number, lng: number }} position
 */
export const byDistance = (selection, position) => nearestFirst(itemsOf(selection), position);

/** @param {import("../filters/filters.js").Selection} selection */
export const byName = (selection) =>
    pick(itemsOf(selection), ascendingOrder(pick(nameRanks(selection.source.items), selection.rows)));

const VIDEOS_PER_CHANNEL = 1000;

// Each gives a whole number from 0 for a restaurant's recommendations. The highest is listed first.
const SCORES = {
    newest: (videos) => videos.reduce((day, { videoDate }) => Math.max(day, dayOfIsoDate(videoDate) || 0), 0),
    recommended: (videos) =>
        new Set(columnOf(videos, "channelId")).size * VIDEOS_PER_CHANNEL +
        Math.min(videos.length, VIDEOS_PER_CHANNEL - 1),
};

/**
 * A selection's restaurants in one of the list's orders. Most recommended is by channels, then by videos.
 * Ties go by distance, or by name without an origin.
 * @param {import("../filters/filters.js").Selection} selection
 * @param {"distance" | "name" | "newest" | "recommended"} order
 * @param {{ lat: number, lng: number } | null} origin
 */
export const sortResults = (selection, order, origin) => {
    const items = origin ? byDistance(selection, origin) : byName(selection);
    if (!SCORES[order]) return items;

    const videos = recordsByRestaurant(selection.source.recommendations);
    const scores = items.map(({ id }) => SCORES[order](videos.get(id) ?? []));
    const highest = scores.reduce((a, b) => Math.max(a, b), 0);
    return pick(items, ascendingOrder(scores.map((score) => highest - score)));
};

/**
 * The other places within some metres of a restaurant, from the nearest.
 * @param {object[]} restaurants
 * @param {{ placeId: string, lat: number, lng: number }} centre
 * @param {number} metres
 */
export const findNeighbours = (restaurants, centre, metres) => {
    const near = restaurants.filter((each) => each.placeId !== centre.placeId && metresBetween(centre, each) <= metres);
    return nearestFirst(near, centre);
};
