import assert from "node:assert/strict";
import { test } from "node:test";
import { COUNTIES } from "../../../core/src/enums.js";
import { checkRecord } from "../../../core/src/records.js";
import { stateAt } from "../../../core/src/status.js";
import { loadCalendar } from "../../src/hours/calendar.js";
import { statusOf } from "../../src/hours/evaluate.js";
import { parseHours } from "../../src/hours/parse.js";
import { townAt } from "../../src/sample/towns.js";
import { sampleCatalogue } from "../../src/sample/catalogue.js";

const now = Date.parse("2027-01-11T00:00:00+08:00");
const sample = sampleCatalogue({ size: 500, now });

test("the same seed gives the same sample, and another seed another", () => {
    assert.deepEqual(sampleCatalogue({ size: 500, now }), sample);
    assert.notDeepEqual(sampleCatalogue({ size: 500, now, seed: 2 }).restaurants, sample.restaurants);
});

test("the sample has the usual proportions, and every record passes its schema", () => {
    const { restaurants, recommendations, awardEntries, products } = sample;
    assert.deepEqual(
        [restaurants, recommendations, awardEntries, products].map(({ length }) => length),
        [500, 800, 150, 300],
    );
    for (const [kind, records] of Object.entries(sample)) {
        for (const record of records) assert.equal(checkRecord(kind, record).fields, undefined);
    }
});

test("even a small sample is on land in every county, with three stalls at one spot", () => {
    const { restaurants } = sampleCatalogue({ size: 25, now });
    assert.deepEqual(new Set(restaurants.map(({ county }) => county)), new Set(COUNTIES));
    for (const restaurant of restaurants) assert.equal(townAt(restaurant).county, restaurant.county);
    assert.equal(new Set(restaurants.map(({ lat, lng }) => `${lat},${lng}`)).size, 23);
});

test("this year's edition is the latest, and a restaurant wins at most once in each", () => {
    assert.deepEqual(
        sample.editions.map(({ year, isLatest }) => [year, isLatest]),
        [
            [2027, true],
            [2026, false],
            [2025, false],
        ],
    );
    assert.equal(new Set(sample.awardEntries.map((entry) => entry.editionId + entry.restaurantId)).size, 150);
    assert.ok(sample.awardEntries.some(({ categoryLabel }) => categoryLabel));
});

test("a video has one channel and title, and visits different shops of one county in order", () => {
    const videos = new Map();
    for (const each of sample.recommendations) videos.set(each.videoUrl, [...(videos.get(each.videoUrl) ?? []), each]);
    const counties = new Map(sample.restaurants.map(({ id, county }) => [id, county]));
    const countDistinct = (stops, read) => new Set(stops.map(read)).size;

    const tours = [...videos.values()].filter((stops) => stops.length > 1);
    assert.ok(tours.some((stops) => stops.length === 6));
    for (const stops of tours) {
        assert.equal(
            countDistinct(stops, (stop) => stop.channelId + stop.videoTitle + counties.get(stop.restaurantId)),
            1,
        );
        assert.equal(
            countDistinct(stops, (stop) => stop.restaurantId),
            stops.length,
        );
        assert.ok(stops.every(({ startSeconds }, at) => startSeconds > (stops[at - 1]?.startSeconds ?? 0)));
    }
});

test("at every hour some sample places are open, some closed and some unknown", () => {
    const calendar = loadCalendar();
    const statuses = sample.places.map(({ hours }) => statusOf(parseHours(hours), now, calendar));
    for (let hour = 0; hour < 24; hour++) {
        const states = new Set(statuses.map((status) => stateAt(status, now + hour * 3_600_000)));
        assert.deepEqual([...states].sort(), ["closed", "open", "unknown"]);
    }
});
