import { renderApp } from "../support/renderApp";
import { CATALOGUE, NOODLES, PUDDING, renderSaved } from "../support/savedApp";

const names = (screen) => screen.getAllByText(/^(Corner Noodles|\w+ Pudding)$/).map(({ children }) => children[0]);

test("products are listed newest first, and filtered by a chain's pill", async () => {
    const newer = { ...PUDDING, id: "d2", name: "Egg Pudding", chain: "family", releaseMonth: "2026-11" };
    const catalogue = { ...CATALOGUE, products: [PUDDING, newer] };
    const { screen, fireEventAsync } = await renderApp({ url: "foodmap://products", catalogue });
    await screen.findByText("2 products");
    expect(names(screen)).toEqual(["Egg Pudding", "Milk Pudding"]);

    await fireEventAsync.press(screen.getByRole("checkbox", { name: "7-Eleven" }));
    expect(names(screen)).toEqual(["Milk Pudding"]);
});

test("a link opens a product, with its quote verbatim and its video", async () => {
    const { screen, fireEventAsync } = await renderApp({ url: "foodmap://product/d1", catalogue: CATALOGUE });
    expect((await screen.findByTestId("product-quote")).children).toEqual([PUDDING.quote]);

    await fireEventAsync.press(screen.getByRole("button", { name: "Open in video" }));
    expect(require("expo-linking").openURL).toHaveBeenCalledWith(PUDDING.videoUrl);
});

test("a link to a product that was withdrawn says so", async () => {
    const { screen } = await renderApp({ url: "foodmap://product/gone", catalogue: CATALOGUE });
    expect(await screen.findByText("This product is no longer listed")).toBeTruthy();
});

test("a save that the disk refuses is reported, and is stored with the next change", async () => {
    const { screen, fireEventAsync, disk, act } = await renderApp({
        url: "foodmap://product/d1",
        catalogue: CATALOGUE,
    });
    const heart = await screen.findByRole("button", { name: "Save" });
    require("@react-native-async-storage/async-storage").default.setItem.mockRejectedValueOnce(new Error("full"));

    await fireEventAsync.press(heart);
    await screen.findByText(/could not be stored/);
    await act(() => require("../../src/data/savedItems").savedItems.update(() => ({})));

    expect(JSON.parse(disk.saved).items).toMatchObject([{ kind: "product", refId: "d1", name: "Milk Pudding" }]);
});

test("a removed item comes back with Undo", async () => {
    const { screen, fireEventAsync } = await renderSaved();
    await fireEventAsync.press(await screen.findByRole("button", { name: `Remove ${NOODLES.name}` }));
    expect(names(screen)).toEqual(["Milk Pudding"]);

    await fireEventAsync.press(screen.getByRole("button", { name: "Undo" }));
    expect(names(screen).sort()).toEqual(["Corner Noodles", "Milk Pudding"]);
});

test("saved items are not called withdrawn while the catalogue is merely missing", async () => {
    const { screen } = await renderSaved({ routes: { "GET /catalogue": () => Promise.reject({ status: 503 }) } });
    await screen.findByTestId("offline-banner");
    expect(names(screen)).toEqual(["Corner Noodles", "Milk Pudding"]);
    expect(screen.queryByText("No longer listed")).toBeNull();
});

test("Settings leads to the system's settings once location has been refused", async () => {
    const { screen, fireEventAsync } = await renderApp({ url: "foodmap://settings" });
    await screen.findByText(/^Denied/);
    await fireEventAsync.press(screen.getByRole("button", { name: "Turn on" }));
    expect(require("expo-linking").openSettings).toHaveBeenCalled();
});
