import assert from "node:assert/strict";
import { test } from "node:test";
import { clearFilters, filtersShowing } from "../../src/domain/filters/looserFilters.js";
import { EMPTY_CATALOGUE } from "../../src/domain/catalogue/mergeCatalogue.js";
import { restaurantSource } from "../../src/domain/catalogue/sources.js";
import { restaurant } from "./support/catalogues.js";

const ramen = restaurant("ramen", { cuisine: "ramen", priceLevel: 2 });
const source = restaurantSource({ ...EMPTY_CATALOGUE, restaurants: [ramen, restaurant("other")] });

test("clearing empties the source's groups and keeps the Open filter", () => {
    const cleared = clearFilters(source, { price: [1], open: ["now"] });
    assert.deepEqual(cleared, { price: [], cuisine: [], county: [], channel: [], open: ["now"] });
});

test("only the groups that hide a restaurant are lifted to show it", () => {
    const filters = { price: [1], cuisine: ["ramen", "cafe"], county: ["taipei"] };
    assert.deepEqual(filtersShowing(source, filters, ramen), { price: [], cuisine: ["ramen", "cafe"], county: [] });
});

test("filters that already show it are given back as they are", () => {
    const filters = { price: [2] };
    assert.equal(filtersShowing(source, filters, ramen), filters);
});
