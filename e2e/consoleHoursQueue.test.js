import assert from "node:assert/strict";
import { browserTest, startApp } from "./support/app.js";
import { openConsole } from "./support/console.js";
import { assertAccessible } from "./support/page.js";

browserTest("a curator works down the hours queue without leaving it", async (t) => {
    const app = await startApp(t);
    const addShop = async (name, hours) => {
        const { placeId } = await app.create("places", { name, hours });
        await app.create("restaurants", { name, placeId });
        return placeId;
    };
    const placeIds = [
        await addShop("Dumplings", "24小時"),
        await addShop("Noodles", null),
        await addShop("Rice", null),
    ];
    await app.diner.post("/reports", { placeId: placeIds[0], kind: "was_closed", text: "鐵門是關的" });
    const { page, ui } = await openConsole(app, "/console/needs-hours");
    const workingOn = (name) =>
        ui.rows.filter({ hasText: name }).getByRole("textbox").and(page.locator(":focus")).waitFor();
    await ui.see("33% of pins have a status (1 of 3)");
    await ui.see("A diner found it closed · 鐵門是關的");
    assert.equal(await ui.rows.getByRole("link", { name: "Look it up" }).count(), 3);
    await assertAccessible(page);

    await ui.press("Still right");
    await workingOn("Noodles");
    await page.keyboard.insertText("週一至週五 11:00-14:00\n週六、週日 17:00-21:00");
    await page.getByTestId("hours-preview").getByText("17:00–21:00").first().waitFor();
    await page.keyboard.press("Enter");
    await workingOn("Rice");
    await page.keyboard.insertText("24小時");
    await page.keyboard.press("Enter");

    await ui.see("100% of pins have a status (3 of 3)");
    await ui.see("Every published restaurant has its hours");
    const { body } = await app.diner.post("/status", { placeIds });
    assert.deepEqual(
        body.map(({ weeklyHours }) => weeklyHours[5]),
        ["00:00–24:00", "17:00–21:00", "00:00–24:00"],
    );
});

browserTest("the next shop's week is in sight, and one with no address is looked up in its county", async (t) => {
    const app = await startApp(t);
    for (const name of "ABCDEFGH") {
        const { placeId } = await app.create("places", { name, address: "", hours: null });
        await app.create("restaurants", { name, placeId, address: "", county: "taipei" });
    }
    const { page, context, ui, links } = await openConsole(app, "/console/needs-hours");
    for (let skipped = 0; skipped < 3; skipped++) await ui.press("Skip");
    await ui.box("Opening hours").fill("11:00-14:00");
    const week = page.getByTestId("hours-preview").getByText("11:00–14:00").first();
    const { y, height } = await week.boundingBox();
    assert.ok(y > 0 && y + height < page.viewportSize().height);

    const [lookUp] = await Promise.all([
        context.waitForEvent("page"),
        page.getByRole("link", { name: "Look it up" }).first().click(),
    ]);
    await lookUp.waitForURL(/query=/);
    assert.equal(new URL(links[0]).searchParams.get("query"), "A Taipei");
});
