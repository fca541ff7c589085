// What a general map cannot do, each within three taps and one typed query.
import assert from "node:assert/strict";
import { browserTest } from "./support/app.js";
import {
    button,
    checkbox,
    expectRows,
    expectShown,
    expectText,
    northOf,
    pinOf,
    shown,
    startGuide,
    TAICHUNG,
    TAIPEI,
} from "./support/diner.js";
import { eventually } from "./support/page.js";
import { startVideoGuide, VIDEO_ID } from "./support/videoGuide.js";

const MOST_TAPS = 3;

/** Counts what the page itself receives from now on, and gives the check. */
const countTaps = async (page) => {
    await page.evaluate(() => {
        window.taps = 0;
        window.addEventListener("pointerdown", () => window.taps++, true);
    });
    return async () => {
        const taps = await page.evaluate(() => window.taps);
        assert.ok(taps > 0 && taps <= MOST_TAPS, `${taps} taps`);
    };
};

/** Types into whatever has the focus, which has to be the search box already. */
const type = async (page, text) => {
    await page.getByRole("searchbox").and(page.locator(":focus")).waitFor();
    await page.keyboard.insertText(text);
};

browserTest("from a video's link to directions for one of its shops", async (t) => {
    const app = await startVideoGuide(t);
    const { page, links } = await app.open("/", { position: TAIPEI });
    const checkTaps = await countTaps(page);

    await button(page, /^Search/).click();
    await type(page, `Look at this https://m.youtube.com/watch?v=${VIDEO_ID}&t=9s`);
    await shown(page, "video-page").getByTestId("restaurant-row").filter({ hasText: "Shrimp Rice" }).click();
    await button(page, "Directions").click();

    await eventually(() => assert.ok(links[0].endsWith(`destination=${app.shops.rice.lat},${app.shops.rice.lng}`)));
    await checkTaps();
});

browserTest("ramen that is open near a station in another city", async (t) => {
    const app = await startVideoGuide(t);
    await app.addInTainan("Far Bowl", 2500, { cuisine: "ramen" });
    await app.addInTainan("Shut Bowl", 1050, { cuisine: "ramen", hours: "18:00-23:00" });
    await app.addInTainan("Near Bowl", 1200, { cuisine: "ramen" });
    const { page } = await app.open("/", { position: TAIPEI });
    const checkTaps = await countTaps(page);

    await button(page, /^Search/).click();
    await type(page, "台南車站拉麵");
    await shown(page, "place-row").filter({ hasText: "Tainan Station" }).click();
    await shown(page, "open-now").click();

    await expectRows(page, ["Near Bowl", "Far Bowl", "North Noodles"]);
    await expectText(shown(page, "restaurant-row").first(), /200 m.*Open now/);
    await checkTaps();
});

browserTest("this year's new winners near me that I have not been to", async (t) => {
    const app = await startGuide(t);
    const addEdition = (guide, year) =>
        app.create("editions", { guide, year, title: `${guide} ${year}`, isLatest: true });
    const [stars, before, latest] = [
        await addEdition("Stars", 2026),
        await addEdition("Bowls", 2026),
        await addEdition("Bowls", 2027),
    ];
    const addWinner = async (name, place, ...editions) => {
        const { id } = await app.addShop(name, place);
        for (const edition of editions) await app.create("awardEntries", { restaurantId: id, editionId: edition.id });
        return id;
    };
    await addWinner("Steady", northOf(TAIPEI, 200), before, latest);
    await addWinner("Fresh", northOf(TAIPEI, -200), stars, latest);
    await addWinner("Distant", { ...TAICHUNG, county: "taichung" }, latest);
    const tried = await addWinner("Tried", northOf(TAIPEI, 400), latest);

    const { page } = await app.open(`/restaurant/${tried}`, { position: TAIPEI });
    await checkbox(page, "Been there").click();
    await button(page, "Back").click();
    const checkTaps = await countTaps(page);

    await page.getByRole("tab", { name: "Awards" }).click();
    await checkbox(page, "New").click();
    await checkbox(page, "Hide been there").click();

    await expectShown(page, /^pin-(open|closed|unknown)$/, 1);
    await pinOf(page, "Fresh").waitFor();
    assert.equal(await button(page, /^Remove filter/).count(), 0);
    await expectText(shown(page, "award-progress"), /Been to 1 \/ 4/);
    await checkTaps();
});
