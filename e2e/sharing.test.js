import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { browserTest } from "./support/app.js";
import { button, checkbox, expectResults, expectRows, expectText, shown } from "./support/diner.js";
import { assertAccessible } from "./support/page.js";
import { startVideoGuide, VIDEO_ID } from "./support/videoGuide.js";

const VIDEO_SHOPS = ["Beef Soup", "Shrimp Rice", "Mango Ice"];

browserTest("Saved shows on the map, and its link lets a friend see and save the places", async (t) => {
    const app = await startVideoGuide(t);
    const { page } = await app.open(`/video/${VIDEO_ID}`, { permissions: ["clipboard-read", "clipboard-write"] });
    await button(page, "Save all").click();
    await button(page, "Back").click();
    await page.getByRole("tab", { name: "Saved" }).click();
    await button(page, "Share").click();
    await page.getByText(/copied/i).waitFor();
    const shared = await page.evaluate(() => navigator.clipboard.readText());
    const { soup, rice, ice } = app.shops;
    assert.equal(shared, `${app.url}/list?ids=${soup.id},${rice.id},${ice.id}`);
    await button(page, "Show on map").click();
    await expectResults(page, 3);

    const { page: friend } = await app.open(`${shared},gone`);
    await expectRows(friend, VIDEO_SHOPS);
    await expectText(shown(friend, "shared-list"), /2 open · 1 more is no longer listed/);
    await assertAccessible(friend);
    await button(friend, "Save all").click();
    await button(friend, "Back").click();
    await friend.getByRole("tab", { name: "Saved" }).click();
    await expectRows(friend, VIDEO_SHOPS);

    await friend.goto("/list");
    await friend.getByText("This list has no places that are still listed").waitFor();
});

browserTest("saves, ticks and follows move to a new phone in a file", async (t) => {
    const app = await startVideoGuide(t);
    const detail = `/restaurant/${app.shops.soup.id}`;
    const { page: old } = await app.open(detail);
    await shown(old, "save-toggle").click();
    await checkbox(old, "Been there").click();
    await old.getByRole("link", { name: "Slurp" }).click();
    await button(old, "Follow").click();
    await button(old, "Show on map").click();
    await button(old, "Settings").click();
    const [download] = await Promise.all([old.waitForEvent("download"), button(old, /^Export to a file/).click()]);
    const exported = await readFile(await download.path());

    const { page } = await app.open("/settings");
    for (const [buffer, message] of [
        [Buffer.from("name,address"), "That file was not exported from this app"],
        [exported, "Added 3 from the file"],
        [exported, "Everything in that file is already here"],
    ]) {
        const [chooser] = await Promise.all([
            page.waitForEvent("filechooser"),
            button(page, /^Import from a file/).click(),
        ]);
        await chooser.setFiles({ name: "saves.json", mimeType: "application/json", buffer });
        await page.getByText(message).waitFor();
    }
    await page.goto(detail);
    await button(page, "Remove from Saved").waitFor();
    assert.ok(await checkbox(page, "Been there").isChecked());
    await page.getByRole("link", { name: "Slurp" }).click();
    await button(page, "Following").waitFor();
});

browserTest("a shared restaurant shows with its status before the catalogue has come", async (t) => {
    const app = await startVideoGuide(t);
    const { page } = await app.open("/privacy");
    let release;
    const held = new Promise((resolve) => (release = resolve));
    await page.route("**/catalogue", (route) => held.then(() => route.continue()));
    await page.goto(`/restaurant/${app.shops.rice.id}`);
    await expectText(shown(page, "restaurant-detail"), /Shrimp Rice.*Open now.*Rice with duck egg.*Slurp/s);
    assert.ok(await button(page, "Show on map").isDisabled());

    release();
    await button(page, "Show on map").click();
    await expectText(shown(page, "pin-sheet"), /Shrimp Rice/);
});
