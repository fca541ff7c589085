import { fakeServer } from "./fakeServer";

let stop = null;

const quit = () => {
    stop?.();
    stop = null;
};

afterEach(quit);

/**
 * Starts the whole app cold, on a stand-in server. Every module is loaded afresh, so take the testing library's
 * functions from the result, and `require` any mock after this call.
 * @param {object} [options] Those of `fakeServer`, and these
 * @param {object} [options.server] A `fakeServer` of the test's own
 * @param {{ lat: number, lng: number }} [options.position] Without one, location is denied
 * @param {string} [options.url] The link that opened the app
 * @param {"en" | "zh"} [options.language]
 * @param {object} [options.disk] The `disk` of an earlier start, to relaunch on what it stored
 * @param {() => void} [options.prepare] Runs before the app is loaded, to change a mock
 */
export const renderApp = async ({ position, url = null, language = "en", disk = {}, prepare, ...options } = {}) => {
    quit();
    jest.resetModules();
    // Loading the testing library puts a fake clock back to the real time.
    const startedAt = Date.now();
    const library = require("@testing-library/react-native/pure");
    if (Date.isFake) jest.setSystemTime(startedAt);
    const server = options.server ?? fakeServer(options);

    const Location = require("expo-location");
    for (const check of [Location.requestForegroundPermissionsAsync, Location.getForegroundPermissionsAsync]) {
        check.mockResolvedValue({ status: position ? "granted" : "denied" });
    }
    Location.getCurrentPositionAsync.mockResolvedValue({
        coords: { latitude: position?.lat, longitude: position?.lng, accuracy: 20 },
    });
    require("expo-localization").getLocales.mockReturnValue([{ languageCode: language }]);
    require("react-native").Linking.getInitialURL.mockResolvedValue(url);
    require("@react-native-async-storage/async-storage").__INTERNAL_MOCK_STORAGE__ = disk;
    require("../../src/data/api").api.defaults.adapter = server.adapter;
    prepare?.();

    library.configure({ asyncUtilTimeout: 10_000 });
    const { createElement } = require("react");
    const { queryClient } = require("../../src/data/queryClient");
    const screen = await library.renderAsync(createElement(require("../../src/App").default));
    stop = () => {
        library.cleanup();
        queryClient.clear();
    };

    /** Gives the map a size, as a phone's layout pass would. */
    const layOutMap = async () => {
        const layout = { x: 0, y: 0, width: 390, height: 620 };
        await library.fireEventAsync(await screen.findByTestId("map"), "layout", { nativeEvent: { layout } });
    };

    return { ...library, screen, server, disk, layOutMap };
};
