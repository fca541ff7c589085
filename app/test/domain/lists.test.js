import assert from "node:assert/strict";
import { test } from "node:test";
import { isWithin, metresBetween } from "@foodmap/core/geo";
import fc from "fast-check";
import { boundsOf, itemsIn, nearestTo } from "../../src/map/domain/area.js";
import { itemsOf, without } from "../../src/domain/filters/filters.js";
import { byDistance, byName } from "../../src/domain/catalogue/sorting.js";
import {
    anyPoint,
    anySelection,
    forAll,
    idsOf,
    restaurant,
    selectAll,
    sortedIdsOf,
    TAINAN,
} from "./support/catalogues.js";

const anyPosition = fc.oneof(anyPoint, fc.constant({ lat: -33.4, lng: -70.6 }));
const anyReach = fc.constantFrom(0, 0.00005, 0.0007, 0.006, 0.08, 1, 200);

test("the restaurants in some bounds are those that checking each gives", () =>
    forAll(anySelection, fc.nat(), anyReach, anyReach, (selection, choice, across, up) => {
        const { lat, lng } = itemsOf(selection)[choice % selection.count] ?? TAINAN;
        const bounds = { west: lng - across, east: lng + across, south: lat - up, north: lat + up };
        const inside = itemsOf(selection).filter((item) => isWithin(item, bounds));
        assert.deepEqual(sortedIdsOf(itemsIn(selection, bounds)), sortedIdsOf(inside));
    }));

test("a selection's bounds just hold it", () => {
    const selection = selectAll([restaurant("a", { lat: 23, lng: 121 }), restaurant("b", { lat: 25, lng: 120 })]);
    assert.deepEqual(boundsOf(selection), { west: 120, south: 23, east: 121, north: 25 });
});

test("an empty selection has no bounds, no nearest and empty lists", () => {
    const none = selectAll([]);
    assert.deepEqual([boundsOf(none), nearestTo(none, TAINAN)], [undefined, undefined]);
    assert.deepEqual([byName(none), byDistance(none, TAINAN)], [[], []]);
});

test("the list by distance has everything, from the nearest, wherever the diner is", () =>
    forAll(anySelection, anyPosition, (selection, position) => {
        fc.pre(selection.count > 0);
        const sorted = byDistance(selection, position);
        const metres = sorted.map((item) => metresBetween(position, item));
        assert.deepEqual(sortedIdsOf(sorted), sortedIdsOf(itemsOf(selection)));
        assert.ok(metres.every((away, at) => at === 0 || away > metres[at - 1] - 0.011));
        assert.equal(metresBetween(position, nearestTo(selection, position)), Math.min(...metres));
    }));

test("Chinese names go by stroke count, and Latin ones without regard to case or brackets", () => {
    const names = ["麵屋", "banana", "一品", "(Cherry)", "大同", "Apple"];
    assert.deepEqual(idsOf(byName(selectAll(names.map((name) => restaurant(name))))), [
        "一品",
        "大同",
        "麵屋",
        "Apple",
        "banana",
        "(Cherry)",
    ]);
});

test("the list by name is what the collator gives, with namesakes and after a filter", () => {
    const { compare } = new Intl.Collator("zh-Hant-TW");
    const anyName = fc.string({ unit: fc.constantFrom(..."一大麵𩵚aAb1"), minLength: 1, maxLength: 3 });
    forAll(fc.array(anyName, { maxLength: 80, size: "max" }), (names) => {
        const selection = without(selectAll(names.map((name, at) => restaurant(`r${at}`, { name }))), ({ id }) =>
            id.endsWith("3"),
        );
        assert.deepEqual(
            byName(selection),
            itemsOf(selection).sort((a, b) => compare(a.name, b.name)),
        );
    });
});
