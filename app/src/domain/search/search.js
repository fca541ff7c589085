import { COUNTY_LABELS, CUISINE_LABELS } from "@foodmap/core/labels";
import { columnOf, rowsById } from "../catalogue/lookups.js";
import { oncePer } from "../collections/memo.js";
import { ascendingOrder, pick } from "../collections/order.js";
import { centimetresBetween } from "../catalogue/sorting.js";
import { textColumn, wordsOf } from "./textColumn.js";

/** What a word earns, by the best place in which a restaurant has it. */
const POINTS = { wholeName: 14, nameStart: 10, name: 8, cuisine: 5, channel: 4, address: 3, video: 2 };

// Results sort by one number, the points that they lack and then the tie-break, and it has to stay exact.
const MAX_LACKING = 255;
const TIE_RANGE = 2 ** 26;

/** Gives a function from a word to the set of keys whose texts have it. */
const keyFinder = (keys, texts) => {
    const column = textColumn(texts);
    return (word) => {
        const found = new Set();
        column(word, (at) => found.add(keys[at]));
        return found;
    };
};

const labelFinder = oncePer((labels) =>
    keyFinder(
        Object.keys(labels),
        Object.values(labels).map(({ en, zh }) => `${en} ${zh}`),
    ),
);

const channelFinder = oncePer((channels) => keyFinder(columnOf(channels, "id"), columnOf(channels, "name")));

const titlesOf = oncePer((recommendations) => textColumn(columnOf(recommendations, "videoTitle")));
const namesOf = oncePer((items) => textColumn(columnOf(items, "name")));
const addressesOf = oncePer((items) => textColumn(columnOf(items, "address")));

const forEachWith = (records, field, values, visit) => {
    if (values.size > 0) records.forEach((record, at) => values.has(record[field]) && visit(at));
};

const markNames = (points, items, word) =>
    namesOf(items)(word, (row, isStart, isWhole) => {
        points[row] = isWhole ? POINTS.wholeName : isStart ? POINTS.nameStart : POINTS.name;
    });

/** Each row's points for one word. Fields go from the least telling, so that the best is written last. */
const pointsFor = ({ items, recommendations, channels }, word) => {
    const points = new Uint8Array(items.length);
    const markRow = (earned) => (row) => (points[row] = earned);
    const markVideo = (earned) => (at) => {
        const row = rowsById(items).get(recommendations[at].restaurantId);
        if (row !== undefined) points[row] = earned;
    };
    titlesOf(recommendations)(word, markVideo(POINTS.video));
    addressesOf(items)(word, markRow(POINTS.address));
    forEachWith(items, "county", labelFinder(COUNTY_LABELS)(word), markRow(POINTS.address));
    forEachWith(recommendations, "channelId", channelFinder(channels)(word), markVideo(POINTS.channel));
    forEachWith(items, "cuisine", labelFinder(CUISINE_LABELS)(word), markRow(POINTS.cuisine));
    markNames(points, items, word);
    return points;
};

/**
 * The restaurants that have every word of a query in their name, address, county, cuisine, channels or video titles,
 * best first. Equal matches go from the nearest to `position`, or else from the shortest name.
 * @param {import("../catalogue/sources.js").Source} source
 * @param {string} query
 * @param {{ position?: { lat: number, lng: number } }} [options]
 */
export const search = (source, query, { position } = {}) => {
    const { items } = source;
    const words = wordsOf(query);
    if (words.length === 0) return [];

    const totals = new Int32Array(items.length);
    // A name that has the words as they were typed beats one that has them apart.
    if (words.length > 1) markNames(totals, items, words.join(" "));
    let rows = items.map((_, row) => row);
    for (const word of new Set(words)) {
        const points = pointsFor(source, word);
        rows = rows.filter((row) => points[row] > 0);
        if (rows.length === 0) return [];
        rows.forEach((row) => (totals[row] += points[row]));
    }

    const found = pick(items, rows);
    const keys = found.map((item, at) => {
        const tie = position ? centimetresBetween(position, item) : item.name.length;
        return Math.max(0, MAX_LACKING - totals[rows[at]]) * TIE_RANGE + Math.min(tie, TIE_RANGE - 1);
    });
    return pick(found, ascendingOrder(keys));
};
