import assert from "node:assert/strict";
import sharp from "sharp";
import { upload } from "../server/test/support/server.js";
import { browserTest, startApp } from "./support/app.js";
import { untilStored } from "./support/device.js";
import { assertAccessible, eventually } from "./support/page.js";

const QUOTE = `  「第一口就愛上」 <b>really</b> {{good}}\n\n${"甜而不膩，".repeat(80)}End. `;

const assertListed = (page, names) =>
    eventually(async () => {
        const rows = await page
            .getByTestId("product-row")
            .evaluateAll((cards) =>
                cards.map((card) => ({ top: card.getBoundingClientRect().top, text: card.textContent })),
            );
        const listed = rows.sort((a, b) => a.top - b.top).map(({ text }) => /Item \w/.exec(text)[0]);
        assert.deepEqual(listed, names);
    });

const uploadPicture = async (app) => {
    const picture = await sharp({ create: { width: 40, height: 40, channels: 3, background: "red" } })
        .png()
        .toBuffer();
    const { body } = await app.curator.post("/curator/images", upload(picture, "red.png"));
    return body.url;
};

browserTest("check 8: products filter by chain and month, and the detail has the whole quote", async (t) => {
    const app = await startApp(t);
    const { id: channelId } = await app.create("channels");
    for (const [name, chain, releaseMonth] of [
        ["Item A", "seven", "2026-01"],
        ["Item B", "seven", "2026-02"],
        ["Item C", "family", "2026-01"],
        ["Item D", "family", "2026-02"],
    ]) {
        await app.create("products", { name, chain, releaseMonth, channelId, quote: QUOTE });
    }
    const { page, links } = await app.open("/");
    await page.getByRole("tab", { name: "Products" }).click();
    await assertListed(page, ["Item D", "Item B", "Item C", "Item A"]);
    await assertAccessible(page);

    await page.getByRole("button", { name: "Filters" }).click();
    await page.getByRole("group", { name: "Chain" }).getByRole("checkbox", { name: "FamilyMart" }).click();
    await page.getByRole("group", { name: "Month" }).getByRole("checkbox", { name: "Jan 2026" }).click();
    await page.getByRole("button", { name: "Apply" }).click();
    await assertListed(page, ["Item C"]);

    await untilStored(page, "filters", /2026-01/);
    await page.reload();
    await assertListed(page, ["Item C"]);

    await page.getByTestId("product-row").click();
    const quote = page.getByTestId("product-quote");
    assert.equal(await quote.innerText(), QUOTE);
    assert.ok(await quote.evaluate((text) => text.scrollHeight <= text.clientHeight + 1));
    await assertAccessible(page);

    await page.getByRole("button", { name: "Open in video" }).click();
    await eventually(() => assert.deepEqual(links, ["https://video.example/pudding"]));
});

browserTest("a product shows its image, or a placeholder when that is missing or broken", async (t) => {
    const app = await startApp(t);
    await app.create("products", { name: "Pictured", imageUrl: await uploadPicture(app) });
    await app.create("products", { name: "Broken", imageUrl: "/images/gone.webp" });
    await app.create("products", { name: "Bare" });
    const { page } = await app.open("/products");
    const card = (name) => page.getByTestId("product-row").filter({ hasText: name });

    await card("Bare").getByTestId("product-placeholder").waitFor();
    await card("Broken").getByTestId("product-placeholder").waitFor();
    const image = card("Pictured").locator("img");
    await eventually(async () => assert.equal(await image.evaluate((element) => element.naturalWidth), 40));
    await assertAccessible(page);
});

browserTest("a picture that failed offline comes when the network returns", async (t) => {
    const app = await startApp(t);
    await app.create("products", { imageUrl: await uploadPicture(app) });
    const { page, context } = await app.open("/");
    await untilStored(page, "catalogue", /cursor/);

    await context.setOffline(true);
    await page.getByRole("tab", { name: "Products" }).click();
    await page.getByTestId("product-placeholder").waitFor();
    await context.setOffline(false);
    const image = page.getByTestId("product-row").locator("img");
    await eventually(async () => assert.equal(await image.evaluate((element) => element.naturalWidth), 40));
});

browserTest("a product is shared as a link, which says so once the product is withdrawn", async (t) => {
    const app = await startApp(t);
    const product = await app.create("products");
    const permissions = ["clipboard-read", "clipboard-write"];
    const { page } = await app.open(`/product/${product.id}`, { permissions });
    await page.getByRole("button", { name: "Share" }).click();
    await page.getByText("Link copied").waitFor();
    const link = await page.evaluate(() => navigator.clipboard.readText());
    assert.equal(link, `${app.url}/product/${product.id}`);

    await app.update("products", product, { published: false });
    await page.goto(link);
    await page.getByText("This product is no longer listed").waitFor();
    await page.getByRole("button", { name: "Browse products" }).click();
    await page.getByText("No products yet").waitFor();
});
