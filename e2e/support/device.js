import assert from "node:assert/strict";
import { eventually } from "./page.js";

/**
 * What the app has stored under a key, or null.
 * @param {import("playwright-core").Page} page
 * @param {string} key
 */
const storedValue = (page, key) =>
    page.evaluate(async (name) => {
        // Opening it before the app has would create it without its store.
        if (!(await indexedDB.databases()).some((known) => known.name === "food-map-guide")) return null;
        const resultOf = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
        const database = await resultOf(indexedDB.open("food-map-guide"));
        return (await resultOf(database.transaction("storage").objectStore("storage").get(name))) ?? null;
    }, key);

/**
 * Waits until what is stored under a key matches, so that a test does not kill the app in the middle of the write.
 * @param {import("playwright-core").Page} page
 * @param {string} key
 * @param {RegExp} pattern
 */
export const untilStored = (page, key, pattern) =>
    eventually(async () => assert.match((await storedValue(page, key)) ?? "", pattern));

/**
 * Waits until the app and its catalogue are kept for offline use. The device must allow service workers.
 * @param {import("playwright-core").Page} page
 */
export const untilKeptOffline = async (page) => {
    await eventually(async () => assert.ok(await page.evaluate(() => Boolean(navigator.serviceWorker.controller))));
    await untilStored(page, "catalogue", /cursor/);
};

/**
 * Closes the app's page, and opens a new one in the same profile.
 * @param {import("playwright-core").Page} page
 * @param {string} [path]
 */
export const relaunch = async (page, path = "/") => {
    const next = await page.context().newPage();
    await page.close();
    await next.goto(path);
    return next;
};
