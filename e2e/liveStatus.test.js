import assert from "node:assert/strict";
import { MINUTE_MS } from "../core/src/taipeiTime.js";
import { browserTest } from "./support/app.js";
import { expectShown, expectText, northOf, pinOf, shown, startGuide, statusBatches, TAIPEI } from "./support/diner.js";
import { eventually } from "./support/page.js";

const rowOf = (page, name) => shown(page, "restaurant-row").filter({ hasText: name });

/** Opens the map with the phone's clock on the server's, and gives a way to move both on. */
const openOnClock = async (app) => {
    const device = await app.open(null, { position: TAIPEI });
    await device.page.clock.install({ time: app.clock() });
    await device.page.goto("/");
    const passMinutes = (minutes) => {
        app.clock.advance(minutes * MINUTE_MS);
        return device.page.clock.fastForward(minutes * MINUTE_MS);
    };
    return { ...device, passMinutes };
};

browserTest("each status reads as a person would say it, on a phone set to London", async (t) => {
    const app = await startGuide(t);
    const shops = [
        ["Lunch", { hours: "11:00-14:00" }, /Open now · until 14:00/],
        ["Breakfast", { hours: "06:00-12:20" }, /Closes in 20 min/],
        ["Dinner", { hours: "17:30-22:00" }, /Closed now · opens 17:30/],
        ["Day off", { hours: "11:00-21:00 週一公休" }, /Closed now · opens Tuesday 11:00/],
        ["Always", { hours: "24小時" }, /Open 24 hours/],
        ["Silent", {}, /Hours unavailable/],
        ["Gone", { permanentlyClosed: true }, /Permanently closed/],
    ];
    for (const [index, [name, fields]] of shops.entries())
        await app.addShop(name, { ...fields, ...northOf(TAIPEI, (index - 3) * 1600) });
    const { page } = await app.open("/", {
        position: TAIPEI,
        timezoneId: "Europe/London",
        viewport: { width: 1000, height: 1400 },
    });

    for (const [name, , words] of shops) await expectText(rowOf(page, name), words);
    const pins = { open: 3, closed: 2, unknown: 1, permanently_closed: 1 };
    for (const [state, count] of Object.entries(pins)) await expectShown(page, `pin-${state}`, count);
    await pinOf(page, "Breakfast, Open now, Closes soon").waitFor();
});

browserTest(
    "a pin turns grey at closing time with no request, and is asked about again after 15 minutes",
    async (t) => {
        const app = await startGuide(t, { at: "2027-01-11T20:55:00+08:00" });
        await app.addShop("Noodles", { hours: "11:00-21:00" });
        const { page, requests, passMinutes } = await openOnClock(app);
        await shown(page, "pin-open").click();
        await expectText(shown(page, "pin-sheet"), /Closes in 5 min/);

        await passMinutes(5);
        await expectShown(page, "pin-closed", 1);
        await expectText(shown(page, "pin-sheet"), /Closed now · opens Tuesday 11:00/);
        assert.equal(statusBatches(requests).length, 1);

        await passMinutes(11);
        await eventually(() => assert.equal(statusBatches(requests).length, 2));
        await expectShown(page, "pin-closed", 1);
    },
);

browserTest("labels are right on both sides of midnight", async (t) => {
    const app = await startGuide(t, { at: "2027-01-11T23:50:00+08:00" });
    await app.addShop("Late", { hours: "09:00-00:30" });
    await app.addShop("Always", { hours: "00:00-24:00" });
    await app.addShop("Bar", { hours: "週一 18:00-02:00" });
    await app.addShop("Morning", { hours: "06:00-11:00" });
    const { page, passMinutes } = await openOnClock(app);
    await shown(page, "list-toggle").click();
    await expectText(rowOf(page, "Late"), /Closes in 40 min/);
    await expectText(rowOf(page, "Always"), /Open 24 hours\W*$/);
    await expectText(rowOf(page, "Morning"), /opens Tuesday 06:00/);

    await passMinutes(65);
    await expectText(rowOf(page, "Bar"), /Open now · until 02:00/);
    await expectText(rowOf(page, "Late"), /Closed now · opens 09:00/);
    await expectText(rowOf(page, "Morning"), /opens 06:00/);
});

browserTest("a curator's correction shows at the next launch, and only its status is asked for again", async (t) => {
    const app = await startGuide(t);
    const { placeId } = await app.addShop("Noodles", { hours: "11:00-21:00" });
    await app.addShop("Rice", { hours: "11:00-21:00", ...northOf(TAIPEI, 1600) });
    const { page, requests, passMinutes } = await openOnClock(app);
    await expectShown(page, "pin-open", 2);

    for (const [fields, pin] of [
        [{ hours: "17:00-21:00" }, "pin-closed"],
        [{ permanentlyClosed: true }, "pin-permanently_closed"],
    ]) {
        await passMinutes(1);
        await app.curator.put(`/curator/places/${placeId}`, { name: "Noodles", ...TAIPEI, ...fields });
        await page.reload();
        await expectShown(page, pin, 1);
        await expectShown(page, "pin-open", 1);
        assert.deepEqual(statusBatches(requests).at(-1), [placeId]);
    }
});
