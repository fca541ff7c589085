import assert from "node:assert/strict";
import { browserTest } from "./support/app.js";
import { button, expectResults, expectShown, northOf, pinOf, shown, startGuide, TAIPEI } from "./support/diner.js";
import { assertAccessible, eventually, VIEWPORTS } from "./support/page.js";

const NAME = "Noodles 一間名字很長很長的老字號手工麵店 with a long English name";

const oneOfEach = async (t) => {
    const app = await startGuide(t);
    const { id } = await app.addShop(NAME, { hours: "06:00-12:20 不定休", phone: "02-0000-0000" });
    await app.create("recommendations", { restaurantId: id, dish: "Dry noodles" });
    await app.create("awardEntries", { restaurantId: id });
    await app.addShop("Dinner", { hours: "17:00-22:00", ...northOf(TAIPEI, 400) });
    await app.addShop("Gone", { permanentlyClosed: true, ...northOf(TAIPEI, 800) });
    await app.addShop("Silent", northOf(TAIPEI, -400));
    return app;
};

/** Goes through every screen and sheet of the two maps, and inspects each once it is on show. */
const tour = async (page, inspect) => {
    const inspectSheet = async (opener) => {
        await button(page, opener).click();
        await page.getByRole("dialog").waitFor();
        await button(page, "Close").hover();
        await inspect();
        await button(page, "Close").click();
    };
    await pinOf(page, "Noodles").and(shown(page, "pin-open")).waitFor();
    await inspect();
    await inspectSheet("Filters");
    await inspectSheet("Open at…");
    await shown(page, "list-toggle").click();
    await page.getByText(/^Closes in \d+ min$/).waitFor();
    await inspect();

    await button(page, /^Search/).click();
    await page.getByRole("searchbox").fill("手工麵");
    await page.getByText("1 result").waitFor();
    await inspect();
    await shown(page, "restaurant-row").click();
    await button(page, "Directions").hover();
    await inspect();
    await shown(page, "pin-sheet").click();
    await page.getByText("Hours (Taiwan time)").waitFor();
    await inspect();

    await page.goto("/awards");
    await shown(page, "open-now").click();
    await shown(page, "open-line").waitFor();
    await inspect();
    await inspectSheet(/^Edition: .*2026/);
};

const smallTargets = (page) =>
    page
        .locator("[role=button], [role=checkbox], [role=radio], input")
        .filter({ visible: true })
        .evaluateAll((controls) =>
            controls
                .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
                .map(({ outerHTML }) => outerHTML.slice(0, 120)),
        );

// Text that is meant to be cut ends in an ellipsis, and the pills scroll sideways.
const clippedTexts = (page) =>
    page
        .locator("[dir=auto]")
        .filter({ visible: true })
        .evaluateAll((texts) => {
            const scrollsSideways = (node) =>
                node && (getComputedStyle(node).overflowX === "auto" || scrollsSideways(node.parentElement));
            const isClipped = (text) => {
                const { left, right } = text.getBoundingClientRect();
                if (getComputedStyle(text).textOverflow === "ellipsis" || scrollsSideways(text)) return false;
                return left < -1 || right > innerWidth + 1 || text.scrollWidth > text.clientWidth + 1;
            };
            return texts.filter(isClipped).map(({ textContent }) => textContent);
        });

browserTest("axe finds nothing on the maps, sheets, search and detail, and every target is 44 points", async (t) => {
    const { page } = await (await oneOfEach(t)).open("/", { position: TAIPEI });
    await tour(page, async () => {
        await eventually(() => assertAccessible(page));
        assert.deepEqual(await smallTargets(page), []);
    });
    await page.setViewportSize(VIEWPORTS.desktop);
    await shown(page, "restaurant-row").waitFor();
    await assertAccessible(page);
});

browserTest("text at 200% is not clipped", async (t) => {
    const { page } = await (await oneOfEach(t)).open(null, { position: TAIPEI });
    await page.addInitScript(() =>
        addEventListener("DOMContentLoaded", () => (document.documentElement.style.fontSize = "200%")),
    );
    await page.goto("/");
    await tour(page, () => eventually(async () => assert.deepEqual(await clippedTexts(page), [])));
});

browserTest("the keyboard alone can filter, choose a pin, dismiss its sheet and open the detail", async (t) => {
    const { page } = await (await oneOfEach(t)).open("/", { position: TAIPEI });
    const hasFocus = (locator) => locator.evaluate((element) => element.contains(document.activeElement));
    const tabTo = (locator) =>
        eventually(async () => {
            await page.keyboard.press("Tab");
            assert.ok(await hasFocus(locator));
        });
    await expectResults(page, 4);

    await tabTo(shown(page, "price-2"));
    await page.keyboard.press("Space");
    await expectResults(page, 0);
    await page.keyboard.press("Enter");
    await expectResults(page, 4);

    await tabTo(pinOf(page, "Dinner"));
    await page.keyboard.press("Enter");
    await eventually(async () => assert.ok(await hasFocus(shown(page, "pin-sheet"))));
    await page.keyboard.press("Escape");
    await expectShown(page, "pin-sheet", 0);

    await tabTo(shown(page, "list-toggle"));
    await page.keyboard.press("Enter");
    await tabTo(shown(page, "restaurant-row").filter({ hasText: "Dinner" }));
    await page.keyboard.press("Enter");
    await page.getByRole("heading", { name: "Dinner" }).waitFor();
});

browserTest("Tab goes down a long list row by row, and back up", async (t) => {
    const { page } = await (await startGuide(t, { sample: 100 })).open("/");
    await shown(page, "list-toggle").click();
    await shown(page, "restaurant-row").first().focus();
    // Rows are told apart by their words, since a row's height can change when its status arrives.
    const readFocus = () =>
        page.evaluate(async () => {
            // Two frames, for the list to mount the rows that the focus has scrolled towards.
            for (let frame = 0; frame < 2; frame++) await new Promise(requestAnimationFrame);
            const rows = [...document.querySelectorAll("[data-testid=restaurant-row]")].sort(
                (a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top,
            );
            const at = rows.indexOf(document.activeElement);
            const [above, focused] = [rows[at - 1], rows[at]].map((row) => row?.innerText.split("\n")[0]);
            return { above, focused };
        });

    const names = [(await readFocus()).focused];
    for (let step = 0; step < 25; step++) {
        await page.keyboard.press("Tab");
        const { above, focused } = await readFocus();
        assert.ok(focused);
        assert.equal(above, names.at(-1));
        names.push(focused);
    }
    for (const name of names.reverse().slice(1)) {
        await page.keyboard.press("Shift+Tab");
        assert.equal((await readFocus()).focused, name);
    }
});
