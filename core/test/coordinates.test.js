import assert from "node:assert/strict";
import { test } from "node:test";
import { parseCoordinates, parseDegrees } from "../src/coordinates.js";

test("coordinates are read however they are typed, pasted or linked", () => {
    const texts = [
        "25.05, 121.525",
        " 121.525 25.05 ",
        "(25.05,121.525)",
        "２５．０５，１２１．５２５",
        "25,05; 121,525",
        "25.05° N, 121.525° E",
        `25°03'00.0"N 121°31'30.0"E`,
        "北緯25度3分 東經121度31分30秒",
        "POINT (121.525 25.05)",
        "121.525,25.05,0",
        "geo:0,0?q=25.05,121.525(Stall)",
        "https://www.google.com/maps/place/Stall/@25.1,121.6,17z/data=!4m6!3d25.05!4d121.525",
        "https://www.google.com/maps/search/?api=1&query=25.05%2C121.525",
        "https://www.google.com/maps/@25.05,121.525,17z",
        "https://www.google.com/maps/place/Stall/@25.1,121.6,17z/data=!2sBefore!3d24.1!4d120.6!3m5!3d25.05!4d121.525",
        "https://www.google.com/maps/dir/24.1,120.6/25.05,121.525/@25.1,121.6,9z",
        "https://www.google.com/maps/dir//25.05,121.525",
        "https://maps.apple.com/?ll=25.1,121.6&daddr=25.05,121.525",
        "https://maps.apple.com/?ll=25.05,121.525&q=Stall",
        "https://maps.google.com/maps?ll=25.1,121.6&q=25.05,121.525",
        "https://www.openstreetmap.org/#map=19/25.05/121.525",
    ];
    for (const text of texts) assert.deepEqual(parseCoordinates(text), { lat: 25.05, lng: 121.525 }, text);
});

test("text without a point gives null", () => {
    const texts = ["", "25.05", "中山路25號 121", "https://maps.app.goo.gl/abc", "1, 2, 3", "25°75'N 121°31'E"];
    for (const text of texts) assert.equal(parseCoordinates(text), null, text);
});

test("the centre of a route's or a search's map is no place", () => {
    for (const path of ["dir/24.1,120.6/Stall/@25.1,121.6,9z", "search/noodles/@25.1,121.6,14z"]) {
        assert.equal(parseCoordinates(`https://www.google.com/maps/${path}`), null, path);
    }
});

test("one angle is read from decimals, a decimal comma or sixtieths", () => {
    assert.deepEqual(["25.05", "25,05", "25°3′N", "north"].map(parseDegrees), [25.05, 25.05, 25.05, null]);
});
