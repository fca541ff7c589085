import assert from "node:assert/strict";
import { test } from "node:test";
import { checkRecord } from "../src/records.js";

const ID = "6f1c2b0e-8a55-4c53-9d0a-0b7f6f0e2a11";
const RESTAURANT = {
    name: "範例麵店",
    placeId: "p1",
    lat: 25,
    lng: 121.5,
    county: "taipei",
    cuisine: "noodles",
    priceLevel: 1,
};
const PRODUCT = {
    name: "飯糰",
    chain: "seven",
    channelId: ID,
    releaseMonth: "2027-01",
    quote: "好吃",
    videoUrl: "https://example.com/v",
};

const restaurant = (changes) => checkRecord("restaurants", { ...RESTAURANT, ...changes });
const product = (changes) => checkRecord("products", { ...PRODUCT, ...changes });

test("a restaurant is unpublished unless it says otherwise", () => {
    assert.deepEqual(restaurant().value, { ...RESTAURANT, address: "", phone: null, published: false });
});

test("a name's length is counted in characters", () => {
    assert.equal(restaurant({ name: "𩵚".repeat(80) }).fields, undefined);
    assert.deepEqual(restaurant({ name: "𩵚".repeat(81) }).fields, { name: "Use at most 80 characters" });
});

test("coordinates reach Kinmen and Matsu, and no further", () => {
    assert.equal(restaurant({ lat: 26.37, lng: 118.24 }).fields, undefined);
    assert.deepEqual(Object.keys(restaurant({ lat: 26.51, lng: 117.99 }).fields).sort(), ["lat", "lng"]);
});

test("text that a database could not keep is refused", () => {
    for (const name of ["a\0b", "a\ud800"])
        assert.equal(restaurant({ name }).fields.name, "Remove the control characters");
});

test("a quote is kept exactly, but cannot be blank", () => {
    const quote = "  ＯＭＧ\u200b 超好吃\r\n";
    assert.equal(product({ quote }).value.quote, quote);
    assert.deepEqual(product({ quote: " \n" }).fields, { quote: "Required" });
});

test("links must be https, with a host and no credentials", () => {
    for (const videoUrl of [
        "http://example.com",
        "javascript:alert(1)",
        "https://",
        "https://a@example.com",
        "//example.com",
    ]) {
        assert.deepEqual(
            product({ videoUrl }).fields,
            { videoUrl: "Must be a link that starts with https://" },
            videoUrl,
        );
    }
});

test("only the category other takes a label", () => {
    const entry = { editionId: ID, restaurantId: ID, categoryLabel: "夜市" };
    assert.equal(checkRecord("awardEntries", { ...entry, category: "other" }).value.categoryLabel, "夜市");
    assert.deepEqual(Object.keys(checkRecord("awardEntries", { ...entry, category: "snack" }).fields), [
        "categoryLabel",
    ]);
});

test("a field's problem has a code and params, for translation", () => {
    assert.deepEqual(restaurant({ priceLevel: 5 }).problems.priceLevel, {
        code: "notWholeInRange",
        params: { min: 1, max: 4 },
        message: "Must be a whole number from 1 to 4",
    });
});
