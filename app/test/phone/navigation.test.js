import { renderApp } from "../support/renderApp";

test("starts on Restaurants, the first of four tabs", async () => {
    const { screen } = await renderApp();
    expect(await screen.findByRole("tab", { name: "Restaurants" })).toBeSelected();
    expect(screen.getAllByRole("tab")).toHaveLength(4);
});

test("follows a phone that is set to Chinese", async () => {
    const { screen } = await renderApp({ language: "zh" });
    expect(await screen.findByRole("tab", { name: "餐廳" })).toBeSelected();
});

test("speaks English on a phone set to any other language", async () => {
    const { screen } = await renderApp({ language: "ja" });
    expect(await screen.findByRole("tab", { name: "Restaurants" })).toBeSelected();
});

test("a link opens its tab from a cold start", async () => {
    const { screen } = await renderApp({ url: "foodmap://awards" });
    expect(await screen.findByRole("tab", { name: "Awards" })).toBeSelected();
});
