import { BackHandler, Modal, Platform, ScrollView } from "react-native";
import { openConsole } from "../support/curatorApp";
import { renderMap } from "../support/mapApp";

/** A swipe from an iPhone's edge. As in RNSScreenStack.mm, a screen that forbids it stays, and is told. */
const swipeFromEdge = ({ screen, act }) => {
    const { props } = screen.UNSAFE_root.findAll(({ type }) => type === "RNSScreen").at(-1);
    const notify = props.preventNativeDismiss ? props.onNativeDismissCancelled : props.onDismissed;
    return act(async () => notify({ nativeEvent: { dismissCount: 1 } }));
};

const goBack = (app) => (Platform.OS === "ios" ? swipeFromEdge(app) : app.pressBack());

const exitApp = jest.spyOn(BackHandler, "exitApp");

test("the system's Back leads from a shared link to the map, and not out of the app", async () => {
    const app = await renderMap({ url: "foodmap://restaurant/r1" });
    await app.screen.findByTestId("restaurant-detail");
    await goBack(app);
    expect(app.screen.queryByTestId("restaurant-detail")).toBeNull();
    expect(app.screen.getByRole("tab", { name: "Restaurants" })).toBeSelected();
    expect(exitApp).not.toHaveBeenCalled();
});

test("the system's Back leaves the detail, and keeps the pin's sheet that led to it", async () => {
    const app = await renderMap();
    await app.layOutMap();
    await app.pressId("pin-open");
    await app.fireEventAsync.press(app.screen.getByText(/^Noodles · /), { nativeEvent: {} });
    await app.screen.findByTestId("restaurant-detail");
    await goBack(app);
    expect(app.screen.queryByTestId("restaurant-detail")).toBeNull();
    expect(app.screen.getByTestId("pin-sheet")).toBeTruthy();
});

test("the system's Back asks before it drops what a curator has typed", async () => {
    const app = await openConsole("channels");
    await app.press("New");
    await app.type("Name", "Unsaved");
    await goBack(app);
    // With the keyboard still up, a scroll view would otherwise spend the first tap on closing it.
    const dialog = app.screen.UNSAFE_getByType(Modal).findByType(ScrollView);
    expect(dialog.props.keyboardShouldPersistTaps).toBe("handled");
    await app.press("Keep editing");
    await app.screen.findByDisplayValue("Unsaved");
    await goBack(app);
    await app.press("Discard");
    await app.screen.findByText("No channels yet");
});

if (Platform.OS === "android") {
    test("Back closes one thing at a time, and leaves the app last", async () => {
        const { screen, layOutMap, press, pressId, pressBack } = await renderMap();
        await layOutMap();
        await pressId("list-toggle");
        await press("button", "Filters");
        await press("checkbox", /^Noodles/);

        await pressBack();
        expect(screen.queryByText("Clear")).toBeNull();
        expect(await screen.findAllByTestId("restaurant-row")).toHaveLength(2);
        await pressBack();
        expect(screen.getByTestId("list-toggle")).toHaveTextContent(/List/);

        await pressId("pin-open");
        await press("tab", /Saved/);
        await pressBack();
        expect(screen.getByTestId("pin-sheet")).toBeTruthy();
        await pressBack();
        expect(screen.queryByTestId("pin-sheet")).toBeNull();

        expect(exitApp).not.toHaveBeenCalled();
        await pressBack();
        expect(exitApp).toHaveBeenCalledTimes(1);
    });
}
