import assert from "node:assert/strict";
import test from "node:test";
import { readSettings } from "../src/settings.js";

test("with nothing set, the server is private to this machine and uses SQLite and the directory", () => {
    const { host, port, databaseUrl, placesProvider, trustProxy, tiles } = readSettings({ PORT: "", DATABASE_URL: "" });
    assert.deepEqual(
        [host, port, databaseUrl, placesProvider, trustProxy, tiles],
        ["127.0.0.1", 3000, undefined, "directory", ["loopback"], null],
    );
});

test("every wrong setting is named, and its value is not repeated", () => {
    const wrong = {
        PORT: "80000",
        DATABASE_URL: "mysql://root:secret@db.example/food",
        TRUST_PROXY: "yes please",
        RATE_LIMIT_PER_MINUTE: "-1",
        MAP_TILE_URL: "https://tiles.example; script-src */{z}/{x}/{y}.png",
        STREETS_FILE: "no-such-streets.pmtiles",
        APP_ID: "my app",
        APPLE_TEAM_ID: "team",
        ANDROID_CERT_SHA256: "14:6D",
        LOG_LEVEL: "loud",
    };
    assert.throws(
        () => readSettings(wrong),
        ({ message }) => Object.keys(wrong).every((name) => message.includes(name)) && !message.includes("secret"),
    );
});

test("tiles need their attribution", () => {
    assert.throws(
        () => readSettings({ MAP_TILE_URL: "https://tiles.example/{z}/{x}/{y}.png" }),
        /MAP_TILE_ATTRIBUTION/,
    );
});

test("proxies can be trusted by address", () => {
    assert.deepEqual(readSettings({ TRUST_PROXY: "10.0.0.0/8, ::1" }).trustProxy, ["10.0.0.0/8", "::1"]);
});
