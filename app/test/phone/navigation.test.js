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

test("a link's path is read without the punctuation after it, and any other path is not found", () => {
    const { linking } = require("../../src/navigation/linking");
    const open = (path) => linking.getStateFromPath(path, linking.config).routes.at(-1);
    for (const after of ["", "。", "%E3%80%82", "，超好吃", "%EF%BC%89%E6%8E%A8", ").", "!", "%20", "%E2%80%A6", "/"]) {
        expect(open(`/restaurant/a-1_${after}`)).toMatchObject({ name: "RestaurantDetail", params: { id: "a-1_" } });
    }
    expect(open("/。").name).toBe("Tabs");
    for (const path of ["/nonsense", "/restaurant/", "/restaurant/。", "/product/a/b"]) {
        expect(open(path).name).toBe("NotFound");
    }
});
