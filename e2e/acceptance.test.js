import assert from "node:assert/strict";
import { createStandIn } from "../server/src/places/standIn.js";
import { browserTest, startApp } from "./support/app.js";
import { openConsole } from "./support/console.js";
import { relaunch, untilKeptOffline, untilStored } from "./support/device.js";
import {
    button,
    expectResults,
    expectRows,
    expectShown,
    expectText,
    shown,
    TAICHUNG,
    TAIPEI,
} from "./support/diner.js";

// The other files start each check from records made through the API. Here a curator types them all.

const PLACES = [
    { placeId: "p1", name: "North ramen", ...TAIPEI, address: "臺北市中正區測試路1號", openNow: true },
    { placeId: "p2", name: "Central ramen", ...TAICHUNG, address: "臺中市西區測試路2號", openNow: false },
    { placeId: "p3", name: "North café", lat: 25.1, lng: 121.55, address: "臺北市士林區測試路3號", openNow: false },
];
const QUOTE = `「第一口就愛上」\n${"甜而不膩，".repeat(30)}`;

const addAll = async (ui, list, rows, fillIn) => {
    await ui.press(new RegExp(`^${list}`));
    for (const row of rows) {
        await ui.press("New");
        await fillIn(...row);
        await ui.press("Save");
        await ui.arriveAt(list);
    }
    await ui.press("Back");
};

const addRestaurants = (ui) => {
    const rows = [
        ["North ramen", "Ramen", /^\$ /],
        ["Central ramen", "Ramen", /^\$\$ /],
        ["North café", "Café", /^\$ /],
    ];
    return addAll(ui, "Restaurants", rows, async (name, cuisine, price) => {
        await ui.search("Search places", name);
        await ui.press(new RegExp(`^${name}`));
        await ui.choose(cuisine);
        await ui.choose(price);
        await ui.flip("Published");
    });
};

const addAwards = (ui) => {
    const rows = [
        ["2025", /^Central ramen/],
        ["2026", /^North café/],
    ];
    return addAll(ui, "Award Entries", rows, async (year, winner) => {
        await ui.press("New edition");
        await ui.fill({ Year: year, Title: `Guide ${year}` });
        await ui.press("Save");
        await ui.press(winner);
        await ui.choose("Snack");
    });
};

const addProducts = async (ui) => {
    await addAll(ui, "Channels", [["Taster"]], (name) => ui.fill({ Name: name }));
    const rows = [
        ["Milk pudding", "FamilyMart", "2026-01"],
        ["Tea egg", "7-Eleven", "2026-01"],
        ["Rice ball", "FamilyMart", "2026-02"],
    ];
    await addAll(ui, "Products", rows, async (name, chain, month) => {
        await ui.fill({ Name: name, "Release month": month, Quote: QUOTE, "Video link": "https://video.example/1" });
        await ui.choose(chain);
        await ui.press("Taster");
        await ui.flip("Published");
    });
};

const filterBy = async (page, ...names) => {
    await button(page, "Filters").click();
    for (const name of names) await page.getByRole("dialog").getByRole("checkbox", { name }).click();
    await button(page, /^Apply/).click();
};

browserTest("checks 3 to 9 and 11, on what a curator enters in an empty database", async (t) => {
    const app = await startApp(t, { provider: createStandIn({ records: PLACES }) });
    const { ui } = await openConsole(app);
    const { page, context, requests } = await app.open(null, { serviceWorkers: "allow" });
    const statusRequests = () => requests.filter(({ path }) => path === "/status").length;

    await addRestaurants(ui);
    await page.goto("/");
    await expectResults(page, 3);
    await filterBy(page, /^Ramen/, /^Taipei/, /^Taichung/);
    await expectResults(page, 2);
    await shown(page, "pin-open").click();
    await expectText(shown(page, "pin-sheet"), /North ramen.*Open now/);

    await untilStored(page, "statuses", /p1.*p2|p2.*p1/);
    const asked = statusRequests();
    await page.reload();
    await shown(page, "pin-open").waitFor();
    await shown(page, "list-toggle").click();
    await expectRows(page, ["Central ramen", "North ramen"]);
    await page.getByText("Enable location to sort by distance").waitFor();
    assert.equal(statusRequests(), asked);

    await addAwards(ui);
    await addProducts(ui);
    await page.goto("/awards");
    await shown(page, "list-toggle").click();
    await expectRows(page, ["North café"]);
    await button(page, /^Edition: .*2026/).click();
    await page.getByRole("radio", { name: /2025/ }).click();
    await expectRows(page, ["Central ramen"]);

    await page.getByRole("tab", { name: "Products" }).click();
    await expectShown(page, "product-row", 3);
    await filterBy(page, /^FamilyMart/, /^Jan 2026/);
    await expectShown(page, "product-row", 1);
    await shown(page, "product-row").click();
    assert.equal(await shown(page, "product-quote").innerText(), QUOTE);
    await button(page, "Save").click();
    await untilStored(page, "saved", /Milk pudding/);
    await untilKeptOffline(page);

    await context.setOffline(true);
    const offline = await relaunch(page);
    await shown(offline, "offline-banner").waitFor();
    // The saved filters leave the two ramen shops, and the map starts on their counties.
    await expectShown(offline, "pin-unknown", 2);
    await offline.getByRole("tab", { name: "Saved" }).click();
    await shown(offline, "product-row").getByText("Milk pudding").waitFor();
});
