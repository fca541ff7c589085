import assert from "node:assert/strict";
import { test } from "node:test";
import { foldText } from "@foodmap/core/text";
import fc from "fast-check";
import { search } from "../../src/domain/search/search.js";
import { awardSource, restaurantSource } from "../../src/domain/catalogue/sources.js";
import { award, catalogueOf, forAll, idsOf, restaurant, sortedIdsOf, TAINAN, video } from "./support/catalogues.js";

const catalogue = catalogueOf({
    channels: [{ id: "night", name: "深夜 Snacks" }],
    restaurants: [
        restaurant("soup", { name: "範例牛肉湯", address: "臺南市中西區範例路1號" }),
        restaurant("cafe", { name: "Ｃafé\u200bMoon", county: "yilan", cuisine: "cafe" }),
        restaurant("fish", { name: "𩵚魠魚羹 (A+B)", county: "taipei", cuisine: "hot_pot" }),
    ],
    recommendations: [video("fish", "night", { videoTitle: "排隊名店" }), video("soup", "night")],
    awardEntries: [award("soup", "2026")],
});

const found = (query) => sortedIdsOf(search(restaurantSource(catalogue), query));
const ranked = (restaurants, query, options, rest) =>
    idsOf(search(restaurantSource(catalogueOf({ restaurants, ...rest })), query, options));

for (const [behaviour, query, ids] of [
    ["finds part of a name", "牛肉", ["soup"]],
    ["finds 臺南 as 台南", "台南市中西", ["soup"]],
    ["ignores width, case, accents and invisible characters", "cafemＯＯn", ["cafe"]],
    ["finds a character outside the BMP", "𩵚", ["fish"]],
    ["finds a cuisine in Chinese", "火鍋", ["fish"]],
    ["finds a cuisine in English", "hot pot", ["fish"]],
    ["finds a county in English", "Yilan", ["cafe"]],
    ["finds a channel's restaurants", "深夜", ["fish", "soup"]],
    ["finds a video title", "排隊", ["fish"]],
    ["takes words in any order, across fields and a full-width space", "snacks\u3000牛肉 台南", ["soup"]],
    ["needs every word", "牛肉 火鍋", []],
    ["reads punctuation as text", "(a+b)", ["fish"]],
    ["gives nothing for a blank query", " \u200b\0", []],
]) {
    test(`search ${behaviour}`, () => assert.deepEqual(found(query), ids));
}

test("searching the awards finds only winners", () => {
    assert.deepEqual(idsOf(search(awardSource(catalogue, "2026"), "深夜")), ["soup"]);
});

test("a name ranks over a cuisine, a channel, an address and a video title", () => {
    const restaurants = [
        restaurant("video"),
        restaurant("address", { address: "拉麵街" }),
        restaurant("channel"),
        restaurant("cuisine", { cuisine: "ramen" }),
        restaurant("within", { name: "大拉麵" }),
        restaurant("start", { name: "拉麵大王" }),
        restaurant("whole", { name: "拉麵" }),
    ];
    const rest = {
        channels: [{ id: "fan", name: "拉麵迷" }],
        recommendations: [video("channel", "fan"), video("video", "other", { videoTitle: "好吃拉麵" })],
    };
    assert.deepEqual(ranked(restaurants, "拉麵", {}, rest), idsOf(restaurants).reverse());
});

test("a name with the words together ranks over one with them apart", () => {
    const restaurants = [restaurant("Moon Old Gate"), restaurant("Moon Gate Kitchen")];
    assert.deepEqual(ranked(restaurants, "moon gate"), ["Moon Gate Kitchen", "Moon Old Gate"]);
});

test("branches go from the nearest, or from the shortest name without a position", () => {
    const restaurants = [restaurant("far", { name: "麵屋", lat: 25 }), restaurant("near", { name: "麵屋二店" })];
    assert.deepEqual(ranked(restaurants, "麵", { position: TAINAN }), ["near", "far"]);
    assert.deepEqual(ranked(restaurants, "麵"), ["far", "near"]);
});

test("search finds what checking each restaurant's texts gives", () => {
    // No cuisine or county has these, and several change length when folded.
    const text = (maxLength) => fc.string({ unit: fc.constantFrom(..."甲乙ｑQ㊣𩵚⑩1 \n\u200b"), maxLength });
    const shops = fc.array(fc.record({ name: text(5), address: text(5), videoTitle: text(5) }), { maxLength: 30 });
    forAll(shops, fc.array(text(3), { minLength: 10 }), (all, queries) => {
        const restaurants = all.map((shop, at) => restaurant(`r${at}`, shop));
        const recommendations = restaurants.map(({ id, videoTitle }) => video(id, "one", { videoTitle }));
        for (const query of queries) {
            const words = foldText(query).match(/\S+/g);
            const wanted = restaurants.filter(({ name, address, videoTitle }) =>
                words?.every((word) => [name, address, videoTitle].some((one) => foldText(one).includes(word))),
            );
            assert.deepEqual(ranked(restaurants, query, {}, { recommendations }).sort(), sortedIdsOf(wanted));
        }
    });
});
