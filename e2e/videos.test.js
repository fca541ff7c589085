import assert from "node:assert/strict";
import { browserTest } from "./support/app.js";
import { relaunch, untilStored } from "./support/device.js";
import { button, expectResults, expectRows, expectShown, expectText, shown, TAIPEI } from "./support/diner.js";
import { assertAccessible, eventually } from "./support/page.js";
import { startVideoGuide, VIDEO_ID } from "./support/videoGuide.js";

const link = (page, name) => page.getByRole("link", { name });

browserTest("a video's page has its shops in order, each with its minute, and saves them all", async (t) => {
    const app = await startVideoGuide(t);
    const { page, links } = await app.open(`/video/${VIDEO_ID}`);
    await expectRows(page, ["1 Beef Soup", "2 Shrimp Rice", "3 Mango Ice"]);
    await expectText(shown(page, "restaurant-row").nth(1), /Open now.*Rice with duck egg/);
    await expectText(shown(page, "video-page"), /3 places · 2 open · 1 product.*Bottled Tea/);
    await expectText(shown(page, "pin-closed"), /^3$/);
    await assertAccessible(page);

    await link(page, "Watch Shrimp Rice from 4:12").click();
    await eventually(() => assert.deepEqual(links, [`https://www.youtube.com/watch?v=${VIDEO_ID}&t=252s`]));

    await button(page, "Save all").click();
    await button(page, "Undo").click();
    await button(page, "Save all").click();
    await button(page, "Back").click();
    await page.getByRole("tab", { name: "Saved" }).click();
    await expectRows(page, ["Beef Soup", "Shrimp Rice", "Mango Ice"]);
    await expectShown(page, "product-row", 1);

    await page.goto("/video/unknown");
    await page.getByText("This video is not in the guide").waitFor();
});

browserTest("Detail and a product's page link to the video and the channel", async (t) => {
    const app = await startVideoGuide(t);
    const { page } = await app.open(null);
    for (const path of [`/restaurant/${app.shops.soup.id}`, `/product/${app.product.id}`]) {
        await page.goto(path);
        await link(page, "All 3 places in this video").click();
        await page.waitForURL(`/video/${VIDEO_ID}`);
        await button(page, "Back").click();
        await link(page, "Slurp").click();
        await page.waitForURL(`/channel/${app.channel.id}`);
    }
    await expectText(shown(page, "channel-page"), /2 videos · 4 places.*A morning in Tainan.*Late noodles/);
    await assertAccessible(page);
    await shown(page, "video-row").last().click();
    await expectRows(page, ["1 North Noodles"]);
});

browserTest("a followed channel comes first in the filter, and the map offers what it adds", async (t) => {
    const app = await startVideoGuide(t);
    const other = await app.create("channels", { name: "Another" });
    await app.recommend(await app.addShop("Elsewhere"), { channelId: other.id, videoUrl: "https://video.example/x" });
    const { page: first } = await app.open(`/channel/${app.channel.id}`, { position: TAIPEI });
    await button(first, "Follow").click();
    await button(first, "Show on map").click();
    await expectResults(first, 4);
    await untilStored(first, "seenFromChannels", /\["/);

    await app.recommend(await app.addInTainan("Newly Found", 900), { videoUrl: "https://video.example/new" });
    await app.update("restaurants", app.shops.soup, { priceLevel: 3 });
    const page = await relaunch(first);
    await button(page, /^Filters/).click();
    const choices = page.getByRole("group", { name: "Channel" }).getByRole("checkbox");
    await eventually(async () => assert.deepEqual(await choices.allTextContents(), ["Slurp5", "Another1"]));
    await button(page, "Close").click();

    await button(page, "1 new place from Slurp").click();
    await expectShown(page, "followed-news", 0);
    await shown(page, "list-toggle").click();
    await expectRows(page, ["Newly Found"]);
});
