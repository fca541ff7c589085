import { RefreshControl } from "react-native";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";
import { renderMap } from "../support/mapApp";
import { CATALOGUE, NOODLES, PUDDING, renderSaved } from "../support/savedApp";

const SYNC = "GET /catalogue";

const findAbove = (element, isWanted) => (isWanted(element.props) ? element : findAbove(element.parent, isWanted));

/** Drags a saved row through the library's own Swipeable, with the events that its native recogniser sends. */
const dragRow = async ({ screen, act }, name, translationX, velocityX = 0) => {
    const text = await screen.findByText(name);
    const detector = findAbove(text, ({ gesture }) => gesture?.handlerName === "PanGestureHandler");
    const [row] = detector.findAll(({ props }) => props.onLayout);
    await act(async () => {
        row.props.onLayout({ nativeEvent: { layout: { width: 390 } } });
        const moves = [0, translationX / 2, translationX].map((x) => ({ translationX: x, velocityX }));
        fireGestureHandler(detector.props.gesture, [...moves, moves.at(-1)]);
    });
};

const savedIds = (disk) => JSON.parse(disk.saved).items.map(({ refId }) => refId);

test("a swipe or a flick to the left removes a saved row, and Undo brings both back", async () => {
    const app = await renderSaved();
    await dragRow(app, NOODLES.name, -150);
    expect(savedIds(app.disk)).toEqual([PUDDING.id]);
    await dragRow(app, PUDDING.name, -30, -2000);
    expect(savedIds(app.disk)).toEqual([]);

    await app.pressButton("Undo");
    expect(savedIds(app.disk).sort()).toEqual([PUDDING.id, NOODLES.id]);
});

test("a short drag, or one to the right, removes nothing, and the row still opens", async () => {
    const app = await renderSaved();
    await dragRow(app, NOODLES.name, 150);
    await dragRow(app, NOODLES.name, -30);
    expect(savedIds(app.disk)).toHaveLength(2);

    await app.fireEventAsync.press(app.screen.getByTestId("restaurant-row"));
    expect(await app.screen.findByTestId("restaurant-detail")).toBeTruthy();
});

/** One finger that has moved this far in the last half second, as React Native's responder system records it. */
const touchAt = (step, [fromX, fromY], [toX, toY]) => {
    const now = 1000 + 500 * step;
    const positions = { previousPageX: fromX, previousPageY: fromY, currentPageX: toX, currentPageY: toY };
    const touchBank = [{ touchActive: true, currentTimeStamp: now, ...positions }];
    return {
        nativeEvent: { touches: [{}] },
        touchHistory: { numberActiveTouches: 1, indexOfSingleActiveTouch: 0, mostRecentTimeStamp: now, touchBank },
    };
};

/** Drags across the pin's sheet, and resolves to whether the sheet's content took the drag. */
const dragSheet = async ({ screen, act }, dx, dy) => {
    const [{ props }] = screen.getByTestId("pin-sheet").findAll((each) => each.props.onMoveShouldSetResponderCapture);
    const [start, middle, end] = [0, 0.5, 1].map((part) => [200 + part * dx, 500 + part * dy]);
    props.onStartShouldSetResponderCapture(touchAt(0, start, start));
    if (!props.onMoveShouldSetResponderCapture(touchAt(1, start, middle))) return false;
    await act(async () => {
        props.onResponderGrant(touchAt(1, start, middle));
        props.onResponderMove(touchAt(2, middle, end));
        props.onResponderRelease(touchAt(2, middle, end));
    });
    return true;
};

test("a pin's sheet swipes to the next place and back, and closes when it is dragged down", async () => {
    const app = await renderMap();
    const sheet = () => app.screen.getByTestId("pin-sheet");
    await app.layOutMap();
    await app.pressId("pin-open");

    expect(await dragSheet(app, -60, 0)).toBe(true);
    expect(sheet()).toHaveTextContent(/Corner Noodles/);
    await dragSheet(app, -200, 10);
    expect(sheet()).toHaveTextContent(/Bean Café/);
    await dragSheet(app, 200, 10);
    expect(sheet()).toHaveTextContent(/Corner Noodles/);

    expect(await dragSheet(app, 40, 200)).toBe(false);
    const { props } = findAbove(sheet(), ({ enablePanDownToClose }) => enablePanDownToClose);
    await app.act(async () => props.onClose());
    expect(app.screen.queryByTestId("pin-sheet")).toBeNull();
});

const findSpinner = ({ screen }) => screen.UNSAFE_getByType(RefreshControl).props;
// The native control ignores what `onRefresh` returns.
const pullDown = (app) => app.act(async () => void findSpinner(app).onRefresh());

test.each([
    ["Saved", "saved", "products", PUDDING],
    ["Products", "products", "products", PUDDING],
    ["the list of restaurants", "", "restaurants", NOODLES],
])("a pull on %s spins until the sync has ended, well or not", async (_, path, kind, record) => {
    const catalogue = { ...CATALOGUE };
    const app = await renderSaved({ url: `foodmap://${path}`, catalogue });
    const { screen, server, pass } = app;
    if (!path) await app.fireEventAsync.press(await screen.findByTestId("list-toggle"));
    await screen.findByText(record.name);
    expect(findSpinner(app).refreshing).toBe(false);

    catalogue[kind] = [{ ...record, name: "Renamed" }];
    const answer = server.routes[SYNC];
    server.routes[SYNC] = () => new Promise((resolve) => setTimeout(resolve, 2000, answer()));
    await pullDown(app);
    await pass(1000);
    expect(findSpinner(app).refreshing).toBe(true);
    await pass(1500);
    expect(findSpinner(app).refreshing).toBe(false);
    expect(screen.getByText("Renamed")).toBeTruthy();

    server.isReachable = false;
    await pullDown(app);
    await screen.findByTestId("offline-banner");
    expect(findSpinner(app).refreshing).toBe(false);
    expect(screen.getByText("Renamed")).toBeTruthy();
});
