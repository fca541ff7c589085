import assert from "node:assert/strict";
import { browserTest } from "./support/app.js";
import {
    button,
    expectResults,
    expectRows,
    expectText,
    pinOf,
    shown,
    startGuide,
    TAICHUNG,
    TAINAN,
    TAIPEI,
} from "./support/diner.js";
import { assertAccessible } from "./support/page.js";
import { startVideoGuide } from "./support/videoGuide.js";

const openSearch = async (t, prepare) => {
    const app = await startGuide(t);
    await app.addShop("牛肉湯", { ...TAINAN, county: "tainan", address: "臺南市中西區測試路2號" });
    await app.addShop("你好 Bistro", { cuisine: "western", priceLevel: 3 });
    const featured = await app.addShop("Featured", { ...TAICHUNG, county: "taichung" });
    const channel = await app.create("channels", { name: "Slurp" });
    await app.create("recommendations", {
        restaurantId: featured.id,
        channelId: channel.id,
        videoTitle: "Queue for an hour",
    });
    await app.create("editions", { year: 2026 });
    const older = await app.create("editions", { year: 2025 });
    await app.create("awardEntries", { editionId: older.id, restaurantId: (await app.addShop("Old winner")).id });

    const device = await app.open("/", { position: TAIPEI });
    await expectResults(device.page, 3);
    await prepare?.(device);
    await button(device.page, /^Search/).click();
    return { ...device, box: device.page.getByRole("searchbox") };
};

browserTest("search works offline, by name, address, cuisine, channel and video, whatever the spelling", async (t) => {
    const { page, box } = await openSearch(t, ({ context }) => context.setOffline(true));
    const expected = {
        台南: "牛肉湯",
        ＢＩＳＴＲＯ: "你好 Bistro",
        slurp: "Featured",
        western: "你好 Bistro",
        "hour queue": "Featured",
    };
    for (const [query, name] of Object.entries(expected)) {
        await box.fill(query);
        await expectRows(page, [name]);
    }
    await box.fill("<b>nothing</b>");
    await page.getByText("Nothing found for “<b>nothing</b>”").waitFor();
    await button(page, "Clear the search").click();
    assert.equal(await box.inputValue(), "");
    await page.getByText(/^Search by name/).waitFor();
});

browserTest("a pause in the middle of Zhuyin input leaves the box untouched", async (t) => {
    const { page, context, box } = await openSearch(t);
    const keyboard = await context.newCDPSession(page);
    await box.focus();
    await keyboard.send("Input.imeSetComposition", { text: "ㄋㄧˇ", selectionStart: 3, selectionEnd: 3 });

    // This button comes with the query, once the typing has paused.
    await button(page, "Clear the search").waitFor();
    assert.equal(await box.inputValue(), "ㄋㄧˇ");
    assert.equal(await page.getByText("Nothing found").count(), 0);

    await keyboard.send("Input.insertText", { text: "你" });
    await expectRows(page, ["你好 Bistro"]);
    assert.equal(await box.inputValue(), "你");
});

browserTest("picking a result shows it on the map, past a filter that hid it", async (t) => {
    const { page, box } = await openSearch(t, (device) => shown(device.page, "price-3").click());
    await box.fill("牛肉湯");
    await shown(page, "restaurant-row").click();
    await expectText(shown(page, "pin-sheet"), /牛肉湯/);
    await pinOf(page, "牛肉湯").waitFor();
    assert.equal(await shown(page, "price-3").isChecked(), false);

    await button(page, "Undo").click();
    await expectResults(page, 1);
});

browserTest("a winner that only an older edition has is shown on that edition's map", async (t) => {
    const { page, box } = await openSearch(t);
    await box.fill("old winner");
    await shown(page, "restaurant-row").click();
    await page.waitForURL("/awards");
    await button(page, /^Edition: .*2025/).waitFor();
    await pinOf(page, "Old winner").waitFor();
    await expectText(shown(page, "pin-sheet"), /2025 Snack/);
});

browserTest("all results show on the map as a chip, and the query is still there on return", async (t) => {
    const app = await startVideoGuide(t);
    const { page } = await app.open("/search", { position: TAIPEI });
    const box = page.getByRole("searchbox");
    await box.fill("tainan slurp");
    await button(page, "Show all on map").click();
    await expectResults(page, 3);

    await button(page, /^Search/).click();
    assert.equal(await box.inputValue(), "tainan slurp");
    await expectRows(page, ["Mango Ice", "Shrimp Rice", "Beef Soup"]);
    await button(page, "Back").click();
    await button(page, "Remove filter: tainan slurp").click();
    await expectResults(page, 4);

    await button(page, /^Search/).click();
    await box.fill("bottled");
    await shown(page, "product-row").waitFor();
    await box.fill("https://youtu.be/unknown");
    await page.getByText("This video is not in the guide").waitFor();

    // No district was imported.
    await box.fill("中西区");
    await assertAccessible(page);
    await shown(page, "place-row").click();
    await page.getByText(/from West Central District/).waitFor();
    await expectText(shown(page, "restaurant-row").last(), /North Noodles/);
});
