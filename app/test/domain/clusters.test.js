import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { isWithin, TAIWAN_BOUNDS } from "@foodmap/core/geo";
import fc from "fast-check";
import { toBox } from "../../src/map/domain/area.js";
import { expand, layerAt, findMarker, listMembers, cameraShowing } from "../../src/map/domain/clusters.js";
import { itemsOf, select, without } from "../../src/domain/filters/filters.js";
import { restaurantSource } from "../../src/domain/catalogue/sources.js";
import { anySelection, catalogueOf, forAll, restaurant, selectAll, sortedIdsOf, TAINAN } from "./support/catalogues.js";

const TARGET = 44;

// Web Mercator, written apart from the app's own.
const pixelOf = ({ lat, lng }, zoom) => {
    const world = 256 * 2 ** zoom;
    return { x: (lng / 360) * world, y: (-Math.atanh(Math.sin((lat * Math.PI) / 180)) / (2 * Math.PI)) * world };
};

const gap = (a, b, zoom) => {
    const [from, to] = [pixelOf(a, zoom), pixelOf(b, zoom)];
    return Math.max(Math.abs(from.x - to.x), Math.abs(from.y - to.y));
};

const viewAround = ({ lat, lng }, zoom, pixels = 200) => {
    const half = (pixels * 360) / (256 * 2 ** zoom);
    return { zoom, bounds: { west: lng - half, east: lng + half, south: lat - half, north: lat + half } };
};

const markersIn = (selection, { bounds, zoom }) => layerAt(selection, zoom).markersIn(toBox(bounds));

const allMarkers = (selection, zoom) => [
    ...new Set(itemsOf(selection).flatMap((item) => markersIn(selection, viewAround(item, zoom)))),
];

const byKey = (markers) => markers.toSorted((a, b) => (a.key < b.key ? -1 : 1));
const anyZoom = fc.noBias(fc.integer({ min: 500, max: 1900 })).map((hundredths) => hundredths / 100);
const metresEast = (id, metres) => restaurant(id, { lng: TAINAN.lng + metres / 102_400 });
const stalls = ["a", "b", "c"].map((id) => restaurant(id));

describe("markers", () => {
    test("never overlap, at any zoom", () =>
        forAll(anySelection, anyZoom, (selection, zoom) => {
            const markers = allMarkers(selection, zoom);
            markers.forEach((a, at) => markers.slice(0, at).forEach((b) => assert.ok(gap(a, b, zoom) >= TARGET)));
        }));

    test("hold every matching restaurant exactly once, under distinct keys", () =>
        forAll(anySelection, anyZoom, (selection, zoom) => {
            const markers = allMarkers(selection, zoom);
            const members = markers.map((marker) => listMembers(selection, marker));
            assert.deepEqual(sortedIdsOf(members.flat()), sortedIdsOf(itemsOf(selection)));
            markers.forEach(({ count }, at) => assert.equal(count, members[at].length));
            assert.equal(new Set(markers.map(({ key }) => key)).size, markers.length);
        }));

    test("sit on one of their own restaurants, close to the others", () =>
        forAll(anySelection, anyZoom, (selection, zoom) => {
            for (const marker of allMarkers(selection, zoom)) {
                const members = listMembers(selection, marker);
                assert.ok(members.some(({ lat, lng }) => lat === marker.lat && lng === marker.lng));
                assert.ok(members.every((member) => gap(member, marker, zoom) < 112));
                assert.ok(members.every((member) => findMarker(selection, member, zoom) === marker));
            }
        }));

    test("leave a restaurant with room around it as its own pin, keyed by its id", () =>
        forAll(anySelection, anyZoom, (selection, zoom) => {
            const items = itemsOf(selection);
            const hasRoom = (item) => items.every((other) => other === item || gap(item, other, zoom) > 57);
            for (const item of items.filter(hasRoom)) {
                const { id, lat, lng } = item;
                const marker = findMarker(selection, item, zoom);
                assert.deepEqual(marker, { ...marker, key: id, lat, lng, count: 1, item });
            }
        }));

    test("are the same whichever way the map was panned to them", () =>
        forAll(anySelection, anyZoom, fc.nat(), (selection, zoom, choice) => {
            fc.pre(selection.count > 0);
            const view = viewAround(itemsOf(selection)[choice % selection.count], zoom, 120);
            const seenDirectly = markersIn({ ...selection }, view);
            const everywhere = allMarkers(selection, zoom);
            assert.deepEqual(markersIn(selection, view), seenDirectly);
            const inside = (markers) => byKey(markers.filter((marker) => isWithin(marker, view.bounds)));
            assert.deepEqual(inside(seenDirectly), inside(everywhere));
        }));

    test("put a cluster on the crowd, not on a stray", () => {
        const crowd = Array.from({ length: 20 }, (_, at) => metresEast(`crowd${at}`, at));
        for (const metres of [-900, 900]) {
            const [cluster] = markersIn(selectAll([metresEast("stray", metres), ...crowd]), viewAround(TAINAN, 9));
            assert.equal(cluster.count, 21);
            assert.ok(crowd.some(({ lng }) => lng === cluster.lng));
        }
    });

    test("keep their keys when a filter removes other restaurants", () => {
        const source = restaurantSource(
            catalogueOf({
                restaurants: [...stalls, metresEast("lone", 200), { ...metresEast("dear", -200), priceLevel: 4 }],
            }),
        );
        const keysFor = (filters) => markersIn(select(source, filters), viewAround(TAINAN, 16)).map(({ key }) => key);
        assert.deepEqual(
            keysFor({ price: [1] }),
            keysFor({}).filter((key) => key !== "dear"),
        );
    });

    test("cope with an empty selection, the whole world and zooms past the limits", () => {
        const world = { west: -180, east: 180, south: -90, north: 90 };
        assert.deepEqual(markersIn(selectAll([]), { bounds: TAIWAN_BOUNDS, zoom: 7 }), []);
        assert.equal(markersIn(selectAll(stalls), { bounds: world, zoom: 0 })[0].count, 3);
        assert.equal(markersIn(selectAll(stalls), viewAround(TAINAN, 22))[0].count, 3);
    });

    test("cope with a very long, evenly spaced street", () => {
        const street = Array.from({ length: 15_000 }, (_, at) => metresEast(`r${at}`, at * 12));
        assert.ok(markersIn(selectAll(street), viewAround(street.at(-1), 19)).length > 0);
    });
});

describe("tapping a cluster", () => {
    test("lists three stalls at one coordinate, from any zoom", () => {
        const selection = selectAll(stalls);
        for (const zoom of [7, 15.5, 19]) {
            const [cluster] = markersIn(selection, viewAround(TAINAN, zoom));
            assert.deepEqual(sortedIdsOf(expand(selection, cluster).items), ["a", "b", "c"]);
        }
    });

    test("goes to the first zoom at which it splits, with all of it on a phone's screen", () =>
        forAll(anySelection, anyZoom, (selection, zoom) => {
            for (const cluster of allMarkers(selection, zoom).filter(({ count }) => count > 1)) {
                const members = listMembers(selection, cluster);
                const splitsAt = (at) => new Set(members.map((member) => findMarker(selection, member, at))).size > 1;
                const closer = Array.from({ length: Math.ceil(19 - cluster.zoom) }, (_, step) =>
                    Math.min(19, cluster.zoom + 1 + step),
                );
                const { view, items } = expand(selection, cluster);
                assert.equal(view?.zoom, closer.find(splitsAt));
                if (view) assert.ok(members.every((member) => gap(member, view, view.zoom) < 175));
                else assert.deepEqual(items, members);
            }
        }));

    test("splits it even when the map settles a hair short of that zoom", () => {
        const selection = selectAll([restaurant("a"), metresEast("b", 100)]);
        const { view } = expand(selection, markersIn(selection, viewAround(TAINAN, 10))[0]);
        assert.equal(markersIn(selection, viewAround(view, view.zoom - 0.01)).length, 2);
    });

    test("lists nothing when its restaurants were filtered out under the finger", () => {
        const selection = selectAll(stalls);
        const [cluster] = markersIn(selection, viewAround(TAINAN, 12));
        assert.deepEqual(
            expand(
                without(selection, () => true),
                cluster,
            ),
            { items: [] },
        );
    });
});

describe("showing one restaurant", () => {
    const zoomWithNeighbourAt = (metres) =>
        cameraShowing(selectAll([stalls[0], metresEast("next", metres)]), stalls[0]).zoom;

    test("goes to its street, or as much closer as it takes to stand alone", () => {
        assert.deepEqual(cameraShowing(selectAll([stalls[0]]), stalls[0]), { ...TAINAN, zoom: 16 });
        assert.deepEqual([500, 60, 30, 0].map(zoomWithNeighbourAt), [16, 17, 18, 19]);
    });

    test("finds no marker for one that is filtered out", () => {
        const selection = without(selectAll(stalls), ({ id }) => id === "a");
        assert.equal(findMarker(selection, stalls[0], 16), undefined);
        assert.equal(cameraShowing(selection, stalls[0]).zoom, 16);
    });
});
