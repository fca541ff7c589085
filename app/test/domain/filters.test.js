import assert from "node:assert/strict";
import { test } from "node:test";
import { bestRemoval, countValues, itemsOf, select, toggleValue, without } from "../../src/domain/filters/filters.js";
import { restaurantSource } from "../../src/domain/catalogue/sources.js";
import {
    anyCatalogue,
    anyFilters,
    catalogueOf,
    forAll,
    restaurant,
    sortedIdsOf,
    VALUES,
} from "./support/catalogues.js";

const matching = ({ restaurants }, filters) =>
    restaurants.filter(({ priceLevel, cuisine, county, channels }) => {
        const has = { price: [priceLevel], cuisine: [cuisine], county: [county], channel: channels };
        return Object.entries(filters).every(
            ([group, chosen]) => chosen.length === 0 || chosen.some((value) => has[group].includes(value)),
        );
    });

const three = restaurantSource(
    catalogueOf({
        restaurants: [
            restaurant("ramen-taipei", { cuisine: "ramen", county: "taipei" }),
            restaurant("ramen-taichung", { cuisine: "ramen", county: "taichung", priceLevel: 2 }),
            restaurant("cafe-taipei", { cuisine: "cafe", county: "taipei" }),
        ],
    }),
);

test("values in a group are alternatives, and groups all apply", () => {
    const selection = select(three, { cuisine: ["ramen"], county: ["taipei", "taichung"] });
    assert.deepEqual(sortedIdsOf(itemsOf(selection)), ["ramen-taichung", "ramen-taipei"]);
});

test("a selection is what checking each restaurant gives", () =>
    forAll(anyCatalogue, anyFilters, (catalogue, filters) => {
        const selection = select(restaurantSource(catalogue), filters);
        assert.deepEqual(sortedIdsOf(itemsOf(selection)), sortedIdsOf(matching(catalogue, filters)));
        assert.equal(selection.count, matching(catalogue, filters).length);
    }));

test("a value's count is what choosing only it in its group would give", () =>
    forAll(anyCatalogue, anyFilters, (catalogue, filters) => {
        const counts = countValues(restaurantSource(catalogue), filters);
        for (const [group, values] of Object.entries(VALUES)) {
            for (const value of values) {
                assert.equal(counts[group][value] ?? 0, matching(catalogue, { ...filters, [group]: [value] }).length);
            }
        }
    }));

test("the best removal brings back the most, and is offered only when it brings back some", () =>
    forAll(anyCatalogue, anyFilters, (catalogue, filters) => {
        const best = bestRemoval(restaurantSource(catalogue), filters);
        const countWithout = (group) => matching(catalogue, { ...filters, [group]: [] }).length;
        const most = Math.max(...Object.keys(VALUES).map(countWithout));
        if (most === matching(catalogue, filters).length) return assert.equal(best, undefined);
        assert.deepEqual(best, { group: best.group, count: most, filters: { ...filters, [best.group]: [] } });
        assert.equal(countWithout(best.group), most);
    }));

test("a chosen channel that has since been deleted matches nothing, and can be removed", () => {
    const filters = { channel: ["gone"] };
    assert.equal(select(three, filters).count, 0);
    assert.deepEqual(countValues(three, filters).channel, { gone: 0 });
    assert.equal(bestRemoval(three, filters).group, "channel");
});

test("groups that belong to another tab are ignored", () => {
    assert.equal(select(three, { chain: ["seven"] }).count, 3);
});

test("items can be left out, and leaving out none keeps the selection with its markers", () => {
    const all = select(three, {});
    assert.deepEqual(sortedIdsOf(itemsOf(without(all, ({ cuisine }) => cuisine === "ramen"))), ["cafe-taipei"]);
    assert.equal(
        without(all, () => false),
        all,
    );
});

test("toggling adds a value or takes it away, and leaves the old filters alone", () => {
    const filters = Object.freeze({ price: Object.freeze([1]) });
    assert.deepEqual(toggleValue(filters, "price", 2), { price: [1, 2] });
    assert.deepEqual(toggleValue(filters, "price", 1), { price: [] });
    assert.deepEqual(toggleValue(filters, "county", "yilan"), { price: [1], county: ["yilan"] });
});
