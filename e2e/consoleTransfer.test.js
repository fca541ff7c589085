import assert from "node:assert/strict";
import { browserTest, startApp } from "./support/app.js";
import { openConsole, storedRecords } from "./support/console.js";
import { assertAccessible } from "./support/page.js";

const RESTAURANTS = [
    "店名,地址,緯度,經度,營業時間",
    "測試麵店,臺北市中正區測試路1號,25.04,121.51,11:00-21:00",
    "測試飯館,臺南市中西區測試路2號,22.99,120.20,24小時",
    "迷路小吃,臺中市西區測試路3號,,120.66,",
].join("\n");

browserTest("an import is previewed before it writes, its refused rows are saved, and the list exports", async (t) => {
    const app = await startApp(t);
    const { page, ui } = await openConsole(app, "/console/import");
    await ui.pickFile("Choose a file", "名單.csv", RESTAURANTS);
    await ui.see("名單.csv");
    await ui.flip("Publish at once");
    await ui.press("More options");
    await ui.choose(/^\$\$ /);
    await ui.choose("Noodles");
    await assertAccessible(page);
    await ui.press("Preview");
    await ui.see("New 2");
    await ui.see("Row 4 · 迷路小吃");
    await assertAccessible(page);
    assert.deepEqual(await storedRecords(app, "restaurants"), []);

    const refused = await ui.download("Save refused rows");
    assert.match(refused.text, /^\ufeff.*店名[^]*迷路小吃/);

    await ui.button("Import").dblclick();
    await ui.arriveAt("Imported");
    await ui.see("Published without a recommendation: 2");
    assert.equal((await app.db.selectFrom("imports").select("id").execute()).length, 1);
    const { restaurants } = await app.sync();
    assert.deepEqual(
        restaurants.map(({ priceLevel, cuisine }) => `${priceLevel} ${cuisine}`),
        ["2 noodles", "2 noodles"],
    );

    await ui.press("Done");
    const exported = await ui.download("Export Restaurants");
    assert.equal(exported.name, "restaurants.csv");
    assert.match(exported.text, /^\ufeff[^]*測試飯館/);
    await ui.pickFile("Choose another file", exported.name, exported.text);
    await ui.see(exported.name);
    await ui.press("Preview");
    await ui.see("Unchanged 2");
    assert.ok(await ui.button("Import").isDisabled());
});

browserTest("a file that cannot be read says why, and an award list keeps its year past Back and a 401", async (t) => {
    const app = await startApp(t);
    const { page, ui, credentials } = await openConsole(app, "/console/import");
    await ui.choose("Award winners");
    await ui.pickFile("Choose a file", "winners.csv", "店名,類別,緯度,經度,價位\n測試甜品,甜點,25.04,121.51,1");
    await ui.see("winners.csv");
    await ui.press("Preview");
    await page.getByRole("alert").getByText(/year/i).first().waitFor();

    await ui.fill({ "Award year": "2026" });
    await ui.press("Preview");
    await ui.see("New 1");
    await ui.press("Back");
    await app.db.deleteFrom("tokens").where("curator", "=", credentials.username).execute();
    await ui.press("Preview");
    await ui.signIn(credentials);
    assert.equal(await ui.box("Award year").inputValue(), "2026");
    await ui.press("Preview");
    await ui.press("Import");
    await ui.arriveAt("Imported");
    const [{ restaurantName, editionYear, category }] = await storedRecords(app, "awardEntries");
    assert.deepEqual([restaurantName, editionYear, category], ["測試甜品", 2026, "dessert"]);

    await ui.press("Back");
    await ui.press(/^Import and export/);
    await ui.button("Choose a file").waitFor();
});
