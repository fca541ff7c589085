import assert from "node:assert/strict";
import { browserTest, startApp } from "./support/app.js";
import { openConsole, storedRecords } from "./support/console.js";
import { assertAccessible, eventually } from "./support/page.js";

const expectValue = (ui, label, value) => eventually(async () => assert.equal(await ui.box(label).inputValue(), value));

const correctPlace = async (ui, textsByLabel) => {
    await ui.press("Edit place");
    await ui.arriveAt("Edit place");
    await ui.fill(textsByLabel);
    await ui.press("Save");
    await ui.arriveAt(/^(New|Edit) restaurant$/);
};

browserTest("the needs-hours list leads to the form that sets hours, or closes a place for good", async (t) => {
    const app = await startApp(t);
    const place = await app.create("places", { name: "Winner", hours: null });
    const winner = await app.create("restaurants", { name: "Winner", placeId: place.placeId });
    await app.create("awardEntries", { restaurantId: winner.id });
    const unlisted = await app.create("restaurants", { name: "Another", placeId: "elsewhere/1" });
    const { page, ui } = await openConsole(app, "/console/needs-hours");
    await ui.rows.first().getByText("Award winner").waitFor();
    await assertAccessible(page);

    await ui.press("Edit place");
    await ui.fill({ "Opening hours (optional)": "看老闆心情" });
    await ui.see("could not be read");
    await ui.fill({ "Opening hours (optional)": "24小時" });
    await ui.press("Pick on the map");
    const map = ui.field("coordinates").getByTestId("map");
    await map.click({ position: { x: 120, y: 60 } });
    await eventually(async () => assert.match(await ui.box("Coordinates").inputValue(), /^25\.04\d+, 121\.50\d+$/));
    await ui.press("Save");
    await ui.see("1–1 of 1");

    await ui.press("Edit place");
    await ui.flip("Permanently closed");
    await ui.press("Save");
    await ui.see("Every published restaurant has its hours");
    const { body } = await app.diner.post("/status", { placeIds: [place.placeId, unlisted.placeId] });
    assert.deepEqual([body[0].state, body[1].state], ["open", "permanently_closed"]);
});

browserTest("a new restaurant takes its place's phone and corrections, and keeps what was typed", async (t) => {
    const app = await startApp(t);
    await app.create("places", { phone: "02-1234-5678" });
    const { page, ui } = await openConsole(app, "/console/restaurants");
    await ui.press("New");
    await ui.search("Search places", "noodles");
    await ui.press(/^Test noodles/);
    await expectValue(ui, "Phone (optional)", "02-1234-5678");
    await ui.fill({ Name: "Own name", "Address (optional)": "Second floor" });

    await correctPlace(ui, { Name: "Renamed", Coordinates: "25.05, 121.52" });
    await expectValue(ui, "Coordinates", "25.05, 121.52");
    await expectValue(ui, "Name", "Own name");
    await expectValue(ui, "Address (optional)", "Second floor");
    await page.getByRole("radio", { name: "Taipei", exact: true, checked: true }).waitFor();
});

browserTest("one edit of a place moves its restaurant, whose open form catches up", async (t) => {
    const app = await startApp(t);
    const { placeId } = await app.create("places");
    const restaurant = await app.create("restaurants", { placeId });
    const { page, ui, requests } = await openConsole(app, `/console/restaurants/${restaurant.id}`);
    await ui.button("Edit place").waitFor();
    await app.update("restaurants", restaurant, { cuisine: "ramen" });
    await correctPlace(ui, { "Address (optional)": "臺南市中西區測試路2號", Coordinates: "22.99, 120.2" });
    await page.getByRole("radio", { name: "Tainan", checked: true }).waitFor();
    await page.getByRole("radio", { name: "Ramen", checked: true }).waitFor();
    await ui.press("Back");
    await ui.arriveAt("Curator Console");

    const [{ address, lat, lng, county }] = await storedRecords(app, "restaurants");
    assert.deepEqual([address, lat, lng, county], ["臺南市中西區測試路2號", 22.99, 120.2, "tainan"]);
    assert.equal(requests.filter(({ method }) => method === "PUT").length, 1);
});
