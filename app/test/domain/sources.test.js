import assert from "node:assert/strict";
import { test } from "node:test";
import { countValues, itemsOf, select, valuesOf } from "../../src/domain/filters/filters.js";
import { guideOf } from "../../src/domain/catalogue/guide.js";
import { awardSource, customLabelOf, productSource, restaurantSource } from "../../src/domain/catalogue/sources.js";
import { award, catalogueOf, idsOf, restaurant, sortedIdsOf, video } from "./support/catalogues.js";

const product = (id, chain, releaseMonth) => ({ id, chain, releaseMonth, channelId: "alpha" });

const catalogue = catalogueOf({
    channels: [
        { id: "zulu", name: "Zulu" },
        { id: "alpha", name: "Alpha" },
    ],
    restaurants: ["plain", "recommended", "winner", "both", "newcomer"].map((id) => restaurant(id)),
    recommendations: [
        video("recommended", "alpha"),
        video("both", "alpha", { id: "undated" }),
        video("both", "alpha", { id: "older", videoDate: "2025-01-01" }),
        video("both", "zulu", { id: "newer", videoDate: "2026-01-01" }),
    ],
    editions: [
        { id: "2025", year: 2025, isLatest: true },
        { id: "2026", year: 2026, isLatest: false },
    ],
    awardEntries: [
        award("both", "2025", { category: "dessert" }),
        award("both", "2026"),
        award("winner", "2026", { category: "other" }),
        award("newcomer", "2026", { category: "other", categoryLabel: "snack" }),
    ],
    products: [
        product("old", "seven", "2025-12"),
        product("new", "seven", "2026-03"),
        product("middle", "family", "2026-01"),
    ],
});

test("the restaurants leave out winners that no channel recommends", () => {
    assert.deepEqual(sortedIdsOf(restaurantSource(catalogue).items), ["both", "plain", "recommended"]);
});

test("a restaurant that says whether it is there for an award is taken at its word", () => {
    const saying = (awardOnly) => ({
        ...catalogue,
        restaurants: catalogue.restaurants.map((one) => ({ ...one, awardOnly })),
    });
    assert.deepEqual(sortedIdsOf(restaurantSource(saying(true)).items), ["both", "recommended"]);
    assert.equal(restaurantSource(saying(false)).items.length, catalogue.restaurants.length);
});

test("a restaurant counts once for a channel that went twice", () => {
    const source = restaurantSource(catalogue);
    assert.deepEqual(countValues(source, {}).channel, { alpha: 2, zulu: 1 });
    assert.deepEqual(valuesOf(source, "channel"), ["alpha", "zulu"]);
});

test("awards are those of one edition, in that year's category", () => {
    assert.deepEqual(sortedIdsOf(awardSource(catalogue, "2026").items), ["both", "newcomer", "winner"]);
    assert.deepEqual(countValues(awardSource(catalogue, "2025"), {}).category, { dessert: 1 });
    assert.deepEqual(awardSource(catalogue, undefined).items, []);
});

test("a curator's category is a value of its own, even when it is spelt like a built-in one", () => {
    const source = awardSource(catalogue, "2026");
    const values = valuesOf(source, "category");
    assert.deepEqual(values, ["snack", "label:snack", "other"]);
    assert.deepEqual(values.map(customLabelOf), [undefined, "snack", undefined]);
    const winnersOf = (value) => idsOf(itemsOf(select(source, { category: [value] })));
    assert.deepEqual(values.map(winnersOf), [["both"], ["newcomer"], ["winner"]]);
});

test("products go from the newest, filtered or not", () => {
    const source = productSource(catalogue);
    assert.deepEqual(idsOf(source.items), ["new", "middle", "old"]);
    assert.deepEqual(idsOf(itemsOf(select(source, { chain: ["seven"] }))), ["new", "old"]);
    assert.deepEqual(idsOf(itemsOf(select(source, { chain: ["seven"], month: ["2025-12"] }))), ["old"]);
    assert.deepEqual(valuesOf(source, "month"), ["2026-03", "2026-01", "2025-12"]);
});

test("an edit does not move a product within its month", () => {
    const added = (id, createdAt, updatedAt) => ({ ...product(id, "seven", "2026-01"), createdAt, updatedAt });
    const products = [added("edited", "2026-01-01", "2026-01-09"), added("newer", "2026-01-02", "2026-01-02")];
    assert.deepEqual(idsOf(productSource({ ...catalogue, products }).items), ["newer", "edited"]);
});

test("a source is built again only when a list that it uses changes", () => {
    const source = restaurantSource(catalogue);
    assert.equal(restaurantSource({ ...catalogue, products: [] }), source);
    assert.equal(restaurantSource({ ...catalogue, awardEntries: [] }).items.length, 5);
});

test("the guide gives a restaurant's videos, channels and awards from the newest", () => {
    const guide = guideOf(catalogue);
    assert.deepEqual(idsOf(guide.recommendationsOf("both")), ["newer", "older", "undated"]);
    assert.deepEqual(idsOf(guide.channelsOf("both")), ["zulu", "alpha"]);
    assert.deepEqual(
        guide.awardsOf("both").map(({ edition, category }) => `${edition.year} ${category}`),
        ["2026 snack", "2025 dessert"],
    );
});

test("the guide's latest edition is the one so marked, not the newest year", () => {
    assert.deepEqual(idsOf(guideOf(catalogue).editions), ["2026", "2025"]);
    assert.equal(guideOf(catalogue).latestEdition.id, "2025");
});

test("the guide has nothing for a record that was removed", () => {
    const guide = guideOf(catalogueOf({ ...catalogue, channels: [], editions: [] }));
    assert.equal(guide.restaurantById("gone"), undefined);
    assert.deepEqual([guide.recommendationsOf("gone"), guide.channelsOf("both"), guide.awardsOf("both")], [[], [], []]);
});
