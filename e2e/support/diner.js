import assert from "node:assert/strict";
import { testClock } from "../../server/test/support/server.js";
import { startApp } from "./app.js";
import { eventually } from "./page.js";

export const TAIPEI = { lat: 25.04, lng: 121.51 };
export const TAICHUNG = { lat: 24.15, lng: 120.67 };
export const TAINAN = { lat: 22.99, lng: 120.2 };

/** A Monday, in Taipei. */
export const MONDAY_NOON = "2027-01-11T12:00:00+08:00";

const METRES_PER_DEGREE = 111_195;

/** The point some metres north of another. */
export const northOf = ({ lat, lng }, metres) => ({ lat: lat + metres / METRES_PER_DEGREE, lng });

/**
 * `startApp` with its clock standing at an instant, and with `addShop` to publish a restaurant and its hours.
 * @param {import("node:test").TestContext} t
 * @param {{ at?: string }} [options] The rest goes to `startApp`
 */
export const startGuide = async (t, { at = MONDAY_NOON, ...options } = {}) => {
    const app = await startApp(t, { clock: testClock(at), ...options });
    const addShop = async (name, { hours = null, permanentlyClosed, ...fields } = {}) => {
        const { lat, lng } = { ...TAIPEI, ...fields };
        const { placeId } = await app.create("places", { name, lat, lng, hours, permanentlyClosed });
        return app.create("restaurants", { name, lat, lng, placeId, ...fields });
    };
    return { ...app, addShop };
};

/** The elements with a test id on the screen in front. */
export const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true });

export const button = (page, name) => page.getByRole("button", { name, exact: typeof name === "string" });

export const checkbox = (page, name) => page.getByRole("checkbox", { name });

/** The test id of a pin or a dot, whatever its status. */
export const ANY_PIN = /^pin-(?!name|sheet)/;

/** The pin of the restaurant with this name. */
export const pinOf = (page, name) => shown(page, ANY_PIN).and(page.getByRole("button", { name }));

/** Waits until this many elements with a test id are on show. */
export const expectShown = (page, testId, count) =>
    eventually(async () => assert.equal(await shown(page, testId).count(), count, `Number of ${testId}`));

/** Waits until the one `result-count` holds this number and nothing else. A bare map has its list opened meanwhile. */
export const expectResults = async (page, count) => {
    const [total, toggle] = [shown(page, "result-count"), shown(page, "list-toggle")];
    await total.or(toggle).first().waitFor();
    const isBareMap = (await total.count()) === 0 && /List|列表/.test(await toggle.textContent());
    if (isBareMap) await toggle.dispatchEvent("click");
    await eventually(async () => assert.deepEqual(await total.allTextContents(), [String(count)]));
    if (isBareMap) await toggle.dispatchEvent("click");
};

/** Waits until an element's text matches. */
export const expectText = (locator, pattern) =>
    eventually(async () => assert.match(await locator.textContent(), pattern));

/** The lines of text in each row. */
export const rowLines = async (page) =>
    (await shown(page, "restaurant-row").allInnerTexts()).map((text) =>
        text.split("\n").filter((line) => /[\p{L}\p{N}]/u.test(line)),
    );

/** Waits until the list has these restaurants, in this order. */
export const expectRows = (page, names) =>
    eventually(async () =>
        assert.deepEqual(
            (await rowLines(page)).map(([name]) => name),
            names,
        ),
    );

/** The lists of place ids that the app has sent to `/status`. */
export const statusBatches = (requests) =>
    requests.filter(({ path }) => path === "/status").map(({ body }) => body.placeIds);
