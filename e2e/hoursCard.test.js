import assert from "node:assert/strict";
import { DAY_MS, MINUTE_MS } from "../core/src/taipeiTime.js";
import { browserTest } from "./support/app.js";
import { expectText, shown, startGuide } from "./support/diner.js";
import { eventually } from "./support/page.js";

const expectLines = (page, lines) =>
    eventually(async () =>
        assert.deepEqual(await shown(page, "restaurant-detail").getByRole("listitem").allTextContents(), lines),
    );

browserTest("the hours card has the ordinary week, dated exceptions, doubtful shifts and the hours' age", async (t) => {
    const app = await startGuide(t, { at: "2025-02-01T12:00:00+08:00" });
    const texts = {
        holiday: "平日09:00~18:00、假日09:00~20:00",
        dinner: "11:30-14:00，17:00~售完為止 週一休",
        stall: "6:00~售完為止",
        paused: "暫停營業",
        pausedUntil: "11:00-21:00 休至2027/3/10",
    };
    const ids = {};
    for (const [name, hours] of Object.entries(texts)) ids[name] = (await app.addShop(name, { hours })).id;
    app.clock.advance(754 * DAY_MS);

    const { page } = await app.open(`/restaurant/${ids.holiday}`);
    const detail = shown(page, "restaurant-detail");
    await expectText(detail, /Open now · until 18:00 · hours 2 years old/);
    await expectLines(page, ["Mon–Fri09:00–18:00", "Sat, Sun09:00–20:00", "Mon 3/1 · Holiday09:00–20:00"]);

    await page.goto(`/restaurant/${ids.dinner}`);
    await expectText(detail, /The shop says: 11:30-14:00，17:00~售完為止 週一休/);
    await expectLines(page, ["Tue–Sun11:30–14:00, from 17:00, until sold out", "MonClosed"]);

    await page.goto(`/restaurant/${ids.stall}`);
    await expectText(detail, /Hours unavailable.*Every dayfrom 06:00, until sold out/);
    await page.goto(`/restaurant/${ids.paused}`);
    await expectText(detail, /Temporarily closed/);
    await page.goto(`/restaurant/${ids.pausedUntil}`);
    await expectText(detail, /Temporarily closed · through 3\/10/);
    await expectLines(page, ["Every day11:00–21:00", "Temporarily closedthrough 3/10"]);

    const chinese = await app.open(`/restaurant/${ids.holiday}`, { locale: "zh-TW" });
    await expectText(
        shown(chinese.page, "restaurant-detail"),
        /2 年前確認.*週一至週五09:00–18:00.*3\/1 週一 · 補假09:00–20:00/,
    );
});

browserTest(
    "a detail that stays open past midnight tells of the night's end, the day off and the holiday",
    async (t) => {
        const app = await startGuide(t, { at: "2027-04-11T23:58:00+08:00" });
        const bar = await app.addShop("Bar", { hours: "11:00-14:30、17:00-02:00(週一休)" });
        const { page } = await app.open(null);
        const detail = shown(page, "restaurant-detail");
        const openAt = async (at) => {
            app.clock.set(at);
            await page.clock.setSystemTime(app.clock());
            await page.goto(`/restaurant/${bar.id}`);
            await expectText(detail, /Today: 11:00–14:30, 17:00–02:00/);
        };
        const passMidnight = () => {
            app.clock.advance(3 * MINUTE_MS);
            return page.clock.fastForward(3 * MINUTE_MS);
        };
        await page.clock.install({ time: app.clock() });

        await openAt("2027-04-11T23:58:00+08:00");
        await passMidnight();
        await expectText(detail, /Open now.*Today: Until 02:00, then closed/);

        await openAt("2027-06-08T23:58:00+08:00");
        assert.doesNotMatch(await detail.textContent(), /public holiday/);
        await passMidnight();
        await expectText(detail, /Today: Until 02:00, then 11:00–14:30, 17:00–02:00.*Today is a public holiday/);
    },
);
