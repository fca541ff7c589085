// The native modules that act on the simulated phone are in `__mocks__`, where Jest finds them by name.
import "react-native-gesture-handler/jestSetup";

jest.mock("@gorhom/bottom-sheet", () => ({ __esModule: true, ...require("@gorhom/bottom-sheet/mock") }));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
    const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
    return {
        ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
        measureParentSize: box(700),
        measureFirstChildLayout: box(700),
        measureItemLayout: box(100),
    };
});

// React makes a stack trace for every element, and Jest raises their depth to 100.
Error.stackTraceLimit = 15;

// Hermes has none of these.
for (const name of ["DisplayNames", "ListFormat", "Locale", "PluralRules", "RelativeTimeFormat", "Segmenter"]) {
    delete Intl[name];
}

// A phone's FormData, which takes a file by its uri.
global.FormData = require("react-native/Libraries/Network/FormData").default;

require("@testing-library/react-native").configure({ asyncUtilTimeout: 10_000 });

// Time passes only while a test waits, so a busy machine changes nothing.
beforeEach(() => jest.useFakeTimers());

// React reports a missing `act`, a repeated key or a render that threw only here.
const logError = jest.spyOn(console, "error");
afterEach(() => expect(logError).not.toHaveBeenCalled());
