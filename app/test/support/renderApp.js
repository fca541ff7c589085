import * as library from "@testing-library/react-native";
import { createElement } from "react";
import { AppState, DeviceEventEmitter, Dimensions, Linking } from "react-native";
import { androidStorage } from "./androidStorage";
import { fakeServer } from "./fakeServer";

const { act, cleanupAsync, fireEvent, fireEventAsync, renderAsync } = library;

const SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1 };

let running = null;

/** Ends the app as the system does, with no chance to write anything more. */
const killApp = async () => {
    if (running) running.storage.writesLeft = 0;
    await cleanupAsync();
    // Clearing the timers also puts the clock back.
    const now = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(now);
};

const startPhone = ({ position, url, language, disk, settings }) => {
    const { phone } = require("./phone");
    const location = position ? { position, permission: "granted" } : { permission: "denied", refusalsLeft: 0 };
    Object.assign(phone, { language, storage: androidStorage(disk), ...location, ...settings });
    Dimensions.set({ window: SCREEN, screen: SCREEN });
    Linking.getInitialURL.mockResolvedValue(url);
    AppState.addEventListener.mockImplementation((_, listener) => {
        phone.appStateListeners.add(listener);
        return { remove: () => phone.appStateListeners.delete(listener) };
    });
    return phone;
};

/**
 * Starts the whole app cold, on a simulated phone and a stand-in server, after killing the one that was running.
 * The app's modules and those in `__mocks__` are loaded afresh, so `require` them after this call.
 * @param {object} [options] Those of `fakeServer`, and these
 * @param {object} [options.server] A `fakeServer` of the test's own
 * @param {{ lat: number, lng: number }} [options.position] Without one, location is denied for good
 * @param {string} [options.url] The link that opened the app
 * @param {"en" | "zh"} [options.language]
 * @param {object} [options.disk] The `disk` of an earlier start, to relaunch on what it stored
 * @param {Partial<import("./phone").phone>} [options.phone] Anything else about the phone
 * @param {() => void} [options.prepare] Runs before the app is loaded, to change a mock
 */
export const renderApp = async ({ position, url = null, language = "en", disk = {}, prepare, ...options } = {}) => {
    await killApp();
    jest.resetModules();
    expect(console.error).not.toHaveBeenCalled();
    jest.clearAllMocks();
    const phone = (running = startPhone({ position, url, language, disk, settings: options.phone }));
    const { changeAppState } = require("./phone");
    const server = options.server ?? fakeServer(options);
    require("../../src/data/api").api.defaults.adapter = server.adapter;
    prepare?.();
    const screen = await renderAsync(createElement(require("../../src/App").default));

    return {
        ...library,
        screen,
        server,
        disk,
        phone,
        requestsTo: (route) => server.requests.filter((request) => request.route === route),
        /** Lets time pass a second at a time, so that each render can set its own timers. */
        pass: async (ms) => {
            for (let left = ms; left > 0; left -= 1000) {
                await act(() => jest.advanceTimersByTimeAsync(Math.min(left, 1000)));
            }
        },
        /** Does not wait for what the button starts, which may be waiting for a dialog. */
        pressButton: async (name) => {
            const button = await screen.findByRole("button", { name, disabled: false });
            await act(async () => void fireEvent.press(button));
        },
        /** Gives the map a size, as a phone's layout pass would. */
        layOutMap: async () => {
            const layout = { x: 0, y: 0, width: 390, height: 620 };
            await fireEventAsync(await screen.findByTestId("map"), "layout", { nativeEvent: { layout } });
        },
        setAppState: (state) => act(async () => changeAppState(state)),
        /** Answers the system's screen that is over the app. */
        closeDialog: (answer) => act(async () => phone.dialog.close(answer)),
        /** Android's Back. As in Modal's Kotlin, an open modal takes it, and `BackHandler` never hears of it. */
        pressBack: () => {
            const modal = screen.UNSAFE_root.findAll(({ type }) => type === "Modal").at(-1);
            return act(async () =>
                modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit("hardwareBackPress"),
            );
        },
    };
};
