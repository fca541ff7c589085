import assert from "node:assert/strict";
import { importFile } from "../server/src/import/importFile.js";
import { browserTest, startApp } from "./support/app.js";
import { openConsole, storedRecords } from "./support/console.js";
import { assertAccessible } from "./support/page.js";

const importShop = (app, hours) => {
    const bytes = Buffer.from(`id,name,lat,lng,price,hours\ns-1,Corner noodles,25.04,121.54,1,${hours}`);
    return importFile(app, { kind: "restaurants", bytes, fileName: "town list.csv", options: { publish: true } });
};

browserTest("a place's form says who said what, and an import is undone from the list of imports", async (t) => {
    const app = await startApp(t);
    await importShop(app, "11:00-20:00");
    const [place] = await storedRecords(app, "places");
    await app.update("places", place, { hours: "10:00-19:00" });
    await importShop(app, "12:00-21:00");
    const { page, ui } = await openConsole(app, `/console/places/${place.placeId}`);
    const conflict = page.getByText("town list has changed its hours to: 12:00-21:00");
    await conflict.waitFor();
    await page
        .getByRole("listitem")
        .filter({ hasText: /A curator.*10:00-19:00.*In use/ })
        .waitFor();
    await assertAccessible(page);
    await ui.press("The saved details are still right");
    await conflict.waitFor({ state: "detached" });

    await page.getByRole("radio", { name: "Temporarily closed" }).click();
    await ui.fill({ "Last day closed (optional)": "2099/1/2" });
    await ui.press("Save");
    await ui.arriveAt("Curator Console");
    const [{ closure, closedUntil }] = await storedRecords(app, "places");
    assert.deepEqual([closure, closedUntil], ["temporary", "2099-01-02"]);

    await ui.press(/^Past imports/);
    await page.getByRole("listitem").filter({ hasText: "1 created" }).getByRole("button").click();
    await page.getByRole("button", { name: "Undo", exact: true }).click();
    await ui.see("Undone: 1 removed");
    await assertAccessible(page);
    assert.deepEqual(await storedRecords(app, "restaurants"), []);
});

browserTest("a restaurant that is moved to another county or out to sea gets a warning, and is saved", async (t) => {
    const app = await startApp(t);
    const { placeId } = await app.create("places");
    const { id } = await app.create("restaurants", { placeId });
    const { ui } = await openConsole(app, `/console/restaurants/${id}`);
    await ui.fill({ Coordinates: "23.0, 119.0" });
    await ui.see("This pin is at sea or abroad");
    await ui.fill({ Coordinates: "22.99, 120.2" });
    await ui.see("This pin is in Tainan, not in Taipei");
    await ui.see("Set apart from its place: Coordinates");
    await ui.press("Use Tainan");
    await ui.press("Save");
    await ui.arriveAt("Curator Console");
    const [{ lat, county }] = await storedRecords(app, "restaurants");
    assert.deepEqual([lat, county], [22.99, "tainan"]);
});
