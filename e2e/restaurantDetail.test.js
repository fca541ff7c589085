import assert from "node:assert/strict";
import { DAY_MS } from "../core/src/taipeiTime.js";
import { browserTest } from "./support/app.js";
import {
    button,
    expectResults,
    expectRows,
    northOf,
    TAIPEI,
    expectText,
    pinOf,
    shown,
    startGuide,
    TAINAN,
} from "./support/diner.js";
import { eventually } from "./support/page.js";

browserTest("the detail has today's hours, the week, the shop's note and their age, in both languages", async (t) => {
    const app = await startGuide(t, { at: "2026-12-29T12:00:00+08:00" });
    const { id } = await app.addShop("Noodles", { hours: "11:00-14:00, 17:00-21:00 週一公休 不定休" });
    app.clock.advance(3 * DAY_MS);

    const { page } = await app.open(`/restaurant/${id}`);
    const detail = shown(page, "restaurant-detail");
    await expectText(detail, /Open now · until 14:00.*Today: 11:00–14:00, 17:00–21:00/);
    const week = await page.getByRole("listitem").allTextContents();
    assert.deepEqual(week, ["Tue–Sun11:00–14:00, 17:00–21:00", "MonClosed"]);
    for (const words of [
        /irregular days off/,
        /public holiday/,
        /The shop says: .*不定休/,
        /Hours updated 3 days ago/,
    ]) {
        await expectText(detail, words);
    }

    const chinese = await app.open(`/restaurant/${id}`, { locale: "zh-TW" });
    await expectText(shown(chinese.page, "restaurant-detail"), /營業至 14:00.*週一公休.*3 天前更新/);
});

browserTest("the detail hands off to directions, videos and the phone, and names the dish", async (t) => {
    const app = await startGuide(t);
    const { id } = await app.addShop("Chain (Tainan branch)", { ...TAINAN, county: "tainan", phone: "(06) 000-0000" });
    const video = (name, fields) =>
        app.create("recommendations", {
            restaurantId: id,
            videoTitle: `${name} video`,
            videoUrl: `https://video.example/${name}`,
            ...fields,
        });
    await video("old", { videoDate: "2025-01-01", dish: "Beef soup" });
    await video("new", { videoDate: "2026-01-01" });

    const { page, links } = await app.open(`/restaurant/${id}`);
    await page.getByText("Beef soup").waitFor();
    await page.getByText(/Phone before you go/).waitFor();
    const follow = async (name) => {
        const before = links.length;
        await button(page, name).click();
        return eventually(() => decodeURIComponent(links[before].toString()));
    };
    assert.match(await follow("Directions"), /destination=22\.99,120\.2$/);
    assert.equal(await follow("Open in video"), "https://video.example/new");
    assert.equal(await follow(/old video/), "https://video.example/old");

    await page.evaluate(() => (window.open = (url) => void (window.dialled = url)));
    await button(page, "Call").click();
    assert.equal(await page.evaluate(() => window.dialled), "tel:060000000");
});

browserTest("a shared link opens the restaurant from a cold start, and Back leads to the map", async (t) => {
    const app = await startGuide(t);
    const { id } = await app.addShop("Noodles");
    const sender = await app.open(`/restaurant/${id}`, { permissions: ["clipboard-read", "clipboard-write"] });
    await button(sender.page, "Share").click();
    await sender.page.getByRole("alert").waitFor();
    const link = await sender.page.evaluate(() => navigator.clipboard.readText());
    assert.equal(link, `${app.url}/restaurant/${id}`);

    const { page } = await app.open(link);
    await page.getByRole("heading", { name: "Noodles" }).waitFor();
    assert.match(await page.title(), /^Noodles/);
    await button(page, "Back").click();
    await page.waitForURL("/");
    await pinOf(page, "Noodles").waitFor();

    await page.goto(link);
    await button(page, "Show on map").click();
    await expectText(shown(page, "pin-sheet"), /Noodles/);
});

browserTest("a link to a restaurant that was removed says so", async (t) => {
    const app = await startGuide(t);
    const restaurant = await app.addShop("Noodles");
    const { page } = await app.open("/");
    await expectResults(page, 1);

    await app.update("restaurants", restaurant, { published: false });
    await page.goto(`/restaurant/${restaurant.id}`);
    await page.getByText("This restaurant is no longer listed").waitFor();
    await button(page, "Go to the map").click();
    await page.getByText("No restaurants yet").waitFor();
});

browserTest(
    "wrong hours are reported in two taps, sent when the network returns, and answered with open places",
    async (t) => {
        const app = await startGuide(t);
        const { id, placeId } = await app.addShop("Shut today", { hours: "06:00-22:00" });
        await app.addShop("Dinner only", { ...northOf(TAIPEI, 100), hours: "17:00-22:00" });
        await app.addShop("Next door", { ...northOf(TAIPEI, 200), hours: "06:00-22:00" });
        const { page, context } = await app.open(`/restaurant/${id}`);
        await button(page, "Wrong hours? Tell us").click();
        await button(page, "It was closed").waitFor();

        await context.setOffline(true);
        await button(page, "It was closed").click();
        await page.getByText(/kept on this device/).waitFor();
        await expectRows(page, ["Dinner only", "Next door"]);

        await context.setOffline(false);
        await expectRows(page, ["Next door"]);
        await eventually(async () => {
            const { items } = (await app.curator.get("/curator/reports")).body;
            assert.deepEqual(
                items.map((report) => [report.placeId, report.kind]),
                [[placeId, "was_closed"]],
            );
        });
        await shown(page, "restaurant-row").click();
        await page.getByRole("heading", { name: "Next door" }).waitFor();
    },
);

browserTest("a link with a full stop after it opens, and one that names no screen leads to the map", async (t) => {
    const app = await startGuide(t);
    const { id } = await app.addShop("Noodles");
    const { page } = await app.open(`/restaurant/${id}。`);
    await page.getByRole("heading", { name: "Noodles" }).waitFor();

    await page.goto("/restaurant/");
    await page.getByText("Page not found").waitFor();
    await button(page, "Go to the map").click();
    await pinOf(page, "Noodles").waitFor();
});
