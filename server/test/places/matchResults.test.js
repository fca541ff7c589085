import assert from "node:assert/strict";
import test from "node:test";
import { matchResults } from "../../src/places/linking/matchResults.js";

const METRES_IN_A_DEGREE = 111_195;
const SHOP = { names: ["金穗牛肉麵", "Golden Ear"], address: "台北市大安區範例路二段8號", lat: 25, lng: 121.5 };

const outcomeOf = (...results) => {
    const found = results.map(([name, metres, address = ""], index) => ({
        placeId: `p${index}`,
        name,
        address,
        lat: SHOP.lat + metres / METRES_IN_A_DEGREE,
        lng: SHOP.lng,
    }));
    const { state, providerPlaceId } = matchResults(SHOP, found);
    return providerPlaceId ?? state;
};

test("a result is linked when its name and spot agree", () => {
    assert.equal(outcomeOf(["金穗牛肉麵", 140]), "p0");
    assert.equal(outcomeOf(["金穗牛肉麵(大安店)", 40]), "p0");
    assert.equal(outcomeOf(["Golden Ear Restaurant", 40]), "p0");
    assert.equal(outcomeOf(["金穗紅燒牛肉麵", 40]), "p0");
    assert.equal(outcomeOf(["金穗牛肉麵", 400, "106臺北市大安區範例路2段8號1樓"]), "p0");
    assert.equal(outcomeOf(["金穗牛肉麵", 9000], ["隔壁豆花", 5], ["金穗牛肉麵", 30]), "p2");
    assert.equal(outcomeOf(["金穗牛肉麵 二店", 90], ["金穗牛肉麵", 10]), "p1");
});

test("a doubtful result waits for a curator", () => {
    assert.equal(outcomeOf(["金穗牛肉麵", 400]), "unsure");
    assert.equal(outcomeOf(["金穗牛肉麵", 120, "台北市大安區別的街1號"]), "unsure");
    assert.equal(outcomeOf(["Golden Ear Bar", 10, SHOP.address]), "unsure");
    assert.equal(outcomeOf(["銀穗牛肉麵", 10]), "unsure");
    assert.equal(outcomeOf(["新開的咖啡", 5, SHOP.address]), "unsure");
    assert.equal(outcomeOf(["", 5]), "unsure");
    assert.equal(outcomeOf(["金穗牛肉麵", 10], ["金穗牛肉麵", 20]), "unsure");
    assert.equal(outcomeOf(["金穗牛肉麵", 130], ["金穗牛肉麵 大安店", 5]), "unsure");
});

test("a namesake elsewhere is never linked, nor offered", () => {
    assert.equal(outcomeOf(["金穗牛肉麵", 1500], ["金穗牛肉麵", 80_000, "台中市範例路二段8號"]), "notFound");
    assert.equal(outcomeOf(["隔壁豆花", 100]), "notFound");
});
