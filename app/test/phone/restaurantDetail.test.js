import { renderApp } from "../support/renderApp";
import { NOODLES } from "../support/savedApp";

const LINK = { url: "foodmap://restaurant/r1", catalogue: { restaurants: [{ ...NOODLES, phone: "02-0000-0000" }] } };

test("a link opens the detail from a cold start, and Back leads to the map", async () => {
    const statuses = { p1: { state: "open", changes: [], weeklyHours: Array(7).fill("00:00–24:00") } };
    const { screen, fireEventAsync } = await renderApp({ ...LINK, statuses });
    await screen.findByText("Today: Open 24 hours");

    await fireEventAsync.press(screen.getByRole("button", { name: "Back" }));
    expect(await screen.findByRole("tab", { name: "Restaurants" })).toBeSelected();
});

test("Directions go to the coordinates, and Call to the phone", async () => {
    const { screen, fireEventAsync } = await renderApp(LINK);
    const { openURL } = require("expo-linking");
    await fireEventAsync.press(await screen.findByRole("button", { name: "Directions" }));
    expect(openURL).toHaveBeenLastCalledWith(expect.stringMatching(/^(maps:\/\/\?daddr|geo:0,0\?q)=25\.04,121\.51/));

    await fireEventAsync.press(screen.getByRole("button", { name: "Call" }));
    expect(openURL).toHaveBeenLastCalledWith("tel:0200000000");
});

test("a place that has closed for good shows no hours", async () => {
    const statuses = { p1: { state: "permanently_closed", weeklyHours: Array(7).fill("closed"), holiday: true } };
    const { screen } = await renderApp({ ...LINK, statuses });
    await screen.findByText("Permanently closed");
    expect(screen.queryByText(/Today|Hours \(|public holiday/)).toBeNull();
});

test("a link to a restaurant that was removed says so", async () => {
    const { screen } = await renderApp({ ...LINK, url: "foodmap://restaurant/gone" });
    expect(await screen.findByText("This restaurant is no longer listed")).toBeTruthy();
});
