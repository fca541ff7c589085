import { execFileSync } from "node:child_process";
import path from "node:path";

/** What Expo's config plugins would write into the native projects. */
const nativeConfig = (env) => {
    const output = execFileSync(
        process.execPath,
        [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
        {
            cwd: path.join(__dirname, "../.."),
            env: { PATH: process.env.PATH, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
        },
    );
    const { extra, locales, _internal } = JSON.parse(output);
    return { extra, locales, ..._internal.modResults };
};

let config;
beforeAll(() => {
    config = nativeConfig();
});

test("Android asks only for the network and location", () => {
    const asked = config.android.manifest.manifest["uses-permission"].filter(({ $ }) => $["tools:node"] !== "remove");
    expect(asked.map(({ $ }) => $["android:name"].replace("android.permission.", "")).sort()).toEqual([
        "ACCESS_COARSE_LOCATION",
        "ACCESS_FINE_LOCATION",
        "INTERNET",
    ]);
});

test("iOS explains each permission that it asks for, in both languages", () => {
    const asked = Object.keys(config.ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));
    expect(asked.sort()).toEqual(["NSLocationWhenInUseUsageDescription", "NSPhotoLibraryUsageDescription"]);
    expect(Object.keys(config.locales)).toEqual(["en", "zh-Hant"]);
    for (const file of Object.values(config.locales)) {
        expect(Object.keys(require(path.join("../..", file)).ios)).toEqual(expect.arrayContaining(asked));
    }
});

test("foodmap: links open the app", () => {
    expect(config.ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain("foodmap");
    expect(JSON.stringify(config.android.manifest)).toContain('"android:scheme":"foodmap"');
});

test("Android's storage is raised past its 6 MB", () => {
    expect(config.android.gradleProperties).toContainEqual({
        type: "property",
        key: "AsyncStorage_db_size_in_MB",
        value: "200",
    });
});

test("the app is told whether its Android build has a maps key", () => {
    const keyed = nativeConfig({ GOOGLE_MAPS_ANDROID_KEY: "test-key" });
    expect(JSON.stringify(keyed.android.manifest)).toContain("test-key");
    expect([config.extra.hasAndroidMapsKey, keyed.extra.hasAndroidMapsKey]).toEqual([false, true]);
});
