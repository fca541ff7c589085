import assert from "node:assert/strict";
import { test } from "node:test";
import { EMPTY_CATALOGUE, mergeCatalogue } from "../../src/domain/catalogue/mergeCatalogue.js";

const reply = (fields, deleted) => ({
    full: false,
    ...EMPTY_CATALOGUE,
    ...fields,
    deleted: { ...EMPTY_CATALOGUE, ...deleted },
});

const catalogue = { ...EMPTY_CATALOGUE, restaurants: [{ id: "a" }, { id: "b" }, { id: "c" }], products: [{ id: "p" }] };

test("a delta replaces, adds and deletes records", () => {
    const delta = reply({ restaurants: [{ id: "d" }, { id: "a", name: "New" }] }, { restaurants: ["b"] });
    assert.deepEqual(mergeCatalogue(catalogue, delta).restaurants, [
        { id: "a", name: "New" },
        { id: "c" },
        { id: "d" },
    ]);
    assert.deepEqual(catalogue.restaurants, [{ id: "a" }, { id: "b" }, { id: "c" }]);
});

test("whatever a delta leaves alone keeps its identity", () => {
    const merged = mergeCatalogue(catalogue, reply({}, { restaurants: ["a"] }));
    assert.equal(merged.products, catalogue.products);
    assert.equal(merged.restaurants[0], catalogue.restaurants[1]);
    assert.equal(mergeCatalogue(catalogue, reply({}, { products: ["never seen"] })), catalogue);
});

test("a full reply replaces everything", () => {
    const merged = mergeCatalogue(catalogue, reply({ full: true, restaurants: [{ id: "z" }] }));
    assert.deepEqual(merged, { ...EMPTY_CATALOGUE, restaurants: [{ id: "z" }] });
});
