import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
jest.mock("@gorhom/bottom-sheet", () => ({ __esModule: true, ...require("@gorhom/bottom-sheet/mock") }));
// The source, as Metro takes it. In the compiled copy, Babel cannot find the gestures' worklets.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
    require("react-native-gesture-handler/src/components/ReanimatedSwipeable"),
);
jest.mock("react-native-maps", () => require("./support/mapsMock"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("@react-native-community/netinfo", () => require("@react-native-community/netinfo/jest/netinfo-mock"));
jest.mock("@react-native-async-storage/async-storage", () =>
    require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
    const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
    return {
        ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
        measureParentSize: box(700),
        measureFirstChildLayout: box(700),
        measureItemLayout: box(100),
    };
});

jest.mock("expo-linking", () => ({
    createURL: (path) => `foodmap:/${path}`,
    openURL: jest.fn(async () => true),
    openSettings: jest.fn(async () => {}),
}));

jest.mock("expo-localization", () => {
    const getLocales = jest.fn(() => [{ languageCode: "en" }]);
    return { getLocales, useLocales: () => getLocales() };
});

jest.mock("expo-secure-store", () => {
    const secrets = new Map();
    return {
        getItemAsync: jest.fn(async (key) => secrets.get(key) ?? null),
        setItemAsync: jest.fn(async (key, value) => void secrets.set(key, value)),
        deleteItemAsync: jest.fn(async (key) => void secrets.delete(key)),
    };
});

jest.mock("expo-constants", () => ({
    __esModule: true,
    ...jest.requireActual("expo-constants"),
    default: { executionEnvironment: "standalone", expoConfig: { extra: { hasAndroidMapsKey: true } } },
}));

jest.mock("expo-location", () => ({
    Accuracy: { Balanced: 3 },
    getForegroundPermissionsAsync: jest.fn(),
    requestForegroundPermissionsAsync: jest.fn(),
    getLastKnownPositionAsync: jest.fn(async () => null),
    getCurrentPositionAsync: jest.fn(),
}));

// Loaded here for its matchers, which cannot be added once a test is running.
require("@testing-library/react-native");
