import assert from "node:assert/strict";
import { test } from "node:test";
import { select } from "../../src/domain/filters/filters.js";
import { EMPTY_CATALOGUE } from "../../src/domain/catalogue/mergeCatalogue.js";
import { toY } from "../../src/domain/geometry/projection.js";
import { restaurantSource } from "../../src/domain/catalogue/sources.js";
import {
    aroundDiner,
    cameraAtPlace,
    chooseStart,
    clearOfSheet,
    keepInSight,
} from "../../src/map/domain/surroundings.js";
import { restaurant, TAINAN } from "./support/catalogues.js";

const METRES_PER_DEGREE = 111_195;

const cameraAmong = (distances, isApproximate = false) => {
    const restaurants = distances.map((metres, index) =>
        restaurant(`r${index}`, { lat: TAINAN.lat + metres / METRES_PER_DEGREE }),
    );
    const selection = select(restaurantSource({ ...EMPTY_CATALOGUE, restaurants }), {});
    return aroundDiner(selection, { position: TAINAN, isApproximate });
};

test("a dozen choices close by give a street map, whatever lies further off", () => {
    assert.deepEqual(cameraAmong([...Array(12).fill(200), 2500]), { ...TAINAN, zoom: 16 });
    assert.equal(cameraAmong([0]).zoom, 16);
});

test("the map starts far enough out to take in the few that are near", () => {
    assert.equal(cameraAmong([100, 1500]).zoom, 14);
});

test("with nothing near, or only a rough position, the map shows the town", () => {
    assert.equal(cameraAmong([50_000]).zoom, 13);
    assert.equal(cameraAmong([100], true).zoom, 12);
});

test("the map starts on the saved counties when none of their results is in sight of the diner", () => {
    const far = restaurant("far", { county: "taipei", lat: 25.04, lng: 121.51 });
    const source = restaurantSource({ ...EMPTY_CATALOGUE, restaurants: [restaurant("near"), far] });
    const start = (filters, position) => chooseStart(select(source, filters), filters, { position });
    assert.equal(start({ county: ["taipei"] }, TAINAN).bounds.north, far.lat);
    assert.equal(start({ county: ["taipei"] }, null).bounds.north, far.lat);
    assert.equal(start({ county: ["taipei", "tainan"] }, TAINAN).lat, TAINAN.lat);
    assert.equal(start({ price: [4] }, TAINAN).lat, TAINAN.lat);
});

test("a chosen pin ends up 80 points above the middle of the map", () => {
    const { lat } = clearOfSheet({ ...TAINAN, zoom: 19 });
    assert.ok(Math.abs(toY(lat) - toY(TAINAN.lat) - 80) <= 1);
});

test("a tapped pin is moved only when its sheet would cover it, and on a small phone to the very top", () => {
    const degreesPerPoint = (360 / 256 / 2 ** 19) * Math.cos((TAINAN.lat * Math.PI) / 180);
    const pointsFromTop = (height, tappedAt) => {
        const [north, south] = [1, -1].map((side) => TAINAN.lat + (side * height * degreesPerPoint) / 2);
        const view = { ...TAINAN, zoom: 19, bounds: { north, south, west: 120, east: 121 } };
        const place = { ...TAINAN, lat: north - tappedAt * degreesPerPoint };
        const camera = keepInSight(place, view) ?? view;
        return Math.round(height / 2 - (place.lat - camera.lat) / degreesPerPoint);
    };
    assert.deepEqual([pointsFromTop(680, 200), pointsFromTop(680, 500), pointsFromTop(410, 200)], [200, 260, 50]);
});

test("a picked place's map takes in the nearest result, unless that is in another city", () => {
    const zooms = [300, 5000, 90_000].map((metres) => {
        const restaurants = [restaurant("only", { lat: TAINAN.lat + metres / METRES_PER_DEGREE })];
        return cameraAtPlace(select(restaurantSource({ ...EMPTY_CATALOGUE, restaurants }), {}), TAINAN).zoom;
    });
    assert.deepEqual(zooms, [16, 12, 13]);
});
