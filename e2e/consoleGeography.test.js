import assert from "node:assert/strict";
import { importAddresses } from "../server/src/addresses/importAddresses.js";
import { doorsFile } from "../server/test/addresses/support.js";
import { browserTest, startApp } from "./support/app.js";
import { openConsole, storedRecords } from "./support/console.js";
import { assertAccessible, eventually } from "./support/page.js";

const DOORS = ["臺北市,大安區,範例路二段,,8之1號,25.03,121.54", "臺北市,大安區,範例路二段,,300號,25.03,121.55"];

browserTest("an address places the pin, opens the map on its district, or is pointed out as far away", async (t) => {
    const app = await startApp(t);
    await importAddresses({ db: app.db, clock: Date.now }, [await doorsFile(t, DOORS)]);
    const { page, ui } = await openConsole(app, "/console/places");
    const typeAddress = (address) => ui.fill({ "Address (optional)": address });
    const expectPin = (pattern) =>
        eventually(async () => assert.match(await ui.box("Coordinates").inputValue(), pattern));
    await ui.press("New");
    await ui.fill({ Name: "Corner noodles" });

    await typeAddress("106台北市大安區範例路2段8-1號2樓");
    await ui.see("Placed at the address's door");
    await expectPin(/^25\.03, 121\.54$/);

    await typeAddress("台南市安平區某某街1號");
    await ui.see("Only the address's area was found");
    await expectPin(/^$/);
    await ui.press("Pick on the map");
    await ui.field("coordinates").getByTestId("map").click();
    await expectPin(/^2(2\.9[89]|3\.00)\d*, 120\.1[5-7]\d*$/);

    await typeAddress("台北市範例路二段300號");
    await ui.see(/The pin is \d+ m from the address/);
    await expectPin(/, 120\./);
    await assertAccessible(page);
    await ui.press("Move the pin there");
    await ui.press("Save");
    await ui.rows.first().waitFor();
    const [{ lat, lng }] = await storedRecords(app, "places");
    assert.deepEqual([lat, lng], [25.03, 121.55]);
});
