import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { EMPTY_CATALOGUE } from "../../src/domain/catalogue/mergeCatalogue.js";
import { createSearch } from "../../src/domain/search/search.js";
import * as tables from "../../src/domain/search/tables.js";
import { award, forAll, idsOf, restaurant, sortedIdsOf, TAINAN, video } from "./support/catalogues.js";

const search = createSearch(tables);
const catalogueWith = (lists) => ({ ...EMPTY_CATALOGUE, ...lists });

const TAIPEI = { lat: 25.052, lng: 121.52 };
const inTaipei = { county: "taipei", ...TAIPEI };

const catalogue = catalogueWith({
    channels: [{ id: "night", name: "深夜 Snacks" }],
    editions: [{ id: "2026", year: 2026, title: "金碗獎 2026" }],
    restaurants: [
        restaurant("soup", { name: "範例牛肉湯", address: "臺南市700中西區範例路二段8之1號" }),
        restaurant("pork", { name: "阿福魯肉飯", address: "臺南市西港區範例路十二段81號" }),
        restaurant("north", { name: "台南阿雄滷肉飯", address: "臺北市大安區基隆路18-1號", ...inTaipei }),
        restaurant("cafe", { name: "Ｃafé\u200bMoon", county: "yilan", cuisine: "cafe" }),
        restaurant("fish", {
            name: "𩵚魠魚羹 (A+B)",
            cuisine: "hot_pot",
            address: "臺北市中山區建國北路",
            ...inTaipei,
        }),
        restaurant("amy", { name: "Amy's", address: "5 Park Road, Da’an District, Taipei", ...inTaipei }),
        restaurant("dot", { name: "好味．食堂", nameEn: "The Good Taste", otherNames: ["老地方"], county: "keelung" }),
        restaurant("togo", { name: "ToGo 咖啡", county: "new_taipei", address: "1 Dock Road, New Taipei City" }),
        restaurant("salt", { name: "Salt & Rice", county: "lienchiang" }),
        restaurant("bun", { name: "五十巷小籠湯包", county: "hsinchu_city" }),
        restaurant("fried", { name: "三姊鹽酥雞", county: "hsinchu_county", address: "新竹縣竹北市中山北路" }),
    ],
    recommendations: [
        video("fish", "night", { videoTitle: "排隊名攤，台南也有" }),
        video("soup", "night", { dish: "溫體牛肉燥飯" }),
    ],
    awardEntries: [award("bun", "2026", { dish: "蟹黃燒賣" })],
    products: [
        { id: "pudding", name: "雞蛋布丁", chain: "seven", channelId: "night" },
        { id: "bread", name: "布丁麵包", chain: "family", channelId: "night" },
    ],
    unplacedWinners: [{ id: "hill", name: "山頂肉圓", county: "nantou" }],
});

for (const [behaviour, queries, ids] of [
    ["finds part of a name", ["牛肉湯", "例牛"], ["soup"]],
    ["splits a county from a food", ["台南魯肉飯", "魯肉飯臺南", "臺南市的魯肉飯", "Tainan 魯肉飯"], ["pork"]],
    ["splits a district from a food", ["中西區牛肉湯", "台南中西牛肉湯", "West Central District 牛肉湯"], ["soup"]],
    ["splits a cuisine, a channel or a street from a name", ["火鍋魚羹", "深夜魚羹", "建國北路魚羹"], ["fish"]],
    ["splits a name from its dish", ["範例肉燥飯", "溫體牛肉湯"], ["soup"]],
    ["keeps a name that starts with another county whole", ["台南阿雄", "台南阿雄滷肉飯", "台北滷肉飯"], ["north"]],
    ["passes over filler words", ["台南好吃的牛肉湯店推薦", "我想吃牛肉湯", "best beef soup in tainan"], ["soup"]],
    ["ignores apostrophes", ["Amy’s", "amys", "AMY'S"], ["amy"]],
    ["ignores punctuation and spaces", ["好味食堂", "好味·食堂", "「好味」 食堂"], ["dot"]],
    ["splits Latin from Chinese", ["togo咖啡", "咖啡togo", "to go"], ["togo"]],
    ["reads & as and", ["salt and rice", "salt&rice", "salt rice"], ["salt"]],
    ["reads an address's numerals", ["2段", "範例路二段", "8-1號", "8號之1", "範例路８之１號"], ["soup"]],
    ["reads tens", ["12段", "十二段", "81號"], ["pork"]],
    ["reads a pasted address", ["700臺南市中西區範例路2段8-1號", "台南市700中西區範例路8之1號"], ["soup"]],
    ["reads a name's numerals", ["50巷", "五十巷"], ["bun"]],
    ["takes 滷 for 魯", ["滷肉飯", "魯肉飯", "卤肉饭"], ["north", "pork"]],
    ["takes 鹹酥 for 鹽酥", ["鹹酥雞", "咸酥鸡", "塩酥雞"], ["fried"]],
    ["takes one word's spellings", ["土魠魚焿", "𩵚", "土托鱼"], ["fish"]],
    ["reads simplified characters", ["小笼汤包", "新竹市汤包"], ["bun"]],
    ["knows a county's other names", ["馬祖", "马祖", "連江", "Matsu"], ["salt"]],
    ["takes 新竹 for the city and the county", ["新竹", "hsinchu"], ["bun", "fried"]],
    ["keeps Taipei apart from New Taipei", ["Taipei", "taipei city", "台北"], ["amy", "fish", "north"]],
    ["finds New Taipei", ["New Taipei", "new taipei city", "新北"], ["togo"]],
    ["does not take a street for a county", ["基隆路"], ["north"]],
    ["does not take a street for a district", ["中山北路"], ["fried"]],
    ["splits part of an address from a food", ["建國魚羹", "魚羹建國"], ["fish"]],
    ["splits a guide from a food", ["金碗獎湯包", "湯包金碗獎"], ["bun"]],
    ["knows a district's former name", ["臺南縣西港鄉"], ["pork"]],
    ["finds a Chinese name by a food's English one", ["braised pork rice"], ["north", "pork"]],
    ["does not take a county for a street", ["基隆"], ["dot"]],
    ["finds a district in Chinese and English addresses", ["大安區", "Da'an District", "daan"], ["amy", "north"]],
    ["matches Latin words at their start only", ["the", "good tas"], ["dot"]],
    ["finds a name that a merge left", ["老地方"], ["dot"]],
    ["finds an award's dish and its guide", ["燒賣", "金碗獎", "新竹金碗獎"], ["bun"]],
    ["ignores width, case, accents and invisible characters", ["cafemＯＯn"], ["cafe"]],
    ["finds a cuisine in either language", ["火鍋", "hot pot", "hotpot"], ["fish"]],
    ["finds a channel's restaurants", ["深夜"], ["fish", "soup"]],
    ["finds a video's title", ["排隊"], ["fish"]],
    ["takes words in any order, across a full-width space", ["snacks\u3000牛肉 台南"], ["soup"]],
    ["needs every word", ["牛肉 火鍋", "台南火鍋", "oon", "1號"], []],
    ["gives nothing for a query with no words", [" \u200b\0", "(+)", "🍜"], []],
]) {
    test(`search ${behaviour}`, () => {
        for (const query of queries) assert.deepEqual(sortedIdsOf(search(catalogue, query).restaurants), ids, query);
    });
}

test("products, channels and winners with no place are found too", () => {
    assert.deepEqual(idsOf(search(catalogue, "布丁").products), ["bread", "pudding"]);
    for (const query of ["7-11布丁", "小七布丁"])
        assert.deepEqual(idsOf(search(catalogue, query).products), ["pudding"]);
    assert.deepEqual(idsOf(search(catalogue, "snack").channels), ["night"]);
    assert.deepEqual(idsOf(search(catalogue, "南投肉圓").unplacedWinners), ["hill"]);
});

test("search works before its tables have loaded", () => {
    assert.deepEqual(idsOf(createSearch()(catalogue, "台南滷肉飯").restaurants), ["pork"]);
});

const rank = (restaurants, query, options, rest) =>
    idsOf(search(catalogueWith({ restaurants, ...rest }), query, options).restaurants);

test("a name ranks over a dish, a cuisine, a channel, an address and a video's title", () => {
    const restaurants = [
        restaurant("video"),
        restaurant("address", { address: "拉麵街" }),
        restaurant("channel"),
        restaurant("cuisine", { cuisine: "ramen" }),
        restaurant("dish"),
        restaurant("within", { name: "大拉麵" }),
        restaurant("start", { name: "拉麵大王" }),
        restaurant("whole", { name: "拉麵" }),
    ];
    const rest = {
        channels: [{ id: "fan", name: "拉麵迷" }],
        recommendations: [
            video("channel", "fan"),
            video("video", "other", { videoTitle: "好吃拉麵" }),
            video("dish", "other", { dish: "味噌拉麵" }),
        ],
    };
    assert.deepEqual(rank(restaurants, "拉麵", {}, rest), idsOf(restaurants).reverse());
});

test("a county may be followed by a name that starts like a street's ending", () => {
    const restaurants = [
        restaurant("alley", { name: "巷口麵店" }),
        restaurant("roadside", { name: "路邊烤肉", address: "臺南市範例路一段" }),
        restaurant("street", { name: "麵店", address: "臺北市台南路一段", ...inTaipei }),
    ];
    const wanted = { 台南巷口麵店: "alley", 台南路邊烤肉: "roadside", 台南路: "street", 台南路一段: "street" };
    for (const [query, id] of Object.entries(wanted)) assert.deepEqual(rank(restaurants, query), [id], query);
    assert.deepEqual(rank(restaurants.slice(0, 2), "台南路一段"), []);
});

test("a name with the words together ranks over one with them apart", () => {
    const restaurants = [restaurant("Moon Old Gate"), restaurant("Moon Gate Kitchen")];
    assert.deepEqual(rank(restaurants, "moon gate"), ["Moon Gate Kitchen", "Moon Old Gate"]);
});

test("equal matches go from the nearest, or from the shortest name without a position", () => {
    const restaurants = [restaurant("far", { name: "麵屋", lat: 25 }), restaurant("near", { name: "老麵屋二店" })];
    assert.deepEqual(rank(restaurants, "麵", { position: TAINAN }), ["near", "far"]);
    assert.deepEqual(rank(restaurants, "麵"), ["far", "near"]);
});

const TAICHUNG = { lat: 24.162, lng: 120.649 };
const landmark = (id, kind, name, nameEn, point) => ({ id, kind, name, nameEn, ...point });
const landmarks = [
    landmark("green", "station", "中山", "Zhongshan", TAIPEI),
    landmark("red", "station", "中山", "Zhongshan", TAIPEI),
    landmark("school", "station", "中山國小", "Zhongshan Elementary School", { lat: 25.06, lng: 121.53 }),
    landmark("hall-north", "station", "市政府", "Taipei City Hall", { lat: 25.041, lng: 121.565 }),
    landmark("hall-central", "station", "市政府", "Taichung City Hall", TAICHUNG),
    landmark("rail", "station", "臺南", "Tainan", TAINAN),
    landmark("happy", "station", "幸福", "Xingfu", { lat: 25.05, lng: 121.46 }),
    landmark("market", "night_market", "範例街觀光夜市", null, TAICHUNG),
    landmark("fast", "station", "高鐵臺中站", null, TAICHUNG),
    landmark("main", "station", "台北車站", null, TAIPEI),
    landmark("quarter", "sight", "樣本町商圈", null, TAIPEI),
    landmark("road", "sight", "樣本路", null, TAIPEI),
];
const ramenShops = catalogueWith({
    restaurants: [
        restaurant("south", { name: "拉麵" }),
        restaurant("central", { name: "幸福拉麵", county: "taichung", ...TAICHUNG }),
        restaurant("north", { name: "麵屋", cuisine: "ramen", ...inTaipei }),
        restaurant("tofu", { name: "豆花", ...inTaipei, lat: 25.053 }),
    ],
});
const searchNear = (query, position = TAINAN) => search(ramenShops, query, { landmarks, position });

test("a station and a food list that food from the station, however they are typed", () => {
    for (const query of [
        "中山站 拉麵",
        "拉麵中山站",
        "捷運中山站附近的拉麵",
        "中山捷運站拉麵",
        "ramen near Zhongshan Station",
    ]) {
        const { origin, places, restaurants, wantedAtPlace } = searchNear(query);
        assert.deepEqual([origin.id, idsOf(places)], ["green", ["green"]], query);
        assert.deepEqual([restaurants[0].id, wantedAtPlace.length], ["north", restaurants.length], query);
    }
});

test("a landmark alone lists what is within a walk of it", () => {
    assert.deepEqual(idsOf(searchNear("中山站").restaurants), ["north", "tofu"]);
    assert.deepEqual(idsOf(searchNear("範例夜市").restaurants), ["central"]);
});

test("a landmark is known as people say it, and an address is no landmark", () => {
    const wanted = { 範例夜市: "market", 範例街夜市: "market", 台中高鐵: "fast", 北車: "main", 樣本町: "quarter" };
    for (const [name, id] of Object.entries(wanted)) assert.equal(searchNear(`${name}豆花`).origin?.id, id, name);
    const namesake = landmark("exact", "night_market", "範例夜市", null, TAIPEI);
    assert.equal(search(ramenShops, "範例夜市", { landmarks: [...landmarks, namesake] }).origin.id, "exact");
    const restaurants = [restaurant("elsewhere", { address: "範例路100號" })];
    assert.deepEqual(rank(restaurants, "樣本路100號", { landmarks }), []);
});

test("a place is a result by either name, once, and a district needs no landmarks", () => {
    for (const query of ["中山", "zhongshan"]) {
        const wanted = ["green", "keelung/中山區", "school", "taipei/中山區"];
        assert.deepEqual(sortedIdsOf(searchNear(query).places), wanted, query);
    }
    for (const query of ["安平", "安平區", "anping", "台南安平"]) {
        assert.deepEqual(idsOf(search(ramenShops, query).places), ["tainan/安平區"], query);
    }
});

test("of two stations with one name, the one that fits the rest of the query is meant", () => {
    assert.equal(searchNear("市政府站拉麵").origin.id, "hall-central");
    assert.deepEqual(
        searchNear("市政府站拉麵").places.map(({ district }) => district.county),
        ["taichung", "taipei"],
    );
    assert.equal(searchNear("台中市政府站", TAIPEI).origin.id, "hall-central");
});

test("a station's bare name is a place only when no shop or county has it", () => {
    assert.equal(searchNear("幸福豆花").origin.id, "happy");
    assert.equal(searchNear("台南車站拉麵").origin.id, "rail");
    for (const [query, id] of Object.entries({ 幸福拉麵: "central", 台南拉麵: "south" })) {
        const { origin, restaurants } = searchNear(query);
        assert.deepEqual([origin, idsOf(restaurants)], [undefined, [id]]);
    }
});

test("a restaurant is found by any stretch of its name, with or without its county", () => {
    const name = fc.string({ unit: fc.constantFrom(..."甲乙丙麵面滷店館的𩵚魠土．"), minLength: 1, maxLength: 8 });
    forAll(fc.array(name, { minLength: 1, maxLength: 20 }), fc.nat(7), fc.nat(7), (names, start, length) => {
        const restaurants = names.map((text, at) => restaurant(`r${at}`, { name: text }));
        const stretch = Array.from(names[0])
            .slice(start, start + length + 1)
            .join("");
        if (!/[^．]/.test(stretch)) return;
        for (const query of [stretch, `台南${stretch}`, `${stretch} tainan`]) {
            assert.ok(rank(restaurants, query).includes("r0"), query);
        }
    });
});

test("no query makes search fail", () => {
    forAll(fc.string({ unit: "binary", maxLength: 200 }), (query) => void search(catalogue, query, { landmarks }));
    assert.deepEqual(search(catalogue, "咖啡起司披薩刈包".repeat(25)).restaurants, []);
});
