import assert from "node:assert/strict";
import { browserTest } from "./support/app.js";
import {
    button,
    checkbox,
    expectResults,
    expectRows,
    expectText,
    northOf,
    pinOf,
    shown,
    startGuide,
    TAIPEI,
} from "./support/diner.js";
import { eventually, VIEWPORTS } from "./support/page.js";

const twoEditions = async (t) => {
    const app = await startGuide(t);
    const older = await app.create("editions", { year: 2025, title: "Old guide" });
    const latest = await app.create("editions", { year: 2026, title: "New guide", isLatest: true });
    const win = ({ id: restaurantId }, { id: editionId }, fields) =>
        app.create("awardEntries", { restaurantId, editionId, ...fields });

    const twice = await app.addShop("Twice", { hours: "11:00-21:00", ...northOf(TAIPEI, 300) });
    await app.create("recommendations", { restaurantId: twice.id });
    await win(twice, older, { category: "snack" });
    await win(twice, latest, { category: "bowl" });
    await win(await app.addShop("Former", northOf(TAIPEI, 600)), older, { category: "dessert" });
    await win(await app.addShop("Snack stall", { hours: "17:00-23:00", ...northOf(TAIPEI, -400) }), latest, {
        category: "snack",
    });
    await win(await app.addShop("Newcomer", { priceLevel: 4, ...northOf(TAIPEI, 900) }), latest, {
        category: "other",
        categoryLabel: "Rising star",
    });
    await app.addShop("No award");
    return app;
};

browserTest("check 7: Awards shows the latest edition, and picking another switches the list", async (t) => {
    const { page } = await (await twoEditions(t)).open("/", { position: TAIPEI });
    await expectResults(page, 2);
    await page.getByRole("tab", { name: "Awards" }).click();
    await expectResults(page, 3);
    await shown(page, "list-toggle").click();
    await expectRows(page, ["Twice", "Snack stall", "Newcomer"]);

    await button(page, /^Edition: .*2026/).click();
    await page.getByRole("radio", { name: /2025/ }).click();
    await expectRows(page, ["Twice", "Former"]);
    await button(page, /^Edition: .*2025/).waitFor();
});

browserTest("categories, the curator's own too, and prices are one tap", async (t) => {
    // Wide enough for every pill, and for the list beside the map.
    const viewport = VIEWPORTS.desktop;
    const { page } = await (await twoEditions(t)).open("/awards", { position: TAIPEI, viewport });
    await checkbox(page, "Snack").click();
    await expectRows(page, ["Snack stall"]);
    await checkbox(page, "Rising star").click();
    await expectRows(page, ["Snack stall", "Newcomer"]);
    await shown(page, "price-4").click();
    await expectRows(page, ["Newcomer"]);

    // The older edition has no such category, so the choice must stay in sight to be removed.
    await button(page, /^Edition: .*2026/).click();
    await page.getByRole("radio", { name: /2025/ }).click();
    await button(page, "Remove filter: Rising star").waitFor();
});

browserTest("a filter with no pill takes a pill's place, so the header keeps its two rows", async (t) => {
    const { page } = await (await twoEditions(t)).open("/awards", { position: TAIPEI });
    await button(page, "Filters").click();
    await page
        .getByRole("dialog")
        .getByRole("checkbox", { name: /^Taipei/ })
        .click();
    await button(page, /^Apply/).click();
    const readTop = async (pill) => (await pill.boundingBox()).y;
    assert.equal(await readTop(button(page, /^Remove filter: Taipei/)), await readTop(shown(page, "open-now")));
    await checkbox(page, "New").waitFor();
});

browserTest("winners have a live status, and a badge for every year in both modes", async (t) => {
    const app = await twoEditions(t);
    const badges = /2026 Bowl.*2025 Snack/;
    const { page } = await app.open("/awards", { position: TAIPEI });
    await eventually(async () =>
        assert.equal(await pinOf(page, "Snack stall").getAttribute("data-testid"), "pin-closed"),
    );

    for (const path of ["/awards", "/"]) {
        await page.goto(path);
        await pinOf(page, "Twice").click();
        await expectText(shown(page, "pin-sheet"), /Open now · until 21:00/);
        await expectText(shown(page, "pin-sheet"), badges);
        await shown(page, "list-toggle").click();
        const row = shown(page, "restaurant-row").filter({ hasText: "Twice" });
        await expectText(row, /2026 Bowl/);
        await row.click();
        await expectText(shown(page, "restaurant-detail"), /2026 Bowl.*2025 Snack.*New guide.*Old guide/);
        await button(page, "Show on map").click();
        await page.waitForURL(path);
        await expectText(shown(page, "pin-sheet"), /Twice/);
    }
});

browserTest("a badge names its guide and run of years, and winners with no place are listed", async (t) => {
    const app = await twoEditions(t);
    const { id: editionId } = (await app.sync()).editions.find(({ isLatest }) => isLatest);
    await app.create("unplacedWinners", { editionId, name: "Hill Stall", county: "nantou", category: "snack" });
    const { page } = await app.open("/awards", { position: TAIPEI });
    await expectText(shown(page, "award-progress"), /Been to 0 \/ 4/);
    await button(page, "1 with no pin yet").click();
    await expectText(shown(page, "unplaced-row"), /Hill Stall.*Nantou.*Location not confirmed/);
    await button(page, "Close").click();

    await pinOf(page, "Twice").click();
    await expectText(shown(page, "pin-sheet"), /New guide 2026 Bowl.*2 years in a row/);
    await page.keyboard.press("Escape");
    await shown(page, "list-toggle").click();
    await shown(page, "unplaced-row").waitFor();
    await checkbox(page, "Bowl").click();
    await shown(page, "unplaced-row").waitFor({ state: "detached" });
});
