import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { isWithin } from "@foodmap/core/geo";
import fc from "fast-check";
import { itemsOf } from "../../src/domain/filters/filters.js";
import { findMarkerNear } from "../../src/map/domain/area.js";
import { expand, findHolder, listMembers } from "../../src/map/domain/clusters.js";
import { createLayout, shortenName } from "../../src/map/domain/layout.js";
import { MARKER_SIZES } from "../../src/map/domain/markerSizes.js";
import { rankRestaurant } from "../../src/map/domain/merit.js";
import { findScene } from "../../src/map/domain/scene.js";
import { spreadOut } from "../../src/map/domain/spreadOut.js";
import { findStations } from "../../src/map/domain/stations.js";
import {
    award,
    catalogueOf,
    forAll,
    idsOf,
    restaurant,
    selectAll,
    sortedIdsOf,
    TAINAN,
    video,
} from "./support/catalogues.js";

const { dot: DOT, pin: PIN, nameHeight: NAME_HEIGHT } = MARKER_SIZES;
// A zoom between two layers draws them a little closer than they were worked out.
const TOLERANCE = 1;

// Web Mercator, written apart from the app's own, in points from the middle of Tainan.
const RADIANS = Math.PI / 180;
const northing = (lat) => Math.atanh(Math.sin(lat * RADIANS)) / RADIANS;
const perDegree = (zoom) => (256 * 2 ** zoom) / 360;
const toPoint = ({ lat, lng }, zoom) => ({
    x: (lng - TAINAN.lng) * perDegree(zoom),
    y: (northing(TAINAN.lat) - northing(lat)) * perDegree(zoom),
});
const toPlace = (x, y, zoom = 16) => ({
    lat: Math.asin(Math.tanh((northing(TAINAN.lat) - y / perDegree(zoom)) * RADIANS)) / RADIANS,
    lng: TAINAN.lng + x / perDegree(zoom),
});

const viewAt = (x = 0, y = 0, zoom = 16) => {
    const [corner, opposite] = [toPlace(x - 195, y - 340, zoom), toPlace(x + 195, y + 340, zoom)];
    return { zoom, bounds: { west: corner.lng, north: corner.lat, east: opposite.lng, south: opposite.lat } };
};

const shopAt = (id, x, y) => restaurant(id, toPlace(x, y));
const grid = (count, columns, step) =>
    Array.from({ length: count }, (_, at) =>
        shopAt(`r${at}`, (at % columns) * step - 180, Math.floor(at / columns) * step - 300),
    );

const NAMES = ["麵", "老街牛肉湯", "A very long name for a small shop", "阿明豬心（保安路店）"];
const anyOffset = (reach) => fc.noBias(fc.integer({ min: -reach, max: reach }));
// Shops crowd along a few streets, with others scattered around.
const anyTown = fc
    .array(fc.tuple(anyOffset(500), fc.oneof(anyOffset(700), anyOffset(20)), fc.constantFrom(...NAMES), fc.nat(9)), {
        maxLength: 260,
        size: "max",
    })
    .map((shops) => selectAll(shops.map(([x, y, name, rank], at) => ({ ...shopAt(`r${at}`, x, y), name, rank }))));
const anyZoom = fc.noBias(fc.integer({ min: 1200, max: 1900 })).map((hundredths) => hundredths / 100);
const anyPans = fc.array(fc.tuple(anyOffset(200), anyOffset(200)), { minLength: 2, maxLength: 4 });

const layOut = (selection, view, options, layout = createLayout()) =>
    layout(findScene(selection, view), { rank: ({ rank = 0 }) => rank, ...options }).placements;

const listBoxes = (placements, zoom) =>
    placements.flatMap(({ marker, size, nameWidth }) => {
        const { x, y } = toPoint(marker, zoom);
        const name = { x, y: y + (PIN + NAME_HEIGHT) / 2, width: nameWidth, height: NAME_HEIGHT };
        return [{ x, y, width: size, height: size }, ...(nameWidth > 0 ? [name] : [])];
    });

const overlap = (a, b) =>
    Math.abs(a.x - b.x) < (a.width + b.width) / 2 - 2 * TOLERANCE &&
    Math.abs(a.y - b.y) < (a.height + b.height) / 2 - 2 * TOLERANCE;

const findPlacement = (placements, key) => placements.find(({ marker }) => marker.key === key);

describe("at walking zoom", () => {
    test("150 restaurants in view each have a marker, and more, or a zoom further out, have clusters", () => {
        const countClusters = (count, zoom) =>
            findScene(selectAll(grid(count, 12, 30)), viewAt(0, 0, zoom)).markers.filter((one) => one.count > 1).length;
        assert.equal(countClusters(150, 16), 0);
        assert.ok(countClusters(151, 16) > 0);
        assert.equal(
            findScene(selectAll([shopAt("a", 0, 0), shopAt("b", 150, 0)]), viewAt(0, 0, 13)).markers.length,
            1,
        );
    });

    test("a pan that brings in a few more than 150 keeps the dots", () => {
        const selection = selectAll(grid(168, 12, 30));
        findScene(selection, viewAt(60, 0));
        assert.equal(findScene(selection, viewAt(0, 0)).markers.length, 168);
    });

    test("every restaurant in view is in one marker, which is no more than a dot's room from it", () =>
        forAll(anyTown, (selection) => {
            const view = viewAt();
            const { markers, outside } = findScene(selection, view);
            fc.pre(markers.every(({ count, members }) => count === 1 || members));
            const held = [...markers, ...outside].flatMap((marker) => listMembers(selection, marker));
            assert.equal(new Set(held).size, held.length);
            for (const item of itemsOf(selection).filter((one) => isWithin(one, view.bounds))) {
                const [from, to] = [item, findHolder(selection, markers, item)].map((one) => toPoint(one, 16));
                assert.ok(
                    Math.max(Math.abs(from.x - to.x), Math.abs(from.y - to.y)) <= MARKER_SIZES.tinyCluster + TOLERANCE,
                );
            }
        }));

    test("two next door both show, one that has room stays on its spot, and stalls on one spot share a cluster", () => {
        const shops = [
            shopAt("a", 0, 0),
            shopAt("b", 3, 1),
            shopAt("lone", 100, 0),
            shopAt("s1", 0, 100),
            shopAt("s2", 0, 100),
        ];
        const selection = selectAll(shops);
        const { markers } = findScene(selection, viewAt());
        const singles = markers.filter(({ count }) => count === 1);
        assert.deepEqual(sortedIdsOf(singles.map(({ item }) => item)), ["a", "b", "lone"]);
        assert.equal(singles.find(({ key }) => key === "lone").lng, shops[2].lng);
        assert.deepEqual(
            sortedIdsOf(
                expand(
                    selection,
                    markers.find(({ count }) => count > 1),
                ).items,
            ),
            ["s1", "s2"],
        );
    });

    test("a tap beside a dot finds the nearest, within a thumb's reach", () => {
        const { markers } = findScene(selectAll([shopAt("a", 0, 0), shopAt("b", 30, 0)]), viewAt());
        const tap = (x) => findMarkerNear(markers, toPlace(x, 0), 16)?.key;
        assert.deepEqual([-30, -20, 12, 18].map(tap), [undefined, "a", "a", "b"]);
    });
});

describe("pins and names", () => {
    test("never overlap each other, a dot or a cluster, at any zoom and after any pans", () =>
        forAll(anyTown, anyZoom, anyPans, (selection, zoom, pans) => {
            const layout = createLayout();
            for (const [x, y] of pans) {
                const boxes = listBoxes(layOut(selection, viewAt(x, y, zoom), {}, layout), zoom);
                boxes.forEach((box, at) => assert.ok(!boxes.slice(0, at).some((other) => overlap(box, other))));
            }
        }));

    test("stay as they are while the map is panned", () =>
        forAll(anyTown, anyZoom, anyPans, (selection, zoom, pans) => {
            fc.pre(selection.count <= 150 || zoom < 13.9);
            const layout = createLayout();
            const steps = pans.map(([x, y]) => layOut(selection, viewAt(x, y, zoom), {}, layout));
            steps.slice(1).forEach((after, at) => {
                for (const before of steps[at]) {
                    const now = findPlacement(after, before.marker.key);
                    if (!now) continue;
                    assert.deepEqual([now.marker.lat, now.marker.lng], [before.marker.lat, before.marker.lng]);
                    if (before.size === PIN) assert.equal(now.size, PIN);
                    if (before.nameWidth > 0) assert.equal(now.nameWidth, before.nameWidth);
                }
            });
        }));

    test("go to every restaurant that has room, up to a platform's limit on names", () => {
        const selection = selectAll(grid(16, 4, 115));
        const countNames = (layout) =>
            layOut(selection, viewAt(), {}, layout).filter(({ nameWidth }) => nameWidth).length;
        assert.deepEqual([countNames(createLayout()), countNames(createLayout(5))], [16, 5]);
    });

    const rivals = selectAll([shopAt("a", 0, 0), shopAt("b", 32, 0)]);
    const findPinned = (options, layout) =>
        idsOf(
            layOut(rivals, viewAt(), options, layout)
                .filter(({ size }) => size !== DOT)
                .map(({ marker }) => marker.item),
        );
    const prefer = (best) => ({ rank: ({ id }) => Number(id === best) });

    test("go to the better of two, which is settled once their statuses are known, or to the chosen one", () => {
        const layout = createLayout();
        assert.deepEqual(findPinned({ ...prefer("a"), isPending: () => true }, layout), ["a"]);
        assert.deepEqual(findPinned(prefer("b"), layout), ["b"]);
        assert.deepEqual(findPinned(prefer("a"), layout), ["b"]);
        assert.deepEqual(findPinned({ ...prefer("b"), selectedId: "a" }, layout), ["a"]);
    });

    test("prefer the saved, the open, winners and the much recommended", () => {
        const catalogue = catalogueOf({
            awardEntries: [award("winner", "e")],
            recommendations: [video("popular", "one"), video("popular", "two")],
        });
        const rank = (id, state, isSaved = false) => rankRestaurant(catalogue, id, { state, isSaved });
        const ranks = [
            rank("plain", "open", true),
            rank("winner", "open"),
            rank("popular", "open"),
            rank("plain", "open"),
            rank("plain", "unknown"),
            rank("plain", "closed"),
            rank("winner", "permanently_closed"),
        ];
        ranks.slice(1).forEach((next, at) => assert.ok(next < ranks[at]));
    });

    test("keep a name off the diner's dot, and leave out a branch in brackets", () => {
        const selection = selectAll([shopAt("a", 0, 0)]);
        const nameWidthWith = (position) => layOut(selection, viewAt(), { position })[0].nameWidth;
        assert.ok(nameWidthWith(TAINAN) > 0);
        assert.equal(nameWidthWith(toPlace(0, 28)), 0);
        assert.deepEqual(["阿明豬心（保安路店）", "Bean (East)", "（新）麵館"].map(shortenName), [
            "阿明豬心",
            "Bean",
            "（新）麵館",
        ]);
    });
});

test("a station shows at walking zoom, once, with its name on the side that is free", () => {
    const station = (id, x, kind = "station") => ({ id, kind, name: "中山", nameEn: "Zhongshan", ...toPlace(x, 0) });
    const landmarks = [station("metro", 0), station("rail", 5), station("far", 900), station("sight", 100, "sight")];
    const selection = selectAll([shopAt("next door", 30, 0)]);
    const scene = findScene(selection, viewAt());
    const { stations } = createLayout()(scene, { rank: () => 0, stations: findStations(landmarks, scene, "en") });
    assert.deepEqual(
        stations.map(({ name, isNameFirst }) => [name, isNameFirst]),
        [["Zhongshan", true]],
    );
    assert.deepEqual(findStations(landmarks, findScene(selection, viewAt(0, 0, 12)), "en"), []);
});

test("numbered pins never hide each other, and the first stays on its spot", () =>
    forAll(fc.array(fc.tuple(anyOffset(40), anyOffset(40)), { minLength: 1, maxLength: 15 }), (offsets) => {
        const places = offsets.map(([x, y]) => toPlace(x, y));
        const spread = spreadOut(places, 16);
        assert.deepEqual(spread[0], places[0]);
        const points = spread.map((place) => toPoint(place, 16));
        const isClear = (a, b) => a === b || Math.hypot(a.x - b.x, a.y - b.y) > MARKER_SIZES.numbered - TOLERANCE;
        assert.ok(points.every((a) => points.every((b) => isClear(a, b))));
    }));
